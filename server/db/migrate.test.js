import assert from 'node:assert/strict';
import { test } from 'node:test';
import { emptyDatabaseUrl, tableNames } from '../testing/database.js';
import { migrate, openDatabase } from './open.js';

test('a failed migration leaves nothing half applied, and works once mended', async (t) => {
  const db = openDatabase(await emptyDatabaseUrl());
  t.after(() => db.destroy());
  // In the way of the last table that the migration makes.
  await db.schema.createTable('order_lines').addColumn('id', 'text').execute();

  await assert.rejects(migrate(db), /order_lines.* already exists/);
  assert.deepEqual(await tableNames(db), ['order_lines']);

  await db.schema.dropTable('order_lines').execute();
  await migrate(db);
  await migrate(db);
  assert.ok((await tableNames(db)).includes('invoices'));
});
