import { DAY_MS } from '@wholesale/rules';
import { endAllSessions } from '../auth/sessions.js';
import { ifGiven, isoTime } from '../db/rows.js';

export const DELETION_DELAY_MS = 14 * DAY_MS;

export const deletionDueAt = ({ deletionRequestedAt }) =>
  ifGiven(deletionRequestedAt, (at) => isoTime(at + DELETION_DELAY_MS));

export const linkedPartyId = (member) => (member.role === 'retailer' ? member.partyId : null);

export async function readAccount({ db, user }) {
  const row = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
  const memberships = await db
    .selectFrom('members')
    .innerJoin('businesses', 'businesses.id', 'members.businessId')
    .select(['businessId', 'businesses.name as businessName', 'role', 'status', 'partyId'])
    .where('userId', '=', user.id)
    .where('status', '!=', 'removed')
    .orderBy('joinedAt')
    .execute();
  return {
    id: row.id,
    contact: row.contact,
    deletionDueAt: deletionDueAt(row),
    memberships: memberships.map((member) => ({ ...member, partyId: linkedPartyId(member) })),
  };
}

export const requestDeletion = ({ db, user, now }) =>
  db.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('users')
      .set({ deletionRequestedAt: now })
      .where('id', '=', user.id)
      .where('deletionRequestedAt', 'is', null)
      .execute();
    await endAllSessions(transaction, user.id);
    return readAccount({ db: transaction, user });
  });

export async function withdrawDeletion({ db, user }) {
  await db
    .updateTable('users')
    .set({ deletionRequestedAt: null })
    .where('id', '=', user.id)
    .execute();
  return readAccount({ db, user });
}

export async function registerDevice({ db, user }, device) {
  const row = { userId: user.id, ...device };
  await db
    .insertInto('devices')
    .values(row)
    .onConflict((conflict) => conflict.columns(['userId', 'pushToken']).doUpdateSet(row))
    .execute();
  return row;
}
