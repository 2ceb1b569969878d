// Kysely prepares every statement afresh, which costs about as much as running it, so each engine
// keeps what it has prepared, within these limits.

export const MAX_KEPT_STATEMENTS = 300;

/** A longer one lists many values, and seldom comes again. */
export const isWorthKeeping = (text) => text.length <= 3000;
