import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json, text } from 'node:stream/consumers';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { startTestBackend } from '../testing/backend.js';
import { assertHas, assertRefused } from '../testing/suite.js';

async function listen(t, server) {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  return `127.0.0.1:${server.address().port}`;
}

/** A backend that sends codes as its settings say. */
async function backendWith(t, env) {
  const backend = await startTestBackend({ env, delivery: undefined });
  t.after(() => backend.stop());
  return backend.anonymous;
}

async function withMailServer(t, options) {
  const inbox = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { mailFrom, rcptTo } = envelope;
      const to = rcptTo.map((recipient) => recipient.address);
      inbox.push({ from: mailFrom.address, to, message: await text(stream) });
      done();
    },
    ...options,
  });
  const SMTP_URL = `smtp://${await listen(t, smtp.server)}`;
  return { inbox, api: await backendWith(t, { SMTP_URL, MAIL_FROM: 'codes@example.com' }) };
}

async function withGateway(t, { status = 200, env } = {}) {
  const calls = [];
  const gateway = createServer(async (request, response) => {
    calls.push({ method: request.method, headers: request.headers, body: await json(request) });
    response.writeHead(status, { connection: 'close', location: '/elsewhere' }).end();
  });
  const SMS_WEBHOOK_URL = `http://${await listen(t, gateway)}/send`;
  return { calls, api: await backendWith(t, { SMS_WEBHOOK_URL, ...env }) };
}

test('a code arrives by SMTP and signs its reader in', async (t) => {
  const { inbox, api } = await withMailServer(t);
  await api.post('/auth/request-code', { contact: ' Asha@Example.com ' });

  assertHas(inbox, [{ from: 'codes@example.com', to: ['asha@example.com'] }]);
  const [code] = /\d{6}(?= is your)/.exec(inbox[0].message);
  const { token } = await api.post('/auth/verify', { contact: 'ASHA@example.com', code });
  assert.equal(Buffer.from(token, 'base64url').length, 32);
});

test('a code goes to the SMS webhook as JSON, with the bearer token', async (t) => {
  const { calls, api } = await withGateway(t, { env: { SMS_WEBHOOK_TOKEN: 'gateway-key' } });
  await api.post('/auth/request-code', { contact: '098765 43210' });

  const headers = { authorization: 'Bearer gateway-key', 'content-type': 'application/json' };
  assertHas(calls, [{ method: 'POST', headers, body: { to: '+919876543210' } }]);
  const { code, text: message } = calls[0].body;
  assert.match(code, /^\d{6}$/);
  assert.ok(message.includes(code));
  assert.ok((await api.post('/auth/verify', { contact: '+91-9876543210', code })).token);
});

test('the app is told which way codes can go, and the other is refused', async (t) => {
  const { calls, api } = await withGateway(t);
  assert.deepEqual(await api.get('/auth/methods'), { sms: true, email: false });
  const ask = (contact) => api.post('/auth/request-code', { contact });
  await assertRefused(ask('asha@example.com'), '422 invalid_input', /only to a mobile number/);
  await assertRefused(ask('+44 7400 123456'), '422 invalid_input', /Indian mobile number/);
  assert.deepEqual(calls, []);
});

for (const status of [500, 307]) {
  test(`a gateway's ${status} is reported as a failure, and not followed`, async (t) => {
    const { calls, api } = await withGateway(t, { status });
    const asking = api.post('/auth/request-code', { contact: '9876543210' });
    await assertRefused(asking, '503 unavailable', /could not be sent/);
    assertHas(calls, [{ headers: { authorization: undefined } }]);
  });
}

test("a mail server's refusal is reported as a failure", async (t) => {
  const onRcptTo = (address, session, done) => done(new Error('No such mailbox'));
  const { api } = await withMailServer(t, { onRcptTo });
  const asking = api.post('/auth/request-code', { contact: 'asha@example.com' });
  await assertRefused(asking, '503 unavailable', /could not be sent/);
});
