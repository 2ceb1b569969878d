import { readDecimal, withIndianGroups, writeDecimal } from './decimal.js';
import { invalidInput } from './refusal.js';

export const UNITS = ['pcs', 'box', 'kg', 'ltr', 'pack'];

const PLURALS = { box: 'boxes', pack: 'packs' };

export const allowsFractions = (unit) => unit === 'kg' || unit === 'ltr';

/** Quantities are exact in thousandths: "2.5" gives 2500. */
export const toMilli = (qty, label = 'The quantity') => readDecimal(qty, 3, label);

/** The API's form of a quantity, with no trailing zeros: "2.5". */
export const fromMilli = (milli) => writeDecimal(milli, 3).replace(/\.?0+$/, '');

export const formatQty = (qty, unit) => `${withIndianGroups(qty)} ${unit}`;

export function requireUnitDecimals({ name, unit }, qty, field = 'qty') {
  if (!allowsFractions(unit) && toMilli(qty) % 1000 !== 0) {
    throw invalidInput(
      `${name} is counted in whole ${PLURALS[unit] ?? unit}, so ${qty} is not possible.`,
      field,
    );
  }
}

export function requireSaleQty(product, qty) {
  requireUnitDecimals(product, qty);
  const { name, unit, minOrderQty } = product;
  if (toMilli(qty) < minOrderQty * 1000) {
    throw invalidInput(`The minimum quantity for ${name} is ${minOrderQty} ${unit}.`, 'qty');
  }
}

/** Thousandths per product id, counting every line of a product. */
export function milliByProduct(lines) {
  const totals = new Map();
  for (const { productId, qty } of lines) {
    totals.set(productId, (totals.get(productId) ?? 0) + toMilli(qty));
  }
  return totals;
}
