import assert from 'node:assert/strict';
import { test } from 'node:test';
import { apiClient } from '../../server/testing/client.js';
import { startPostgres } from '../../server/testing/postgres.js';
import { gaplessNumbers, startClerks } from '../backend/support/clerks.js';
import { deploy } from '../backend/support/deployment.js';

const FULL = process.env.FAULTS_FULL === '1';
const FAULTS = FULL ? 20 : 3;
const BILLS_BETWEEN_FAULTS = 25;
const OPTIONS = { timeout: FULL ? 600_000 : 120_000 };

/** Calls `strike(site, round)` again and again under load, then audits what the clerks were told. */
async function survive(t, { env, processes }, strike) {
  const deployment = await deploy(t, { env });
  const servers = await Promise.all(Array.from({ length: processes }, () => deployment.serve()));
  const shop = await servers[0].openShop();
  const clerks = startClerks(t, shop, () => servers.map((server) => server.url));

  async function killAndRestart(index) {
    assert.equal((await servers[index].stop('SIGKILL')).signal, 'SIGKILL');
    servers[index] = await deployment.serve();
  }

  for (let round = 0; round < FAULTS; round += 1) {
    await clerks.saveMore(BILLS_BETWEEN_FAULTS);
    await strike({ killAndRestart }, round);
  }
  await clerks.saveMore(BILLS_BETWEEN_FAULTS);
  await clerks.stop();
  assert.ok(clerks.unknownOutcomes() >= FAULTS, 'the faults met no request');

  const { size } = clerks.acknowledged;
  for (const { url } of servers) {
    assert.deepEqual(await gaplessNumbers(url, shop.owner), clerks.acknowledged);
  }
  const owner = apiClient(servers[0].url, { token: shop.owner.token });
  const { stock } = await owner.get(`/products/${shop.product.id}`);
  assert.equal(Number(stock), shop.product.stock - size);
  assert.equal((await owner.get(`/parties/${shop.customer.id}`)).balance, `${118 * size}.00`);
  await deployment.assertCheckPasses();
  t.diagnostic(`${size} bills, ${FAULTS} faults, ${clerks.unknownOutcomes()} unknown outcomes`);
}

async function twoOnPostgres(t) {
  const postgres = await startPostgres();
  t.after(postgres.stop);
  return { postgres, env: { DATABASE_URL: postgres.url }, processes: 2 };
}

test('SIGKILL under load loses no acknowledged bill and leaves no gap', OPTIONS, (t) =>
  survive(t, { processes: 1 }, ({ killAndRestart }) => killAndRestart(0)),
);

test('nor does it with two processes on one PostgreSQL', OPTIONS, async (t) =>
  survive(t, await twoOnPostgres(t), ({ killAndRestart }, round) => killAndRestart(round % 2)),
);

test('nor does a restart of PostgreSQL, which both processes outlive', OPTIONS, async (t) => {
  const site = await twoOnPostgres(t);
  await survive(t, site, () => site.postgres.restart());
});
