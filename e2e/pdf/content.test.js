import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anInvoice, cancelled, PENDING } from '../../rules/testing/build.js';
import { groceries, PAYMENT_SETTINGS } from '../../rules/testing/goods.js';
import { invoicePrinter } from '../support/invoicePrinter.js';
import { scanQr } from '../support/pdf.js';

const print = invoicePrinter();

const missingFrom = (text, phrases) => phrases.filter((phrase) => !text.includes(phrase));

test('a tax invoice shows every particular that Rule 46 asks for', async () => {
  const { text } = await print(
    anInvoice({
      items: [{ qty: '20', wholesalePrice: '95.00', discountPct: 10 }],
      business: PAYMENT_SETTINGS,
      party: { gstin: '27MUMA12345B1D5' },
      bill: { payment: { mode: 'upi', amount: '500.00' } },
    }),
  );
  const particulars = [
    'Tax Invoice',
    'ORIGINAL FOR RECIPIENT',
    '14 Market Yard, Gultekdi',
    'GSTIN: 27ABCDE1234F1Z0',
    'Sharma Kirana Store',
    'Shop 3, Laxmi Road',
    'GSTIN: 27MUMA12345B1D5',
    'State: Maharashtra (27)',
    'Invoice no. BB/26-27/0042',
    'Date 09 Jan 2027',
    'Place of supply Maharashtra (27)',
    'Reverse charge No',
    '1 Basmati Rice 5kg 1006 20 pcs 95.00 10% 1,710.00 18% 307.80 2,017.80',
    '1006 1,710.00 9% 153.90 9% 153.90 307.80',
    'CGST ₹153.90',
    'SGST ₹153.90',
    'Round-off +₹0.20',
    'Total ₹2,018.00',
    'Rupees Two Thousand Eighteen Only',
    'Paid by UPI ₹500.00',
    'Balance on credit ₹1,518.00',
    'IFSC HDFC0001234',
    'Subject to Pune jurisdiction.',
    'For Balaji Brothers',
    'Authorised signatory',
  ];
  assert.deepEqual(missingFrom(text, particulars), []);
  assert.doesNotMatch(text, /IGST|DUPLICATE|CANCELLED|Draft/);
});

for (const [title, items] of [
  ['Bill of Supply', [{ gstRate: 0 }]],
  ['Invoice-cum-Bill of Supply', [{ gstRate: 0 }, { gstRate: 5 }]],
]) {
  test(`"${title}" heads its bill on one line`, async () => {
    const { text } = await print(anInvoice({ items }), { textZoom: 1.1 });
    assert.equal(text.split('\n')[0], `Balaji Brothers ${title}`);
  });
}

test('an unregistered seller\'s "Invoice" says nothing of tax', async () => {
  const { text } = await print(anInvoice({ business: { gstin: null, chargesGst: false } }));
  assert.equal(text.split('\n')[0], 'Balaji Brothers Invoice');
  assert.match(text, /1 Basmati Rice 5kg 1006 2 pcs 100.00 – 200.00$/m);
  assert.doesNotMatch(text, /GST|Tax|null|undefined|false/);
});

test('a sale between states shows IGST alone', async () => {
  const { text } = await print(anInvoice({ party: { stateCode: '29' } }));
  const phrases = ['Place of supply Karnataka (29)', 'IGST ₹36.00', '1006 200.00 18% 36.00 36.00'];
  assert.deepEqual(missingFrom(text, phrases), []);
  assert.doesNotMatch(text, /CGST|SGST/);
});

test('a sale within Chandigarh shows UTGST in place of SGST', async () => {
  const { text } = await print(anInvoice({ business: { stateCode: '04' }, party: null }));
  assert.deepEqual(missingFrom(text, ['UTGST ₹18.00', 'UTGST rate', 'Walk-in customer']), []);
  assert.doesNotMatch(text, /SGST/);
});

test('amounts are grouped and worded in lakhs', async () => {
  const items = [{ qty: '1', wholesalePrice: '1123000.00', gstRate: 0 }];
  const { text } = await print(anInvoice({ items }));
  const phrases = ['Total ₹11,23,000.00', 'Rupees Eleven Lakh Twenty Three Thousand Only'];
  assert.deepEqual(missingFrom(text, phrases), []);
});

for (const [notice, saved] of [
  ['CANCELLED', cancelled()],
  ['Draft, not a tax invoice', PENDING],
]) {
  test(`"${notice}" is on every page, and nothing asks for payment`, async () => {
    const invoice = anInvoice({ items: groceries(60), business: PAYMENT_SETTINGS, saved });
    const { pdf, pages, text } = await print(invoice, { textZoom: 1.1 });

    assert.deepEqual(
      pages.map((page) => page.includes(notice)),
      [true, true, true],
    );
    assert.equal(scanQr(pdf, pages.length), null);
    assert.doesNotMatch(text, /Scan to pay/);
  });
}

test('a draft prints once, as no copy of anything, with its number pending', async () => {
  const { pages } = await print(anInvoice({ saved: PENDING }), { allCopies: true });
  assert.equal(pages.length, 1);
  assert.match(pages[0], /Invoice no. pending/);
  assert.doesNotMatch(pages[0], /ORIGINAL/);
});

test('the QR scans as a UPI link for the unpaid amount', async () => {
  const business = { name: 'Shah & Sons #2', upiId: 'shah@okaxis' };
  const bill = { payment: { mode: 'cash', amount: '35.50' } };
  const { pdf } = await print(anInvoice({ business, bill }));
  assert.equal(
    scanQr(pdf, 1),
    'upi://pay?pa=shah@okaxis&pn=Shah%20%26%20Sons%20%232&am=200.50&cu=INR&tn=BB%2F26-27%2F0042',
  );
});

test('the QR of the longest name and UPI id still scans', async () => {
  const business = {
    name: 'கடை'.repeat(27).slice(0, 80),
    upiId: `${'w'.repeat(60)}@${'m'.repeat(31)}`,
  };
  const { pdf } = await print(anInvoice({ business }), { textZoom: 1.1 });
  const { searchParams } = new URL(scanQr(pdf, 1));
  assert.deepEqual(
    [searchParams.get('pn'), searchParams.get('pa')],
    [business.name, business.upiId],
  );
});
