import assert from 'node:assert/strict';
import { test } from 'node:test';
import { attempt, checkBill } from './index.js';
import { aSale } from './testing/build.js';
import { assertRefused } from './testing/refusals.js';

const check = (sale) => checkBill(aSale(sale));
const paying = (amount) => ({ payment: { mode: 'upi', amount } });
const worth = (wholesalePrice) => [{ qty: '1', wholesalePrice, gstRate: 0 }];

const OLD_PRICE = [{ sent: { unitPrice: '90.00' } }];
const NEEDS_OWNER = {
  negative_stock: { items: [{ stock: '1' }] },
  credit_limit: { party: { creditLimit: '300.00', balance: '64.01' } },
  old_date: { bill: { date: '2027-01-01' } },
  old_rate: { items: [{ sent: { gstRate: 12 } }] },
};

for (const [code, message, sale] of [
  [
    'negative_stock',
    'Basmati Rice 5kg has 1 pcs in stock, and this bill needs 2 pcs.',
    NEEDS_OWNER.negative_stock,
  ],
  [
    'credit_limit',
    'Sharma Kirana Store would owe ₹300.01, over their credit limit of ₹300.00.',
    NEEDS_OWNER.credit_limit,
  ],
  [
    'credit_limit',
    'Sharma Kirana Store would owe ₹236.00, over their credit limit of ₹0.00.',
    { party: { creditLimit: '0.00' } },
  ],
  [
    'date_out_of_range',
    'This bill is dated 01 Jan 2027, more than 7 days ago.',
    NEEDS_OWNER.old_date,
  ],
  ['date_out_of_range', '10 Jan 2027 is in the future.', { bill: { date: '2027-01-10' } }],
  [
    'price_changed',
    'GST on Basmati Rice 5kg is now 18%, not 12%. The total is now ₹236.00.',
    NEEDS_OWNER.old_rate,
  ],
  [
    'price_changed',
    'The price of Basmati Rice 5kg is now ₹100.00, not ₹90.00. The total is now ₹236.00.',
    { items: OLD_PRICE, role: 'staff' },
  ],
  [
    'price_changed',
    'This bill no longer comes to ₹235.00. The total is now ₹236.00.',
    { bill: { expectedTotal: '235.00' } },
  ],
  [
    'not_allowed',
    'Only the owner can confirm this bill.',
    { role: 'staff', bill: { confirm: ['credit_limit'] } },
  ],
  [
    'not_found',
    'A product on this bill is no longer in the catalogue.',
    { items: [{ sent: { productId: 'gone' } }] },
  ],
  [
    'invalid_input',
    'Basmati Rice 5kg is counted in whole pcs, so 1.5 is not possible.',
    { items: [{ qty: '1.5' }] },
  ],
  [
    'invalid_input',
    'The minimum quantity for Basmati Rice 5kg is 6 pcs.',
    { items: [{ minOrderQty: 6 }] },
  ],
  [
    'invalid_input',
    "The amount paid is more than the bill's total of ₹236.00.",
    { bill: paying('236.01') },
  ],
  [
    'invalid_input',
    'A walk-in pays the full ₹236.00. Choose a customer for credit.',
    { party: null, bill: paying('200.00') },
  ],
  [
    'buyer_details_required',
    'Sharma Kirana Store has a GSTIN, so the bill must show their address.',
    { party: { gstin: '27MUMA12345B1D5', address: null } },
  ],
  [
    'buyer_details_required',
    "A bill of ₹50,000 or more before tax must show the buyer's name, address and state.",
    { party: null, items: worth('50000.00') },
  ],
]) {
  test(`refused: ${message}`, () => assertRefused(() => check(sale), message, code));
}

for (const [what, total, sale] of [
  ['the last of the stock', '236.00', { items: [{ stock: '2' }] }],
  [
    'reaching the credit limit exactly',
    '236.00',
    { party: { creditLimit: '300.00', balance: '64.00' } },
  ],
  [
    'a part payment that keeps within the limit',
    '236.00',
    { party: { creditLimit: '200.00' }, bill: paying('36.00') },
  ],
  [
    'full payment by a customer past the limit',
    '236.00',
    { party: { creditLimit: '0.00', balance: '900.00' }, bill: paying() },
  ],
  ['a date 7 days back', '236.00', { bill: { date: '2027-01-02' } }],
  ['any price from the owner', '212.00', { items: OLD_PRICE }],
  ["an order's price from staff", '212.00', { items: OLD_PRICE, role: 'staff', fromOrder: true }],
  [
    "an order's quantity below the minimum",
    '236.00',
    { items: [{ minOrderQty: 6 }], fromOrder: true },
  ],
  ['an archived product', '236.00', { items: [{ active: false }] }],
  ['a walk-in just under ₹50,000', '50000.00', { party: null, items: worth('49999.99') }],
  [
    'an address brought with the bill',
    '50000.00',
    { party: { address: null }, bill: { buyerAddress: 'Pune' }, items: worth('50000.00') },
  ],
]) {
  test(`allowed: ${what}`, () => assert.equal(check(sale).total, total));
}

for (const [kind, sale] of Object.entries(NEEDS_OWNER)) {
  test(`the owner passes ${kind} by confirming that, and not another`, () => {
    const confirming = (confirm) =>
      attempt(() => check({ ...sale, bill: { ...sale.bill, confirm } }));
    const others = Object.keys(NEEDS_OWNER).filter((other) => other !== kind);
    assert.equal(confirming([kind]).refusal, undefined);
    assert.deepEqual(
      confirming(others).refusal.details.warnings.map((warning) => warning.kind),
      [kind],
    );
  });
}

test('stock is counted over every line of a product', () => {
  const items = [{ stock: '3' }, { sent: { productId: 'product-0' } }];
  assertRefused(() => check({ items }), /this bill needs 4 pcs/, 'negative_stock');
});

test('one refusal lists all that the owner must confirm', () => {
  const { refusal } = attempt(() =>
    check({ ...NEEDS_OWNER.negative_stock, ...NEEDS_OWNER.credit_limit }),
  );
  assert.deepEqual(
    refusal.details.warnings.map(({ kind }) => kind),
    ['negative_stock', 'credit_limit'],
  );
});

test('even the owner cannot confirm a rate that does not exist', () => {
  const sale = { items: [{ sent: { gstRate: 7 } }], bill: { confirm: ['old_rate'] } };
  assertRefused(() => check(sale), /7% is not one of this business's GST rates/);
});
