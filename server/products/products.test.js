import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { billOf, openShop, openStockedShop } from '../testing/shop.js';
import { assertHas, assertRefused, atOnce, outcome, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

test('typed figures come back in the form of the API, with the defaults', async () => {
  const { owner, addProduct } = await openShop(backend);
  const typed = { unit: 'kg', wholesalePrice: '₹1,250.5', openingStock: '2.500', hsn: '0713' };
  const product = await addProduct(typed);
  assertHas(product, {
    hsn: '0713',
    wholesalePrice: '1250.50',
    stock: '2.5',
    gstRate: 18,
    mrp: null,
    minOrderQty: 1,
    reorderLevel: 0,
    active: true,
  });
  assertHas(await owner.all(`/products/${product.id}/movements`), [{ type: 'adjust', qty: '2.5' }]);
});

for (const [fields, message] of [
  [{ wholesalePrice: '12,5' }, /unclear/],
  [{ wholesalePrice: '10.005' }, /at most 2 decimals/],
  [{ wholesalePrice: '10000000.01' }, /₹1 crore/],
  [{ openingStock: 1.5 }, /whole pcs/],
  [{ hsn: '100' }, /4 to 8 digits/],
  [{ name: 'x'.repeat(81) }, /at most 80 characters/],
]) {
  test(`a product is refused, naming the field: ${message.source}`, async () => {
    const { addProduct } = await openShop(backend);
    const details = await assertRefused(addProduct(fields), '422 invalid_input', message);
    assert.deepEqual([details.field], Object.keys(fields));
  });
}

test('codes are unique in a business, ignoring case, spaces and a leading zero', async () => {
  const { owner, addProduct } = await openShop(backend);
  const codes = { sku: 'Rice-5', barcode: '012345678905' };
  const { id } = await addProduct(codes);
  await assertRefused(addProduct({ sku: ' RICE-5 ' }), '409 duplicate_sku', /Basmati Rice 5kg/);
  const asEan = addProduct({ barcode: '0012345678905' });
  await assertRefused(asEan, '409 duplicate_barcode', /already has the barcode/);

  await addProduct({ sku: ' ', barcode: '' });
  const blank = await addProduct({ sku: ' ', barcode: '' });
  const taking = owner.patch(`/products/${blank.id}`, { sku: 'rice-5' });
  await assertRefused(taking, '409 duplicate_sku', /already has the SKU/);
  await owner.patch(`/products/${id}`, codes);
  await (await openShop(backend)).addProduct(codes);
});

test('of products racing for one SKU, one gets it', async () => {
  const { addProduct } = await openShop(backend);
  const add = () =>
    addProduct({ sku: 'A1' }).then(
      () => '200',
      ({ reply }) => outcome(reply),
    );
  assert.deepEqual((await atOnce(4, add)).sort(), ['200', ...Array(3).fill('409 duplicate_sku')]);
});

test('a product sent twice with one id is stocked once', async () => {
  const { owner, addProduct } = await openShop(backend);
  const id = randomUUID();
  await atOnce(2, () => addProduct({ id }));
  assertHas(await owner.all('/products'), [{ id, stock: '10' }]);
});

test('editing changes only the fields sent, and never the stock', async () => {
  const fields = { sku: 'A1', minOrderQty: 3, reorderLevel: 2, active: false };
  const { owner, product } = await openStockedShop(backend, { product: fields });
  const changes = { wholesalePrice: 110, stock: 99, openingStock: 99 };
  const edited = await owner.patch(`/products/${product.id}`, changes);
  assert.deepEqual(edited, { ...product, wholesalePrice: '110.00' });
});

test('a part quantity in stock cannot become whole units', async () => {
  const loose = { unit: 'kg', openingStock: 2.5 };
  const { owner, product } = await openStockedShop(backend, { product: loose });
  const boxing = owner.patch(`/products/${product.id}`, { unit: 'box' });
  await assertRefused(boxing, '422 invalid_input', /2.5 cannot be counted in box/);
});

test('a product on an invoice or order cannot be deleted; any other frees its codes', async () => {
  const { owner, product, addProduct, admit } = await openStockedShop(backend);
  const remove = ({ id }) => owner.delete(`/products/${id}`);
  const { id } = await owner.post('/invoices', billOf(product, 1));
  await owner.post(`/invoices/${id}/cancel`);
  await assertRefused(remove(product), '409 product_in_use', /on an invoice.*Archive it/);

  const ordered = await addProduct();
  await (await admit('retailer')).post('/orders', billOf(ordered, 1));
  await assertRefused(remove(ordered), '409 product_in_use', /on an order/);

  const unused = await addProduct({ sku: 'A1' });
  await remove(unused);
  await assertRefused(owner.get(`/products/${unused.id}`), '404 not_found', /product/);
  await addProduct({ sku: 'A1' });
});

test('a retailer sees a badge on active products, and never a stock figure', async () => {
  const { addProduct, admit } = await openShop(backend);
  for (const [name, openingStock] of Object.entries({ A: 0, B: 5, C: 6 })) {
    await addProduct({ name, openingStock, reorderLevel: 5, openingCost: 80 });
  }
  const archived = await addProduct({ active: false });
  const retailer = await admit('retailer');

  const seen = await retailer.all('/products');
  assertHas(seen, [{ availability: 'out' }, { availability: 'low' }, { availability: 'in_stock' }]);
  assert.doesNotMatch(Object.keys(seen[0]).join(), /stock|cost|reorder/i);
  await assertRefused(retailer.get(`/products/${archived.id}`), '404 not_found', /product/);
});
