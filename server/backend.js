import { existsSync } from 'node:fs';
import { invalidInput } from '@wholesale/rules';
import { codeDelivery } from './auth/delivery.js';
import { migrate, openDatabase, sqlitePath } from './db/open.js';
import { anyRow } from './db/rows.js';
import { buildApp } from './http/app.js';
import { startHousekeeping } from './maintenance/housekeeping.js';

const STOP_GRACE_MS = 8000;

const blame = (settingNames) => (error) => {
  throw invalidInput(`${settingNames}: ${error.message || error.code}`);
};

async function openWith(prepare, databaseUrl) {
  let db;
  try {
    db = openDatabase(databaseUrl);
    await prepare(db);
  } catch (error) {
    await db?.destroy();
    blame('DATABASE_URL')(error);
  }
  return db;
}

export const openMigrated = (databaseUrl) => openWith(migrate, databaseUrl);

/**
 * Neither creates nor migrates: a mistyped address must not pass as an empty, healthy database,
 * and a backup before an upgrade must not carry that upgrade out.
 */
export async function openExisting(databaseUrl) {
  const path = sqlitePath(databaseUrl);
  if (path && !existsSync(path)) throw invalidInput(`DATABASE_URL: no database is at ${path}.`);
  return openWith((db) => anyRow(db.selectFrom('businesses')), databaseUrl);
}

/**
 * Node closes only the connections that are idle at that moment, and would wait for the others'
 * keep-alive to run out. The grace ends before the ten seconds after which containers are killed.
 */
async function drain(app) {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), STOP_GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(sweep);
    clearTimeout(deadline);
  }
}

/** Migrates, purges and listens. `stop()` finishes the requests in hand, then closes the database. */
export async function startBackend(settings, options = {}) {
  const { clock = () => Date.now(), delivery = codeDelivery(settings), logStream } = options;
  const db = await openMigrated(settings.databaseUrl);
  const app = await buildApp({ db, clock, delivery, settings, logStream });

  const stopHousekeeping = await startHousekeeping({ db, clock }, app.log);
  app.addHook('onClose', async () => {
    await stopHousekeeping();
    await db.destroy();
  });

  const url = await app
    .listen({ host: settings.host, port: settings.port })
    .catch(async (error) => {
      await app.close();
      blame('HOST and PORT')(error);
    });
  return { app, db, url, stop: () => drain(app) };
}
