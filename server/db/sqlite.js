import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import Database from 'better-sqlite3';
import { CompiledQuery, sql, SqliteAdapter, SqliteDialect, SqliteDriver } from 'kysely';
import { isWorthKeeping, MAX_KEPT_STATEMENTS } from './statements.js';

class LockingDriver extends SqliteDriver {
  // A deferred write can fail half way when it meets another process's lock.
  async beginTransaction(connection, { accessMode }) {
    const statement = accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(statement));
  }
}

class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class StatementKeepingDatabase extends Database {
  #statements = new Map();

  prepare(text) {
    if (!isWorthKeeping(text)) return super.prepare(text);
    if (!this.#statements.has(text)) {
      if (this.#statements.size === MAX_KEPT_STATEMENTS) this.#statements.clear();
      this.#statements.set(text, super.prepare(text));
    }
    return this.#statements.get(text);
  }
}

/** SQLite gives its journal files the mode of the database file. */
export function createPrivateFile(path, flags) {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  closeSync(openSync(path, flags, 0o600));
}

export function sqliteDialect(path) {
  if (path !== ':memory:') createPrivateFile(path, 'a');
  const database = new StatementKeepingDatabase(path);
  database.pragma('journal_mode = WAL');
  // A WAL file reopens as NORMAL, which can lose an acknowledged bill in a power cut.
  database.pragma('synchronous = FULL');
  // Bills keep touching the same pages, so copying the log back less often saves most of that work.
  database.pragma('wal_autocheckpoint = 8000');
  database.pragma('foreign_keys = ON');
  // A purged account must not linger in free pages.
  database.pragma('secure_delete = ON');
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new LockingDriver({ database }),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}

async function pragmaIfSqlite(db, pragma) {
  if (db.getExecutor().adapter instanceof SqliteAdapter) await pragma.execute(db);
}

/** Until then, the log still holds deleted rows. */
export const emptyLog = (db) => pragmaIfSqlite(db, sql`pragma wal_checkpoint(truncate)`);

/**
 * Without statistics, a search reads every invoice in date order. The mask means: sample any table
 * whose size has changed tenfold. PostgreSQL does this by itself.
 */
export const refreshStatistics = (db) => pragmaIfSqlite(db, sql`pragma optimize = 0x10012`);
