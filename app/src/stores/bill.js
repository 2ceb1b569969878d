import { billSchema, fromMilli, invalidInput, milliByProduct } from '@wholesale/rules';
import { createBasket } from './basket';
import { firstLineProblem, lineFor, validLines } from './basketLines';
import { toast } from './feedback';

const basket = createBasket('bill', {
  partyId: null,
  paymentMode: null,
  paidAmount: '',
  buyerAddress: '',
  date: null,
});

/** The bill being typed. It has a `date` only when it is a refused draft being fixed. */
export const bill = {
  ...basket,
  remove(productId) {
    const { date, lines } = basket.getState();
    // Once emptied, a fix could not be told from the next sale, which would take its place.
    if (date && lines.length === 1) toast('Add the right item first, or clear the bill in Review.');
    else basket.remove(productId);
  },
};

/** Credit for a named customer and cash for a walk-in, until another is chosen. */
export function paymentModeOf({ partyId, paymentMode }) {
  if (partyId) return paymentMode ?? 'credit';
  return paymentMode && paymentMode !== 'credit' ? paymentMode : 'cash';
}

/** The `payment` and `buyerAddress` of a request, from what was typed for a bill or an order. */
export function typedSettlement(typed) {
  const mode = paymentModeOf(typed);
  const amount = typed.partyId ? typed.paidAmount : null;
  return { payment: mode === 'credit' ? null : { mode, amount }, buyerAddress: typed.buyerAddress };
}

export function parseOrRefuse(schema, fields) {
  const { data, error } = schema.safeParse(fields);
  if (error) throw invalidInput(error.issues[0].message);
  return data;
}

export function requestOfBill(typed, today) {
  const problem = firstLineProblem(typed.lines);
  if (problem) throw invalidInput(problem);
  const { id, partyId, date, lines } = typed;
  const request = { id, partyId, date: date ?? today, lines: validLines(lines) };
  return parseOrRefuse(billSchema, { ...request, ...typedSettlement(typed) });
}

/** Takes the prices and rates of a `price_changed` refusal, once the clerk has accepted them. */
export function repriceBill(currentLines) {
  const current = new Map(currentLines.map((line) => [line.productId, line]));
  const lines = bill.getState().lines.map((line) => {
    const { unitPrice, gstRate } = current.get(line.productId);
    return { ...line, unitPrice, gstRate };
  });
  bill.change({ lines });
}

/** A part payment stays, since a blank amount would mean paid in full. */
export function chooseCustomer(partyId) {
  if (partyId !== bill.getState().partyId) bill.change({ partyId, buyerAddress: '' });
}

/** The same goods at today's prices, under a new id. Gives the names of those no longer sold. */
export function startBillAgain(invoice, productsById) {
  const isSold = (line) => productsById.get(line.productId)?.active;
  const sold = invoice.lines.filter(isSold);
  const lines = [...milliByProduct(sold)].map(([productId, milli]) => {
    const { discountPct } = sold.find((line) => line.productId === productId);
    return lineFor(productsById.get(productId), {
      qty: fromMilli(milli),
      discountPct: String(discountPct || ''),
    });
  });
  // A customer's payment may have been kept as an advance, so it is not taken again unasked.
  const paymentMode = invoice.partyId ? null : invoice.payment.mode;
  bill.start({ partyId: invoice.partyId, paymentMode, lines });
  return invoice.lines.filter((line) => !isSold(line)).map((line) => line.name);
}

/** A refused draft goes back into the form as it was, under its own id and date. */
export function startFixing({ payload, draft }, productsById) {
  const lines = payload.lines.map((line, index) => ({
    ...line,
    name: draft.lines[index].name,
    unit: draft.lines[index].unit,
    minOrderQty: productsById.get(line.productId)?.minOrderQty ?? 1,
    discountPct: String(line.discountPct || ''),
  }));
  bill.start({
    id: payload.id,
    date: payload.date,
    partyId: payload.partyId,
    paymentMode: payload.payment?.mode ?? null,
    paidAmount: payload.payment?.amount ?? '',
    buyerAddress: payload.buyerAddress ?? '',
    lines,
  });
}
