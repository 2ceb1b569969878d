import { toApiFields } from './exact-fields.js';
import { formatPaise, fromPaise, toPaise } from './money.js';
import { invalidInput, Refusal } from './refusal.js';
import { chargedRate, placeOfSupply, priceSale } from './tax.js';

export const PAYMENT_MODE_NAMES = { cash: 'Cash', upi: 'UPI', bank: 'Bank', cheque: 'Cheque' };
export const PAYMENT_MODES = Object.keys(PAYMENT_MODE_NAMES);

const identityOf = ({ name, address, gstin, stateCode }) => ({
  name,
  address: address ?? null,
  gstin: gstin ?? null,
  stateCode,
});

export function invoiceTitle({ chargesGst, buyer, lines }) {
  if (!chargesGst) return 'Invoice';
  const exemptLines = lines.filter((line) => line.gstRate === 0).length;
  if (exemptLines === lines.length) return 'Bill of Supply';
  return exemptLines > 0 && !buyer?.gstin ? 'Invoice-cum-Bill of Supply' : 'Tax Invoice';
}

function invoiceLine(line, business, products) {
  const product = products.get(line.productId);
  if (!product) {
    throw new Refusal('not_found', 'A product on this bill is no longer in the catalogue.', {
      productId: line.productId,
    });
  }
  return {
    productId: product.id,
    name: product.name,
    hsn: product.hsn,
    unit: line.unit ?? product.unit,
    qty: line.qty,
    unitPrice: line.unitPrice ?? product.wholesalePrice,
    discountPct: line.discountPct ?? 0,
    gstRate: chargedRate(business, line.gstRate ?? product.gstRate),
  };
}

/** A walk-in pays in full, in cash unless said. A customer's bill is on credit unless said. */
export function paymentWithBill(payment, partyId, total) {
  if (!payment && partyId) return null;
  return { mode: payment?.mode ?? 'cash', amount: payment?.amount ?? total };
}

/**
 * The invoice that a bill would become, less its number. Everything is in the API's form, and
 * `products` maps an id to its product.
 */
export function draftInvoice({ bill, business, party, products, today }) {
  const lines = bill.lines.map((line) => invoiceLine(line, business, products));
  const priced = priceSale(lines, business, party);
  const buyer = party
    ? identityOf({ ...party, address: party.address ?? bill.buyerAddress })
    : null;
  return {
    id: bill.id,
    number: null,
    status: 'pending',
    date: bill.date ?? today,
    title: invoiceTitle({ chargesGst: business.chargesGst, buyer, lines }),
    chargesGst: business.chargesGst,
    partyId: party?.id ?? null,
    placeOfSupplyState: placeOfSupply(business, party),
    seller: identityOf(business),
    buyer,
    lines: lines.map((line, index) => ({ ...line, ...toApiFields(priced.lines[index]) })),
    ...toApiFields(priced.totals),
    payment: paymentWithBill(bill.payment, party?.id, fromPaise(priced.totals.totalPaise)),
    bankDetails: business.bankDetails ?? null,
    upiId: business.upiId ?? null,
    terms: business.terms ?? null,
  };
}

/** What the invoice added to the customer's balance when it was issued. */
export const unpaidPaise = ({ total, payment }) => toPaise(total) - toPaise(payment?.amount ?? 0);

export function requireFittingPayment(invoice) {
  const unpaid = unpaidPaise(invoice);
  const total = formatPaise(toPaise(invoice.total));
  if (unpaid < 0) {
    throw invalidInput(`The amount paid is more than the bill's total of ${total}.`, 'payment');
  }
  if (unpaid > 0 && !invoice.partyId) {
    throw invalidInput(
      `A walk-in pays the full ${total}. Choose a customer for credit.`,
      'payment',
    );
  }
}
