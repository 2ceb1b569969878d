import { billWarnings } from './bill-warnings.js';
import { formatDate } from './dates.js';
import { draftInvoice, requireFittingPayment } from './draft-invoice.js';
import { formatRupees, toPaise } from './money.js';
import { can } from './permissions.js';
import { requireSaleQty, requireUnitDecimals } from './quantity.js';
import { invalidInput, Refusal } from './refusal.js';
import { DEFAULT_GST_RATES, requireAllowedRate } from './tax.js';

// Rule 46 of the CGST Rules.
const NAMED_BUYER_FROM_PAISE = 50_000 * 100;

const REFUSAL_CODES = {
  old_date: 'date_out_of_range',
  negative_stock: 'negative_stock',
  credit_limit: 'credit_limit',
};

/** Whether the law wants this invoice to carry the buyer's name, address and state. */
export const needsBuyerDetails = ({ buyer, taxable }) =>
  Boolean(buyer?.gstin) || toPaise(taxable) >= NAMED_BUYER_FROM_PAISE;

export function requireBuyerAndPayment(invoice) {
  requireFittingPayment(invoice);
  const { buyer } = invoice;
  if (buyer?.address || !needsBuyerDetails(invoice)) return;
  const message = buyer?.gstin
    ? `${buyer.name} has a GSTIN, so the bill must show their address.`
    : "A bill of ₹50,000 or more before tax must show the buyer's name, address and state.";
  throw new Refusal('buyer_details_required', message);
}

export function requireNotFuture(date, today) {
  if (date > today) {
    throw new Refusal('date_out_of_range', `${formatDate(date)} is in the future.`, {
      field: 'date',
    });
  }
}

/** The refusal carries the figures at current prices and rates, for the clerk to accept. */
function priceChanged(sale, keepsPrices, warnings, cause) {
  const lines = sale.bill.lines.map((line) => ({
    ...line,
    unitPrice: keepsPrices ? line.unitPrice : undefined,
    gstRate: undefined,
  }));
  const current = draftInvoice({ ...sale, bill: { ...sale.bill, lines } });
  const message = `${cause} The total is now ${formatRupees(current.total)}.`;
  return new Refusal('price_changed', message, {
    total: current.total,
    lines: current.lines,
    warnings,
  });
}

/**
 * Applies every rule to a sale, and gives its draft invoice or throws the refusal. The backend runs
 * this on stored figures and an offline phone on cached ones.
 *
 * A sale is `{ bill, business, party, products, today, role, fromOrder? }`. An order's prices and
 * quantities were accepted by the owner, so they pass whoever converts it. A refusal that the owner
 * can overrule lists everything to confirm in `details.warnings`.
 */
export function checkBill(sale) {
  const { bill, business, products, today, role, fromOrder } = sale;
  const confirmed = bill.confirm ?? [];
  const approves = can(role, 'approveBill');
  if (confirmed.length > 0 && !approves) {
    throw new Refusal('not_allowed', 'Only the owner can confirm this bill.');
  }

  const invoice = draftInvoice(sale);
  requireNotFuture(invoice.date, today);
  const requireQty = fromOrder ? requireUnitDecimals : requireSaleQty;
  for (const { productId, unit, qty } of invoice.lines) {
    const product = products.get(productId);
    if (unit !== product.unit) {
      throw invalidInput(`${product.name} is now sold in ${product.unit}, not in ${unit}.`);
    }
    requireQty(product, qty);
  }

  const keepsPrices = approves || fromOrder;
  const warnings = billWarnings(invoice, sale).filter(
    ({ kind }) => !confirmed.includes(kind) && !(kind === 'other_price' && keepsPrices),
  );
  const stale = warnings.find(({ kind }) => kind === 'old_rate' || kind === 'other_price');
  if (stale) throw priceChanged(sale, keepsPrices, warnings, stale.message);
  if (bill.expectedTotal && bill.expectedTotal !== invoice.total) {
    const cause = `This bill no longer comes to ${formatRupees(bill.expectedTotal)}.`;
    throw priceChanged(sale, keepsPrices, [], cause);
  }

  // A confirmed old rate may have left the business's list since, but must be a real one.
  const knownRates = [...new Set([...business.gstRates, ...DEFAULT_GST_RATES])];
  for (const line of invoice.lines) requireAllowedRate(line.gstRate, knownRates);
  requireBuyerAndPayment(invoice);

  const [first] = warnings;
  if (first) throw new Refusal(REFUSAL_CODES[first.kind], first.message, { warnings });
  return invoice;
}
