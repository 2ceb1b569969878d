import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billOf, openStockedShop } from '../testing/shop.js';
import { assertHas, assertRefused, atOnce, outcome, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

/** A shop whose `save(client, line, fields)` bills its customer for two of its product. */
async function openCounter(fields) {
  const shop = await openStockedShop(backend, fields);
  const save = (client, line, bill) =>
    client.post('/invoices', {
      partyId: shop.customer.id,
      lines: [{ productId: shop.product.id, qty: 2, ...line }],
      ...bill,
    });
  const edit = (changes) => shop.owner.patch(`/products/${shop.product.id}`, changes);
  return { ...shop, staff: await shop.admit('staff'), save, edit };
}

test('stock goes negative, counting every line, only when the owner confirms', async () => {
  const { owner, staff, product, stockOf } = await openCounter();
  const bill = { lines: Array(2).fill({ productId: product.id, qty: 6 }) };
  const confirmed = { ...bill, confirm: ['negative_stock'] };
  await assertRefused(owner.post('/invoices', bill), '409 negative_stock', /needs 12 pcs/);
  await assertRefused(staff.post('/invoices', confirmed), '403 not_allowed', /Only the owner/);
  await owner.post('/invoices', confirmed);
  assert.equal(await stockOf(product), '-2');
});

test('clerks racing for the last stock cannot oversell it', async () => {
  const { staff, product, stockOf } = await openCounter();
  const replies = await atOnce(8, () => staff.send('POST', '/invoices', billOf(product, 2)));
  assert.equal(replies.filter((reply) => outcome(reply) === '409 negative_stock').length, 3);
  assert.equal(await stockOf(product), '0');
});

test('the credit limit may be reached, and passed only when the owner confirms', async () => {
  const { owner, staff, save, customer, balanceOf } = await openCounter({
    customer: { creditLimit: 1000, openingBalance: 900 },
  });
  const paying = (amount) => ({ payment: { mode: 'cash', amount } });
  await assertRefused(save(staff), '409 credit_limit', /owe ₹1,136.00, over .* ₹1,000.00/);
  await assertRefused(save(owner, {}, paying('135.99')), '409 credit_limit', /₹1,000.01/);
  await save(staff, {}, paying(136));
  await save(owner, {}, { confirm: ['credit_limit'] });
  await save(staff, {}, paying(236));
  assert.equal(await balanceOf(customer), '1236.00');
});

test('a limit of 0 means no credit, and a refusal lists everything to confirm', async () => {
  const { owner, save } = await openCounter({ customer: { creditLimit: 0 } });
  const details = await assertRefused(save(owner, { qty: 11 }), '409 negative_stock', /in stock/);
  assertHas(details.warnings, [{ kind: 'negative_stock' }, { kind: 'credit_limit' }]);
  const halfConfirmed = save(owner, { qty: 11 }, { confirm: ['negative_stock'] });
  await assertRefused(halfConfirmed, '409 credit_limit', /credit limit of ₹0.00/);
});

test('a total that the server does not reach is refused with the new figures', async () => {
  const { owner, save, edit } = await openCounter();
  await edit({ wholesalePrice: 110 });
  const saving = save(owner, {}, { expectedTotal: 236 });
  const details = await assertRefused(saving, '409 price_changed', /now ₹260.00/);
  assertHas(details, { total: '260.00', lines: [{ unitPrice: '110.00' }] });
});

test("only the owner bills at a price that is not the product's", async () => {
  const { owner, staff, save } = await openCounter();
  const cheaper = { unitPrice: 90 };
  await assertRefused(save(staff, cheaper), '409 price_changed', /now ₹100.00, not ₹90.00/);
  assertHas(await save(owner, cheaper), { taxable: '180.00' });
});

test("a rate that is no longer the product's needs the owner's confirmation", async () => {
  const { owner, save, edit } = await openCounter();
  await edit({ gstRate: 5 });
  const confirmed = { confirm: ['old_rate'] };
  await assertRefused(save(owner, { gstRate: 18 }), '409 price_changed', /now 5%, not 18%/);
  assertHas(await save(owner, { gstRate: 18 }, confirmed), { total: '236.00' });
  await assertRefused(save(owner, { gstRate: 17 }, confirmed), '422 invalid_input', /17% is not/);
});

test('archiving a product does not refuse a bill already made', async () => {
  const { staff, save, edit } = await openCounter();
  await edit({ active: false });
  assertHas(await save(staff), { total: '236.00' });
});

test('a future date is refused, and one over 7 days back needs the owner', async () => {
  const { owner, staff, save } = await openCounter();
  const confirm = ['old_date'];
  const tomorrow = save(owner, {}, { date: '2027-01-10', confirm });
  await assertRefused(tomorrow, '422 date_out_of_range', /10 Jan 2027 is in the future/);
  assertHas(await save(staff, {}, { date: '2027-01-02' }), { date: '2027-01-02' });

  const date = '2027-01-01';
  await assertRefused(save(staff, {}, { date }), '422 date_out_of_range', /more than 7 days ago/);
  assertHas(await save(owner, {}, { date, confirm }), { date });
});
