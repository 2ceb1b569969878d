import { Refusal } from '@wholesale/rules';
import { fingerprintOf } from '../db/repeats.js';
import { anyRow } from '../db/rows.js';
import { readInvoice } from '../invoices/read.js';
import { requireSameBill } from '../invoices/save-bill.js';
import { billOfOrder } from '../orders/convert.js';

const stillBills = (scope) => scope.member.status === 'active' && scope.can('bill');

function requireMadeAsMember(scope, { madeAt, orderId }) {
  if (stillBills(scope)) return;
  if (!orderId && madeAt && Date.parse(madeAt) <= scope.member.billingEndedAt) return;
  throw new Refusal('not_allowed', 'This bill was made after your right to bill here had ended.');
}

/**
 * Stores a bill under its own id with no number, as waiting or discarded. It is not checked here:
 * its goods may have left the shop, so the owner must see it whatever is wrong with it.
 *
 * Gives `{ id, status }`, and the `invoice` if the id has become one.
 */
export async function handOver(scope, { madeAt, ...request }, status) {
  const { id, orderId, partyId, date, lines, payment } = request;
  const fingerprint = fingerprintOf([orderId, partyId, date, lines, payment]);
  const first = await scope
    .select('waitingBills')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (first && first.fingerprint !== fingerprint) {
    throw new Refusal('id_reused', 'This bill has already gone to the owner, with other details.', {
      waitingBillId: id,
    });
  }

  if (await anyRow(scope.select('invoices').where('id', '=', id))) {
    if (!stillBills(scope)) return { id, status: 'issued' };
    const invoice = await readInvoice(scope, id);
    if (!first && !orderId) requireSameBill(request, invoice);
    return { id, status: 'issued', invoice };
  }
  if (first) return { id, status: first.status };
  // Only now, since a phone whose clock ran ahead must still hear what became of its bill.
  requireMadeAsMember(scope, { madeAt, orderId });

  const bill = orderId
    ? { ...request, ...(await billOfOrder(scope, orderId)) }
    : { ...request, date: date ?? scope.today };
  await scope
    .insert('waitingBills', {
      id,
      status,
      fingerprint,
      request: JSON.stringify(bill),
      partyId: bill.partyId,
      orderId,
      madeBy: scope.member.userId,
      createdAt: scope.now,
      decidedAt: status === 'waiting' ? null : scope.now,
      serial: scope.version,
      version: scope.version,
    })
    .execute();
  return { id, status };
}
