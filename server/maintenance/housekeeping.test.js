import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@wholesale/rules';
import { sql } from 'kysely';
import { HOUR_MS } from '../auth/attempts.js';
import { billOf, openStockedShop } from '../testing/shop.js';
import { assertHas, backendForFile } from '../testing/suite.js';
import { startHousekeeping } from './housekeeping.js';

const backend = await backendForFile({ env: { DATABASE_URL: 'sqlite::memory:' } });

test("every hour, due deletions are carried out and SQLite's statistics refreshed", async (t) => {
  const { owner, product, admit } = await openStockedShop(backend);
  await (await admit('staff')).post('/account/deletion');
  t.mock.timers.enable({ apis: ['setInterval'] });
  const stop = await startHousekeeping(backend, { error: ({ err }) => assert.ifError(err) });
  await owner.post('/invoices', billOf(product, 1));

  backend.advance(14 * DAY_MS);
  t.mock.timers.tick(HOUR_MS);
  await stop();
  assertHas(await owner.all('/members'), [{ role: 'owner' }]);
  const { rows } = await sql`select tbl from sqlite_stat1`.execute(backend.db);
  assert.ok(rows.some(({ tbl }) => tbl === 'invoices'));
});
