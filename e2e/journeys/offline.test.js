import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billOf, openStockedShop } from '../../server/testing/shop.js';
import { assertHas } from '../../server/testing/suite.js';
import { worldForFile } from '../support/journey.js';
import { addLine, loseNextReply, numbered, RICE, saveBill, typeBill } from '../support/steps.js';

const world = await worldForFile();
const CACHE_SAVED_MS = 1500;
const DAL = 'Toor Dal 1kg';

async function clerkGoneOffline() {
  const shop = await openStockedShop(world.backend);
  await shop.addProduct({ name: DAL });
  const staff = await shop.admit('staff');
  const phone = await world.phone(staff.contact);
  await phone.sees("Today's sales");
  await phone.rest();
  await phone.setOffline(true);
  return { shop, staff, phone, invoices: () => shop.owner.all('/invoices') };
}

test('check 10: an offline bill is a pending draft, and gets its number on reconnecting', async () => {
  const { phone, invoices } = await clerkGoneOffline();
  await saveBill(phone, 2);
  await phone.seesFigure('Invoice no.', 'pending');
  await phone.sees('Offline · 1 bill waiting to be sent');
  assert.deepEqual(await invoices(), []);
  await phone.setOffline(false);
  await phone.sees(numbered(1));
  await phone.seesNo(/waiting to be sent|Draft/);
  assertHas(await invoices(), [{ total: '236.00' }]);
});

test('the app starts offline days later, and sends a new customer ahead of their bill', async () => {
  const { phone, invoices } = await clerkGoneOffline();
  await typeBill(phone, 2);
  await phone.tap('Customer: Walk-in');
  await phone.fill('Search name, phone or GSTIN', 'Janata Stores');
  await phone.tap('New customer');
  await phone.tap('Save customer');
  await phone.tap('Save');
  await phone.sees('Draft bill');
  await phone.page.waitForTimeout(CACHE_SAVED_MS);

  await phone.page.clock.setSystemTime(Date.now() + 3 * 24 * 3600_000);
  await phone.restart();
  await phone.tap('Products');
  await phone.sees('8 pcs');
  await phone.tap('Back');
  await phone.tap('1 Bills alert');
  await phone.sees('Pending');
  await phone.setOffline(false);
  await phone.sees(numbered(1));
  assertHas(await invoices(), [{ buyer: { name: 'Janata Stores' } }]);
});

test('a bill whose reply is lost is sent again, and stock moves once', async () => {
  const shop = await openStockedShop(world.backend);
  const phone = await world.phone(shop.owner.contact);
  await loseNextReply(phone, '/invoices');
  await saveBill(phone, 2);
  await phone.sees(numbered(1));
  assert.equal((await shop.owner.all('/invoices')).length, 1);
  await phone.tap('New bill');
  await phone.sees('8 pcs');
});

test('a refused draft stays in view, and holds up no other bill', async () => {
  const { shop, phone, invoices } = await clerkGoneOffline();
  await saveBill(phone, 6);
  await saveBill(phone, 1, { product: DAL });
  await shop.owner.post('/invoices', billOf(shop.product, 7));
  await phone.setOffline(false);
  await phone.sees(numbered(2));
  await phone.sees('1 bill refused');
  await phone.tap('Back');
  await phone.tap('1 Bills alert');
  await phone.tap(/has 3 pcs in stock.*Refused$/);
  await phone.control('Ask owner').waitFor();
  assert.equal(await phone.control('Discard').count(), 0);

  // Its fix cannot be emptied. Clearing it starts another sale, which must not take its place.
  await phone.tap('Fix bill');
  await phone.tap(`Remove ${RICE}`);
  await phone.sees(/^Add the right item first/);
  for (const step of ['Dismiss', 'Clear bill', 'Clear bill']) await phone.tap(step);
  await addLine(phone, DAL, 2);
  await phone.tap('Save');
  await phone.sees(numbered(3));
  await phone.sees('1 bill refused');
  assert.equal((await invoices()).length, 3);
});

test('a paid draft that is fixed at a new price records only the money received', async () => {
  const { shop, phone } = await clerkGoneOffline();
  await typeBill(phone, 2, { customer: 'Ganesh Kirana' });
  await phone.tap('Review');
  await phone.tap('Cash');
  await phone.tap('Save');
  await phone.sees('Draft bill');
  await shop.owner.patch(`/products/${shop.product.id}`, { wholesalePrice: 150 });
  await phone.setOffline(false);
  await phone.tap('Fix bill');
  await phone.tap('Save');
  await phone.tap('Use current prices');
  await phone.sees(numbered(1));
  await phone.seesFigure('Paid in cash', '₹236.00');
  assert.equal(await shop.balanceOf(shop.customer), '118.00');
});

test('signing out keeps an unsent bill for its maker, and for nobody else', async () => {
  const { shop, staff, phone, invoices } = await clerkGoneOffline();
  async function signOut(warning) {
    for (const step of ['More', 'Settings', 'Sign out']) await phone.tap(step);
    await phone.sees(warning);
    await phone.tap('Sign out');
    await phone.control('Send code').waitFor();
  }
  await saveBill(phone, 2);
  await phone.tap('Back');
  await signOut(/^1 bill on this phone is not sent yet/);
  await phone.setOffline(false);
  await world.signIn(phone, shop.owner.contact);
  await phone.tap('Bills');
  await phone.sees('No invoices yet');
  await signOut(/^You will need a new code/);
  assert.deepEqual(await invoices(), []);

  await world.signIn(phone, staff.contact);
  await phone.tap('Bills');
  await phone.sees(numbered(1));
});

test('only the owner discards a refused draft, which stays listed', async () => {
  const shop = await openStockedShop(world.backend);
  const phone = await world.phone(shop.owner.contact);
  await typeBill(phone, 6);
  await phone.setOffline(true);
  await phone.tap('Save');
  await phone.sees('Draft bill');
  await shop.owner.post('/invoices', billOf(shop.product, 7));
  await phone.setOffline(false);
  await phone.tap('Discard');
  await phone.tap('Discard bill');
  await phone.sees('Discarded');
  assertHas(await shop.owner.all('/waiting-bills'), [{ status: 'discarded' }]);
});

test("a removed member's unsent bill goes to the owner, and the business leaves their phone", async () => {
  const { shop, phone } = await clerkGoneOffline();
  await saveBill(phone, 2);
  const owner = await world.phone(shop.owner.contact);
  for (const step of ['More', 'Members', /^Sample staff/, 'Remove from business', 'Remove'])
    await owner.tap(step);
  await owner.seesNo('Sample staff');
  await phone.setOffline(false);
  await phone.sees('Welcome');
  await phone.seesNo('Unsent bills');
  assertHas(await shop.owner.all('/waiting-bills'), [{ status: 'waiting', total: '236.00' }]);
});

test('a slow network shows the cached products with a spinner', async () => {
  const shop = await openStockedShop(world.backend);
  const phone = await world.phone(shop.owner.contact);
  await phone.tap('Products');
  await phone.sees(RICE);
  await phone.page.route('**/products?*', () => {});
  await phone.foreground();
  await phone.field('Updating').waitFor();
  assert.ok(await phone.text(RICE).isVisible());
});
