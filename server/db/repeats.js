import { randomUUID } from 'node:crypto';
import { Refusal } from '@wholesale/rules';
import { sha256 } from './hash.js';

/** A field left out and one sent as null are the same request. */
export const fingerprintOf = (content) =>
  sha256(JSON.stringify(content, (key, value) => value ?? undefined));

/**
 * Makes a create safe to resend. Gives the row's `id` and `fingerprint`, and whether this request
 * is a `repeat` of the one that made the row. An id sent before with other content is refused.
 */
export async function identifyRequest(scope, table, thing, { id, ...content }) {
  const fingerprint = fingerprintOf(content);
  if (!id) return { id: randomUUID(), fingerprint, repeat: false };
  const first = await scope
    .select(table)
    .select('fingerprint')
    .where('id', '=', id)
    .executeTakeFirst();
  if (first && first.fingerprint !== fingerprint) {
    throw new Refusal('id_reused', `This ${thing} was already saved, with other details.`, { id });
  }
  return { id, fingerprint, repeat: Boolean(first) };
}
