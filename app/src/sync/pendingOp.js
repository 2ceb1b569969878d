// A pending operation is one of a user's unsent saves:
//
//   format, id, userId, businessId, sequence, createdAt, attempts
//   kind      "customer", "bill", "ask_owner" (a bill for the owner) or "discard" (a bill given up)
//   payload   the request's body
//   draft     for a bill, the invoice that the clerk saw
//   refusal   { code, message, details } while it is set aside
//   landed    { status, version? } once the server has it, until the phone's lists do too

export const FORMAT = 1;

export const isBill = (op) => op.kind !== 'customer';
export const isUnsent = (op) => !op.landed;
export const isSendable = (op) => !op.landed && !op.refusal;

/** The user was removed, or given a role that does not bill. */
export const lostRightToBill = (refusal) =>
  ['no_membership', 'not_allowed'].includes(refusal?.code);

/** The server already holds something else under this id, which the user can be shown instead. */
export const idIsTaken = (refusal) =>
  ['id_reused', 'awaiting_owner', 'bill_retired'].includes(refusal?.code);

/** Our own reason for setting a bill aside, with no request made. */
export const CUSTOMER_REFUSED = 'customer_refused';

/**
 * A bill is set aside for as long as its new customer is. This is never stored, so fixing the
 * customer frees all their bills in one write, which no kill can leave half done.
 */
export function behindCustomer(op, customer) {
  const refusal = op.kind === 'bill' && isSendable(op) && customer?.refusal;
  if (!refusal || lostRightToBill(refusal) || idIsTaken(refusal)) return op;
  const message = `The new customer ${customer.payload.name} was refused: ${refusal.message}`;
  return { ...op, refusal: { code: CUSTOMER_REFUSED, message } };
}
