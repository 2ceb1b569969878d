import { test } from 'node:test';
import { billOf, openStockedShop } from '../testing/shop.js';
import { assertHas, assertRefused, TODAY, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

test('a range is inclusive, and this month if left out', async () => {
  const { owner, product } = await openStockedShop(backend);
  for (const date of ['2026-12-31', '2027-01-01', TODAY]) {
    await owner.post('/invoices', billOf(product, 1, { date, confirm: ['old_date'] }));
  }
  assertHas(await owner.get('/reports/sales'), { from: '2027-01-01', to: TODAY, count: 2 });
  assertHas(await owner.get('/reports/sales?from=2026-12-31&to=2027-01-01'), {
    days: [{ date: '2026-12-31' }, { date: '2027-01-01' }],
  });
  const backwards = owner.get('/reports/gst?from=2027-01-02&to=2027-01-01');
  await assertRefused(backwards, '422 invalid_input', /start date is after the end date/);
});

test('documents issued are counted for each series', async () => {
  const { owner, product } = await openStockedShop(backend);
  const save = (date) => owner.post('/invoices', billOf(product, 1, { date }));
  await save(TODAY);
  await save('2027-01-05');
  await owner.patch('/business', { invoicePrefix: 'X1' });
  await save(TODAY);
  assertHas((await owner.get('/reports/gst')).series, [
    { first: 'BB/26-27/0001', last: 'BB/26-27/0002', issued: 2 },
    { first: 'X1/26-27/0003', last: 'X1/26-27/0003', issued: 1 },
  ]);
});

test('stock is valued at the latest cost by that date, with uncosted goods apart', async () => {
  const shop = await openStockedShop(backend, { product: { openingCost: 70 } });
  const { owner, product } = shop;
  await shop.addProduct({ name: 'Uncosted', wholesalePrice: 50 });
  const purchase = { type: 'purchase', qty: 5, supplierId: (await shop.addSupplier()).id };
  const buyAt = (costPrice) =>
    owner.post('/stock-movements', { ...purchase, productId: product.id, costPrice });
  backend.setTime('2027-01-12T06:00:00Z');
  await buyAt(80);
  await owner.post(`/stock-movements/${(await buyAt(8000)).id}/reverse`);

  assertHas(await owner.get('/reports/stock'), {
    costValue: '1200.00',
    wholesaleValue: '2000.00',
    withoutCost: { count: 1, wholesaleValue: '500.00' },
    items: [{ stock: '15', costPrice: '80.00' }, { costValue: null }],
  });
  assertHas(await owner.get('/reports/stock?asOf=2027-01-11'), { costValue: '700.00' });
  assertHas(await owner.get('/reports/stock?asOf=2027-01-08'), { items: [] });
});
