import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { DAY_MS } from '@wholesale/rules';
import { startTestBackend } from '../testing/backend.js';
import { dumpDatabase } from '../testing/database.js';
import { billOf, openStockedShop } from '../testing/shop.js';
import { assertBooksAgree, assertHas, assertRefused, backendForFile } from '../testing/suite.js';
import { purge } from './purge.js';

const backend = await backendForFile();

async function deleteAccount(client) {
  await client.post('/devices', { pushToken: 'phone-token', platform: 'android' });
  const { id } = await client.post('/account/deletion');
  backend.advance(14 * DAY_MS);
  await purge(backend);
  return id;
}

/** Spaces and hyphens are ignored, as people put them anywhere in a phone number. */
async function assertNoTrace(...texts) {
  const squeezed = (text) => text.replace(/^\+91|[ -]/g, '').toLowerCase();
  const rows = await dumpDatabase(backend.db);
  const traces = rows.filter((row) => texts.some((text) => squeezed(row).includes(squeezed(text))));
  assert.deepEqual(traces, []);
}

test('a request signs out everywhere, warns the owner, and can be withdrawn', async () => {
  const { owner, admit } = await openStockedShop(backend);
  const staff = await admit('staff');
  const otherPhone = await backend.signIn(staff.contact);
  await staff.post('/account/deletion');
  await assertRefused(otherPhone.get('/account'), '401 not_signed_in', /Sign in/);
  const due = { deletionDueAt: '2027-01-23T06:00:00.000Z' };
  assertHas(
    (await owner.all('/members')).find(({ role }) => role === 'staff'),
    due,
  );

  backend.advance(14 * DAY_MS - 1);
  await purge(backend);
  const returned = await backend.signIn(staff.contact);
  assertHas(await returned.get('/account'), due);
  await returned.delete('/account/deletion');
  backend.advance(DAY_MS);
  await purge(backend);
  assertHas(await returned.get('/account'), { deletionDueAt: null, memberships: [{}] });
});

for (const [contact, typed] of [
  ['+919811100001', '98111 00001'],
  ['asha.retail@example.com', 'Asha.Retail@example.com'],
]) {
  test(`nothing is left of the retailer ${contact}, but the invoices stay`, async () => {
    const { owner, product, admit, balanceOf } = await openStockedShop(backend);
    const retailer = await admit('retailer', { contact });
    const { partyId } = retailer.member;
    const note = `Ask at ${typed}`;
    await owner.patch(`/parties/${partyId}`, { address: `Laxmi Road\n${note}` });
    const order = await retailer.post('/orders', billOf(product, 1, { note }));
    await owner.post(`/orders/${order.id}/reject`, { reason: note });
    await owner.post('/payments', { partyId, amount: 1000, mode: 'upi', ref: typed });
    const waiting = billOf(product, 1, { id: randomUUID(), partyId, buyerAddress: note });
    await owner.post('/waiting-bills', waiting);
    await owner.post(`/waiting-bills/${waiting.id}/decline`, { reason: note });
    const billAt = (unitPrice) =>
      owner.post('/invoices', { partyId, lines: [{ productId: product.id, qty: 1, unitPrice }] });
    await owner.post(`/invoices/${(await billAt(100)).id}/cancel`, { reason: note });
    await billAt(50_000);

    await assertNoTrace(contact, await deleteAccount(retailer));
    assertHas(await owner.all('/invoices'), [
      { total: '59000.00', buyer: { name: 'Sample retailer', address: 'Laxmi Road\nAsk at' } },
      { total: '118.00', buyer: { name: 'Deleted customer', address: null } },
    ]);
    assert.equal(await balanceOf({ id: partyId }), '58000.00');
    assertHas(await owner.all('/waiting-bills'), [{ customerName: 'Deleted customer' }]);
  });
}

test('nothing is left of a clerk, whose bills stand', async () => {
  const contact = '+919811100002';
  const shop = await openStockedShop(backend, { customer: { phone: contact } });
  const { owner, product, customer } = shop;
  const staff = await shop.admit('staff', { contact });
  const invoice = await staff.post('/invoices', billOf(product, 1, { partyId: customer.id }));
  const newCustomer = { kind: 'customer', name: 'Home', stateCode: '27', phone: contact };
  const waiting = billOf(product, 1, { id: randomUUID(), partyId: randomUUID(), newCustomer });
  await staff.post('/waiting-bills', waiting);

  await assertNoTrace(contact, await deleteAccount(staff));
  // That customer only had the clerk's phone, and keeps their name.
  assert.deepEqual(await owner.get(`/invoices/${invoice.id}`), { ...invoice, createdBy: null });
  const issued = await owner.post(`/waiting-bills/${waiting.id}/issue`, { dateToday: true });
  assertHas(issued, { createdBy: null });
});

test("a former retailer's deletion spares the customer's present one", async () => {
  const { owner, product, customer, admit } = await openStockedShop(backend);
  const former = await admit('retailer', { partyId: customer.id });
  await owner.delete(`/members/${former.member.id}`);
  const present = await admit('retailer', { partyId: customer.id });
  const invoice = await owner.post('/invoices', billOf(product, 1, { partyId: customer.id }));

  await assertNoTrace(former.contact, await deleteAccount(former));
  assert.deepEqual(await present.all('/invoices'), [invoice]);
});

for (const ownerContact of ['+919811100003', 'bharat.owner@example.com']) {
  test(`the deletion of the owner ${ownerContact} leaves only the invoices`, async () => {
    const details = { address: `Pune\n${ownerContact}`, terms: `Write to ${ownerContact}` };
    const shop = await openStockedShop(backend, { business: { ownerContact, ...details } });
    const { owner, business, product, customer } = shop;
    const retailer = await shop.admit('retailer', { partyId: customer.id });
    const order = await retailer.post('/orders', billOf(product, 1));
    await owner.post(`/orders/${order.id}/accept`);
    await owner.post(`/orders/${order.id}/invoice`, { payment: { mode: 'cash' } });
    await owner.post('/waiting-bills', billOf(product, 1, { id: randomUUID() }));

    await assertNoTrace(ownerContact, await deleteAccount(owner));
    const tables = (await dumpDatabase(backend.db, business.id)).map((row) => row.split(' ')[0]);
    assert.deepEqual(tables, ['businesses', 'invoice_counters', 'invoice_lines', 'invoices']);
    await assertRefused(retailer.get('/invoices'), '403 no_membership', /not an active member/);
    await assertBooksAgree(backend.db);
  });
}

test("the backend purges as it starts, and SQLite's files keep no trace", async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'purge-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const env = { DATABASE_URL: `sqlite:${join(folder, 'shop.db')}` };
  const filesHold = (text) =>
    readdirSync(folder).some((file) => readFileSync(join(folder, file)).includes(text));

  const first = await startTestBackend({ env });
  const retailer = await (await openStockedShop(first)).admit('retailer');
  await retailer.post('/account/deletion').finally(first.stop);
  assert.ok(filesHold(retailer.contact));

  const later = await startTestBackend({ env, clock: () => Date.now() + 15 * DAY_MS });
  const lingers = filesHold(retailer.contact);
  await later.stop();
  assert.equal(lingers, false);
});
