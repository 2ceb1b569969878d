import { Refusal } from '@wholesale/rules';

export const notFound = (thing) => new Refusal('not_found', `This ${thing} was not found.`);

export const firstOr404 = (query, thing) => query.executeTakeFirstOrThrow(() => notFound(thing));

export const anyRow = async (query) =>
  Boolean(
    await query
      .select((eb) => eb.lit(1).as('found'))
      .limit(1)
      .executeTakeFirst(),
  );

export const countRows = async (query) =>
  (await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst()).count;

/** A selection of column sums, each under its own name and 0 for no rows. */
export const sums = (columns) => (eb) =>
  columns.map((column) => eb.fn.coalesce(eb.fn.sum(column), eb.lit(0)).as(column));

export const isoTime = (epochMs) => (epochMs === null ? null : new Date(epochMs).toISOString());

/** Converts a field for storing. A field that was not sent, or was cleared, stays so. */
export const ifGiven = (value, convert) =>
  value === undefined || value === null ? value : convert(value);

export function groupRows(rows, keyOf) {
  const groups = new Map();
  for (const row of rows) {
    const key = keyOf(row);
    if (groups.has(key)) groups.get(key).push(row);
    else groups.set(key, [row]);
  }
  return groups;
}
