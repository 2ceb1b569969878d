// A hurried clerk's slips must not change the bill unseen.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billOf } from '../../server/testing/shop.js';
import { worldForFile } from '../support/journey.js';
import {
  addLine,
  BARCODE,
  numbered,
  RICE,
  SEARCH,
  seesTotal,
  TEAS,
  typeBill,
} from '../support/steps.js';

const world = await worldForFile();

/** Above its middle, which for Save lies between two rows of tiles. */
async function spotOn(control) {
  const { x, y, width, height } = await control.boundingBox();
  return { x: x + width / 2, y: y + height / 4 };
}

/** The taps are dated 200 ms apart, and the screen settles between them however slow the machine. */
async function doubleTap(phone, spot) {
  const devtools = await phone.context.newCDPSession(phone.page);
  await phone.page.waitForTimeout(700);
  const now = Date.now() / 1000;
  for (const timestamp of [now - 0.2, now]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      const event = { ...spot, type, timestamp, button: 'left', clickCount: 1 };
      await devtools.send('Input.dispatchMouseEvent', event);
    }
    await phone.rest();
  }
}

/** Review, with one of each tea. */
async function reviewLongBill() {
  const { shop, phone } = await world.clerkAtCounter({ goods: TEAS });
  const products = await shop.owner.all('/products');
  const idOf = (name) => products.find((product) => product.name === name).id;
  await shop.owner.post('/invoices', {
    lines: TEAS.map((name) => ({ productId: idOf(name), qty: 1 })),
  });
  await phone.foreground();
  for (const step of ['Bills', numbered(1), 'Bill again']) await phone.tap(step);
  await seesTotal(phone, '₹7,080');
  return phone;
}

test('a double tap does not press what its first tap brings under the finger', async () => {
  const { phone, invoices } = await world.clerkAtCounter({ goods: TEAS });
  await typeBill(phone, 2);
  const [save, next, remove] = await Promise.all(
    ['Save', 'Next', `Remove ${RICE}`].map((name) => spotOn(phone.control(name))),
  );
  await phone.tap(`Remove ${RICE}`);

  // One tile lies under all three.
  for (const [spot, quantityBars] of [
    [save, 1],
    [next, 0],
    [remove, 1],
  ]) {
    await doubleTap(phone, spot);
    await seesTotal(phone, '₹118');
    assert.equal(await phone.control('Next').count(), quantityBars);
  }
  assert.deepEqual(await invoices(), []);
});

test('the cursor never passes to another line, and a removed line comes back with Undo', async () => {
  const phone = await reviewLongBill();
  const { keyboard, mouse } = phone.page;
  await phone.fill('Quantity of Tea 10', '3');
  await phone.tap('Remove Tea 10');
  await phone.rest();
  await keyboard.type('5');
  await seesTotal(phone, '₹6,962');
  await phone.tap('Undo');
  await seesTotal(phone, '₹7,316');

  await phone.field('Disc. % of Tea 10').click();
  await mouse.wheel(0, 2400);
  await phone.seesNo('Tea 10');
  await keyboard.type('9');
  await seesTotal(phone, '₹7,316');
});

test('a quantity that was left impossible hides the total, and Review opens at it', async () => {
  const phone = await reviewLongBill();
  await phone.tap('Back');
  await phone.fill(SEARCH, 'tea 50');
  await addLine(phone, 'Tea 50', 1.5);
  await phone.fill(SEARCH, 'tea 5');
  await phone.control(/^Tea 50.*Needs fixing/).waitFor();
  await seesTotal(phone, '1 to fix');
  await phone.tap('Review');
  await phone.tap('One more Tea 50');
  await seesTotal(phone, '₹7,198');
});

test("a hand scanner's unknown code is reported, and does not spoil the next", async () => {
  const { phone } = await world.clerkAtCounter();
  await phone.tap('New bill');
  await phone.field(SEARCH).pressSequentially(`8909999999999\n${BARCODE}\n`);
  await phone.sees('Nothing was added for "8909999999999".');
  await seesTotal(phone, '₹118');
});

test('a quantity typed into search picks no product', async () => {
  const { phone } = await world.clerkAtCounter();
  await phone.tap('New bill');
  await phone.field(SEARCH).pressSequentially('5\n');
  await phone.sees('Nothing was added for "5".');
  assert.equal(await phone.control('Save').count(), 0);
});

test('a part payment is named beside Save, and does not outlast a bill that was left empty', async () => {
  const { phone } = await world.clerkAtCounter();
  await typeBill(phone, 2, { customer: 'Ganesh Kirana' });
  for (const step of ['Review', 'UPI']) await phone.tap(step);
  await phone.fill('Amount paid ₹', '100');
  await phone.sees('1 item · UPI, ₹100 paid');
  for (const step of [`Remove ${RICE}`, 'Dismiss', 'Back', 'Back']) await phone.tap(step);
  await typeBill(phone, 2, { customer: 'Ganesh Kirana' });
  await phone.sees('1 item · Credit');
});

test('billing a walk-in again keeps their way of paying', async () => {
  const { shop, phone } = await world.clerkAtCounter();
  const { id } = await shop.owner.post('/invoices', {
    ...billOf(shop.product, 1),
    payment: { mode: 'upi' },
  });
  await shop.owner.post(`/invoices/${id}/cancel`);
  await phone.foreground();
  for (const step of ['Bills', numbered(1), 'Bill again']) await phone.tap(step);
  await phone.sees('1 item · UPI');
});
