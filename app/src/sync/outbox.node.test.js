import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backendForFile } from '../../../server/testing/suite.js';
import { networks, openCounter } from './testing/counter.js';

const backend = await backendForFile();

async function offlineWith(phone, ...entries) {
  phone.network = networks.offline;
  for (const entry of entries) await phone.save(entry);
  phone.network = networks.working;
}

test('a bill whose reply is lost is resent, and stock moves once', async () => {
  const shop = await openCounter(backend);
  const phone = shop.phoneOf();
  const bill = shop.bill(2);
  phone.network = networks.losingReplies;
  await phone.save(bill);
  assert.deepEqual(phone.states(), ['pending']);

  phone.network = networks.working;
  await phone.outbox.wake();
  assert.deepEqual(phone.states(), ['issued']);
  assert.deepEqual(await shop.numbers(), { [bill.payload.id]: 'BB/26-27/0001' });
  assert.equal(await shop.stockOf(shop.product), '8');
});

test('a refused bill stays visible, and the one behind it is numbered', async () => {
  const shop = await openCounter(backend);
  const phone = shop.phoneOf();
  const behind = shop.bill(1);
  await offlineWith(phone, shop.bill(11), behind);
  await phone.outbox.wake();
  assert.deepEqual(phone.states(), ['negative_stock', 'issued']);
  assert.deepEqual(await shop.numbers(), { [behind.payload.id]: 'BB/26-27/0001' });
});

test("a bill made on 31 March and sent on 2 April takes the old year's number", async () => {
  backend.setTime('2027-03-31T12:00:00Z');
  const shop = await openCounter(backend);
  const phone = shop.phoneOf();
  const [march, april] = ['2027-03-31', '2027-04-02'].map((date) => shop.bill(1, { date }));
  await offlineWith(phone, march);
  backend.setTime('2027-04-02T06:00:00Z');
  await phone.save(april);
  assert.deepEqual(await shop.numbers(), {
    [march.payload.id]: 'BB/26-27/0001',
    [april.payload.id]: 'BB/27-28/0001',
  });
});

test("a refused customer's bills wait, and one write frees them with the fix", async () => {
  const shop = await openCounter(backend);
  const phone = shop.phoneOf();
  const customer = shop.newCustomer({ gstin: shop.business.gstin });
  await offlineWith(phone, customer, shop.bill(1, { party: customer.payload }), shop.bill(1));
  await phone.outbox.wake();
  assert.deepEqual(phone.states(), ['invalid_input', 'customer_refused', 'issued']);
  assert.match(phone.outbox.list()[1].refusal.message, /Anand Stores was refused/);

  const stored = new Map(phone.storage.items);
  await phone.outbox.add({ ...customer, payload: { ...customer.payload, gstin: undefined } });
  assert.equal([...phone.storage.items].filter(([key, op]) => stored.get(key) !== op).length, 1);
  const restarted = shop.phoneOf(shop.owner, phone.storage);
  await restarted.outbox.wake();
  assert.deepEqual(restarted.states(), ['saved', 'issued', 'issued']);
});

test('another user of the phone neither sees nor sends the bills', async () => {
  const shop = await openCounter(backend);
  const clerk = await shop.admit('staff');
  const clerks = shop.phoneOf(clerk);
  await offlineWith(clerks, shop.bill(1));
  clerks.outbox.close();

  const owners = shop.phoneOf(shop.owner, clerks.storage);
  await owners.outbox.wake();
  assert.deepEqual([owners.states(), owners.sent], [[], []]);

  const signedInAgain = shop.phoneOf(clerk, clerks.storage);
  await signedInAgain.outbox.wake();
  assert.deepEqual(signedInAgain.states(), ['issued']);
});

test('a reply that comes after sign-out is neither announced nor stored', async () => {
  const shop = await openCounter(backend);
  const phone = shop.phoneOf();
  await phone.outbox.add(shop.bill(11));
  const before = structuredClone([phone.storage.items, phone.changes]);
  phone.network = (send) => send().finally(phone.outbox.close);
  await phone.outbox.wake();
  assert.deepEqual(phone.sent, ['POST /invoices']);
  assert.deepEqual(structuredClone([phone.storage.items, phone.changes]), before);
});

test('a 401 pauses the bills until the user signs in again', async () => {
  const shop = await openCounter(backend);
  const phone = shop.phoneOf();
  await offlineWith(phone, shop.bill(1), shop.bill(2));
  await shop.owner.post('/auth/sign-out');
  phone.sent.length = 0;
  await phone.outbox.wake();
  await phone.time.advance(3_600_000);
  assert.deepEqual([phone.states(), phone.sent], [['pending', 'pending'], ['POST /invoices']]);

  const signedIn = shop.phoneOf(await backend.signIn(shop.owner.contact), phone.storage);
  await signedIn.outbox.wake();
  assert.deepEqual(signedIn.states(), ['issued', 'issued']);
});

test("a removed member's pending and refused bills go to the owner", async () => {
  const shop = await openCounter(backend);
  const clerk = await shop.admit('staff');
  const phone = shop.phoneOf(clerk);
  const customer = shop.newCustomer();
  await phone.save(shop.bill(11));
  await offlineWith(phone, customer, shop.bill(1, { party: customer.payload }));
  await shop.owner.delete(`/members/${clerk.member.id}`);

  await assert.rejects(phone.refresh(), { code: 'no_membership' });
  assert.deepEqual(phone.states(), ['waiting', 'no_membership', 'waiting']);
  const waiting = await shop.owner.all('/waiting-bills');
  assert.deepEqual(waiting.map((bill) => bill.customerName).sort(), [
    'Anand Stores',
    'Ganesh Kirana',
  ]);
});

test('a removed member hears that a bill was issued, though their clock ran ahead', async () => {
  const shop = await openCounter(backend);
  const clerk = await shop.admit('staff');
  const phone = shop.phoneOf(clerk);
  backend.advance(60_000);
  await phone.outbox.add(shop.bill(1));
  backend.advance(-60_000);
  phone.network = networks.losingReplies;
  await phone.outbox.wake();
  await shop.owner.delete(`/members/${clerk.member.id}`);

  phone.network = networks.working;
  await phone.outbox.wake();
  assert.deepEqual(phone.states(), ['issued']);
});
