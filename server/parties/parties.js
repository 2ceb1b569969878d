import { fromPaise, invalidInput, requireOtherGstin, settleState, toPaise } from '@wholesale/rules';
import { changeList } from '../db/changes.js';
import { identifyRequest } from '../db/repeats.js';
import { firstOr404, ifGiven, notFound } from '../db/rows.js';
import { sameBusiness } from '../db/scope.js';
import { postEntry } from './ledger.js';

const readChanges = changeList('parties');

const partyRows = (scope) =>
  scope
    .select('parties')
    .leftJoin('members', (join) =>
      sameBusiness(
        'members.partyId',
        'parties.id',
      )(join)
        .on('members.role', '=', 'retailer')
        .on('members.status', '=', 'active'),
    )
    .leftJoin('users', 'users.id', 'members.userId')
    .selectAll('parties')
    .select(['members.name as retailerName', 'users.contact as retailerContact']);

const present = (row) => ({
  id: row.id,
  businessId: row.businessId,
  kind: row.kind,
  name: row.name,
  gstin: row.gstin,
  stateCode: row.stateCode,
  phone: row.phone,
  address: row.address,
  creditLimit: ifGiven(row.creditLimitPaise, fromPaise),
  openingBalance: fromPaise(row.openingBalancePaise),
  balance: fromPaise(row.balancePaise),
  linkedRetailer: row.retailerContact && { name: row.retailerName, contact: row.retailerContact },
});

const requireSupplierAccess = (scope) =>
  scope.require('managePurchases', 'Only the owner deals with suppliers.');

export function listParties(scope, page) {
  if (page.kind === 'supplier') requireSupplierAccess(scope);
  const kind = scope.can('managePurchases') ? page.kind : 'customer';
  const rows = kind ? partyRows(scope).where('kind', '=', kind) : partyRows(scope);
  return readChanges(scope, page, { rows, present });
}

export async function readParty(scope, id) {
  if (!scope.can('viewBusiness') && id !== scope.member.partyId) throw notFound('party');
  const row = await firstOr404(partyRows(scope).where('parties.id', '=', id), 'party');
  if (row.kind === 'supplier') requireSupplierAccess(scope);
  return present(row);
}

export async function readCustomer(scope, id) {
  const party = await readParty(scope, id);
  if (party.kind !== 'customer') {
    throw invalidInput(`${party.name} is a supplier, not a customer.`, 'partyId');
  }
  return party;
}

/** The key is folded here because the two engines fold case differently. */
export const nameColumns = (name) => ({ name, nameKey: name?.toLowerCase() });

/** Also makes phones fetch the party again. */
export const touchParty = (scope, id, columns) =>
  scope
    .update('parties', { ...columns, version: scope.version })
    .where('id', '=', id)
    .execute();

const toColumns = ({ creditLimit, openingBalance, ...fields }) => ({
  ...fields,
  ...nameColumns(fields.name),
  creditLimitPaise: ifGiven(creditLimit, toPaise),
});

/** A corrected opening balance is a further entry, on the day that the account opened. */
async function setOpeningBalance(scope, id, openingBalance, before) {
  const amountPaise = toPaise(openingBalance ?? 0) - toPaise(before);
  if (amountPaise === 0) return;
  const { openedOn } = await scope
    .update('parties', { openingBalancePaise: toPaise(openingBalance ?? 0) })
    .where('id', '=', id)
    .returning('openedOn')
    .executeTakeFirstOrThrow();
  await postEntry(scope, id, { kind: 'opening', amountPaise, date: openedOn });
}

export async function createParty(scope, request) {
  const { id, fingerprint, repeat } = await identifyRequest(
    scope,
    'parties',
    request.kind,
    request,
  );
  if (repeat) return readParty(scope, id);

  if (request.kind === 'supplier') requireSupplierAccess(scope);
  if (request.creditLimit || toPaise(request.openingBalance ?? 0) !== 0) {
    scope.require('manageParties', 'Only the owner can set a credit limit or an opening balance.');
  }
  requireOtherGstin(request, scope.businessRow);
  const created = { id, fingerprint, openedOn: scope.today, version: scope.version };
  await scope.insert('parties', { ...toColumns(request), ...created }).execute();
  await setOpeningBalance(scope, id, request.openingBalance, 0);
  return readParty(scope, id);
}

export async function changeParty(scope, id, changes) {
  const stored = await readParty(scope, id);
  const { address, ...others } = changes;
  const fillsAddress = address && (!stored.address || stored.address === address);
  if (!fillsAddress || Object.keys(others).length > 0) {
    scope.require(
      'manageParties',
      'Only the owner can edit a party. Staff may fill a blank address.',
    );
  }
  requireOtherGstin(changes, scope.businessRow);
  await touchParty(scope, id, { ...toColumns(changes), stateCode: settleState(changes, stored) });
  if (changes.openingBalance !== undefined) {
    await setOpeningBalance(scope, id, changes.openingBalance, stored.openingBalance);
  }
  return readParty(scope, id);
}
