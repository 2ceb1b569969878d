import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openStockedShop } from '../../server/testing/shop.js';
import { worldForFile } from '../support/journey.js';
import { loseNextReply, RICE } from '../support/steps.js';

const world = await worldForFile();

test('a wrong code shows beside its field, and repeated ones ask the user to wait', async () => {
  const phone = await world.phone();
  await phone.fill('Mobile number or email', '098765 43210');
  await phone.tap('Send code');
  await phone.field('Code').waitFor();
  const code = world.backend.codes.get('+919876543210');
  await phone.fill('Code', code === '000000' ? '111111' : '000000');
  for (let tries = 0; tries < 5; tries += 1) {
    await phone.tap('Sign in');
    await phone.rest();
    assert.ok(await phone.text('This code is wrong or has expired.').isVisible());
  }
  await phone.tap('Sign in');
  await phone.sees(/^Too many/);
});

test('a refused or failed save keeps the form, and Retry saves it once', async () => {
  const shop = await openStockedShop(world.backend, { product: { sku: 'RICE-5' } });
  const phone = await world.phone(shop.owner.contact);
  await phone.tap('Products');
  await phone.tap('Add product');
  await phone.fill('Product name', 'Toor Dal');
  await phone.fill('Wholesale price ₹', '12,5');
  await phone.pick('GST rate', '5%');
  await phone.fill('HSN code', '0713');
  await phone.fill('SKU', ' rice-5 ');
  await phone.tap('Save product');
  await phone.sees(/"12,5" is unclear/);
  await phone.fill('Wholesale price ₹', '125');
  await phone.tap('Save product');
  await phone.sees(`${RICE} already has the SKU rice-5.`);

  await phone.fill('SKU', 'DAL-1');
  await loseNextReply(phone, '/products');
  await phone.tap('Save product');
  await phone.sees('No connection to the server. Check your internet.');
  await phone.tap('Retry');
  await phone.sees('DAL-1 · per pcs');
  assert.equal((await shop.owner.all('/products')).length, 2);
});

test('a session that has ended returns to Sign in', async () => {
  const shop = await openStockedShop(world.backend);
  const phone = await world.phone(shop.owner.contact);
  await phone.sees("Today's sales");
  await shop.owner.post('/account/deletion');
  await phone.foreground();
  await phone.sees('You were signed out. Sign in again to continue.');
  assert.equal(await phone.text('Bharat Bulk').count(), 0);

  await world.signIn(phone, shop.owner.contact);
  await phone.tap('Keep my account');
  await phone.sees('Bharat Bulk');
});

test('an action that the backend forbids says that it is not allowed', async () => {
  const shop = await openStockedShop(world.backend);
  const { token } = await shop.admit('staff');
  const phone = await world.phone(shop.owner.contact);
  // The app hides what a role may not do, so the request is sent on as staff's.
  await phone.page.route('**/categories/*', (route) =>
    route.continue({ headers: { authorization: `Bearer ${token}` } }),
  );
  for (const step of ['More', 'Categories', /^General/, 'Delete category']) await phone.tap(step);
  await phone.sees('Not allowed');
  assert.equal(await phone.field('Category name').inputValue(), 'General');
});
