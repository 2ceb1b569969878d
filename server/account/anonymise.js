import { fromPaise, isEmail, needsBuyerDetails } from '@wholesale/rules';
import { ifGiven } from '../db/rows.js';
import { linkedMemberId } from '../members/members.js';
import { nameColumns, touchParty } from '../parties/parties.js';

const ANONYMOUS_BUYER = 'Deleted customer';

// Children come before the rows that they refer to.
const REMOVED_AT_CLOSING = [
  'waitingBills',
  'orderLines',
  'orders',
  'payments',
  'ledgerEntries',
  'stockMovements',
  'products',
  'categories',
  'parties',
  'invites',
  'members',
];

const USER_COLUMNS = [
  ['invoices', 'createdBy'],
  ['invoices', 'cancelledBy'],
  ['stockMovements', 'byUserId'],
  ['waitingBills', 'madeBy'],
];

const TEXTS_OF_A_PARTY = [
  ['invoices', 'buyerName'],
  ['invoices', 'buyerAddress'],
  ['invoices', 'cancelReason'],
  ['orders', 'note', 'retailerPartyId'],
  ['orders', 'rejectReason', 'retailerPartyId'],
  ['payments', 'ref'],
  ['ledgerEntries', 'label'],
];

/** Takes a contact out of free text, however its digits were spaced. */
function contactRemover(contact) {
  const pattern = isEmail(contact)
    ? contact.replace(/\W/g, '\\$&')
    : `(\\+?91|0)?[ -]?${[...contact.slice(3)].join('[ -]?')}`;
  const spellings = new RegExp(pattern, 'gi');
  return (text) => ifGiven(text, () => text.replace(spellings, '').trim());
}

async function removeFromColumn(scope, [table, column], withoutContact, narrow = (rows) => rows) {
  const texts = await narrow(scope.select(table)).select(column).distinct().execute();
  for (const { [column]: text } of texts) {
    if (withoutContact(text) === text) continue;
    await narrow(scope.update(table, { [column]: withoutContact(text) }))
      .where(column, '=', text)
      .execute();
  }
}

async function removeBuyerNames(scope, partyId) {
  const invoices = await scope
    .select('invoices')
    .select(['id', 'buyerGstin', 'taxablePaise'])
    .where('partyId', '=', partyId)
    .execute();
  for (const { id, buyerGstin: gstin, taxablePaise } of invoices) {
    if (needsBuyerDetails({ buyer: { gstin }, taxable: fromPaise(taxablePaise) })) continue;
    await scope
      .update('invoices', { buyerName: ANONYMOUS_BUYER, buyerAddress: null })
      .where('id', '=', id)
      .execute();
  }
}

/**
 * The party stays, as the wholesaler's own record of what is owed. Names go only if it is the
 * member's own: one that merely has their phone, or is now another retailer's, loses the contact.
 */
async function anonymiseParty(scope, party, member, contact) {
  const withoutContact = contactRemover(contact);
  const linkedId = await linkedMemberId(scope, party.id);
  const isOwn = party.id === member.partyId && (linkedId ?? member.id) === member.id;
  const name = isOwn && party.name === member.name ? '' : withoutContact(party.name);
  await touchParty(scope, party.id, {
    ...nameColumns(name || ANONYMOUS_BUYER),
    phone: party.phone === contact ? null : party.phone,
    address: withoutContact(party.address) || null,
    fingerprint: null,
  });
  if (isOwn) await removeBuyerNames(scope, party.id);
  for (const [table, column, partyColumn = 'partyId'] of TEXTS_OF_A_PARTY) {
    const ofParty = (rows) => rows.where(partyColumn, '=', party.id);
    await removeFromColumn(scope, [table, column], withoutContact, ofParty);
  }
}

async function unlinkUser(scope, userId) {
  for (const [table, column] of USER_COLUMNS) {
    await scope
      .update(table, { [column]: null })
      .where(column, '=', userId)
      .execute();
  }
}

export async function removeMemberData(scope, member, contact) {
  const parties = await scope
    .select('parties')
    .selectAll()
    .where((eb) => eb.or([eb('id', '=', member.partyId), eb('phone', '=', contact)]))
    .execute();
  for (const party of parties) await anonymiseParty(scope, party, member, contact);
  // A waiting bill can carry a customer who was never stored.
  for (const column of ['request', 'reason']) {
    await removeFromColumn(scope, ['waitingBills', column], contactRemover(contact));
  }
  await unlinkUser(scope, member.userId);
  await scope.remove('invites').where('usedBy', '=', member.userId).execute();
  await scope.remove('members').where('id', '=', member.id).execute();
}

/** Only the invoices and their numbering stay, for tax retention (section 36). */
export async function closeBusiness(scope, ownerContact) {
  for (const table of REMOVED_AT_CLOSING) await scope.remove(table).execute();
  const ownerDetails = { bankDetails: null, upiId: null, terms: null };
  await scope.update('invoices', { ...ownerDetails, createdBy: null, cancelledBy: null }).execute();
  for (const column of [
    'sellerName',
    'sellerAddress',
    'buyerName',
    'buyerAddress',
    'cancelReason',
  ]) {
    await removeFromColumn(scope, ['invoices', column], contactRemover(ownerContact));
  }
  await scope.db
    .updateTable('businesses')
    .set({
      ...ownerDetails,
      name: 'Closed business',
      address: '',
      gstin: null,
      closedAt: scope.now,
    })
    .where('id', '=', scope.businessId)
    .execute();
}
