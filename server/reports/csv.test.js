import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billOf, openShop, openStockedShop } from '../testing/shop.js';
import { assertHas, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

const cellsOf = (line) =>
  [...`${line},`.matchAll(/(?:"((?:[^"]|"")*)"|([^,]*)),/g)].map(
    ([, quoted, plain]) => plain ?? quoted.replaceAll('""', '"'),
  );

/** Each row by its headings, after checking what Excel needs of the file. */
async function download({ token }, name) {
  const headers = { authorization: `Bearer ${token}` };
  const response = await fetch(`${backend.url}/reports/${name}`, { headers });
  assert.equal(response.headers.get('content-type'), 'text/csv; charset=utf-8');
  const text = Buffer.from(await response.arrayBuffer()).toString();
  assert.ok(text.startsWith('\uFEFF'), 'a byte order mark');
  const [headings, ...rows] = text.slice(1).split('\r\n').slice(0, -1).map(cellsOf);
  return rows.map((row) => Object.fromEntries(row.map((cell, at) => [headings[at], cell])));
}

test('the sales register has a row for each line, with what GSTR-1 needs', async () => {
  const { owner, product, customer } = await openStockedShop(backend, {
    product: { name: 'बासमती चावल, "खास"', hsn: '0713', unit: 'kg', wholesalePrice: '40.15' },
    customer: { gstin: '29ABCDE1234F1ZW', stateCode: '29', address: 'Hubli' },
  });
  await owner.post('/invoices', billOf(product, 1.5, { partyId: customer.id }));
  const lines = [1, 2].map((qty) => ({ productId: product.id, qty }));
  await owner.post(`/invoices/${(await owner.post('/invoices', { lines })).id}/cancel`);

  const [first, ...cancelled] = await download(owner, 'sales-register.csv');
  assert.deepEqual(first, {
    'Invoice number': 'BB/26-27/0001',
    'Invoice date': '09-Jan-2027',
    Status: 'active',
    Document: 'Tax Invoice',
    Buyer: 'Ganesh Kirana',
    'Buyer GSTIN': '29ABCDE1234F1ZW',
    'Place of supply': '29-Karnataka',
    Product: 'बासमती चावल, "खास"',
    HSN: '="0713"',
    Unit: 'KGS',
    Quantity: '1.5',
    Price: '40.15',
    'Discount %': '0',
    'GST rate': '18',
    'Taxable value': '60.23',
    CGST: '0.00',
    'SGST/UTGST': '0.00',
    IGST: '10.84',
    'Invoice round-off': '-0.07',
    'Invoice total': '71.00',
  });
  assertHas(cancelled, Array(2).fill({ Status: 'cancelled', Buyer: 'Walk-in', 'Buyer GSTIN': '' }));
  assert.deepEqual(await download(owner, 'sales-register.csv?to=2027-01-08'), []);
});

test("users' text cannot become a formula in either file", async () => {
  for (const name of ['=1+1', '+1', '-1', '@SUM(A1)', '=HYPERLINK("a","b")']) {
    const named = { product: { name }, customer: { name } };
    const { owner, product, customer } = await openStockedShop(backend, named);
    await owner.post('/invoices', billOf(product, 1, { partyId: customer.id }));
    const inert = `'${name}`;
    assertHas(await download(owner, 'sales-register.csv'), [{ Buyer: inert, Product: inert }]);
    assertHas(await download(owner, 'balances.csv'), [{ Name: inert }]);
  }
});

test('balances keep an advance as a negative number, and a phone as text', async () => {
  const { owner, addCustomer, addSupplier } = await openShop(backend);
  await addCustomer({ name: 'गणेश किराना', phone: '9876543210', openingBalance: '-50.5' });
  await addSupplier({ openingBalance: 7000 });
  assertHas(await download(owner, 'balances.csv'), [
    { Name: 'Deccan Mills', Kind: 'supplier', Phone: '', 'Credit limit': '', Balance: '7000.00' },
    { Name: 'गणेश किराना', Phone: '98765 43210', Balance: '-50.50' },
  ]);
});

test('a long register loses and repeats no invoice between its batches', async () => {
  const { owner, product } = await openStockedShop(backend, { product: { openingStock: 300 } });
  const numbers = [];
  while (numbers.length < 205) {
    numbers.push((await owner.post('/invoices', billOf(product, 1))).number);
  }
  const rows = await download(owner, 'sales-register.csv');
  assert.deepEqual(
    rows.map((row) => row['Invoice number']),
    numbers,
  );
});
