import { outcomeOf } from '@wholesale/rules';
import { UnknownOutcome } from '../services/transport.js';
import { lostRightToBill } from './pendingOp.js';

const PATHS = {
  customer: '/parties',
  bill: '/invoices',
  ask_owner: '/waiting-bills',
  discard: '/discarded-bills',
};

// Neither says anything about the bill itself.
const PASSING_REFUSALS = ['not_signed_in', 'too_many_requests'];

const isHandOver = ({ kind }) => kind === 'ask_owner' || kind === 'discard';

function bodyOf(op, refusedCustomer) {
  if (!isHandOver(op)) return op.payload;
  return { ...op.payload, madeAt: op.createdAt, newCustomer: refusedCustomer?.payload };
}

function landing(op, reply) {
  if (reply?.id !== op.id) throw new UnknownOutcome();
  if (op.kind === 'customer') return { changes: { landed: { status: 'saved' } } };
  const invoice = op.kind === 'bill' ? reply : reply.invoice;
  const status = invoice ? 'issued' : reply.status;
  return { changes: { landed: { status, version: invoice?.version } }, invoice };
}

/**
 * Tries one operation. Gives the `changes` that record a definite answer, with the `invoice` if
 * there is one, and throws on anything else. `refusedCustomer` is the bill's new customer, if their
 * own operation was refused.
 */
export async function sendOp(request, op, refusedCustomer) {
  const { businessId } = op;
  const body = bodyOf(op, refusedCustomer);
  const { value, refusal } = await outcomeOf(
    request({ method: 'POST', path: PATHS[op.kind], body, businessId }),
  );
  if (!refusal) return landing(op, value);
  if (PASSING_REFUSALS.includes(refusal.code)) throw refusal;
  // What a removed member made goes to the owner, since the goods may have left the shop.
  if (op.kind === 'bill' && lostRightToBill(refusal)) return { changes: { kind: 'ask_owner' } };
  const { code, message, details } = refusal;
  return { changes: { refusal: { code, message, details } } };
}
