import { invalidInput } from './refusal.js';

const DECIMAL = /^([-+]?)([\d, ]*)(?:\.(\d*))?$/;
const INDIAN_GROUPS = /^[1-9]\d?([, ]\d\d)*[, ]\d{3}$/;
const WESTERN_GROUPS = /^[1-9]\d{0,2}([, ]\d{3})+$/;

/**
 * Reads a decimal digit by digit into a whole number of its smallest unit, so that no float is
 * involved: ("1,250.5", 2) gives 125050.
 */
export function readDecimal(typed, places, label = 'The number') {
  const text = String(typed).trim();
  const [, sign, grouped = '', decimals = ''] = DECIMAL.exec(text) ?? [];
  const whole = grouped.replace(/[, ]/g, '');
  if (!whole && !decimals) throw invalidInput(`${label} must be a number.`);
  if (whole !== grouped && !INDIAN_GROUPS.test(grouped) && !WESTERN_GROUPS.test(grouped)) {
    throw invalidInput(`${label} "${text}" is unclear. Use a dot for decimals, as in 12.5.`);
  }
  if (/[1-9]/.test(decimals.slice(places))) {
    const allowed = places ? `can have at most ${places} decimals` : 'must be a whole number';
    throw invalidInput(`${label} ${allowed}.`);
  }
  const units = Number(whole + decimals.slice(0, places).padEnd(places, '0'));
  if (!Number.isSafeInteger(units)) throw invalidInput(`${label} is too large.`);
  return sign === '-' && units ? -units : units;
}

/** The reverse of `readDecimal`, with every place written: (125050, 2) gives "1250.50". */
export function writeDecimal(units, places) {
  const exact = BigInt(units);
  const digits = String(exact < 0n ? -exact : exact).padStart(places + 1, '0');
  return `${exact < 0n ? '-' : ''}${digits.slice(0, -places)}.${digits.slice(-places)}`;
}

/** The product of whole, non-negative factors over a divisor, rounded half up exactly once. */
export function roundedShare(factors, divisor) {
  const product = factors.reduce((result, factor) => result * BigInt(factor), 1n);
  return Number((2n * product + BigInt(divisor)) / (2n * BigInt(divisor)));
}

/** "1123000.5" gives "11,23,000.5". */
export const withIndianGroups = (text) =>
  text.replace(/\d+/, (whole) => whole.replace(/\B(?=(\d\d)*\d{3}$)/g, ','));

export const sumOf = (items, valueOf) => items.reduce((sum, item) => sum + valueOf(item), 0);
