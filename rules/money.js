import { readDecimal, withIndianGroups, writeDecimal } from './decimal.js';

const CURRENCY_MARKS = /^(-?)\s*(?:₹|rs\.?|inr)\s*|\/-$/gi;

/** Reads an amount as the API or a person writes it: "236.00", 236, "₹1,250.50", "Rs. 40/-". */
export const toPaise = (amount, label = 'The amount') =>
  readDecimal(String(amount).trim().replace(CURRENCY_MARKS, '$1'), 2, label);

/** The API's form of an amount: "236.00". */
export const fromPaise = (paise) => writeDecimal(paise, 2);

/** "1123000.00" gives "11,23,000.00". */
export const formatAmount = withIndianGroups;

/** "-1250.50" gives "−₹1,250.50". */
export const formatRupees = (amount) =>
  amount.startsWith('-') ? `−₹${formatAmount(amount.slice(1))}` : `₹${formatAmount(amount)}`;

export const formatPaise = (paise) => formatRupees(fromPaise(paise));

/** Percentages (GST rates and discounts) are exact in basis points: 18 gives 1800. */
export const toBps = (percent, label = 'The percentage') =>
  readDecimal(String(percent).trim().replace(/%$/, ''), 2, label);

export const fromBps = (bps) => bps / 100;
