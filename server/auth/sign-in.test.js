import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS } from '@wholesale/rules';
import { apiClient } from '../testing/client.js';
import { dumpDatabase } from '../testing/database.js';
import { freshContact } from '../testing/shop.js';
import { assertRefused, atOnce, outcome, backendForFile } from '../testing/suite.js';

const MINUTE_MS = 60_000;
const backend = await backendForFile({ env: { TRUST_PROXY: 'true' } });

// The limits count by address, so each test comes through the proxy from one of its own.
let addressCount = 0;
const fromNewAddress = () =>
  apiClient(backend.url, { headers: { 'x-forwarded-for': `192.0.2.${(addressCount += 1)}` } });

let phone;
let contact;
beforeEach(() => {
  phone = fromNewAddress();
  contact = freshContact('user');
});

async function askForCode(client = phone, to = contact) {
  await client.post('/auth/request-code', { contact: to });
  return backend.codes.get(to);
}
const verify = (code) => phone.post('/auth/verify', { contact, code });
const otherThan = (code) => (code === '000000' ? '000001' : '000000');
const signIn = async () => apiClient(backend.url, await verify(await askForCode()));

test('a code works once, and a second sign-in finds the same account', async () => {
  const code = await askForCode();
  const first = apiClient(backend.url, await verify(code));
  await assertRefused(verify(code), '422 wrong_code', /wrong or has expired/);
  assert.deepEqual(await (await signIn()).get('/account'), await first.get('/account'));
});

test('of five requests racing with one code, one gets a session', async () => {
  const code = await askForCode();
  const replies = await atOnce(5, () => phone.send('POST', '/auth/verify', { contact, code }));
  assert.equal(replies.filter((reply) => reply.body.token).length, 1);
});

test('a code lasts five minutes', async () => {
  const inTime = await askForCode();
  backend.advance(5 * MINUTE_MS - 1);
  await verify(inTime);
  const late = await askForCode();
  backend.advance(5 * MINUTE_MS);
  await assertRefused(verify(late), '422 wrong_code', /expired/);
});

test('after five tries even the right code gets 429, but a new code works at once', async () => {
  const code = await askForCode();
  const guess = { contact, code: otherThan(code) };
  const guesses = await atOnce(12, () => phone.send('POST', '/auth/verify', guess));
  assert.deepEqual(guesses.map(outcome).sort(), [
    ...Array(5).fill('422 wrong_code'),
    ...Array(7).fill('429 too_many_requests'),
  ]);
  assert.equal(guesses.find(({ status }) => status === 429).headers.get('retry-after'), '300');
  await assertRefused(verify(code), '429 too_many_requests', /Too many wrong tries/);
  assert.ok((await signIn()).token);
});

test('an address gets five codes an hour for a contact', async () => {
  for (let sent = 0; sent < 5; sent += 1) await askForCode();
  const details = await assertRefused(askForCode(), '429 too_many_requests', /Wait 60 min/);
  assert.equal(details.retryAfter, 3600);
  await askForCode(fromNewAddress());
  backend.advance(60 * MINUTE_MS);
  await askForCode();
});

test('an address gets sixty codes an hour in all', async () => {
  for (let sent = 0; sent < 60; sent += 1) await askForCode(phone, freshContact('user'));
  await assertRefused(askForCode(), '429 too_many_requests', /Too many codes/);
});

test('a contact gets twenty codes a day, from whatever address', async () => {
  for (let sent = 0; sent < 20; sent += 1) await askForCode(fromNewAddress());
  await assertRefused(askForCode(), '429 too_many_requests', /Wait 24 hours/);
  backend.advance(DAY_MS);
  await askForCode();
});

test('replies are the same with and without an account', async () => {
  await signIn();
  const repliesFor = async (to) => {
    const asked = await phone.post('/auth/request-code', { contact: to });
    const code = otherThan(backend.codes.get(to));
    return [asked, (await phone.send('POST', '/auth/verify', { contact: to, code })).body];
  };
  assert.deepEqual(await repliesFor(contact), await repliesFor(freshContact('stranger')));
});

test('neither a code nor a token is stored as it was sent', async () => {
  const { token } = await signIn();
  const code = await askForCode();
  const stored = (await dumpDatabase(backend.db)).join('\n');
  assert.doesNotMatch(stored, new RegExp(`${token}|\\b${code}\\b`));
});

test('signing out ends that session and no other', async () => {
  const [first, second] = [await signIn(), await signIn()];
  await first.post('/auth/sign-out');
  await assertRefused(first.get('/account'), '401 not_signed_in', /Sign in/);
  assert.equal((await second.get('/account')).contact, contact);
});

test('a session ends after 30 days unused, and each use renews it', async () => {
  const client = await signIn();
  for (const days of [29, 29]) {
    backend.advance(days * DAY_MS);
    await client.get('/account');
  }
  backend.advance(30 * DAY_MS);
  await assertRefused(client.get('/account'), '401 not_signed_in', /Sign in/);
});
