import { setImmediate } from 'node:timers/promises';
import { pager } from '../db/pages.js';

/**
 * Reads rows a batch at a time. SQLite blocks the process while it reads, so between batches any
 * bill that is waiting gets its turn.
 */
export async function* inBatches(query, keys, limit, startAt) {
  const readPage = pager(keys, { maxSize: limit });
  let cursor = null;
  do {
    const { rows, next } = await readPage(query, { limit, cursor, startAt });
    if (rows.length > 0) yield rows;
    cursor = next();
    await setImmediate();
  } while (cursor);
}

export const invoiceBatches = (query, { from, to }, limit) =>
  inBatches(
    query.select(['date', 'serial']).where('date', '<=', to),
    { date: 'text', serial: 'whole' },
    limit,
    from,
  );

/** Adds a row's `columns` to the totals kept under `key`. */
export function accumulate(totals, key, row, columns) {
  const kept = totals.get(key);
  if (!kept) totals.set(key, { ...row });
  else for (const column of columns) kept[column] += row[column];
}
