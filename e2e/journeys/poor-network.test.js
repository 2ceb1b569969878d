// What is entered around a lost or slow reply counts once, and as it was shown.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billOf, openStockedShop } from '../../server/testing/shop.js';
import { assertHas } from '../../server/testing/suite.js';
import { worldForFile } from '../support/journey.js';
import { addLine, loseNextReply, numbered, RICE, seesTotal, starting } from '../support/steps.js';

const world = await worldForFile();
const UNANSWERED = 'This entry may already be saved';

test('an unanswered payment is offered again after a restart, and counts once', async () => {
  const { shop, phone } = await world.clerkAtCounter();
  const toPayment = ['Parties', /^Ganesh Kirana/, 'Record payment'];
  for (const step of toPayment) await phone.tap(step);
  await phone.fill('Amount ₹', '1000');
  await loseNextReply(phone, '/payments');
  await phone.tap('Save payment');
  await phone.sees(UNANSWERED);

  await phone.restart();
  for (const step of toPayment) await phone.tap(step);
  await phone.sees(UNANSWERED);
  await phone.tap('Save payment');
  await phone.tap('Record payment');
  assert.equal(await shop.balanceOf(shop.customer), '-1000.00');

  await phone.fill('Amount ₹', '1000');
  await phone.tap('Save payment');
  await phone.control('Record payment').waitFor();
  assert.equal(await shop.balanceOf(shop.customer), '-2000.00');
});

test('an unanswered stock entry is not saved a second time with another quantity', async () => {
  const { shop, phone } = await world.clerkAtCounter();
  for (const step of ['Products', starting(RICE), 'Stock movement']) await phone.tap(step);
  await phone.fill('Quantity (pcs)', '5');
  await loseNextReply(phone, '/stock-movements');
  for (const step of ['Save', 'Dismiss', 'Back', 'Stock movement']) await phone.tap(step);
  await phone.sees(UNANSWERED);
  await phone.fill('Quantity (pcs)', '6');
  await phone.tap('Save');
  await phone.sees('This stock entry was already saved, with other details.');
  assert.equal(await shop.stockOf(shop.product), '15');
});

test("retrying an order's invoice sends the payment that is on screen", async () => {
  const { shop, phone, invoices } = await world.clerkAtCounter();
  const retailer = await shop.admit('retailer', { partyId: shop.customer.id });
  const { id } = await retailer.post('/orders', billOf(shop.product, 2));
  await shop.owner.post(`/orders/${id}/accept`, {});
  await phone.restart();
  await phone.sees(/1 accepted/);
  for (const step of [/^Open orders/, /^Ganesh Kirana/, 'Convert to invoice'])
    await phone.tap(step);
  await phone.setOffline(true);
  for (const step of ['Save invoice', 'Cash']) await phone.tap(step);
  await phone.setOffline(false);
  await phone.tap('Retry');
  await phone.sees(numbered(1));
  assertHas(await invoices(), [{ payment: { mode: 'cash', amount: '236.00' } }]);
});

test('a cart cannot be changed while it is being placed, and says so', async () => {
  const shop = await openStockedShop(world.backend);
  const retailer = await shop.admit('retailer', { partyId: shop.customer.id });
  const phone = await world.phone(retailer.contact);
  await addLine(phone, RICE, 4);
  const held = new Promise((hold) => phone.page.route('**/orders', hold, { times: 1 }));
  for (const step of ['View cart', 'Place order', `One more ${RICE}`]) await phone.tap(step);
  await phone.sees('That was not changed, as the cart was being saved.');
  await seesTotal(phone, '₹472');
  await (await held).continue();
  await phone.seesFigure('Total with GST', '₹472.00');
});
