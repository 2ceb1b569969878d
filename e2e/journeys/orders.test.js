import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billOf, freshContact, openStockedShop } from '../../server/testing/shop.js';
import { assertHas, assertRefused } from '../../server/testing/suite.js';
import { worldForFile } from '../support/journey.js';
import { addLine, loseNextReply, numbered, RICE, seesTotal, starting } from '../support/steps.js';

const world = await worldForFile();

async function shopWithRetailer() {
  const shop = await openStockedShop(world.backend);
  const client = await shop.admit('retailer', { partyId: shop.customer.id });
  return { shop, client, retailer: await world.phone(client.contact) };
}

async function ownerOf(shop) {
  const owner = await world.phone(shop.owner.contact);
  await owner.sees("Today's sales");
  await owner.rest();
  return owner;
}

test('check 5: a retailer joins by an invite code, and sees the catalogue once approved', async () => {
  const shop = await openStockedShop(world.backend);
  const owner = await ownerOf(shop);
  for (const step of ['More', 'Members', 'Invite retailer']) await owner.tap(step);
  const code = await owner.page.getByTestId('invite-code').textContent();

  const retailer = await world.phone(freshContact('retailer'));
  await retailer.tap(/^Join a wholesaler/);
  await retailer.fill('Invite code', code.toLowerCase());
  await retailer.fill('Your name or shop name', 'Janata Stores');
  await retailer.tap('Continue');
  await retailer.sees('Join Bharat Bulk?');
  await retailer.tap('Ask to join');
  await retailer.sees('Pending');
  assert.equal(await retailer.text(RICE).count(), 0);

  await owner.foreground();
  await owner.sees('Pending retailer');
  await owner.tap('Dismiss');
  for (const step of ['Approve', 'New customer', 'Save and approve']) await owner.tap(step);
  await owner.sees('Retailer');
  await retailer.foreground();
  await retailer.sees(RICE);
});

test('check 6: a product with no stock shows Out, and cannot be added', async () => {
  const { shop, retailer } = await shopWithRetailer();
  await retailer.sees('In stock');
  await shop.owner.post('/invoices', billOf(shop.product, 10));
  await retailer.sees('Out');
  assert.ok(await retailer.control(starting(RICE)).isDisabled());
});

test('check 7: the owner hears of a new order, and the retailer sees it accepted', async () => {
  const { shop, client, retailer } = await shopWithRetailer();
  const owner = await ownerOf(shop);
  await addLine(retailer, RICE, 4);
  await retailer.tap('View cart');
  await retailer.fill('Note for the wholesaler', 'By Friday');
  await retailer.tap('Place order');
  await retailer.seesFigure('Status', 'Placed');

  await owner.foreground();
  await owner.sees('New order 1.');
  await owner.tap('1 Orders alert');
  await owner.tap(/^Ganesh Kirana.*Placed$/);
  await owner.sees('By Friday');
  await owner.fill(`Quantity of ${RICE}`, '');
  await owner.tap('Accept');
  await owner.sees(`${RICE}: Quantity is required.`);
  await owner.tap('OK');
  await owner.fill(`Quantity of ${RICE}`, '4');
  await owner.tap(`One less ${RICE}`);
  await owner.sees('3 pcs × ₹100.00');
  await owner.tap('Accept');
  await owner.seesFigure('Status', 'Accepted');

  await retailer.foreground();
  await retailer.seesFigure('Accepted', /\d{4}, \d+:\d\d [ap]m/);
  await retailer.seesFigure('Total with GST', '₹354.00');
  assert.equal(await retailer.control('Cancel order').count(), 0);
  assertHas(await client.all('/orders'), [{ status: 'accepted' }]);
});

test('check 8: an accepted order becomes one linked invoice, which reduces stock', async () => {
  const { shop, client, retailer } = await shopWithRetailer();
  const { id } = await client.post('/orders', billOf(shop.product, 2));
  await shop.owner.post(`/orders/${id}/accept`, {});
  const staff = await world.phone((await shop.admit('staff')).contact);
  await staff.tap(/^Open orders/);
  for (const step of [/^Ganesh Kirana/, 'Convert to invoice', 'Save invoice', 'Open order'])
    await staff.tap(step);
  await staff.control(numbered(1)).waitFor();
  assert.equal(await staff.control('Convert to invoice').count(), 0);
  await assertRefused(
    shop.owner.post(`/orders/${id}/invoice`, {}),
    '409 already_invoiced',
    /already/,
  );
  assert.equal(await shop.stockOf(shop.product), '8');
  for (const step of ['Mark packed', 'Dispatch', 'Deliver']) {
    await staff.tap(step);
    await staff.rest();
  }
  await staff.seesFigure('Status', 'Delivered');

  await retailer.tap('Account');
  await retailer.seesFigure('Due', '₹236.00');
  await retailer.tap('My invoices');
  await retailer.tap(numbered(1));
  await retailer.seesFigure('Total', '₹236.00');
});

test('a cart outlasts a kill, shows a changed total first, and a retry orders once', async () => {
  const { shop, client, retailer } = await shopWithRetailer();
  await addLine(retailer, RICE, 2);
  await retailer.restart();
  await retailer.tap('View cart');
  await seesTotal(retailer, '₹236');
  await shop.owner.patch(`/products/${shop.product.id}`, { wholesalePrice: 150 });
  await retailer.tap('Place order');
  await retailer.sees('Check the new total');
  await loseNextReply(retailer, '/orders');
  await retailer.tap('Order for ₹354.00');
  await retailer.tap('Retry');
  await retailer.tap('Cancel order');
  await retailer.sees('Cancel this order?');
  await retailer.tap('Cancel order');
  await retailer.seesFigure('Status', 'Cancelled');
  assertHas(await client.all('/orders'), [{ total: '354.00', status: 'cancelled' }]);
});

test('an owner who rejects an order that was just cancelled is told', async () => {
  const { shop, client, retailer } = await shopWithRetailer();
  const first = await client.post('/orders', billOf(shop.product, 1));
  await client.post('/orders', billOf(shop.product, 2));
  const owner = await ownerOf(shop);
  async function reject(order, meanwhile) {
    for (const step of [order, 'Reject']) await owner.tap(step);
    await owner.fill('Reason', 'No transport');
    await meanwhile?.();
    await owner.tap('Reject order');
  }
  await owner.tap('2 Orders alerts');
  await reject(/Order 2/);
  await owner.seesFigure('Status', 'Rejected');
  for (const step of [/Orders/, /^Order 2/]) await retailer.tap(step);
  await retailer.sees('No transport');

  await owner.tap('Back');
  await reject(/Order 1/, () => client.post(`/orders/${first.id}/cancel`));
  await owner.sees(/order.*cancelled/i);
  assertHas(await client.all('/orders'), [{ status: 'rejected' }, { status: 'cancelled' }]);
});
