// The browser journeys cannot see what only a phone refuses, nor the pickers that only it has.
import { screen, waitFor } from '@testing-library/react-native';
import { device } from '../testing/nativeModules';
import { backend, generateSample } from '../testing/outside';
import { launchAndSignIn, press, sees, tap } from '../testing/phone';

let contacts;

beforeAll(async () => {
  const size = { products: 8, customers: 2, bills: 6, days: 0 };
  ({ contacts } = await generateSample(backend.db, { size }));
});

const isText = (node) => typeof node === 'string';

/** A browser draws text that is outside any Text, and a phone does not. */
function looseText(node) {
  if (isText(node)) return [node];
  return /Text|TSpan/.test(node.type) ? [] : (node.children ?? []).flatMap(looseText);
}

/** Each step is a text to press, or `BACK`. */
const BACK = Symbol('back');

async function walk(...steps) {
  for (const step of steps) {
    if (step === BACK) await tap('Back');
    else press((await screen.findAllByText(step)).at(-1));
    await waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
    expect(looseText(screen.toJSON())).toEqual([]);
  }
}

test("the owner's screens are drawn without complaint", async () => {
  await launchAndSignIn(contacts.owner);
  await walk('New bill', /Rice/, 'Review', 'UPI', BACK, BACK);
  await walk('Bills', /\/000\d/, BACK);
  await walk('Orders', /^Accepted/, /items/, 'Convert to invoice', BACK, BACK);
  await walk('More', 'Products', /Rice/, 'Edit product', BACK, 'Stock movement', BACK, BACK, BACK);
  await walk('Categories', BACK, 'Members', 'Invite staff', BACK, 'Switch business', BACK);
  await walk('Reports', 'GST', 'Top products', 'Stock value', BACK);
  await walk('Settings', 'Business profile', BACK, 'Invoice settings', BACK, BACK);
  await walk('Parties', /^₹/, 'Record payment');
  await tap(/^Date/);
  expect(await sees('Done')).toBeOnTheScreen();
});

test("the retailer's screens are drawn without complaint", async () => {
  await launchAndSignIn(contacts.retailer);
  await walk('Account', 'My invoices', BACK, 'My ledger', BACK, 'Orders');
  await walk('Catalogue', 'In stock', 'View cart', 'Place order');
  expect(await sees('Cancel order')).toBeOnTheScreen();
});

test('a report is shared as a CSV file, with the mark that Excel needs', async () => {
  await launchAndSignIn(contacts.owner);
  await walk('More', 'Reports', 'For accountant', 'Share party balances');
  await waitFor(() => expect(device.shareSheet).toHaveBeenCalled());

  const [{ name, text }, { mimeType }] = device.shareSheet.mock.lastCall;
  expect(name).toMatch(/^balances-.*\.csv$/);
  expect(text).toMatch(/^\uFEFF[^\uFEFF]*Deccan Mills/);
  expect(mimeType).toBe('text/csv');
});
