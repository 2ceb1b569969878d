import { field, invalidInput } from '@wholesale/rules';
import { sql } from 'kysely';
import { z } from 'zod';

const DEFAULT_PAGE_SIZE = 200;
const MAX_PAGE_SIZE = 5000;
const KEY_TYPES = { text: z.string().refine((key) => !key.includes('\0')), whole: z.int() };

export const pageQuery = (filters) =>
  field.record({
    limit: field.orElse(field.wholeNumber('limit', 1, 1_000_000), DEFAULT_PAGE_SIZE),
    cursor: field.optional(field.text('cursor', 1000)),
    ...filters,
  });

/**
 * Keyset paging in the order of `keys`, which maps each column to "text" or "whole", so a page
 * costs the same however deep it is. A cursor also carries one number of the list's own.
 */
export function pager(keys, { descending = false, maxSize = MAX_PAGE_SIZE } = {}) {
  const columns = Object.keys(keys);
  const cursorSchema = z.tuple([z.int(), ...Object.values(keys).map((type) => KEY_TYPES[type])]);
  const keysOf = (row) => columns.map((column) => row[column.split('.').at(-1)]);

  function readCursor(cursor) {
    try {
      return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
    } catch {
      throw invalidInput('This cursor is not from this list. Start again without one.', 'cursor');
    }
  }

  /**
   * `next(carried)` gives the cursor of the following page, or null after the last. `startAt` is
   * the first key's value at which the list begins. As a filter of `query` it would make SQLite
   * seek there, and not to the cursor, for every page.
   */
  return async function readPage(query, { limit, cursor, startAt }) {
    const size = Math.min(limit, maxSize);
    const [carried, ...after] = cursor ? readCursor(cursor) : [];
    let page = query.limit(size + 1);
    for (const column of columns) page = page.orderBy(column, descending ? 'desc' : 'asc');
    if (cursor) {
      const key = sql`(${sql.join(columns.map((column) => sql.ref(column)))})`;
      page = page.where(key, descending ? '<' : '>', sql`(${sql.join(after)})`);
    } else if (startAt) {
      page = page.where(columns[0], descending ? '<=' : '>=', startAt);
    }
    const found = await page.execute();
    const rows = found.slice(0, size);
    const next = (toCarry = 0) =>
      found.length > size
        ? Buffer.from(JSON.stringify([toCarry, ...keysOf(rows.at(-1))])).toString('base64url')
        : null;
    return { rows, carried, next };
  };
}
