import { invalidInput } from '@wholesale/rules';
import { purge } from './account/purge.js';
import { HOUR_MS } from './auth/attempts.js';
import { codeDelivery } from './auth/delivery.js';
import { migrate, openDatabase } from './db/open.js';
import { buildApp } from './http/app.js';

const blame = (settingNames) => (error) => {
  throw invalidInput(`${settingNames}: ${error.message || error.code}`);
};

export async function openMigrated(databaseUrl) {
  let db;
  try {
    db = openDatabase(databaseUrl);
    await migrate(db);
  } catch (error) {
    await db?.destroy();
    blame('DATABASE_URL')(error);
  }
  return db;
}

/** Migrates, purges and listens. `stop()` finishes the requests in hand, then closes the database. */
export async function startBackend(settings, options = {}) {
  const { clock = () => Date.now(), delivery = codeDelivery(settings), logStream } = options;
  const db = await openMigrated(settings.databaseUrl);
  const app = await buildApp({ db, clock, delivery, settings, logStream });

  const runPurge = () =>
    purge({ db, clock }).catch((err) => app.log.error({ err }, 'purge failed'));
  let purging = runPurge();
  await purging;
  const timer = setInterval(() => (purging = runPurge()), HOUR_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await purging;
    await db.destroy();
  });

  const url = await app
    .listen({ host: settings.host, port: settings.port })
    .catch(async (error) => {
      await app.close();
      blame('HOST and PORT')(error);
    });
  return { app, db, url, stop: () => app.close() };
}
