import { roundedShare, sumOf } from './decimal.js';
import { MAX_TOTAL_PAISE } from './limits.js';
import { toBps, toPaise } from './money.js';
import { toMilli } from './quantity.js';
import { invalidInput } from './refusal.js';

export const DEFAULT_GST_RATES = [0, 5, 12, 18, 28, 40];

const WHOLE_BPS = 100_00;

export const taxableValuePaise = ({ qty, unitPrice, discountPct = 0 }) =>
  roundedShare(
    [toMilli(qty), toPaise(unitPrice), WHOLE_BPS - toBps(discountPct)],
    1000 * WHOLE_BPS,
  );

/** The customer's state, or the business's own for a walk-in. */
export const placeOfSupply = (business, party) => (party ?? business).stateCode;

export const isInterState = (business, party) =>
  placeOfSupply(business, party) !== business.stateCode;

/** A seller who is not registered may not collect GST (section 32). */
export const chargedRate = (business, gstRate) => (business.chargesGst ? gstRate : 0);

/** All that tax depends on in a line of `{ qty, unitPrice, discountPct, gstRate }`. */
export const taxBaseOf = (line) => ({
  rateBps: toBps(line.gstRate),
  taxablePaise: taxableValuePaise(line),
});

/**
 * Tax is rounded once per rate. A line takes the rounded tax on the running total at its rate, less
 * what earlier lines took, so lines add up to the header. Within a state, one figure at half the
 * rate serves as both CGST and SGST, so the two never differ.
 */
function applyTax(bases, interState) {
  const runningByRate = new Map();
  const divisor = interState ? WHOLE_BPS : 2 * WHOLE_BPS;
  const priced = bases.map(({ rateBps, taxablePaise }) => {
    const before = runningByRate.get(rateBps) ?? { basePaise: 0, headPaise: 0 };
    const basePaise = before.basePaise + taxablePaise;
    const headPaise = roundedShare([basePaise, rateBps], divisor);
    runningByRate.set(rateBps, { basePaise, headPaise });
    const share = headPaise - before.headPaise;
    const [halfPaise, igstPaise] = interState ? [0, share] : [share, 0];
    const taxPaise = 2 * halfPaise + igstPaise;
    return { taxablePaise, cgstPaise: halfPaise, sgstPaise: halfPaise, igstPaise, taxPaise };
  });
  return { lines: priced, totals: addUp(priced) };
}

function addUp(lines) {
  const sum = (field) => sumOf(lines, (line) => line[field]);
  const taxablePaise = sum('taxablePaise');
  const exactPaise = taxablePaise + sum('taxPaise');
  const totalPaise = roundedShare([exactPaise], 100) * 100;
  if (totalPaise > MAX_TOTAL_PAISE) {
    throw invalidInput('The total cannot be more than ₹99 crore. Split this into smaller bills.');
  }
  return {
    taxablePaise,
    cgstPaise: sum('cgstPaise'),
    sgstPaise: sum('sgstPaise'),
    igstPaise: sum('igstPaise'),
    roundOffPaise: totalPaise - exactPaise,
    totalPaise,
  };
}

export const priceLines = (lines, { interState }) => applyTax(lines.map(taxBaseOf), interState);

/** `priceLines` for a sale by this business to this customer (null for a walk-in). */
export const priceSale = (lines, business, party) =>
  priceLines(
    lines.map((line) => ({ ...line, gstRate: chargedRate(business, line.gstRate) })),
    { interState: isInterState(business, party) },
  );

/** The totals of `priceSale`, from each line's `taxBaseOf`, without sharing the tax among lines. */
export function saleTotals(bases, business, party) {
  const byRate = new Map();
  for (const { rateBps, taxablePaise } of bases) {
    byRate.set(rateBps, (byRate.get(rateBps) ?? 0) + taxablePaise);
  }
  const merged = [...byRate].map(([rateBps, taxablePaise]) => ({
    rateBps: chargedRate(business, rateBps),
    taxablePaise,
  }));
  return applyTax(merged, isInterState(business, party)).totals;
}

/** What a purchase adds to the supplier's balance. Only a registered supplier charges GST. */
export function purchaseValuePaise({ qty, costPrice }, product, supplier) {
  const costPaise = taxableValuePaise({ qty, unitPrice: costPrice });
  const rateBps = supplier.gstin ? toBps(product.gstRate) : 0;
  const valuePaise = costPaise + roundedShare([costPaise, rateBps], WHOLE_BPS);
  if (valuePaise > MAX_TOTAL_PAISE) {
    throw invalidInput('A purchase cannot be worth more than ₹99 crore.', 'costPrice');
  }
  return valuePaise;
}

export function requireAllowedRate(gstRate, allowedRates) {
  if (!allowedRates.includes(gstRate)) {
    throw invalidInput(
      `${gstRate}% is not one of this business's GST rates (${allowedRates.join(', ')}). The owner can add it in Settings.`,
      'gstRate',
    );
  }
}
