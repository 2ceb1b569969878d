import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openStockedShop } from '../../server/testing/shop.js';
import { assertHas } from '../../server/testing/suite.js';
import { worldForFile } from '../support/journey.js';
import { numbered, RICE, saveBill, typeBill } from '../support/steps.js';

const world = await worldForFile();

/** Staff bill ₹200 to a customer who owes ₹900 of a ₹1,000 limit. */
async function askOwner() {
  const shop = await openStockedShop(world.backend, {
    product: { gstRate: 0 },
    customer: { creditLimit: 1000, openingBalance: 900 },
  });
  const staff = await world.phone((await shop.admit('staff')).contact);
  await typeBill(staff, 2, { customer: 'Ganesh Kirana' });
  await staff.tap('Save');
  await staff.sees(/would owe ₹1,100.00, over their credit limit.*Only the owner/s);
  assert.equal(await staff.control('Bill anyway').count(), 0);
  await staff.tap('Ask owner');
  await staff.sees('Waiting for owner');
  assert.deepEqual(await shop.owner.all('/invoices'), []);
  return { shop, staff };
}

async function ownerOpensIt(shop) {
  const owner = await world.phone(shop.owner.contact);
  await owner.tap(/^1 bill/);
  await owner.tap(/^Ganesh Kirana/);
  return owner;
}

test('check 9: staff past a credit limit are blocked until the owner issues the bill', async () => {
  const { shop, staff } = await askOwner();
  const owner = await ownerOpensIt(shop);
  await owner.tap('Issue invoice');
  await owner.sees(numbered(1));
  await staff.foreground();
  await staff.sees('The owner issued your bill.');
  await staff.tap('Open invoice');
  await staff.seesFigure('Total', '₹200.00');
  assert.equal(await shop.balanceOf(shop.customer), '1100.00');
});

test("a declined bill shows its maker the owner's reason", async () => {
  const { shop, staff } = await askOwner();
  const owner = await ownerOpensIt(shop);
  await owner.tap('Decline');
  await owner.fill('Reason', 'Collect the dues first');
  await owner.tap('Decline bill');
  await owner.sees('Declined');
  await staff.foreground();
  await staff.sees(/Reason: Collect the dues first/);
  assert.equal(await shop.stockOf(shop.product), '10');
});

test('its maker can withdraw a waiting bill, which stays listed', async () => {
  const { shop, staff } = await askOwner();
  await staff.tap('Withdraw');
  await staff.tap('Withdraw bill');
  await staff.sees('Withdrawn');
  assertHas(await shop.owner.all('/waiting-bills'), [{ status: 'withdrawn' }]);
});

test('the owner issues an offline bill for a product that was deleted meanwhile', async () => {
  const { shop, phone: staff, invoices } = await world.clerkAtCounter();
  await staff.sees("Today's sales");
  await staff.rest();
  await staff.setOffline(true);
  await saveBill(staff, 2, { customer: 'Ganesh Kirana' });
  await shop.owner.delete(`/products/${shop.product.id}`);
  await staff.setOffline(false);
  await staff.sees(`${RICE} is no longer in the catalogue.`);
  await staff.tap('Ask owner');
  await staff.sees('Waiting for owner');

  const owner = await ownerOpensIt(shop);
  await owner.sees(/has been deleted. Issuing this bill brings it back/);
  await owner.tap('Issue invoice');
  await owner.sees(numbered(1));
  assertHas(await invoices(), [{ lines: [{ name: RICE, qty: '2' }], total: '236.00' }]);
});
