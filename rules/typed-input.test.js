import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  barcodeKey,
  billSchema,
  field,
  formatAmount,
  formatRupees,
  readContact,
  readPhone,
} from './index.js';
import { assertRefused, firstMessage } from './testing/refusals.js';

const price = field.price('Price');
const quantity = field.quantity('Quantity', 'positive');

test('every usual spelling of a mobile number is one contact', () => {
  const pasted = '\u202a+91 98765 43210\u202c';
  for (const typed of [
    '98765 43210',
    '+91-9876543210',
    '09876543210',
    '(+91) 98765-43210',
    pasted,
  ]) {
    assert.equal(readContact(typed), '+919876543210');
  }
  assert.equal(readContact(' Owner@Example.COM '), 'owner@example.com');
});

test('a foreign number or half an email cannot sign in, but a party may have a landline', () => {
  assertRefused(() => readContact('+44 7911 123456'), /10-digit Indian mobile/);
  assertRefused(() => readContact('owner@'), /full email address/);
  assert.equal(readPhone('(020) 2445-1234'), '+912024451234');
});

test('a null id is one left out, and a barcode may be a number that JSON holds exactly', () => {
  const schema = field.record({ id: field.ownId, barcode: field.reference('Barcode', 48) });
  const { id, barcode } = schema.parse({ id: null, barcode: 8901234567890 });
  assert.deepEqual([id, barcode], [undefined, '8901234567890']);
  assert.equal(
    schema.safeParse({ barcode: 1e21 }).error.issues[0].message,
    'Barcode must be text.',
  );
});

test('amounts are read as people write them', () => {
  assert.deepEqual(
    ['₹1,250.50', '1,23,456', '123,456', 'Rs. 40/-', '.5', '12.500', 99.9].map((typed) =>
      price.parse(typed),
    ),
    ['1250.50', '123456.00', '123456.00', '40.00', '0.50', '12.50', '99.90'],
  );
});

test('amounts are shown in Indian groups', () => {
  assert.deepEqual(['999.00', '1000.00', '1123000.00', '990000000.00'].map(formatAmount), [
    '999.00',
    '1,000.00',
    '11,23,000.00',
    '99,00,00,000.00',
  ]);
  assert.equal(formatRupees('-1250.50'), '−₹1,250.50');
});

for (const [schema, typed, message] of [
  [price, '12,5', 'Price "12,5" is unclear. Use a dot for decimals, as in 12.5.'],
  [price, '1.005', 'Price can have at most 2 decimals.'],
  [price, '1e3', 'Price must be a number.'],
  [price, '-1', 'Price cannot be negative.'],
  [price, ' ', 'Price is required.'],
  [price, '10000000.01', 'Price cannot be more than ₹1 crore.'],
  [quantity, '0', 'Quantity must be more than 0.'],
  [quantity, '0.0005', 'Quantity can have at most 3 decimals.'],
  [quantity, '1000000.001', 'Quantity cannot be more than 10 lakh.'],
  [field.percent('Discount'), '100.01', 'Discount cannot be more than 100%.'],
  [field.date('Date'), '2027-02-29', 'Date must be a real date, written as YYYY-MM-DD.'],
  [field.text('Name', 3), 'Rice', 'Name can have at most 3 characters.'],
  [field.text('Name', 80), 'a\0b', 'Name has a character that is not text.'],
]) {
  test(`${JSON.stringify(typed)} gets: ${message}`, () => {
    assert.equal(firstMessage(schema, typed), message);
  });
}

test('a bill may reach each limit, and has at most 500 lines', () => {
  const line = {
    productId: '7d444840-9dc0-41d1-b245-5ffdce74fad2',
    qty: '10,00,000',
    unitPrice: '1,00,00,000',
  };
  const messageFor = (count) => firstMessage(billSchema, { lines: Array(count).fill(line) });
  assert.equal(messageFor(500), undefined);
  assert.equal(messageFor(501), 'Lines cannot number more than 500.');
  assert.equal(messageFor(0), 'Lines cannot be empty.');
});

test('a UPC and its EAN-13 with a leading 0 are one barcode', () => {
  assert.equal(barcodeKey(' 0012345678905 '), barcodeKey('012345678905'));
  assert.notEqual(barcodeKey('0123'), barcodeKey('123'));
});
