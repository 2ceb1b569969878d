import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { isWorthKeeping, MAX_KEPT_STATEMENTS } from './statements.js';

const WAIT_MS = 5000;

/** PostgreSQL keeps a statement that has a name, until its connection closes. */
class StatementKeepingClient extends pg.Client {
  #names = new Map();

  query(text, values) {
    if (!this.#names.has(text) && this.#names.size < MAX_KEPT_STATEMENTS && isWorthKeeping(text)) {
      this.#names.set(text, `s${this.#names.size}`);
    }
    return super.query({ text, values, name: this.#names.get(text) });
  }
}

export function postgresDialect(connectionString) {
  // Every bigint and sum here is whole paise or thousandths, well inside a safe integer.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);

  const pool = new pg.Pool({
    connectionString,
    types,
    Client: StatementKeepingClient,
    // Writers waiting on one business must give up before they starve the others of connections.
    connectionTimeoutMillis: WAIT_MS,
    lock_timeout: WAIT_MS,
    idle_in_transaction_session_timeout: 2 * WAIT_MS,
  });
  // Unheard, these events end the process when the database restarts. The query that was using
  // the connection still fails, and is answered with 503.
  const surviveLostConnection = () => {};
  pool.on('error', surviveLostConnection);
  pool.on('connect', (client) => client.on('error', surviveLostConnection));
  return new PostgresDialect({ pool });
}
