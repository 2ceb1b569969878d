import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { billOf, openShop, openStockedShop } from '../testing/shop.js';
import { assertHas, assertRefused, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

test('a new business has the default rates, one category and a Dashboard of zeros', async () => {
  const { owner, business } = await openShop(backend, { invoicePrefix: ' bb ' });
  assertHas(business, {
    invoicePrefix: 'BB',
    chargesGst: true,
    gstRates: [0, 5, 12, 18, 28, 40],
    nextInvoiceNo: 1,
    fyStart: '2026-04-01',
  });
  assertHas(await owner.all('/categories'), [{ name: 'General' }]);
  assert.deepEqual(await owner.get('/dashboard'), {
    todaySales: '0.00',
    openOrders: { placed: 0, accepted: 0, packed: 0, dispatched: 0 },
    lowStockCount: 0,
    receivables: '0.00',
  });
});

test('a GSTIN sets the state, and must be typed rightly', async () => {
  const open = (fields) => openShop(backend, fields);
  const { business } = await open({ gstin: '29 abcde 1234f 1zw', stateCode: undefined });
  assertHas(business, { gstin: '29ABCDE1234F1ZW', stateCode: '29' });
  await assertRefused(open({ stateCode: '29' }), '422 invalid_input', /from Maharashtra \(27\)/);
  await assertRefused(open({ gstin: '27ABCDE1234F1Z1' }), '422 invalid_input', /mistyped/);
  await assertRefused(open({ chargesGst: false }), '422 invalid_input', /must charge GST/);
});

test('setting up twice with one id makes one business, and nobody else can take the id', async () => {
  const fields = { id: randomUUID(), ownerContact: 'twice@example.com' };
  await openShop(backend, fields);
  const { owner } = await openShop(backend, fields);
  assertHas((await owner.get('/account')).memberships, [{ businessId: fields.id, role: 'owner' }]);
  await assertRefused(openShop(backend, { id: fields.id }), '409 id_reused', /already taken/);
});

test('a change touches only the fields sent', async () => {
  const { owner, business } = await openShop(backend, { terms: 'Pay in 15 days' });
  const changed = await owner.patch('/business', { name: 'Bharat Traders', terms: '' });
  assert.deepEqual(changed, { ...business, name: 'Bharat Traders', terms: null });
});

test('a rate can be added, and removed only while no product uses it', async () => {
  const { owner, addProduct } = await openShop(backend);
  await assertRefused(addProduct({ gstRate: 0.25 }), '422 invalid_input', /0.25% is not one of/);
  assertHas(await owner.patch('/business', { gstRates: [18, '0.25'] }), { gstRates: [0.25, 18] });
  await addProduct({ name: 'Rough Stone', gstRate: 0.25, active: false });
  const removing = owner.patch('/business', { gstRates: [18] });
  await assertRefused(removing, '409 rate_in_use', /0.25% .* Rough Stone/);
});

test('an unregistered seller collects no GST, and registering alters no old bill', async () => {
  const business = { gstin: null, chargesGst: false };
  const { owner, product } = await openStockedShop(backend, { business });
  const before = await owner.post('/invoices', billOf(product, 2));
  assertHas(before, { title: 'Invoice', cgst: '0.00', total: '200.00', lines: [{ gstRate: 0 }] });

  await owner.patch('/business', { gstin: '27ABCDE1234F1Z0' });
  assert.deepEqual(await owner.get(`/invoices/${before.id}`), before);
  assertHas(await owner.post('/invoices', billOf(product, 2)), { total: '236.00' });
});

test('a GSTIN added later fills earlier bills once, and only if of their state', async () => {
  const { owner, product } = await openStockedShop(backend, { business: { gstin: null } });
  const { id, total } = await owner.post('/invoices', billOf(product, 2));
  assert.equal(total, '236.00');
  const printedAfterSetting = async (gstin) => {
    await owner.patch('/business', { gstin });
    return (await owner.get(`/invoices/${id}`)).seller.gstin;
  };
  assert.equal(await printedAfterSetting('29ABCDE1234F1ZW'), null);
  assert.equal(await printedAfterSetting('27ABCDE1234F1Z0'), '27ABCDE1234F1Z0');
  assert.equal(await printedAfterSetting('27MUMA12345B1D5'), '27ABCDE1234F1Z0');
});

test("the business cannot take a party's GSTIN", async () => {
  const gstin = '27MUMA12345B1D5';
  const { owner } = await openStockedShop(backend, { customer: { gstin } });
  await assertRefused(owner.patch('/business', { gstin }), '422 invalid_input', /has this GSTIN/);
});

test('a user of two businesses must name one', async () => {
  const first = await openShop(backend, { name: 'First' });
  const { contact } = first.owner;
  const second = await openShop(backend, { name: 'Second' });
  const asRetailer = await second.admit('retailer', { contact });

  await assertRefused(first.owner.get('/business'), '422 invalid_input', /X-Business-Id/);
  const asOwner = await backend.signIn(contact, first.business.id);
  assertHas(await asOwner.get('/business'), { name: 'First', invoicePrefix: 'BB' });
  assertHas(await asRetailer.get('/business'), { name: 'Second', invoicePrefix: undefined });
});
