import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { billOf, openStockedShop } from '../testing/shop.js';
import { assertHas, assertRefused, atOnce, TODAY, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

async function openWithDebtor() {
  const shop = await openStockedShop(backend, { customer: { openingBalance: 900 } });
  const pay = (fields) =>
    shop.owner.post('/payments', {
      partyId: shop.customer.id,
      amount: 400,
      mode: 'upi',
      ...fields,
    });
  return { ...shop, pay };
}

test('a payment sent several times lowers the balance once', async () => {
  const { customer, pay, balanceOf } = await openWithDebtor();
  const id = randomUUID();
  const [payment] = await atOnce(3, () => pay({ id, ref: 'UTR 77' }));
  assertHas(payment, { id, amount: '400.00', mode: 'upi', ref: 'UTR 77', date: TODAY });
  await assertRefused(pay({ id, amount: 40 }), '409 id_reused', /other details/);
  assert.equal(await balanceOf(customer), '500.00');
});

test('a wrong payment is reversed once, by a new entry', async () => {
  const { owner, customer, pay } = await openWithDebtor();
  const { id } = await pay();
  backend.setTime('2027-01-12T06:00:00Z');
  await atOnce(3, () => owner.post(`/payments/${id}/reverse`));
  assertHas(await owner.all(`/parties/${customer.id}/ledger`), [
    { kind: 'payment_reversed', date: '2027-01-12', balance: '900.00' },
    { kind: 'payment', date: TODAY, balance: '500.00', reversible: false },
    { kind: 'opening' },
  ]);
});

test("a payment is more than 0, not in the future, and not for another's invoice", async () => {
  const { owner, product, pay } = await openWithDebtor();
  await assertRefused(pay({ amount: 0 }), '422 invalid_input', /more than 0/);
  await assertRefused(pay({ date: '2027-01-10' }), '422 date_out_of_range', /in the future/);
  const { id: invoiceId } = await owner.post('/invoices', billOf(product, 1));
  await assertRefused(pay({ invoiceId }), '404 not_found', /customer's invoice/);
});
