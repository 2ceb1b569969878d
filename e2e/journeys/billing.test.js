import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billOf, freshContact, openStockedShop } from '../../server/testing/shop.js';
import { assertHas } from '../../server/testing/suite.js';
import { worldForFile } from '../support/journey.js';
import {
  addLine,
  chooseCustomer,
  numbered,
  RICE,
  saveBill,
  seesTotal,
  setUpBusiness,
  typeBill,
} from '../support/steps.js';

const world = await worldForFile();
const customer = 'Ganesh Kirana';

async function ownerAtCounter(fields) {
  const shop = await openStockedShop(world.backend, fields);
  return { shop, phone: await world.phone(shop.owner.contact) };
}

test('check 1: a new user sets up a business, sees zeros, and makes a first bill', async () => {
  const phone = await world.phone(freshContact('owner'));
  await phone.tap(/^Start a business/);
  await setUpBusiness(phone);
  for (const label of ["Today's sales", 'Receivables']) await phone.seesFigure(label, '₹0.00');
  for (const label of ['Open orders', 'Low stock']) await phone.seesFigure(label, '0');
  await phone.tap('Products');
  await phone.sees('Add your first product');

  await phone.tap('Add product');
  await phone.fill('Product name', RICE);
  await phone.fill('Wholesale price ₹', '₹1,250.50');
  await phone.pick('GST rate', '5%');
  await phone.fill('HSN code', '1006');
  await phone.fill('Opening stock', '10');
  await phone.tap('Save product');
  await phone.sees('10 pcs');
  await phone.tap('Back');

  await typeBill(phone, 2);
  await phone.tap('Customer: Walk-in');
  await phone.tap('New customer');
  await phone.fill('Name', customer);
  await phone.tap('Save customer');
  await phone.tap('Save');
  await phone.sees(numbered(1));
  await phone.tap('Share PDF');
  const printed = phone.page.frameLocator('iframe[title="Invoice PDF"]').locator('.page');
  assert.match(await printed.textContent(), /Tax Invoice.*Ganesh Kirana.*Basmati.*2,626\.00/s);
});

test('check 2: a bill within the state splits its tax into CGST and SGST', async () => {
  const { phone } = await ownerAtCounter();
  await saveBill(phone, 2, { customer });
  await phone.seesFigure('Taxable value', '₹200.00');
  await phone.seesFigure('CGST', '₹18.00');
  await phone.seesFigure('SGST', '₹18.00');
  await phone.seesFigure('Total', '₹236.00');
  await phone.tap('Back');
  await phone.seesFigure('Receivables', '₹236.00');
  await phone.tap('Products');
  await phone.sees('8 pcs');
});

test('check 3: a bill to another state carries IGST alone', async () => {
  const { phone } = await ownerAtCounter({ customer: { stateCode: '29' } });
  await typeBill(phone, 2, { customer });
  for (const [step, heading] of [
    ['Review', 'Summary'],
    ['Save', numbered(1)],
  ]) {
    await phone.tap(step);
    await phone.sees(heading);
    await phone.seesFigure('IGST', '₹36.00');
    assert.equal(await phone.text(/[CS]GST/).count(), 0);
  }
});

test('check 4: numbers are consecutive, and a cancelled bill keeps its number', async () => {
  const { shop, phone } = await ownerAtCounter();
  for (const sequence of [1, 2]) {
    await saveBill(phone, sequence + 1, { customer });
    await phone.sees(numbered(sequence));
  }
  await phone.tap('Back');
  await phone.tap('Bills');
  await phone.tap(numbered(1));
  await phone.tap('Cancel invoice');
  await phone.seesFigure(RICE, '+2 pcs');
  await phone.tap('Cancel this invoice');
  await phone.sees('CANCELLED');
  await phone.sees(numbered(1));
  assert.equal(await shop.stockOf(shop.product), '7');
  assert.equal(await shop.balanceOf(shop.customer), '354.00');
});

test('check 11: a category with products cannot be deleted', async () => {
  const { shop, phone } = await ownerAtCounter();
  await phone.tap('More');
  await phone.tap('Categories');
  await phone.tap(/^General/);
  await phone.tap('Delete category');
  await phone.sees('General has 1 product. Move it to another category first.');
  assertHas(await shop.owner.all('/categories'), [{ name: 'General' }]);
});

