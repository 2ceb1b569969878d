const TIMEOUT_MS = 15_000;
export const LATEST_ARRIVAL_MS = 70_000;

export const NETWORK_FAULTS = [
  'lost request',
  'lost reply',
  'slow reply',
  'late request',
  'duplicated request',
  'cut-off reply',
  '500 before the work',
  '500 after the work',
  '429',
  'captive portal',
];

const respond = ({ status, headers, text }) => ({
  status,
  ok: status < 300,
  headers: new Map(Object.entries(headers)),
  json: async () => JSON.parse(text),
});

const PORTAL_PAGE = { status: 200, headers: {}, text: '<html>Sign in to this Wi-Fi</html>' };

/**
 * A `fetch` to the backend that goes wrong as the seed says. It keeps the time-out itself, in
 * virtual time. `link.offline` cuts it, and a caller that has died hears nothing more.
 */
export function faultyFetch(world, link, life = { alive: true }) {
  const { random, time, server } = world;
  const hop = () => random.int(10, 300);
  const errorReply = (status, body) => ({
    status,
    headers: { 'x-server-time': String(time.now()) },
    text: JSON.stringify({ message: 'Try again.', ...body }),
  });
  const serverError = () => errorReply(500, { code: 'server_error' });

  return (url, options) =>
    new Promise((resolve, reject) => {
      const later = (work, ms) => time.setTimeout(() => life.alive && work(), ms);
      const fail = (ms) => later(() => reject(new TypeError('Network request failed')), ms);
      const answer = (reply, ms = hop()) => later(() => resolve(respond(reply)), ms);
      const deliver = (ms, then) =>
        time.schedule(async () => {
          const reply = await server.handle(url, options);
          then?.(reply);
        }, ms);
      const giveUp = () => fail(random.pick([hop(), TIMEOUT_MS]));

      const behaviours = {
        'lost request': giveUp,
        'lost reply': () => deliver(hop(), giveUp),
        'slow reply': () => deliver(hop(), (reply) => answer(reply, random.int(3000, 14_000))),
        'late request': () => {
          giveUp();
          deliver(random.int(1000, LATEST_ARRIVAL_MS));
        },
        'duplicated request': () => {
          deliver(hop(), answer);
          deliver(random.pick([hop(), random.int(1000, LATEST_ARRIVAL_MS)]));
        },
        'cut-off reply': () =>
          deliver(hop(), (reply) => answer({ ...reply, text: reply.text.slice(0, -1) })),
        '500 before the work': () => answer(serverError()),
        '500 after the work': () => deliver(hop(), () => answer(serverError())),
        429: () =>
          answer(errorReply(429, { code: 'too_many_requests', details: { retryAfter: 5 } })),
        'captive portal': () => answer(PORTAL_PAGE),
      };

      if (link.offline) return fail(1);
      if (!world.goesWrong('network')) return deliver(hop(), answer);
      const fault = random.pick(NETWORK_FAULTS);
      world.note(fault, link.name, options.method);
      return behaviours[fault]();
    });
}
