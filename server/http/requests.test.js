import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestBackend } from '../testing/backend.js';
import { openShop } from '../testing/shop.js';
import { assertHas, assertRefused, NOW, outcome, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();
const { owner } = await openShop(backend);
const MB = 1024 * 1024;

async function sendRaw({ path = '/categories', body = '{"name":"Oils"}', headers }) {
  const response = await fetch(backend.url + path, {
    method: 'POST',
    body,
    headers: {
      authorization: `Bearer ${owner.token}`,
      'content-type': 'application/json',
      ...headers,
    },
  });
  return { status: response.status, body: await response.json() };
}

const INVALID = '422 invalid_input';

for (const [name, request, expected] of [
  ['cut-off JSON', { body: '{"name":' }, INVALID],
  ['no body', { body: '' }, INVALID],
  ['bytes that are not text', { body: Buffer.from([0xff, 0xfe, 0]) }, INVALID],
  ['a body that sets a prototype', { body: '{"name":"A","__proto__":{"a":1}}' }, INVALID],
  ['very deep JSON', { body: `{"name":${'['.repeat(1e5)}${']'.repeat(1e5)}}` }, INVALID],
  ['a body over 1 MB', { body: '{"name":"A"}'.padEnd(MB + 1) }, '413 too_large'],
  ['plain text', { headers: { 'content-type': 'text/plain' } }, INVALID],
  ['an unknown content type', { headers: { 'content-type': 'image/png' } }, INVALID],
  ['a malformed content type', { headers: { 'content-type': ';;' } }, INVALID],
  ['an unknown token', { headers: { authorization: 'Bearer ÿ' } }, '401 not_signed_in'],
  ['another kind of sign-in', { headers: { authorization: 'Basic YTpi' } }, '401 not_signed_in'],
  ['a malformed business id', { headers: { 'x-business-id': "ÿ';--" } }, '403 no_membership'],
  ['a badly escaped address', { path: '/orders/%E0%A4/pack' }, INVALID],
  ['an id that is no UUID', { path: '/orders/1/pack' }, '404 not_found'],
  ['an unknown address', { path: '/bills' }, '404 no_route'],
]) {
  test(`${name} gets ${expected}`, async () => {
    assert.equal(outcome(await sendRaw(request)), expected);
    assertHas(await owner.all('/categories'), [{ name: 'General' }]);
  });
}

test('a body of exactly 1 MB is read', async () => {
  const body = '{"role":"staff"}'.padEnd(MB);
  assertHas(await sendRaw({ path: '/invites', body }), { status: 200, body: { role: 'staff' } });
});

test("every reply, a refusal too, carries the server's time and is not cached", async () => {
  const { headers } = await backend.anonymous.send('GET', '/products');
  assertHas(Object.fromEntries(headers), {
    'x-server-time': String(Date.parse(NOW)),
    'cache-control': 'no-store',
  });
});

test('requests are limited per user, or per address before sign-in', async (t) => {
  const limited = await startTestBackend({ env: { RATE_LIMIT_PER_MINUTE: '3' } });
  t.after(() => limited.stop());
  const users = [await limited.signIn('a@example.com'), await limited.signIn('b@example.com')];
  for (const client of [limited.anonymous, ...users]) {
    for (let sent = 0; sent < 3; sent += 1) await client.get('/auth/methods');
    await assertRefused(client.get('/account'), '429 too_many_requests', /Wait a minute/);
    assert.ok((await client.send('GET', '/account')).headers.get('retry-after') >= 1);
    await client.get('/health');
  }
});
