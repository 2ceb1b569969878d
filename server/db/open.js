import { CamelCasePlugin, Kysely, Migrator } from 'kysely';
import * as initial from './migrations/001-initial.js';
import { postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

const MIGRATIONS = { '001-initial': initial };

const UNAVAILABLE_CODE = /^(SQLITE_BUSY|ECONN|EPIPE|08|25P03|40P01|53300|55P03|57P0)/;
// `pg` gives no code when it loses or cannot get a connection.
const UNAVAILABLE_MESSAGE =
  /timeout exceeded when trying to connect|Connection terminated|not queryable/;

/** The file of a `sqlite:` address, and null for PostgreSQL. */
export const sqlitePath = (url) => (url.startsWith('sqlite:') ? url.slice('sqlite:'.length) : null);

export function openDatabase(url) {
  const path = sqlitePath(url);
  const dialect = path ? sqliteDialect(path) : postgresDialect(url);
  return new Kysely({ dialect, plugins: [new CamelCasePlugin()] });
}

export async function migrate(db) {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

/** Whether the database was busy or out of reach, so that the same request may work later. */
export const isUnavailable = (error) =>
  UNAVAILABLE_CODE.test(error.code ?? '') || UNAVAILABLE_MESSAGE.test(error.message);
