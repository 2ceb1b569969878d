import { randomUUID } from 'node:crypto';
import { sha256 } from '../db/hash.js';
import { tooManyRequests } from '../http/errors.js';

export const HOUR_MS = 60 * 60 * 1000;

/**
 * Counts one attempt against each limit `{ key, max, windowMs }`, or refuses it. It is stored before
 * it is counted, so that requests racing on several processes cannot all slip under a limit.
 * Gives a function that takes the attempt back.
 */
export async function spendAttempt(db, limits, now, refusalText) {
  const id = randomUUID();
  const rows = limits.map(({ key, windowMs }) => ({
    id,
    keyHash: sha256(key),
    expiresAt: now + windowMs,
  }));
  await db.insertInto('attempts').values(rows).execute();
  const refund = () => db.deleteFrom('attempts').where('id', '=', id).execute();

  for (const [index, { max }] of limits.entries()) {
    const { count, firstExpiry } = await db
      .selectFrom('attempts')
      .select((eb) => [eb.fn.countAll().as('count'), eb.fn.min('expiresAt').as('firstExpiry')])
      .where('keyHash', '=', rows[index].keyHash)
      .where('expiresAt', '>', now)
      .executeTakeFirstOrThrow();
    if (count > max) {
      await refund();
      const minutes = Math.ceil((firstExpiry - now) / 60_000);
      const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
      throw tooManyRequests(`${refusalText} Wait ${wait} and try again.`, firstExpiry - now);
    }
  }
  return refund;
}
