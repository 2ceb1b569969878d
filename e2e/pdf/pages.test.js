import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anInvoice } from '../../rules/testing/build.js';
import { groceries, PAYMENT_SETTINGS } from '../../rules/testing/goods.js';
import { invoicePrinter } from '../support/invoicePrinter.js';
import { paperSize } from '../support/pdf.js';

const print = invoicePrinter();

const HEADINGS = '# Item HSN Qty Price ₹ Disc. Taxable ₹ GST Tax ₹ Amount ₹';
const WHOLE_LINE = /^(\d+) [A-Z].+ \d{6} [\d.]+ [a-z]+ [\d,.]+ \S+ [\d,.]+ \d+% [\d,.]+ [\d,.]+$/gm;

const serialsOn = (page) => [...page.matchAll(WHOLE_LINE)].map(([, serial]) => Number(serial));
const oneTo = (count) => Array.from({ length: count }, (_, index) => index + 1);
const billOf = (count) => anInvoice({ items: groceries(count), business: PAYMENT_SETTINGS });

for (const [lineCount, pageCount] of [
  [1, 1],
  [12, 1],
  [25, 2],
  [60, 3],
  [500, 13],
]) {
  for (const textZoom of [1, 1.1]) {
    test(`a ${lineCount}-line bill makes a ${pageCount}-page A4 document, with text at ${textZoom}×`, async () => {
      const { pdf, pages } = await print(billOf(lineCount), { textZoom });

      assert.equal(paperSize(pdf), 'A4');
      assert.equal(pages.length, pageCount);
      assert.deepEqual(pages.flatMap(serialsOn), oneTo(lineCount));
      pages.forEach((page, index) => {
        assert.ok(page.includes(`BB/26-27/0042 · Page ${index + 1} of ${pageCount}`));
        assert.equal(page.includes(HEADINGS), serialsOn(page).length > 0);
        assert.equal(page.includes('Continued on page'), index < pageCount - 1);
      });
      const totalsPages = pages.filter((page) => page.includes('Round-off'));
      assert.deepEqual(
        totalsPages.map((page) => serialsOn(page).at(-1)),
        [lineCount],
      );
      assert.match(pages.at(-1), /Authorised signatory/);
    });
  }
}

test('the larger text of these tests is really larger on paper', async () => {
  await assert.rejects(print(billOf(60), { textZoom: 1.4 }), /Too wide|px tall/);
});

test('a summary of 300 HSN codes runs over pages, with its headings on each', async () => {
  const items = oneTo(300).map((number) => ({ hsn: String(10_000_000 + number) }));
  const { pages } = await print(anInvoice({ items }), { textZoom: 1.1 });

  const codesOn = (page) => page.match(/^\d{8}(?= 200.00 9% 18.00 9% 18.00 36.00$)/gm) ?? [];
  assert.deepEqual(
    pages.flatMap(codesOn),
    items.map(({ hsn }) => hsn),
  );
  for (const page of pages) assert.equal(page.includes('HSN summary'), codesOn(page).length > 0);
  assert.match(pages.at(-1), /Total 60,000.00 5,400.00 5,400.00 10,800.00/);
});

test('three copies are each marked and each numbered from page 1', async () => {
  const { pages } = await print(billOf(25), { allCopies: true });

  assert.deepEqual(
    pages.map((page) => `${page.match(/\w+ FOR \w+/)}, ${page.match(/Page \d of \d/)}`),
    [
      'ORIGINAL FOR RECIPIENT, Page 1 of 2',
      'ORIGINAL FOR RECIPIENT, Page 2 of 2',
      'DUPLICATE FOR TRANSPORTER, Page 1 of 2',
      'DUPLICATE FOR TRANSPORTER, Page 2 of 2',
      'TRIPLICATE FOR SUPPLIER, Page 1 of 2',
      'TRIPLICATE FOR SUPPLIER, Page 2 of 2',
    ],
  );
});
