import { test } from 'node:test';
import { billOf, openShop, openStockedShop } from '../testing/shop.js';
import { assertHas, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

const TWO_AT_100 = [{ price: 100, gstRate: 18, qty: 2 }];

// Each case is [name, lines, what the invoice shows, the customer's fields].
const CASES = [
  [
    'within a state the tax is split equally',
    TWO_AT_100,
    { taxable: '200.00', cgst: '18.00', sgst: '18.00', igst: '0.00', total: '236.00' },
  ],
  [
    'between states it is all IGST',
    TWO_AT_100,
    { cgst: '0.00', sgst: '0.00', igst: '36.00', total: '236.00', placeOfSupplyState: '29' },
    { stateCode: '29' },
  ],
  [
    'CGST and SGST never differ by a paisa',
    [{ price: '100.10', gstRate: 5 }],
    { cgst: '2.50', sgst: '2.50', roundOff: '-0.10', total: '105.00' },
  ],
  [
    'IGST is rounded once, at the whole rate',
    [{ price: '100.10', gstRate: 5 }],
    { igst: '5.01' },
    { stateCode: '29' },
  ],
  [
    'lines add up to the header',
    Array(2).fill({ price: '7.60', gstRate: 12 }),
    {
      lines: [
        { cgst: '0.46', sgst: '0.46', tax: '0.92' },
        { cgst: '0.45', sgst: '0.45', tax: '0.90' },
      ],
      cgst: '0.91',
      roundOff: '-0.02',
      total: '17.00',
    },
  ],
  [
    'a half paisa rounds up, where floats round down',
    [{ price: 40.15, gstRate: 0, qty: 1.5 }],
    { taxable: '60.23', title: 'Bill of Supply' },
  ],
  [
    'half a rupee rounds up, and shows as round-off',
    [{ price: 10, gstRate: 5 }],
    { roundOff: '0.50', total: '11.00' },
  ],
  [
    'a discount comes off before the one rounding',
    [{ price: '33.33', gstRate: 18, qty: 3, discountPct: 12.5 }],
    { taxable: '87.49', cgst: '7.87', total: '103.00', lines: [{ discountPct: 12.5 }] },
  ],
  [
    'each rate is taxed apart',
    [...TWO_AT_100, { price: 50, gstRate: 5 }, { price: 20, gstRate: 0 }],
    { cgst: '19.25', total: '309.00', title: 'Invoice-cum-Bill of Supply' },
  ],
  [
    'a government buyer, whose GSTIN has no Z, gets a tax invoice for mixed lines',
    [...TWO_AT_100, { price: 20, gstRate: 0 }],
    { title: 'Tax Invoice', buyer: { gstin: '27MUMA12345B1D5' } },
    { gstin: '27MUMA12345B1D5', address: 'Mantralaya, Mumbai' },
  ],
];

for (const [name, goods, expected, customer] of CASES) {
  test(name, async () => {
    const { owner, addProduct, addCustomer } = await openShop(backend);
    const lines = [];
    for (const { price, gstRate, qty = 1, discountPct } of goods) {
      const { id } = await addProduct({ wholesalePrice: price, gstRate, unit: 'kg' });
      lines.push({ productId: id, qty, discountPct });
    }
    const { id: partyId } = await addCustomer(customer);
    assertHas(await owner.post('/invoices', { partyId, lines }), expected);
  });
}

test("a walk-in is supplied in the business's own state", async () => {
  const business = { gstin: '29ABCDE1234F1ZW', stateCode: '29' };
  const { owner, product } = await openStockedShop(backend, { business });
  const invoice = await owner.post('/invoices', billOf(product, 2));
  assertHas(invoice, { placeOfSupplyState: '29', cgst: '18.00', buyer: null, partyId: null });
});
