import { randomBytes, randomUUID } from 'node:crypto';
import { DAY_MS } from '@wholesale/rules';
import { sha256 } from '../db/hash.js';

export const SESSION_IDLE_MS = 30 * DAY_MS;
// Noting every use would turn each poll into a disk write.
const NOTE_USE_EVERY_MS = DAY_MS / 24;

/** The id of the user with this contact, who is created at their first sign-in. */
export async function ensureUser(db, contact) {
  const { id } = await db
    .insertInto('users')
    .values({ id: randomUUID(), contact })
    .onConflict((conflict) => conflict.column('contact').doUpdateSet({ contact }))
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function startSession(db, userId, now) {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ tokenHash: sha256(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

/** With their `memberships`, which nearly every request goes on to need. */
export async function findSessionUser(db, authorization = '', now) {
  const [, token] = /^Bearer +(\S+)$/i.exec(authorization) ?? [];
  if (!token) return null;
  const tokenHash = sha256(token);
  const rows = await db
    .selectFrom('sessions')
    .leftJoin('members', 'members.userId', 'sessions.userId')
    .selectAll('members')
    .select(['sessions.userId as holderId', 'lastUsedAt'])
    .where('tokenHash', '=', tokenHash)
    .execute();
  const [session] = rows;
  if (!session || now - session.lastUsedAt >= SESSION_IDLE_MS) return null;
  if (now - session.lastUsedAt > NOTE_USE_EVERY_MS) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }
  return { id: session.holderId, tokenHash, memberships: rows.filter((row) => row.businessId) };
}

export const endSession = (db, tokenHash) =>
  db.deleteFrom('sessions').where('tokenHash', '=', tokenHash).execute();

export const endAllSessions = (db, userId) =>
  db.deleteFrom('sessions').where('userId', '=', userId).execute();
