import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billOf, openStockedShop } from '../testing/shop.js';
import { assertHas, assertRefused, atOnce, NOW, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();
const PART_PAID = { payment: { mode: 'upi', amount: 100 } };

/** A shop that has billed its customer ₹236. */
async function afterBilling(fields) {
  const shop = await openStockedShop(backend);
  const { owner, product, customer } = shop;
  const bill = billOf(product, 2, { partyId: customer.id, ...fields });
  const invoice = await owner.post('/invoices', bill);
  return {
    ...shop,
    invoice,
    cancel: (body) => owner.post(`/invoices/${invoice.id}/cancel`, body),
    balance: () => shop.balanceOf(customer),
    ledger: () => owner.all(`/parties/${customer.id}/ledger`),
  };
}

test('a cancelled bill keeps its number, and leaves sales, dues and GST', async () => {
  const { owner, product, invoice, cancel, stockOf } = await afterBilling();
  assertHas(await cancel({ reason: 'Wrong customer' }), {
    number: 'BB/26-27/0001',
    status: 'cancelled',
    total: '236.00',
    cancellation: { at: NOW, by: invoice.createdBy, reason: 'Wrong customer' },
  });
  assert.equal(await stockOf(product), '10');
  assertHas(await owner.get('/dashboard'), { todaySales: '0.00', receivables: '0.00' });
  assertHas(await owner.get('/reports/sales'), { total: '0.00', count: 0 });
  assertHas(await owner.get('/reports/gst'), {
    cgst: '0.00',
    rates: [],
    series: [{ issued: 1, cancelled: ['BB/26-27/0001'] }],
  });
  assertHas(await owner.all('/invoices'), [{ status: 'cancelled' }]);
  assertHas(await owner.post('/invoices', billOf(product, 1)), { number: 'BB/26-27/0002' });
});

test('the stored figures are reversed once, however often it is sent', async () => {
  const { owner, product, cancel, stockOf, ledger } = await afterBilling({ date: '2027-01-05' });
  await owner.patch(`/products/${product.id}`, { wholesalePrice: 500, gstRate: 5 });
  const [first] = await atOnce(5, () => cancel());
  assert.deepEqual(await cancel({ reason: 'Another reason' }), first);
  assert.equal(await stockOf(product), '10');
  assertHas(await ledger(), [
    { kind: 'invoice_cancelled', amount: '-236.00', balance: '0.00' },
    { kind: 'invoice', amount: '236.00' },
  ]);
});

test('money paid with the bill must be said to be returned or kept', async () => {
  const returned = await afterBilling(PART_PAID);
  await assertRefused(returned.cancel(), '422 invalid_input', /paid ₹100.00 with this bill/);
  await returned.cancel({ keepPayment: false });
  assertHas((await returned.ledger())[0], { kind: 'refund', amount: '100.00', balance: '0.00' });

  const kept = await afterBilling(PART_PAID);
  assertHas(await kept.cancel({ keepPayment: true }), { cancellation: { keptPayment: true } });
  assert.equal(await kept.balance(), '-100.00');
});

test('a payment that was already reversed is not returned again', async () => {
  const { owner, cancel, balance, ledger } = await afterBilling(PART_PAID);
  await owner.post(`/payments/${(await ledger())[0].refId}/reverse`);
  await cancel();
  assert.equal(await balance(), '0.00');
});

test("a walk-in's money is always returned", async () => {
  const { cancel } = await afterBilling({ partyId: null });
  assertHas(await cancel({ keepPayment: true }), { cancellation: { keptPayment: false } });
});

test('later receipts stay, and no new one can name the cancelled bill', async () => {
  const { owner, customer, invoice, cancel, balance } = await afterBilling();
  const receipt = { partyId: customer.id, invoiceId: invoice.id, amount: 50, mode: 'cash' };
  await owner.post('/payments', receipt);
  await cancel();
  assert.equal(await balance(), '-50.00');
  await assertRefused(owner.post('/payments', receipt), '409 conflict', /0001 is cancelled/);
});
