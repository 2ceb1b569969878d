import assert from 'node:assert/strict';
import { test } from 'node:test';
import { financialYear, invoiceNumber, readInvoicePrefix } from './index.js';
import { assertRefused } from './testing/refusals.js';

test('a bill is numbered in the financial year of its own date', () => {
  assert.equal(invoiceNumber('BB', financialYear('2027-03-31'), 42), 'BB/26-27/0042');
  assert.equal(invoiceNumber('BB', financialYear('2027-04-01'), 1), 'BB/27-28/0001');
});

test('a number grows to 16 characters and no further', () => {
  assert.equal(invoiceNumber('ABCD', 2026, 99_999), 'ABCD/26-27/99999');
  assertRefused(
    () => invoiceNumber('ABCD', 2026, 100_000),
    /Shorten the invoice prefix/,
    'number_too_long',
  );
});

test('a prefix is 1 to 4 letters or digits, not starting with 0', () => {
  assert.equal(readInvoicePrefix(' bb1 '), 'BB1');
  for (const prefix of ['ABCDE', '0AB', 'A/B', '']) {
    assertRefused(() => readInvoicePrefix(prefix), /1 to 4 letters or digits/);
  }
});
