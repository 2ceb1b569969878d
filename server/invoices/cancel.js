import { formatRupees, invalidInput, milliByProduct } from '@wholesale/rules';
import { reverseEntry } from '../parties/ledger.js';
import { reversePayment } from '../payments/payments.js';
import { moveStock } from '../stock/move-stock.js';
import { readInvoice } from './read.js';

/** Reverses stock and balance from the stored figures, once however often it is asked. */
export async function cancelInvoice(scope, id, { reason, keepPayment }) {
  const invoice = await readInvoice(scope, id);
  if (invoice.status === 'cancelled') return invoice;
  if (invoice.holdsPayment && typeof keepPayment !== 'boolean') {
    throw invalidInput(
      `${invoice.buyer.name} paid ${formatRupees(invoice.payment.amount)} with this bill. Say whether it was returned or is kept as their advance.`,
      'keepPayment',
    );
  }

  const keptPayment = invoice.holdsPayment && keepPayment;
  const { paymentId } = await scope
    .update('invoices', {
      status: 'cancelled',
      cancelledBy: scope.member.userId,
      cancelledAt: scope.now,
      cancelReason: reason,
      keptPayment: Number(keptPayment),
    })
    .where('id', '=', id)
    .returning('paymentId')
    .executeTakeFirstOrThrow();
  await moveStock(scope, milliByProduct(invoice.lines), { type: 'cancel_sale', refId: id });
  if (invoice.partyId) {
    const charge = { kind: 'invoice', refId: id, date: invoice.date };
    await reverseEntry(scope, invoice.partyId, charge, 'invoice_cancelled');
  }
  if (paymentId && !keptPayment) await reversePayment(scope, paymentId, 'refund');
  return readInvoice(scope, id);
}
