import { randomInt, randomUUID } from 'node:crypto';
import { DAY_MS, Refusal } from '@wholesale/rules';
import { HOUR_MS, spendAttempt } from '../auth/attempts.js';
import { pager } from '../db/pages.js';
import { isoTime } from '../db/rows.js';
import { writeBusiness } from '../db/scope.js';
import { findMembership } from '../http/access.js';
import { readMember } from './members.js';

const INVITE_LIFE_MS = 7 * DAY_MS;
// No 0, O, 1, I or L: a code is often read out over the phone.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const newestFirst = pager({ expiresAt: 'whole', code: 'text' }, { descending: true });

const present = (invite) => ({ ...invite, expiresAt: isoTime(invite.expiresAt) });

const unusable = () =>
  new Refusal('not_found', 'This invite code is wrong, used or expired. Ask for a new one.', {
    field: 'code',
  });

export async function createInvite(scope, { role }) {
  const code = Array.from({ length: 8 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  const invite = { code, role, expiresAt: scope.now + INVITE_LIFE_MS };
  return present(await scope.insert('invites', invite).returningAll().executeTakeFirstOrThrow());
}

export async function listInvites(scope, page) {
  const open = scope
    .select('invites')
    .selectAll()
    .where('expiresAt', '>', scope.now)
    .where('usedBy', 'is', null);
  const { rows, next } = await newestFirst(open, page);
  return { items: rows.map(present), next: next() };
}

/** An invite that is unused, or that this user has used, so that a lost reply can be retried. */
export async function lookUpInvite({ db, user, now }, code) {
  const misses = [{ key: `invite ${user.id}`, max: 10, windowMs: HOUR_MS }];
  const refund = await spendAttempt(db, misses, now, 'Too many wrong invite codes.');
  const invite = await db
    .selectFrom('invites')
    .innerJoin('businesses', 'businesses.id', 'invites.businessId')
    .select(['businessId', 'name as businessName', 'role', 'usedBy'])
    .where('code', '=', code)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  const waiting =
    invite?.usedBy === user.id &&
    (await findMembership(db, user.id, invite.businessId))?.status === 'pending';
  if (!invite || (invite.usedBy && !waiting)) throw unusable();
  await refund();
  return invite;
}

export async function joinBusiness(context, { code, name }) {
  const { db, clock, user } = context;
  const { businessId, role } = await lookUpInvite(context, code);
  return writeBusiness({ db, clock, businessId }, async (scope) => {
    const existing = await findMembership(scope.db, user.id, businessId);
    if (existing?.status === 'active') {
      throw new Refusal('already_member', 'You already belong to this business.');
    }
    const { usedBy } = await scope
      .select('invites')
      .select('usedBy')
      .where('code', '=', code)
      .executeTakeFirstOrThrow(unusable);
    // A repeat changes nothing, or an old code could undo the role that the owner is approving.
    if (usedBy === user.id && existing?.status === 'pending') return readMember(scope, existing.id);
    if (usedBy) throw unusable();
    await scope.update('invites', { usedBy: user.id }).where('code', '=', code).execute();

    const id = existing?.id ?? randomUUID();
    const request = { name, role, status: 'pending', joinedAt: scope.now, version: scope.version };
    await (existing
      ? scope.update('members', request).where('id', '=', id).execute()
      : scope.insert('members', { id, userId: user.id, ...request }).execute());
    return readMember(scope, id);
  });
}
