import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newBusinessSchema } from '@wholesale/rules';
import { anInvoice, cancelled } from '../../rules/testing/build.js';
import { invoicePrinter } from '../support/invoicePrinter.js';
import { embeddedFonts, unwrappedText } from '../support/pdf.js';

const print = invoicePrinter();

const LARGER = { textZoom: 1.1 };

const fill = (sample, length) => sample.repeat(length).slice(0, length).trim();
const timesIn = (pdf, text) => unwrappedText(pdf).split(text.replace(/\s/g, '')).length - 1;

/** The most lines and characters that a field allows, arranged to wrap the most. */
const tallest = (sample, length, lines) =>
  'x\n'.repeat(lines - 1) + fill(sample, length - 2 * (lines - 1));

const LATIN = {
  'ordinary words': 'Premium long grain basmati rice, aged 2 years ',
  'wide capitals': 'WOMMW MWOW WWMMWWMM ',
  'one unbroken word': 'W',
};
const INDIC = {
  Hindi: 'बासमती चावल प्रीमियम पुराना लंबा दाना ',
  Tamil: 'பொன்னி புழுங்கல் அரிசி நல்லெண்ணெய் மூட்டை ',
  Malayalam: 'വെളിച്ചെണ്ണ മട്ട അരി ചാക്ക് ',
  Bengali: 'গোবিন্দভোগ চাল সরিষার তেল ',
};

function fullestInvoice(sample, saved) {
  const name = fill(sample, 80);
  const address = tallest(sample, 250, 5);
  const business = newBusinessSchema.parse({
    name,
    address,
    gstin: '27ABCDE1234F1Z0',
    invoicePrefix: 'WWWW',
    bankDetails: address,
    terms: tallest(sample, 500, 6),
    upiId: 'shop@upi',
  });
  return anInvoice({
    items: Array.from({ length: 45 }, (_, index) => ({ name, gstRate: index % 2 ? 0 : 18 })),
    business,
    party: { name, address, stateCode: '26' },
    saved: { number: 'WWWW/26-27/99999', ...saved },
  });
}

for (const [kind, sample] of Object.entries({ ...LATIN, ...INDIC })) {
  test(`every field at its longest fits, in ${kind}`, async () => {
    const longReason = cancelled({ reason: fill(sample, 200) });
    for (const saved of [{}, longReason]) {
      const { pages } = await print(fullestInvoice(sample, saved), LARGER);
      assert.equal(pages.join('').match(/1006 2 pcs 100.00/g).length, 45);
      assert.match(pages.at(-1), /Authorised signatory/);
    }
  });
}

for (const [kind, sample] of Object.entries(LATIN)) {
  test(`an 80-character name in ${kind} is printed in full`, async () => {
    const name = fill(sample, 80);
    const { pdf } = await print(anInvoice({ items: Array(30).fill({ name }) }), LARGER);
    assert.equal(timesIn(pdf, name), 30);
  });
}

test('Hindi, Tamil and ₹ are drawn in fonts that have them, and read back', async () => {
  const names = ['बासमती चावल', 'பச்சரிசி'];
  const { pdf } = await print(anInvoice({ items: names.map((name) => ({ name })) }));
  assert.match(embeddedFonts(pdf), /Devanagari/, 'Install fonts-noto-core.');
  assert.match(embeddedFonts(pdf), /Tamil/, 'Install fonts-noto-core.');
  assert.deepEqual(
    [...names, '₹472.00'].filter((text) => timesIn(pdf, text) === 0),
    [],
  );
});

test('the largest figures fit their columns beside the longest name', async () => {
  const name = 'W'.repeat(80);
  const items = [
    {
      name,
      hsn: '12345678',
      qty: '80',
      wholesalePrice: '10000000.00',
      discountPct: 12.25,
      gstRate: 40,
    },
    ...Array(120).fill({
      name,
      unit: 'ltr',
      qty: '999999.999',
      wholesalePrice: '0.01',
      gstRate: 0.25,
    }),
  ];
  const { text } = await print(anInvoice({ items }), LARGER);
  assert.match(
    text,
    /80 pcs 1,00,00,000.00 12.25% 70,20,00,000.00 40% 28,08,00,000.00 98,28,00,000.00/,
  );
  assert.match(text, /9,99,999.999 ltr/);
  assert.match(text, /Total ₹98,40,03,000.00/);
  assert.match(text, /Rupees Ninety Eight Crore Forty Lakh Three Thousand Only/);
});

test('text that looks like HTML stays text in every field', async () => {
  const typed = `</td><img src=x><script>1</script>"'&amp;`;
  const invoiceSaying = (text) =>
    anInvoice({
      items: [{ name: text }],
      business: { name: text, address: text, bankDetails: text, terms: text },
      party: { name: text, address: text },
      saved: cancelled({ reason: text }),
    });
  const { pdf, tags } = await print(invoiceSaying(typed));
  const plain = await print(invoiceSaying('plain'));

  assert.deepEqual(tags, plain.tags);
  // Eight fields, and the seller's name again over the signature.
  assert.equal(timesIn(pdf, typed), 9);
});
