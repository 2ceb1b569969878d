import { endAllSessions, SESSION_IDLE_MS } from '../auth/sessions.js';
import { writeBusiness } from '../db/scope.js';
import { emptyLog } from '../db/sqlite.js';
import { DELETION_DELAY_MS } from './account.js';
import { closeBusiness, removeMemberData } from './anonymise.js';

// Each step can be repeated, so a purge that is cut short finishes on its next run.
async function purgeUser({ db, clock }, { id, contact }) {
  await endAllSessions(db, id);
  const members = await db.selectFrom('members').selectAll().where('userId', '=', id).execute();
  for (const member of members) {
    await writeBusiness({ db, clock, businessId: member.businessId, member }, (scope) =>
      member.role === 'owner'
        ? closeBusiness(scope, contact)
        : removeMemberData(scope, member, contact),
    );
  }
  await db.deleteFrom('devices').where('userId', '=', id).execute();
  await db.deleteFrom('users').where('id', '=', id).execute();
}

/** Carries out the deletion requests that are due, and drops expired codes and sessions. */
export async function purge({ db, clock }) {
  const now = clock();
  for (const table of ['signInCodes', 'attempts', 'invites']) {
    await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  }
  await db
    .deleteFrom('sessions')
    .where('lastUsedAt', '<=', now - SESSION_IDLE_MS)
    .execute();

  const due = await db
    .selectFrom('users')
    .selectAll()
    .where('deletionRequestedAt', '<=', now - DELETION_DELAY_MS)
    .execute();
  for (const user of due) await purgeUser({ db, clock }, user);
  if (due.length > 0) await emptyLog(db);
}
