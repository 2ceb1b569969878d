import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { billOf, openShop, openStockedShop } from '../../server/testing/shop.js';
import { assertHas } from '../../server/testing/suite.js';
import { worldForFile } from '../support/journey.js';
import { RICE, saveBill, starting } from '../support/steps.js';

const world = await worldForFile();

async function ownerAfterSale() {
  const shop = await openStockedShop(world.backend);
  const supplier = await shop.addSupplier();
  await shop.owner.post('/invoices', billOf(shop.product, 2, { partyId: shop.customer.id }));
  return { shop, supplier, phone: await world.phone(shop.owner.contact) };
}

test("a purchase raises stock and the supplier's balance, and can be reversed", async () => {
  const { shop, supplier, phone } = await ownerAfterSale();
  for (const step of ['Products', starting(RICE), 'Stock movement']) await phone.tap(step);
  await phone.fill('Quantity (pcs)', '20');
  await phone.fill('Cost price ₹', '80');
  await phone.pick('Supplier', supplier.name);
  await phone.tap('Save');
  await phone.seesFigure('Stock', '28 pcs');
  assert.equal(await shop.balanceOf(supplier), '1600.00');
  await phone.tap('Reverse');
  await phone.tap('Reverse purchase');
  await phone.seesFigure('Stock', '8 pcs');
  assert.equal(await shop.balanceOf(supplier), '0.00');
});

test('editing a product keeps the stock that another phone sold meanwhile', async () => {
  const { shop, phone } = await ownerAfterSale();
  for (const step of ['Products', starting(RICE), 'Edit product']) await phone.tap(step);
  await phone.fill('Wholesale price ₹', '110');
  await shop.owner.post('/invoices', billOf(shop.product, 3));
  await phone.tap('Save product');
  await phone.seesFigure('Price before GST', '₹110.00');
  assert.equal(await shop.stockOf(shop.product), '5');
});

test("a payment lowers the ledger's running balance, and can be reversed", async () => {
  const { shop, phone } = await ownerAfterSale();
  for (const step of ['Parties', /^Ganesh Kirana/, 'Record payment']) await phone.tap(step);
  await phone.fill('Amount ₹', '100');
  await phone.tap('Save payment');
  await phone.sees('Balance ₹136.00');
  await phone.seesFigure('Due', '₹136.00');
  await phone.tap('Reverse');
  await phone.tap('Reverse payment');
  await phone.seesFigure('Due', '₹236.00');
  assert.equal(await shop.balanceOf(shop.customer), '236.00');
});

test('the reports show a sale, and the register is shared as a file for Excel', async () => {
  const { phone } = await ownerAfterSale();
  await phone.tap('More');
  await phone.tap('Reports');
  await phone.seesFigure('Before GST', '₹200.00');
  await phone.tap('GST');
  await phone.seesFigure('CGST', '₹18.00');
  await phone.tap('Top products');
  await phone.sees('2 pcs sold');
  await phone.tap('Stock value');
  await phone.seesFigure('At wholesale price', '₹800.00');
  await phone.tap('For accountant');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Share sales register');
  const csv = await readFile(await (await download).path(), 'utf8');
  assert.match(csv, /^\ufeff.*\r\n.*Ganesh Kirana.*1006.*236\.00"?\r\n$/);
});

test('invoice settings appear on the next invoice', async () => {
  const { shop, phone } = await ownerAfterSale();
  for (const step of ['More', 'Settings', /^Invoice settings/]) await phone.tap(step);
  await phone.fill('UPI id', ' Bharat@Bank ');
  await phone.fill('Terms', 'Payment within 15 days.');
  await phone.tap('Save');
  await phone.sees('Low-stock alerts');
  await phone.tap('Back');
  await phone.tap('Home');
  await saveBill(phone, 1, { customer: 'Ganesh Kirana' });
  await phone.sees('bharat@bank');
  assertHas(await shop.owner.all('/invoices'), [
    { terms: 'Payment within 15 days.' },
    { terms: null },
  ]);
});

test('a user in two businesses switches between them, and sees only the open one', async () => {
  const { shop, phone } = await ownerAfterSale();
  await phone.seesFigure('Receivables', '₹236.00');
  const other = await openShop(world.backend, { name: 'Deccan Depot' });
  await other.addProduct({ name: 'Toor Dal' });
  await other.admit('retailer', { contact: shop.owner.contact });
  await phone.restart();
  for (const step of ['More', 'Switch business', /^Deccan Depot/]) await phone.tap(step);
  await phone.sees('Toor Dal');
  assert.equal(await phone.text(RICE).count(), 0);
});
