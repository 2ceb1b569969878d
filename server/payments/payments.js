import {
  PAYMENT_MODE_NAMES,
  Refusal,
  requireNotFuture,
  toApiFields,
  toPaise,
} from '@wholesale/rules';
import { identifyRequest } from '../db/repeats.js';
import { firstOr404 } from '../db/rows.js';
import { postEntry, reverseEntry } from '../parties/ledger.js';
import { readParty } from '../parties/parties.js';

async function readPayment(scope, id) {
  const payment = scope.select('payments').selectAll().where('id', '=', id);
  const { fingerprint, reversedAt, ...row } = await firstOr404(payment, 'payment');
  return { ...toApiFields(row), reversed: reversedAt !== null };
}

/** Stores a payment that has been checked, with its ledger entry. */
export async function postPayment(scope, { amount, ...payment }) {
  const amountPaise = toPaise(amount);
  await scope.insert('payments', { ...payment, amountPaise }).execute();
  await postEntry(scope, payment.partyId, {
    kind: 'payment',
    date: payment.date,
    amountPaise: -amountPaise,
    refId: payment.id,
    label: [PAYMENT_MODE_NAMES[payment.mode], payment.ref].filter(Boolean).join(', '),
  });
}

async function requireLiveInvoice(scope, { invoiceId, partyId }) {
  const invoice = scope
    .select('invoices')
    .select(['number', 'status'])
    .where('id', '=', invoiceId)
    .where('partyId', '=', partyId);
  const { number, status } = await firstOr404(invoice, "customer's invoice");
  if (status === 'cancelled') throw new Refusal('conflict', `${number} is cancelled.`);
}

export async function recordPayment(scope, request) {
  const { id, fingerprint, repeat } = await identifyRequest(scope, 'payments', 'payment', request);
  await readParty(scope, request.partyId);
  if (!repeat) {
    const date = request.date ?? scope.today;
    requireNotFuture(date, scope.today);
    if (request.invoiceId) await requireLiveInvoice(scope, request);
    await postPayment(scope, { ...request, id, date, fingerprint });
  }
  return readPayment(scope, id);
}

/** Once, however often it is asked. `kind` names the ledger entry. */
export async function reversePayment(scope, id, kind) {
  const payment = await readPayment(scope, id);
  if (!payment.reversed) {
    await scope.update('payments', { reversedAt: scope.now }).where('id', '=', id).execute();
    const entry = { kind: 'payment', refId: id, date: payment.date };
    await reverseEntry(scope, payment.partyId, entry, kind);
  }
  return { ...payment, reversed: true };
}
