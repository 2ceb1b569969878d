import assert from 'node:assert/strict';
import { test } from 'node:test';
import { backendForFile } from '../../../server/testing/suite.js';
import { StorageFailure } from './opStorage.js';
import { networks, openCounter } from './testing/counter.js';

const backend = await backendForFile();
const onForm = { isOnForm: () => true };

async function openPhone() {
  const shop = await openCounter(backend);
  return { shop, phone: shop.phoneOf() };
}

test('a double tap on Save gives one invoice', async () => {
  const { shop, phone } = await openPhone();
  const bill = shop.bill(2);
  const taps = await Promise.all([phone.save(bill), phone.save(bill)]);
  taps.push(await phone.save(bill));
  assert.deepEqual(
    taps.map((op) => op.landed.status),
    ['issued', 'issued', 'issued'],
  );
  assert.deepEqual(phone.sent, ['POST /invoices']);
  assert.deepEqual(await shop.numbers(), { [bill.payload.id]: 'BB/26-27/0001' });
});

test('a bill refused at once is back in its form before it leaves the queue', async () => {
  const { shop, phone } = await openPhone();
  const bill = shop.bill(11);
  const steps = [];
  const step = (name) => () => steps.push([name, phone.storage.items.size]);
  const form = { ...onForm, onStored: step('dropped'), onRefused: step('restored') };
  const [op] = await Promise.all([phone.save(bill, form), phone.save(bill, form)]);
  assert.deepEqual([op.refusal.code, op.released], ['negative_stock', true]);
  assert.deepEqual(steps, [
    ['dropped', 1],
    ['restored', 1],
  ]);
  assert.equal(phone.storage.items.size, 0);
});

test('a refused bill stays a draft if its form cannot be stored', async () => {
  const { shop, phone } = await openPhone();
  await phone.save(shop.bill(11), { ...onForm, onRefused: () => Promise.reject(new Error()) });
  assert.deepEqual(phone.states(), ['negative_stock']);
});

test('a draft whose fix is refused stays a draft, even if it was never sent before', async () => {
  const { shop, phone } = await openPhone();
  const customer = shop.newCustomer({ gstin: shop.business.gstin });
  const bill = shop.bill(11, { party: customer.payload });
  await phone.outbox.add(customer);
  await phone.save(bill);
  await phone.save(shop.bill(11, { id: bill.payload.id }), onForm);
  assert.deepEqual(phone.states(), ['invalid_input', 'negative_stock']);
});

test('a bill that cannot be stored is not sent, and the clerk is told', async () => {
  const { shop, phone } = await openPhone();
  phone.storage.failing.add('setItem');
  await assert.rejects(phone.save(shop.bill(1)), StorageFailure);
  await phone.outbox.wake();
  assert.deepEqual([phone.states(), phone.sent], [[], []]);
});

test("a stored bill counts as saved though the form's copy cannot be dropped", async () => {
  const { shop, phone } = await openPhone();
  const op = await phone.save(shop.bill(1), { onStored: () => Promise.reject(new Error()) });
  assert.equal(op.landed.status, 'issued');
});

test('changes to a bill that is already queued are refused, not dropped in silence', async () => {
  const { shop, phone } = await openPhone();
  const first = shop.bill(1);
  const { id } = first.payload;
  phone.network = networks.offline;
  await phone.save(first);
  const { refusal } = await phone.save(shop.bill(5, { id }), onForm);
  assert.deepEqual([refusal.code, refusal.details], ['id_reused', { invoiceId: id }]);

  await phone.outbox.release(id);
  phone.network = networks.working;
  await phone.outbox.wake();
  assert.equal(await shop.stockOf(shop.product), '9');
});

test('Save stops waiting for a silent network, and the bill stays pending', async () => {
  const { shop, phone } = await openPhone();
  let hangUp;
  phone.network = () => new Promise((resolve, reject) => (hangUp = reject));
  const saving = phone.save(shop.bill(1), onForm);
  await phone.time.advance(4000);
  assert.equal((await saving).attempts, 1);
  assert.deepEqual(phone.states(), ['pending']);
  hangUp(new Error());
});
