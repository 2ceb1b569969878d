// The same SQL runs on SQLite and PostgreSQL. Money is in paise, quantities in thousandths (milli),
// percentages in basis points (bps), moments in epoch milliseconds and dates in Indian time.
// `version` is the business's version at a row's last change, and `serial` at its creation.
// A product's `listing_version` is the version at the last change that a retailer can see.
import { sql } from 'kysely';
import { CATALOGUE, PARTIES } from './001-initial/books.js';
import { ACCOUNTS, BUSINESSES } from './001-initial/people.js';
import { BILLING, ORDERS } from './001-initial/sales.js';

export async function up(db) {
  const script = [ACCOUNTS, BUSINESSES, CATALOGUE, PARTIES, BILLING, ORDERS].join('');
  for (const statement of script.split(';').filter(Boolean)) await sql.raw(statement).execute(db);
}