test("a discount, the owner's price and a part payment outlast a change of customer", async () => {
  const { shop, phone } = await ownerAtCounter({ customer: { creditLimit: 1000 } });
  const other = await shop.addCustomer({ name: 'Janata Stores' });
  await phone.foreground();
  await typeBill(phone, 2, { customer });
  await phone.sees('Due ₹0.00 · Credit left ₹1,000.00');
  await phone.tap('Review');
  await phone.fill(`Disc. % of ${RICE}`, '10');
  await phone.fill(`Price ₹ of ${RICE}`, '95.50');
  await phone.tap('UPI');
  await phone.fill('Amount paid ₹', '50');
  await phone.sees('₹153.00 goes on credit.');
  await phone.tap('Back');
  await chooseCustomer(phone, other.name);
  await phone.tap('Save');
  await phone.sees(numbered(1));
  await phone.seesFigure('Round-off', '+₹0.16');
  await phone.seesFigure('Paid by UPI', '₹50.00');
  assert.equal(await shop.balanceOf(other), '153.00');
});

test("a cash sale of ₹50,000 asks for the buyer's details in place, and stays paid", async () => {
  const { shop, phone } = await ownerAtCounter({ product: { wholesalePrice: 25_000 } });
  await typeBill(phone, 2);
  await phone.tap('Save');
  await phone.tap('Choose or add customer');
  await phone.tap(/^Ganesh Kirana/);
  await phone.tap('Save');
  await phone.fill("Customer's address", '10 Laxmi Road, Pune');
  await phone.tap('Save');
  await phone.sees(numbered(1));
  assertHas(await shop.owner.all('/invoices'), [
    { buyer: { address: '10 Laxmi Road, Pune' }, payment: { mode: 'cash', amount: '59000.00' } },
  ]);
});

test('the owner confirms negative stock', async () => {
  const { shop, phone } = await ownerAtCounter();
  await typeBill(phone, 12);
  await phone.tap('Save');
  await phone.sees(`${RICE} has 10 pcs in stock, and this bill needs 12 pcs.`);
  await phone.tap('Bill anyway');
  await phone.sees(numbered(1));
  assert.equal(await shop.stockOf(shop.product), '-2');
});

test("a cancelled bill is found by status or number, and billed again at today's price", async () => {
  const shop = await openStockedShop(world.backend);
  const { id } = await shop.owner.post('/invoices', billOf(shop.product, 2));
  await shop.owner.post('/invoices', billOf(shop.product, 1));
  await shop.owner.post(`/invoices/${id}/cancel`, {});
  await shop.owner.patch(`/products/${shop.product.id}`, { wholesalePrice: 150 });
  const phone = await world.phone(shop.owner.contact);
  await phone.tap('Bills');
  await phone.sees(numbered(1));
  await phone.fill('Search number or customer', '2');
  await phone.seesNo(numbered(1));
  await phone.tap('Clear search');
  await phone.tap('Cancelled');
  await phone.seesNo(numbered(2));
  await phone.tap(numbered(1));
  await phone.tap('Bill again');
  await seesTotal(phone, '₹354');
  await phone.tap('Back');
  await addLine(phone, RICE, 3);
  await phone.tap('Save');
  await phone.sees(numbered(3));
  await phone.seesFigure('Total', '₹531.00');
});

test('a blank GSTIN is asked about, and New bill reminds until it is added', async () => {
  const contact = freshContact('owner');
  const phone = await world.phone(contact);
  await phone.tap(/^Start a business/);
  for (const label of ['Business name', 'Address', 'Invoice prefix']) await phone.fill(label, 'BB');
  await phone.pick('State', 'Maharashtra (27)');
  await phone.fill('Next invoice number', '42');
  await phone.tap('Start billing');
  await phone.sees('Choose one, or enter your GSTIN.');
  for (const step of [/^Yes, I will/, 'Start billing', 'New bill', /lack your GSTIN/])
    await phone.tap(step);
  await phone.fill('GSTIN', '27ABCDE1234F1Z0');
  await phone.tap('Save');
  await phone.sees('Add your first product');
  await phone.seesNo(/lack your GSTIN/);
  const owner = await world.backend.signIn(contact);
  assertHas(await owner.get('/business'), { gstin: '27ABCDE1234F1Z0', nextInvoiceNo: 42 });
});
