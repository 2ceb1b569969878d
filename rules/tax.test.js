import assert from 'node:assert/strict';
import { test } from 'node:test';
import { purchaseValuePaise, STATE_NAMES, stateTaxName } from './index.js';
import { anInvoice } from './testing/build.js';
import { assertRefused } from './testing/refusals.js';

const oneEach = (prices, gstRate) =>
  prices.map((wholesalePrice) => ({ qty: '1', wholesalePrice, gstRate }));
const figures = ({ cgst, sgst, igst, roundOff, total }) => [cgst, sgst, igst, roundOff, total];

test('CGST and SGST stay equal where the whole tax is an odd number of paise', () => {
  const items = oneEach(['100.10'], 5);
  assert.deepEqual(figures(anInvoice({ items })), ['2.50', '2.50', '0.00', '-0.10', '105.00']);
  const betweenStates = anInvoice({ items, party: { stateCode: '29' } });
  assert.deepEqual(figures(betweenStates), ['0.00', '0.00', '5.01', '-0.11', '105.00']);
});

test('equal lines share an odd paisa, so that they add up to the header', () => {
  const invoice = anInvoice({ items: oneEach(['7.60', '7.60'], 12) });
  assert.deepEqual(
    invoice.lines.map(({ cgst }) => cgst),
    ['0.46', '0.45'],
  );
  assert.deepEqual(figures(invoice), ['0.91', '0.91', '0.00', '-0.02', '17.00']);
});

test('half a paisa rounds up, where floats round down', () => {
  assert.equal(anInvoice({ items: [{ qty: '1.5', wholesalePrice: '40.15' }] }).taxable, '60.23');
});

test('half a rupee rounds up, and shows as round-off', () => {
  const { roundOff, total } = anInvoice({ items: oneEach(['10.00'], 5) });
  assert.deepEqual([roundOff, total], ['0.50', '11.00']);
});

test('tax is rounded once per rate, not per line', () => {
  const invoice = anInvoice({ items: oneEach(['707.02', '66.39'], 18) });
  assert.deepEqual(figures(invoice), ['69.61', '69.61', '0.00', '0.37', '913.00']);
});

test("a walk-in is supplied in the business's own state", () => {
  const { placeOfSupplyState, cgst } = anInvoice({ party: null, business: { stateCode: '33' } });
  assert.deepEqual([placeOfSupplyState, cgst], ['33', '18.00']);
});

test('an unregistered seller collects no GST', () => {
  const invoice = anInvoice({ business: { gstin: null, chargesGst: false } });
  assert.deepEqual(figures(invoice), ['0.00', '0.00', '0.00', '0.00', '200.00']);
});

test('only territories with no legislature levy UTGST', () => {
  const codes = [...STATE_NAMES.keys()].filter((code) => stateTaxName(code) === 'UTGST');
  assert.deepEqual(codes, ['04', '26', '31', '35', '38', '97']);
});

test('a total may reach ₹99 crore and no further', () => {
  const crores = (qty) => ({ qty, wholesalePrice: '10000000.00', gstRate: 0 });
  assert.equal(anInvoice({ items: [crores('99')] }).total, '990000000.00');
  for (const items of [
    [crores('99'), ...oneEach(['1.00'], 0)],
    Array(500).fill(crores('1000000')),
  ]) {
    assertRefused(() => anInvoice({ items }), /cannot be more than ₹99 crore/);
  }
});

test('a purchase carries GST only from a supplier with a GSTIN', () => {
  const valueFrom = (gstin) =>
    purchaseValuePaise({ qty: '10', costPrice: '80.00' }, { gstRate: 5 }, { gstin });
  assert.equal(valueFrom(null), 800_00);
  assert.equal(valueFrom('29ABCDE1234F1ZW'), 840_00);
});

for (const [title, when, sale] of [
  ['Tax Invoice', 'every line is taxed', {}],
  ['Bill of Supply', 'every line is at 0%', { items: [{ gstRate: 0 }] }],
  [
    'Invoice-cum-Bill of Supply',
    'mixed lines go to a buyer with no GSTIN',
    { items: [{ gstRate: 0 }, {}] },
  ],
  [
    'Tax Invoice',
    'mixed lines go to a buyer with a GSTIN',
    { items: [{ gstRate: 0 }, {}], party: { gstin: '27MUMA12345B1D5' } },
  ],
  ['Invoice', 'the seller is unregistered', { business: { gstin: null, chargesGst: false } }],
]) {
  test(`the title is "${title}" when ${when}`, () => assert.equal(anInvoice(sale).title, title));
}
