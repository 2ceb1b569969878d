import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openStockedShop } from '../../../server/testing/shop.js';
import { NOW, backendForFile } from '../../../server/testing/suite.js';
import { createTransport, readPages, UnknownOutcome, withQuery } from './transport.js';

const backend = await backendForFile();

function transportOver(fetch) {
  const heard = { times: [], exchanges: [] };
  const request = createTransport({
    baseUrl: backend.url,
    fetch,
    clock: { correct: (time) => heard.times.push(time) },
    onExchange: (exchange) => heard.exchanges.push(exchange),
  });
  return { request, ...heard };
}

const answering =
  (status, text, headers = { 'x-server-time': '1' }) =>
  async () =>
    new Response(text, { status, headers });

test("a reply comes back with the backend's time", async () => {
  const { owner, business } = await openStockedShop(backend);
  const { request, times, exchanges } = transportOver(fetch);
  const call = { method: 'POST', path: '/categories' };
  const body = { name: 'चावल' };
  const category = await request({ ...call, body, token: owner.token, businessId: business.id });
  assert.equal(category.name, 'चावल');
  assert.deepEqual([times, exchanges], [[Date.parse(NOW)], [{ ...call, status: 200 }]]);
});

test("the backend's own error is a refusal, unless it is about the address", async () => {
  const { request } = transportOver(fetch);
  await assert.rejects(request({ path: '/products' }), { name: 'Refusal', code: 'not_signed_in' });
  await assert.rejects(request({ path: '/elsewhere' }), UnknownOutcome);
});

const UNKNOWN_OUTCOMES = {
  'no network': () => Promise.reject(new TypeError('Network request failed')),
  "a captive portal's page": answering(200, '<html>Sign in to this Wi-Fi</html>', {}),
  "a proxy's JSON": answering(404, '{"code":"not_found","message":"No."}', {}),
  'a reply that is cut off': answering(200, '{"id":"0b9c'),
  'a 500': answering(500, '{"code":"server_error","message":"Try again."}'),
  'a code of a later release': answering(409, '{"code":"new_rule","message":"No."}'),
  'a known code with another status': answering(502, '{"code":"not_found","message":"No."}'),
};
for (const [name, fetch] of Object.entries(UNKNOWN_OUTCOMES)) {
  test(`${name} is an unknown outcome`, () =>
    assert.rejects(transportOver(fetch).request({ path: '/invoices' }), UnknownOutcome));
}

test('a silent server is given up on, and was not reached', async () => {
  const silent = (url, { signal }) =>
    new Promise((resolve, reject) => signal.addEventListener('abort', reject));
  const { request, exchanges } = transportOver(silent);
  await assert.rejects(request({ path: '/health', timeoutMs: 1 }), UnknownOutcome);
  assert.deepEqual(exchanges, [{ method: 'GET', path: '/health', status: undefined }]);
});

test('a query keeps zero, leaves out blanks and is escaped', () => {
  const params = { since: 0, search: 'BB/26 & co', status: '', cursor: null };
  assert.equal(withQuery('/invoices', params), '/invoices?since=0&search=BB%2F26%20%26%20co');
  assert.equal(withQuery('/invoices', { search: undefined }), '/invoices');
});

test('a list is read to its last page', async () => {
  const shop = await openStockedShop(backend);
  for (const name of ['Atta', 'Ghee']) await shop.addProduct({ name });
  const pages = await readPages(shop.owner.get, '/products', { limit: 2 });
  assert.deepEqual(
    pages.map(({ items }) => items.map(({ name }) => name)),
    [['Atta', 'Basmati Rice 5kg'], ['Ghee']],
  );
});
