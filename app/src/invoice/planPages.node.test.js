import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anInvoice } from '@wholesale/rules/testing/build.js';
import { groceries, PAYMENT_SETTINGS } from '@wholesale/rules/testing/goods.js';
import { describeInvoice } from './describeInvoice.js';
import { paginate } from './paginate.js';
import { planPages } from './planPages.js';

const rows = (count, fields) => Array(count).fill({ section: 'rows', height: 10, ...fields });
const pageSizes = (blocks) =>
  paginate(blocks, { firstRoom: 30, laterRoom: 50 }).map((page) => page.length);

test('pages fill exactly, the first to its own room', () => {
  assert.deepEqual(pageSizes(rows(9)), [3, 5, 1]);
});

test('a heading takes room again on every page', () => {
  assert.deepEqual(pageSizes(rows(9, { headingHeight: 10 })), [2, 4, 3]);
});

test('a block that is kept with the next moves with it', () => {
  assert.deepEqual(pageSizes([...rows(2), ...rows(1, { keepWithNext: true }), ...rows(1)]), [2, 2]);
});

for (const chargesGst of [true, false]) {
  test(`no length of bill ${chargesGst ? 'with' : 'without'} GST loses a row or strands its end`, () => {
    for (let count = 1; count <= 130; count += 1) {
      const business = { ...PAYMENT_SETTINGS, chargesGst };
      const doc = describeInvoice(anInvoice({ items: groceries(count), business }));
      const { pages } = planPages(doc);
      const last = pages.at(-1);

      assert.deepEqual(
        pages.flatMap(({ lines }) => lines),
        doc.lines,
      );
      assert.equal(pages.find(({ hasTotals }) => hasTotals).lines.at(-1), doc.lines.at(-1));
      assert.ok(
        last.hasSignOff && last.lines.length + last.summaryRows.length > 0,
        `${count} lines`,
      );
      assert.equal(last.summaryRows.length, chargesGst ? Math.min(count, 6) + 1 : 0);
    }
  });
}

test('long names wrap at full size, and only large figures shrink the type', () => {
  const name = 'Premium long grain basmati rice, aged two years, in a jute bag of 25 kilograms';
  const typeSize = (item) =>
    planPages(describeInvoice(anInvoice({ items: [{ name, ...item }] }))).lineTable.size;
  assert.equal(typeSize({ qty: '120', wholesalePrice: '2450.00' }), typeSize({ name: 'Rice' }));
  assert.ok(typeSize({ qty: '80', wholesalePrice: '10000000.00' }) < typeSize({}));
});
