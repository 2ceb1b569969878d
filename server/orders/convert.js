import { randomUUID } from 'node:crypto';
import { billLinesOfOrder, isBillableStatus, Refusal } from '@wholesale/rules';
import { issueInvoice } from '../invoices/issue.js';
import { awaitingOwner } from '../invoices/save-bill.js';
import { readOrder } from './read.js';

/** The customer and lines of a bill for this order, if it can still have one. */
export async function billOfOrder(scope, orderId) {
  const order = await readOrder(scope, orderId);
  if (order.invoiceId) {
    const message = `This order was already billed as ${order.invoiceNumber}.`;
    throw new Refusal('already_invoiced', message, { invoiceId: order.invoiceId });
  }
  if (!isBillableStatus(order.status)) {
    const message = `This order is ${order.status}. Only an accepted order can be billed.`;
    throw new Refusal('invalid_transition', message, { status: order.status });
  }
  const waiting = await scope
    .select('waitingBills')
    .select('id')
    .where('status', '=', 'waiting')
    .where('orderId', '=', orderId)
    .executeTakeFirst();
  if (waiting) throw awaitingOwner(waiting.id);
  return { orderId, partyId: order.retailerPartyId, date: null, lines: billLinesOfOrder(order) };
}

export const convertOrder = async (scope, orderId, settlement) =>
  issueInvoice(scope, { ...settlement, ...(await billOfOrder(scope, orderId)), id: randomUUID() });
