import { isEmail, Refusal } from '@wholesale/rules';
import { deletionDueAt, linkedPartyId } from '../account/account.js';
import { pager } from '../db/pages.js';
import { firstOr404, isoTime } from '../db/rows.js';
import { createParty, readCustomer, touchParty } from '../parties/parties.js';

const inJoiningOrder = pager({ joinedAt: 'whole', 'members.id': 'text' });

const memberRows = (scope) =>
  scope
    .select('members')
    .innerJoin('users', 'users.id', 'members.userId')
    .selectAll('members')
    .select(['contact', 'deletionRequestedAt']);

const findRow = (scope, id) => firstOr404(memberRows(scope).where('members.id', '=', id), 'member');

const present = (row) => ({
  id: row.id,
  businessId: row.businessId,
  userId: row.userId,
  name: row.name,
  contact: row.contact,
  role: row.role,
  status: row.status,
  partyId: row.status === 'pending' ? null : linkedPartyId(row),
  joinedAt: isoTime(row.joinedAt),
  deletionDueAt: deletionDueAt(row),
});

export const readMember = async (scope, id) => present(await findRow(scope, id));

/** The id of the retailer who orders as this customer, if there is one. */
export async function linkedMemberId(scope, partyId) {
  const member = await scope
    .select('members')
    .select('id')
    .where('partyId', '=', partyId)
    .where('role', '=', 'retailer')
    .where('status', '=', 'active')
    .executeTakeFirst();
  return member?.id;
}

/** The unlinked customer that this member was before, or that has their verified phone. */
async function matchingCustomerId(scope, { partyId, contact }) {
  const byPhone = await scope
    .select('parties')
    .select('id')
    .where('kind', '=', 'customer')
    .where('phone', '=', contact)
    .execute();
  for (const id of [partyId, ...byPhone.map((party) => party.id)]) {
    if (id && !(await linkedMemberId(scope, id))) return id;
  }
  return null;
}

export async function listMembers(scope, page) {
  const { rows, next } = await inJoiningOrder(memberRows(scope), page);
  const items = [];
  for (const row of rows) {
    const suggests = row.status === 'pending' && row.role === 'retailer';
    const suggestedPartyId = suggests ? await matchingCustomerId(scope, row) : null;
    items.push({ ...present(row), suggestedPartyId });
  }
  return { items, next: next() };
}

/** The customer that a retailer orders as: the chosen one, or a new one in the business's state. */
async function customerFor(scope, { name, contact }, partyId) {
  if (!partyId) {
    const phone = isEmail(contact) ? null : contact;
    const { stateCode } = scope.businessRow;
    return (await createParty(scope, { kind: 'customer', name, phone, stateCode })).id;
  }
  const customer = await readCustomer(scope, partyId);
  if (await linkedMemberId(scope, partyId)) {
    throw new Refusal('conflict', `${customer.name} is already linked to another retailer.`);
  }
  return partyId;
}

async function saveMember(scope, row, changes) {
  const after = { ...row, ...changes };
  const bills = ({ role, status }) => role === 'staff' && status === 'active';
  // Bills that the member made offline before this moment can still reach the owner.
  const billingEndedAt = bills(row) && !bills(after) ? scope.now : row.billingEndedAt;
  await scope
    .update('members', { ...changes, billingEndedAt, version: scope.version })
    .where('id', '=', row.id)
    .execute();
  if (after.partyId) await touchParty(scope, after.partyId);
  return readMember(scope, row.id);
}

async function findChangeable(scope, id) {
  const row = await findRow(scope, id);
  if (row.role === 'owner') {
    throw new Refusal('conflict', 'The owner cannot be removed or given another role.');
  }
  return row;
}

function requireNotRemoved({ name, status }) {
  if (status === 'removed') {
    throw new Refusal('conflict', `${name} was removed. Send them a new invite.`);
  }
}

export async function approveMember(scope, id, { partyId }) {
  const row = await findRow(scope, id);
  requireNotRemoved(row);
  if (row.status === 'active') return present(row);
  const link = row.role === 'retailer' && { partyId: await customerFor(scope, row, partyId) };
  return saveMember(scope, row, { status: 'active', ...link });
}

export async function changeRole(scope, id, { role }) {
  const row = await findChangeable(scope, id);
  requireNotRemoved(row);
  if (row.role === role) return present(row);
  const link = role === 'retailer' &&
    row.status === 'active' && {
      partyId: await customerFor(scope, row, await matchingCustomerId(scope, row)),
    };
  return saveMember(scope, row, { role, ...link });
}

export const removeMember = async (scope, id) =>
  saveMember(scope, await findChangeable(scope, id), { status: 'removed' });
