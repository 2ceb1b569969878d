import { Refusal } from '@wholesale/rules';
import { issueInvoice } from '../invoices/issue.js';
import { readInvoice } from '../invoices/read.js';
import { createParty } from '../parties/parties.js';
import { restoreProductsOf } from '../products/edit.js';
import { findWaitingRow, readWaitingBill, unsavedCustomer } from './read.js';

/** A waiting bill moves once. Gives false if it has already made this same move. */
async function decide(scope, row, status, reason) {
  if (row.status === status) return false;
  if (row.status !== 'waiting') {
    throw new Refusal('already_decided', `This bill has already been ${row.status}.`);
  }
  await scope
    .update('waitingBills', { status, reason, decidedAt: scope.now, version: scope.version })
    .where('id', '=', row.id)
    .execute();
  return true;
}

export async function issueWaitingBill(scope, id, { dateToday, ...decision }) {
  const row = await findWaitingRow(scope, id);
  if (!(await decide(scope, row, 'issued'))) return readInvoice(scope, id);

  const { request } = row;
  const customer = await unsavedCustomer(scope, request);
  if (customer) await createParty(scope, customer);
  await restoreProductsOf(scope, request.lines);
  const bill = {
    ...request,
    date: dateToday ? scope.today : request.date,
    // The owner decides on the total that the owner was shown.
    expectedTotal: decision.expectedTotal,
    confirm: decision.confirm,
    buyerAddress: decision.buyerAddress ?? request.buyerAddress,
  };
  return issueInvoice(scope, bill, row.madeBy);
}

export async function declineBill(scope, id, { reason }) {
  await decide(scope, await findWaitingRow(scope, id), 'declined', reason);
  return readWaitingBill(scope, id);
}

export async function withdrawBill(scope, id) {
  const row = await findWaitingRow(scope, id);
  if (row.madeBy !== scope.member.userId) {
    throw new Refusal('not_allowed', 'Only the person who made this bill can withdraw it.');
  }
  await decide(scope, row, 'withdrawn');
  return readWaitingBill(scope, id);
}
