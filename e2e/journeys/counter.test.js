import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertHas } from '../../server/testing/suite.js';
import { worldForFile } from '../support/journey.js';
import {
  BARCODE,
  chooseCustomer,
  numbered,
  RICE,
  SEARCH,
  seesTotal,
  starting,
  TEAS,
  typeBill,
} from '../support/steps.js';

const world = await worldForFile();

test('check 12: with the camera denied, scanning is hidden and a typed barcode works', async () => {
  // Chromium on Linux has no decoder, and would hide the button for that reason alone.
  const prepare = (context) => context.addInitScript(() => (window.BarcodeDetector = class {}));
  const { phone } = await world.clerkAtCounter({ prepare });
  await phone.tap('New bill');
  await phone.tap('Scan barcode');
  await phone.control('Scan barcode').waitFor({ state: 'detached' });
  assert.equal(await phone.control('Stop scanning').count(), 0);
  for (const total of ['₹118', '₹236', '₹354']) {
    await phone.fill(SEARCH, BARCODE);
    await phone.page.keyboard.press('Enter');
    await seesTotal(phone, total);
  }
  await phone.sees('1 item · Cash');
});

test("a customer's five-line bill takes at most 14 taps from the Dashboard", async () => {
  const goods = ['Toor Dal 1kg', 'Sunflower Oil 1L', 'Assam Tea 250g', 'Bath Soap'];
  const { invoices, phone } = await world.clerkAtCounter({ goods });
  const { keyboard } = phone.page;
  const searches = ['5kg basm', 'dal', 'sunf', 'tea', 'soap'];
  phone.taps = 0;
  await phone.tap('New bill');
  await chooseCustomer(phone, 'Ganesh Kirana');
  await phone.rest();
  for (const [index, name] of [RICE, ...goods].entries()) {
    if (index > 0) await phone.tap('Next');
    await keyboard.type(searches[index]);
    assert.equal(await phone.field(SEARCH).inputValue(), searches[index]);
    await phone.tap(starting(name));
    await keyboard.type(String(index + 2));
  }
  await phone.tap('Save');
  await phone.sees(numbered(1));
  assert.equal(phone.taps, 13);
  const lines = ['2', '3', '4', '5', '6'].map((qty) => ({ qty }));
  assertHas(await invoices(), [{ buyer: { name: 'Ganesh Kirana' }, lines }]);
});

test('quantity, total and Save stay above the keyboard of a 360 × 640 phone', async () => {
  const aboveKeyboard = { width: 360, height: 340 };
  const { phone } = await world.clerkAtCounter({ viewport: aboveKeyboard });
  async function assertInView() {
    const quantity = phone.field(`Quantity of ${RICE}`);
    await quantity.fill('3');
    await phone.rest();
    for (const part of [quantity, phone.text('₹354'), phone.control('Save')]) {
      const uncovered = await part.evaluate((element) => {
        const { left, width, top, bottom } = element.getBoundingClientRect();
        return [top + 1, bottom - 1].every((y) =>
          element.contains(document.elementFromPoint(left + width / 2, y)),
        );
      });
      assert.ok(uncovered, String(part));
    }
  }
  await typeBill(phone, 2, { customer: 'Ganesh Kirana' });
  await assertInView();
  await phone.tap('Review');
  await phone.sees('Review bill');
  await assertInView();
});

test('scrolling reaches the last product of a long catalogue', async () => {
  const { phone } = await world.clerkAtCounter({ goods: TEAS });
  await phone.tap('New bill');
  await phone.fill(SEARCH, 'tea');
  await phone.control(/^Tea 10/).hover();
  const last = phone.control(/^Tea 69/);
  for (let swipes = 0; swipes < 30 && (await last.count()) === 0; swipes += 1) {
    await phone.page.mouse.wheel(0, 600);
    await phone.rest();
  }
  assert.equal(await last.count(), 1);
});

test('the bill being typed survives leaving the screen and killing the app', async () => {
  const { phone } = await world.clerkAtCounter();
  await typeBill(phone, 4, { customer: 'Ganesh Kirana' });
  for (const leave of [() => phone.tap('Back'), phone.restart]) {
    await leave();
    await phone.tap('Continue bill');
    await seesTotal(phone, '₹472');
    assert.ok(await phone.control('Customer: Ganesh Kirana').isVisible());
  }
});

test('a double tap on Save makes one invoice', async () => {
  const { invoices, phone } = await world.clerkAtCounter();
  await typeBill(phone, 2);
  await phone.control('Save').evaluate((button) => [button.click(), button.click()]);
  await phone.sees(numbered(1));
  await phone.rest();
  assertHas(await invoices(), [{ total: '236.00' }]);
});

test('a slow save still shows its invoice to a clerk who has moved on', async () => {
  const { invoices, phone } = await world.clerkAtCounter();
  await typeBill(phone, 2);
  const held = new Promise((hold) => phone.page.route('**/invoices', hold, { times: 1 }));
  await phone.tap('Save');
  await phone.tap('Back');
  await (await held).continue();
  await phone.sees('The bill is saved.');
  await phone.tap('Open');
  await phone.sees(numbered(1));
  assertHas(await invoices(), [{ total: '236.00' }]);
});
