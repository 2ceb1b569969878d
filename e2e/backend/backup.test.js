import assert from 'node:assert/strict';
import { copyFile, readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import Database from 'better-sqlite3';
import { apiClient } from '../../server/testing/client.js';
import { billOf } from '../../server/testing/shop.js';
import { gaplessNumbers, startClerks } from './support/clerks.js';
import { deploy } from './support/deployment.js';

test('a backup under load restores, and billing resumes past the printed numbers', async (t) => {
  const { serve, run, assertCheckPasses, folder, databaseFile } = await deploy(t);
  const backupFile = path.join(folder, 'backups/monday.sqlite');
  const lost = await serve();
  const shop = await lost.openShop();
  const clerks = startClerks(t, shop, () => [lost.url]);
  await clerks.saveMore(50);
  const beforeBackup = [...clerks.acknowledged];
  assert.equal((await run(['backup', backupFile])).code, 0);
  await assertCheckPasses();
  await clerks.saveMore(50);
  await clerks.stop();
  assert.equal(clerks.unknownOutcomes(), 0);
  assert.equal((await stat(backupFile)).mode & 0o777, 0o600);
  const { version: phoneVersion } = await shop.owner.get('/products');

  await lost.stop('SIGKILL');
  for (const suffix of ['', '-wal', '-shm']) await rm(databaseFile + suffix);
  await copyFile(backupFile, databaseFile);
  await assertCheckPasses();
  const next = clerks.acknowledged.size + 1;
  const raised = await run(['raise-number', shop.business.id, String(next)]);
  assert.equal(raised.code, 0, raised.output);

  const { url } = await serve();
  const restored = await gaplessNumbers(url, shop.owner);
  for (const [id, number] of beforeBackup) assert.equal(restored.get(id), number);
  const owner = apiClient(url, { token: shop.owner.token });
  const { number } = await owner.post('/invoices', billOf(shop.product, 1));
  assert.match(number, new RegExp(`/0*${next}$`));
  assert.equal(raised.output, `The next invoice is ${number}.\n`);
  assert.equal((await owner.get(`/products?since=${phoneVersion}`)).reload, true);
  const jump = new RegExp(`jumped from ${restored.size + 1} to ${next} .*restore from backup`);
  assert.match(await assertCheckPasses(), jump);
});

test('a backup never replaces a file', async (t) => {
  const { serve, run, folder } = await deploy(t);
  await (await serve()).stop();
  assert.equal((await run(['backup', 'copy.sqlite'])).code, 0);
  const again = await run(['backup', 'copy.sqlite']);
  assert.equal(again.code, 1);
  assert.match(again.output, /copy.sqlite already exists/);
  assert.deepEqual((await readdir(folder)).sort(), ['copy.sqlite', 'data']);
});

test('check names the business and its mismatches, and exits 1', async (t) => {
  const { serve, run, databaseFile } = await deploy(t);
  const { owner, business, product, customer } = await (await serve()).openShop();
  await owner.post('/invoices', billOf(product, 1, { partyId: customer.id }));
  new Database(databaseFile)
    .exec('update invoice_counters set next_no = 3; update invoice_lines set cgst_paise = 0')
    .exec('update products set stock_milli = 0; update parties set balance_paise = 0')
    .close();

  const { code, output } = await run(['check']);
  assert.equal(code, 1);
  assert.match(output, new RegExp(`^MISMATCH  ${business.id}  ${business.name}\n`));
  assert.match(output, /next number.*\n.*do not add up.*\n.*stock is 0.*\n.*balance is 0.00/);
  assert.match(output, /Businesses: 1. Mismatches: 4.\n$/);
});
