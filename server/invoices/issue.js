import { randomUUID } from 'node:crypto';
import { checkBill, milliByProduct, toPaise } from '@wholesale/rules';
import { readProfile } from '../business/profile.js';
import { moveStock } from '../stock/move-stock.js';
import { postEntry } from '../parties/ledger.js';
import { readCustomer, touchParty } from '../parties/parties.js';
import { postPayment } from '../payments/payments.js';
import { readProductsOf } from '../products/read.js';
import { takeNumber } from './numbering.js';
import { invoiceColumns, lineColumns, presentInvoice } from './stored-form.js';

/** A bill with the current figures that the rules judge it by. */
export const loadSale = async (scope, bill) => ({
  bill,
  business: await readProfile(scope),
  party: bill.partyId ? await readCustomer(scope, bill.partyId) : null,
  products: await readProductsOf(scope, bill.lines),
  today: scope.today,
  role: scope.member.role,
  fromOrder: Boolean(bill.orderId),
});

async function chargeCustomer(scope, party, invoice, paymentId) {
  const { id, number, date, total, payment, buyer } = invoice;
  if (buyer.address !== party.address)
    await touchParty(scope, party.id, { address: buyer.address });
  const charge = { kind: 'invoice', date, amountPaise: toPaise(total), refId: id, label: number };
  await postEntry(scope, party.id, charge);
  if (!paymentId) return;
  await postPayment(scope, {
    ...payment,
    id: paymentId,
    partyId: party.id,
    date,
    invoiceId: id,
    ref: number,
  });
}

/**
 * The one path to an invoice, for a bill, an order or an owner's decision: number, invoice, lines,
 * stock, balance and payment, all inside the caller's transaction.
 */
export async function issueInvoice(scope, bill, createdBy = scope.member.userId) {
  const sale = await loadSale(scope, bill);
  const draft = checkBill(sale);
  const numbering = await takeNumber(scope, draft.date);
  const paymentId = sale.party && toPaise(draft.payment?.amount ?? 0) > 0 ? randomUUID() : null;

  const row = await scope
    .insert('invoices', {
      ...invoiceColumns(draft),
      ...numbering,
      serial: scope.version,
      status: 'active',
      orderId: bill.orderId,
      paymentId,
      createdBy,
      createdAt: scope.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const lines = draft.lines.map((line, index) => ({
    ...lineColumns(line),
    invoiceSerial: scope.version,
    lineNo: index + 1,
  }));
  await scope.insert('invoiceLines', lines).execute();

  const sold = new Map([...milliByProduct(draft.lines)].map(([id, milli]) => [id, -milli]));
  await moveStock(scope, sold, {
    type: 'sale',
    refId: draft.id,
    date: draft.date,
    byUserId: createdBy,
  });
  if (sale.party) await chargeCustomer(scope, sale.party, { ...draft, ...numbering }, paymentId);
  return presentInvoice(row, lines);
}
