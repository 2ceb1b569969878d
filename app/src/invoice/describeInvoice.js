import {
  formatDate,
  formatMoment,
  formatPaise,
  formatRupees,
  formatState,
  toPaise,
  unpaidPaise,
} from '@wholesale/rules';
import { toWords } from 'to-words/en-IN';
import { describeHsnSummary, describeLines } from './describeTables.js';
import { describeTotals, entry } from './describeTotals.js';
import { describeUpi } from './describeUpi.js';

const PAID_LABELS = {
  cash: 'Paid in cash',
  upi: 'Paid by UPI',
  bank: 'Paid by bank transfer',
  cheque: 'Paid by cheque',
};

const describeParty = ({ name, address, gstin, stateCode }) => ({
  name,
  address: address ?? null,
  gstin: gstin ?? null,
  state: formatState(stateCode),
});

function cancellationDetail({ cancellation, payment }) {
  if (!cancellation) return null;
  const { at, reason, keptPayment } = cancellation;
  const fate = keptPayment ? 'kept as an advance' : 'returned';
  return [
    `Cancelled on ${formatMoment(at)} by the owner.`,
    toPaise(payment?.amount ?? 0) > 0 && `The ${formatRupees(payment.amount)} paid was ${fate}.`,
    reason && `Reason: ${reason}`,
  ]
    .filter(Boolean)
    .join(' ');
}

function describeNotice(invoice) {
  if (invoice.status === 'active') return null;
  if (invoice.status === 'cancelled') {
    const detail = cancellationDetail(invoice);
    return { kind: 'cancelled', heading: 'CANCELLED', watermark: 'CANCELLED', detail };
  }
  return {
    kind: 'draft',
    heading: 'Draft, not a tax invoice',
    watermark: 'DRAFT',
    detail: 'This bill has not been issued yet, so it has no number.',
  };
}

function amountInWords(total) {
  const rupees = toPaise(total) / 100;
  return `${rupees === 1 ? 'Rupee' : 'Rupees'} ${toWords(rupees)} Only`;
}

/** Later receipts go to the ledger, so the document only knows what was paid with the bill. */
function describePayment(invoice) {
  const { payment, status } = invoice;
  const unpaid = unpaidPaise(invoice);
  const owes = unpaid > 0 && status !== 'cancelled';
  return [
    payment && entry('paid', PAID_LABELS[payment.mode], formatRupees(payment.amount)),
    owes && entry('due', payment ? 'Balance on credit' : 'On credit', formatPaise(unpaid)),
  ].filter(Boolean);
}

/**
 * All that the document says, as text ready to show. The PDF and the Invoice screen both draw from
 * this, so they cannot disagree. Whatever does not apply is null.
 *
 * `facts`, `totals` and `payment` are lists of `{ key, label, value }`, and `total` is one such.
 * `address`, `bankDetails` and `terms` may hold line breaks.
 */
export function describeInvoice(invoice) {
  const number = invoice.number ?? 'pending';
  const date = formatDate(invoice.date);
  return {
    title: invoice.number ? invoice.title : 'Draft Bill',
    number,
    date,
    fileName: `${invoice.number?.replace(/\//g, '-') ?? `Draft-${invoice.date}`}.pdf`,
    notice: describeNotice(invoice),
    seller: describeParty(invoice.seller),
    buyer: invoice.buyer
      ? describeParty(invoice.buyer)
      : { name: 'Walk-in customer', address: null, gstin: null, state: null },
    facts: [
      entry('number', 'Invoice no.', number),
      entry('date', 'Date', date),
      entry('placeOfSupply', 'Place of supply', formatState(invoice.placeOfSupplyState)),
      entry('reverseCharge', 'Reverse charge', 'No'),
    ],
    ...describeLines(invoice),
    hsnSummary: describeHsnSummary(invoice),
    ...describeTotals(invoice),
    words: amountInWords(invoice.total),
    payment: describePayment(invoice),
    bankDetails: invoice.bankDetails ?? null,
    terms: invoice.terms ?? null,
    upi: describeUpi(invoice),
    signatory: { heading: `For ${invoice.seller.name}`, caption: 'Authorised signatory' },
  };
}
