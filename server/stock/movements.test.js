import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { billOf, openStockedShop } from '../testing/shop.js';
import { assertHas, assertRefused, atOnce, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

async function openStore(supplierFields) {
  const shop = await openStockedShop(backend, { product: { minOrderQty: 2 } });
  const supplier = await shop.addSupplier(supplierFields);
  const move = (type, qty, fields, client = shop.owner) =>
    client.post('/stock-movements', { productId: shop.product.id, type, qty, ...fields });
  const buy = (fields, client) =>
    move('purchase', 5, { supplierId: supplier.id, costPrice: '80.10', ...fields }, client);
  return { ...shop, supplier, move, buy };
}

test("a product's history explains its stock", async () => {
  const { owner, product, move, buy, stockOf } = await openStore();
  await buy();
  await move('damage', 1);
  await move('adjust', -3);
  await owner.post(`/invoices/${(await owner.post('/invoices', billOf(product, 2))).id}/cancel`);

  assertHas(await owner.all(`/products/${product.id}/movements?limit=4`), [
    { type: 'cancel_sale', qty: '2' },
    { type: 'sale', qty: '-2', invoiceNumber: 'BB/26-27/0001' },
    { type: 'adjust', qty: '-3' },
    { type: 'damage', qty: '-1' },
    { type: 'purchase', qty: '5', costPrice: '80.10' },
    { type: 'adjust', qty: '10' },
  ]);
  assert.equal(await stockOf(product), '11');
});

for (const [gstin, owed] of [
  [null, '400.50'],
  ['27MUMA12345B1D5', '472.59'],
]) {
  test(`a purchase from a supplier ${gstin ? 'with' : 'without'} a GSTIN is owed once`, async () => {
    const { product, supplier, buy, stockOf, balanceOf } = await openStore({ gstin });
    const id = randomUUID();
    await atOnce(3, () => buy({ id }));
    assert.deepEqual([await stockOf(product), await balanceOf(supplier)], ['15', owed]);
  });
}

test('a purchase is reversed once, at its own figures, and nothing else is', async () => {
  const store = await openStore({ gstin: '27MUMA12345B1D5' });
  const { owner, product, supplier, move, buy, stockOf, balanceOf } = store;
  const reverse = ({ id }) => owner.post(`/stock-movements/${id}/reverse`);
  const purchase = await buy();
  await owner.patch(`/products/${product.id}`, { gstRate: 5 });
  backend.setTime('2027-01-12T06:00:00Z');
  await atOnce(3, () => reverse(purchase));
  assert.deepEqual([await stockOf(product), await balanceOf(supplier)], ['10', '0.00']);

  const [reversal] = await owner.all(`/products/${product.id}/movements`);
  for (const other of [reversal, await move('adjust', 1)]) {
    await assertRefused(reverse(other), '409 conflict', /Only a purchase/);
  }
});

test('a movement keeps to its unit and sign, and a purchase needs a supplier', async () => {
  const { customer, move, buy } = await openStore();
  const INVALID = '422 invalid_input';
  await assertRefused(move('adjust', 0.5), INVALID, /whole pcs/);
  await assertRefused(move('adjust', 0), INVALID, /cannot be 0/);
  await assertRefused(move('damage', -1), INVALID, /more than 0/);
  await assertRefused(buy({ supplierId: null }), INVALID, /Choose the supplier/);
  await assertRefused(buy({ supplierId: customer.id }), INVALID, /is a customer/);
  await assertRefused(buy({ qty: 100, costPrice: 1_00_00_000 }), INVALID, /₹99 crore/);
});

test('staff adjust stock, but do not buy, see costs or go below zero', async () => {
  const { product, move, buy, admit } = await openStore();
  const staff = await admit('staff');
  await buy();
  await assertRefused(buy({}, staff), '403 not_allowed', /Only the owner/);
  await assertRefused(move('adjust', 1, { costPrice: 5 }, staff), '403 not_allowed', /costs/);
  await assertRefused(move('damage', 16, {}, staff), '409 negative_stock', /15 pcs in stock/);
  await move('damage', 15, {}, staff);
  const history = await staff.all(`/products/${product.id}/movements`);
  assert.doesNotMatch(JSON.stringify(history), /cost|supplier/i);
});
