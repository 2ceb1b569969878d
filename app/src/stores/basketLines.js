// A basket's line holds what was typed, and the price and rate that were shown for it:
// { productId, name, unit, minOrderQty, qty, discountPct, unitPrice, gstRate }.
import {
  allowsFractions,
  attempt,
  billLineSchema,
  fromMilli,
  requireSaleQty,
  taxBaseOf,
  toMilli,
} from '@wholesale/rules';
import { oncePer } from '../services/oncePer';

export const lineFor = (product, typed) => ({
  productId: product.id,
  name: product.name,
  unit: product.unit,
  minOrderQty: product.minOrderQty,
  qty: String(product.minOrderQty),
  discountPct: '',
  unitPrice: product.wholesalePrice,
  gstRate: product.gstRate,
  ...typed,
});

const byProduct = oncePer((lines) =>
  lines.reduce((index, line) => index.set(line.productId, line), new Map()),
);

export const lineIn = ({ lines }, productId) => byProduct(lines).get(productId);

/** One more or one fewer, never below the minimum, and whole if the unit must be. */
export function steppedQty({ qty, unit, minOrderQty }, step) {
  const milli = (attempt(() => toMilli(qty)).value ?? 0) + step * 1000;
  const whole = (step > 0 ? Math.floor : Math.ceil)(milli / 1000) * 1000;
  return fromMilli(Math.max(allowsFractions(unit) ? milli : whole, minOrderQty * 1000));
}

function parseLine(line) {
  const { data, error } = billLineSchema.safeParse(line);
  if (error) return { problem: error.issues[0].message, field: error.issues[0].path[0] };
  if (!data.unitPrice) return { problem: 'Price is required.', field: 'unitPrice' };
  const { refusal } = attempt(() => requireSaleQty(line, data.qty));
  return refusal
    ? { problem: refusal.message, field: 'qty' }
    : { value: data, base: taxBaseOf(data) };
}

/**
 * A line's `value` in the API's form and its tax `base`, or `{ problem, field }`. A keystroke parses
 * only its own line.
 */
export const readLine = oncePer(parseLine);

export const validLines = (lines) => lines.map((line) => readLine(line).value).filter(Boolean);

export function firstLineProblem(lines) {
  const line = lines.find((candidate) => readLine(candidate).problem);
  if (!line) return null;
  const { problem } = readLine(line);
  return problem.includes(line.name) ? problem : `${line.name}: ${problem}`;
}
