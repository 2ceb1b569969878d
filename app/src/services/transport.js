import { isRefusalCode, Refusal } from '@wholesale/rules';

const TIMEOUT_MS = 15_000;
const SERVER_TIME_HEADER = 'x-server-time';

/** No definite answer came, so the request may or may not have been carried out. */
export class UnknownOutcome extends Error {
  constructor(message = 'No connection to the server. Check your internet.') {
    super(message);
    this.name = 'UnknownOutcome';
  }
}

/** A captive portal or a proxy can answer with any status, but not with this header. */
export const isFromBackend = (response) => Boolean(response.headers.get(SERVER_TIME_HEADER));

function errorOf(status, { code, message, details }) {
  const refusal = isRefusalCode(code) && new Refusal(code, message, details);
  return refusal?.status === status ? refusal : new UnknownOutcome(message);
}

/**
 * Gives `request({ method, path, body, token, businessId })`, which resolves with the reply, or
 * rejects with a `Refusal` or an `UnknownOutcome`. `onExchange` hears of every request afterwards,
 * with the `status` of the backend's reply if there was one.
 */
export function createTransport({ baseUrl, fetch, clock, onExchange }) {
  return async function request(options) {
    const { method = 'GET', path, body, token, businessId, asText } = options;
    const aborter = new AbortController();
    const timer = setTimeout(() => aborter.abort(), options.timeoutMs ?? TIMEOUT_MS);
    let status;
    let reply;
    try {
      const response = await fetch(baseUrl + path, {
        method,
        headers: {
          ...(body && { 'content-type': 'application/json' }),
          ...(token && { authorization: `Bearer ${token}` }),
          ...(businessId && { 'x-business-id': businessId }),
        },
        body: JSON.stringify(body),
        signal: aborter.signal,
      });
      if (!isFromBackend(response)) throw new UnknownOutcome();
      clock.correct(Number(response.headers.get(SERVER_TIME_HEADER)));
      reply = await (asText && response.ok ? response.text() : response.json());
      status = response.status;
    } catch {
      throw new UnknownOutcome();
    } finally {
      clearTimeout(timer);
      onExchange?.({ method, path, status });
    }
    if (status >= 300) throw errorOf(status, reply);
    return reply;
  };
}

export function withQuery(path, params) {
  const pairs = Object.entries(params)
    .filter(([, value]) => (value ?? '') !== '')
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}

/** Every page of a list, in order. `get` takes a path. */
export async function readPages(get, path, params) {
  const pages = [];
  do {
    pages.push(await get(withQuery(path, { ...params, cursor: pages.at(-1)?.next })));
  } while (pages.at(-1).next);
  return pages;
}
