import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anInvoice, cancelled, PENDING } from '@wholesale/rules/testing/build.js';
import { describeInvoice } from './describeInvoice.js';

const described = (sale) => describeInvoice(anInvoice(sale));
const rowsOf = (entries) => entries.map(({ label, value }) => `${label} ${value}`);
const totalling = (wholesalePrice) => [{ qty: '1', wholesalePrice, gstRate: 0 }];

const business = { upiId: 'shop@upi' };
const paying = (amount) => ({ payment: { mode: 'cheque', amount } });

test('the file is named by the number, with no slash to cut it', () => {
  assert.equal(described().fileName, 'BB-26-27-0042.pdf');
  assert.equal(described({ saved: PENDING }).fileName, 'Draft-2027-01-09.pdf');
});

test('the words are those of the rounded total', () => {
  const words = (price) => described({ items: totalling(price) }).words;
  assert.equal(words('2017.80'), 'Rupees Two Thousand Eighteen Only');
  assert.equal(words('0.49'), 'Rupees Zero Only');
  assert.equal(words('1.00'), 'Rupee One Only');
  assert.equal(words('10000000.00'), 'Rupees One Crore Only');
});

test('a round-off shows which way it went', () => {
  const roundOff = (price) => rowsOf(described({ items: totalling(price) }).totals).at(-1);
  assert.equal(roundOff('10.50'), 'Round-off +₹0.50');
  assert.equal(roundOff('10.49'), 'Round-off −₹0.49');
  assert.equal(roundOff('10.00'), 'Round-off ₹0.00');
});

test('the summary has a row for each HSN code and rate, in order', () => {
  const items = [
    { hsn: '1006', gstRate: 18 },
    { hsn: '1006', gstRate: 5 },
    { hsn: '071360', gstRate: 0.25 },
    { hsn: '1006', gstRate: 18 },
  ];
  const { columns, rows, total } = described({ items }).hsnSummary;
  assert.deepEqual(
    rows.map((row) => columns.map(({ key }) => row[key]).join(' ')),
    [
      '071360 200.00 0.125% 0.25 0.125% 0.25 0.50',
      '1006 200.00 2.5% 5.00 2.5% 5.00 10.00',
      '1006 400.00 9% 36.00 9% 36.00 72.00',
    ],
  );
  assert.deepEqual(total, {
    hsn: 'Total',
    taxable: '800.00',
    cgst: '41.25',
    sgst: '41.25',
    tax: '82.50',
  });
});

test('payment says what came with the bill and what went on credit', () => {
  const payment = (sale) => rowsOf(described(sale).payment);
  assert.deepEqual(payment({}), ['On credit ₹236.00']);
  assert.deepEqual(payment({ party: null }), ['Paid in cash ₹236.00']);
  assert.deepEqual(payment({ bill: paying('36.00') }), [
    'Paid by cheque ₹36.00',
    'Balance on credit ₹200.00',
  ]);
  assert.deepEqual(payment({ saved: cancelled() }), []);
});

test('a cancellation says when, by whom, why, and what became of the money', () => {
  const detail = (cancellation, bill) =>
    described({ bill, saved: cancelled(cancellation) }).notice.detail;
  const when = 'Cancelled on 10 Jan 2027, 2:05 pm by the owner.';
  assert.equal(detail({ reason: 'Wrong rate' }), `${when} Reason: Wrong rate`);
  assert.equal(detail({}, paying('36.00')), `${when} The ₹36.00 paid was returned.`);
  assert.equal(
    detail({ keptPayment: true }, paying('36.00')),
    `${when} The ₹36.00 paid was kept as an advance.`,
  );
});

test('the UPI link names the amount only below ₹1,00,000', () => {
  const amountIn = (price) =>
    new URL(described({ business, items: totalling(price) }).upi.link).searchParams.get('am');
  assert.equal(amountIn('99999.00'), '99999.00');
  assert.equal(amountIn('100000.00'), null);
});

for (const [reason, sale] of Object.entries({
  'without a UPI id': {},
  'when paid in full': { business, bill: paying('236.00') },
  'when cancelled': { business, saved: cancelled() },
  'while pending': { business, saved: PENDING },
})) {
  test(`there is no UPI link ${reason}`, () => assert.equal(described(sale).upi, null));
}
