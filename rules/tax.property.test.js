import assert from 'node:assert/strict';
import { test } from 'node:test';
import Decimal from 'decimal.js';
import fc from 'fast-check';
import {
  fromMilli,
  fromPaise,
  priceLines,
  priceSale,
  saleTotals,
  sumOf,
  taxBaseOf,
  toMilli,
  toPaise,
} from './index.js';

const SEED = 20270109;
const Exact = Decimal.clone({ precision: 60, rounding: Decimal.ROUND_HALF_UP });

const decimalText = (units, places) =>
  units.map((count) => new Exact(count).div(10 ** places).toFixed());
const upTo = (max) => fc.integer({ min: 0, max });

// Round quantities and discounts are mixed in because they are what lands on exact halves.
const line = fc.record({
  qty: decimalText(
    fc.oneof(fc.constantFrom(500, 1000, 1500, 2250), fc.integer({ min: 1, max: 1_000_000 })),
    3,
  ),
  unitPrice: decimalText(fc.oneof(upTo(2000), upTo(50_000_00)), 2),
  discountPct: decimalText(fc.oneof(fc.constantFrom(0, 10_00, 50_00, 100_00), upTo(100_00)), 2).map(
    Number,
  ),
  gstRate: fc.constantFrom(0, 0.25, 1.5, 3, 5, 12, 18, 28, 40),
});
const bill = fc.record({
  lines: fc.array(line, { minLength: 1, maxLength: 10 }),
  interState: fc.boolean(),
});

/** The law's arithmetic in rupees, sharing no code with `priceLines`. */
function expectedTotals({ lines, interState }) {
  const taxableOf = ({ qty, unitPrice, discountPct }) =>
    new Exact(100).minus(discountPct).div(100).times(qty).times(unitPrice).toDecimalPlaces(2);
  const taxAt = (rate) =>
    Exact.sum(...lines.filter(({ gstRate }) => gstRate === rate).map(taxableOf))
      .times(rate)
      .div(interState ? 100 : 200)
      .toDecimalPlaces(2);
  const taxable = Exact.sum(...lines.map(taxableOf));
  const head = Exact.sum(...[...new Set(lines.map(({ gstRate }) => gstRate))].map(taxAt));
  const [half, igst] = interState ? [0, head] : [head, 0];
  const exact = Exact.sum(taxable, half, half, igst);
  const paise = (rupees) => new Exact(rupees).times(100).toNumber();
  return {
    taxablePaise: paise(taxable),
    cgstPaise: paise(half),
    sgstPaise: paise(half),
    igstPaise: paise(igst),
    roundOffPaise: paise(exact.round().minus(exact)),
    totalPaise: paise(exact.round()),
  };
}

test('20,000 bills agree with decimal.js, and their lines with their headers', () => {
  const holds = fc.property(bill, (sample) => {
    const { lines, totals } = priceLines(sample.lines, sample);

    assert.deepEqual(totals, expectedTotals(sample));
    assert.ok(totals.roundOffPaise >= -49 && totals.roundOffPaise <= 50);
    for (const key of ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise']) {
      assert.equal(
        sumOf(lines, (priced) => priced[key]),
        totals[key],
      );
    }
    lines.forEach(({ taxablePaise, cgstPaise, sgstPaise, igstPaise, taxPaise }, index) => {
      assert.equal(cgstPaise, sgstPaise);
      assert.equal(taxPaise, cgstPaise + sgstPaise + igstPaise);
      const unrounded = (taxablePaise * sample.lines[index].gstRate) / 100;
      assert.ok(taxPaise >= 0 && Math.abs(taxPaise - unrounded) < 2, 'within a paisa a head');
    });
  });
  fc.assert(holds, { seed: SEED, numRuns: 20_000 });
});

test('the order of lines changes no total', () => {
  const holds = fc.property(bill, (sample) => {
    const reversed = priceLines(sample.lines.toReversed(), sample);
    assert.deepEqual(reversed.totals, priceLines(sample.lines, sample).totals);
  });
  fc.assert(holds, { seed: SEED, numRuns: 1000 });
});

test("the counter's running totals are the invoice's", () => {
  const holds = fc.property(bill, fc.boolean(), ({ lines, interState }, chargesGst) => {
    const sale = [{ stateCode: '27', chargesGst }, interState ? { stateCode: '29' } : null];
    assert.deepEqual(saleTotals(lines.map(taxBaseOf), ...sale), priceSale(lines, ...sale).totals);
  });
  fc.assert(holds, { seed: SEED, numRuns: 2000 });
});

test('amounts and quantities survive being written and read', () => {
  const holds = fc.property(fc.maxSafeInteger(), (units) => {
    assert.equal(toPaise(fromPaise(units)), units);
    assert.equal(toMilli(fromMilli(units)), units);
  });
  fc.assert(holds, { seed: SEED, numRuns: 2000 });
});
