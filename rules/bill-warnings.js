import { daysBetween, formatDate } from './dates.js';
import { unpaidPaise } from './draft-invoice.js';
import { formatPaise, formatRupees, toPaise } from './money.js';
import { formatQty, fromMilli, milliByProduct, toMilli } from './quantity.js';

export const CONFIRMATIONS = ['negative_stock', 'credit_limit', 'old_date', 'old_rate'];

const MAX_DAYS_BACK = 7;

function oldDate(invoice, { today }) {
  if (daysBetween(invoice.date, today) <= MAX_DAYS_BACK) return [];
  return [`This bill is dated ${formatDate(invoice.date)}, more than ${MAX_DAYS_BACK} days ago.`];
}

function oldRate(invoice, { products }) {
  if (!invoice.chargesGst) return [];
  return invoice.lines.flatMap(({ productId, name, gstRate }) => {
    const current = products.get(productId).gstRate;
    return gstRate === current ? [] : [`GST on ${name} is now ${current}%, not ${gstRate}%.`];
  });
}

function otherPrice(invoice, { products }) {
  return invoice.lines.flatMap(({ productId, name, unitPrice }) => {
    const current = products.get(productId).wholesalePrice;
    if (unitPrice === current) return [];
    return [
      `The price of ${name} is now ${formatRupees(current)}, not ${formatRupees(unitPrice)}.`,
    ];
  });
}

function negativeStock(invoice, { products }) {
  return [...milliByProduct(invoice.lines)].flatMap(([productId, billedMilli]) => {
    const { name, unit, stock } = products.get(productId);
    if (billedMilli <= toMilli(stock)) return [];
    const billed = formatQty(fromMilli(billedMilli), unit);
    return [`${name} has ${formatQty(stock, unit)} in stock, and this bill needs ${billed}.`];
  });
}

/** How much more a customer may owe: negative past the limit, and null with no limit. */
export const creditLeftPaise = ({ creditLimit, balance }) =>
  creditLimit === null ? null : toPaise(creditLimit) - toPaise(balance);

function creditLimit(invoice, { party }) {
  const unpaid = unpaidPaise(invoice);
  const left = party ? creditLeftPaise(party) : null;
  if (left === null || unpaid <= 0 || unpaid <= left) return [];
  const owed = formatPaise(toPaise(party.balance) + unpaid);
  return [
    `${party.name} would owe ${owed}, over their credit limit of ${formatRupees(party.creditLimit)}.`,
  ];
}

const CHECKS = {
  old_date: oldDate,
  old_rate: oldRate,
  other_price: otherPrice,
  negative_stock: negativeStock,
  credit_limit: creditLimit,
};

/** All that only the owner may let pass on a draft invoice, as `{ kind, message }`. */
export const billWarnings = (invoice, sale) =>
  Object.entries(CHECKS).flatMap(([kind, check]) =>
    check(invoice, sale).map((message) => ({ kind, message })),
  );
