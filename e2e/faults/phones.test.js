// Three phones bill at once through the app's own sync code and the real backend, while the network,
// the storage and the app itself fail. FAULTS_SEED=n replays one run and prints what happened in
// it. FAULTS_FULL=1 plays ten times as many.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DISK_FAULTS } from './simulation/disk.js';
import { NETWORK_FAULTS } from './simulation/network.js';
import { simulate } from './simulation/run.js';
import { simulateAll } from './simulation/workers.js';

const FAULTS_SEED = process.env.FAULTS_SEED;
const SEED_COUNT = process.env.FAULTS_FULL === '1' ? 2000 : 200;

// A pass means little unless all of these came about.
const MUST_HAPPEN = [
  ...NETWORK_FAULTS,
  ...DISK_FAULTS,
  ...['offline', 'kill', '401', 'sign-out', 'wrong clock', 'days pass', 'double tap'],
  ...['price change', 'rate change', 'removal', 'handed over', 'March bill numbered in April'],
  ...['draft fixed', 'customer fixed', 'refused back to the form', 'told that the save failed'],
  ...['shown an earlier version', 'invoice active', 'invoice cancelled'],
  ...['waiting', 'issued', 'declined', 'withdrawn', 'discarded'].map((end) => `decision ${end}`),
  ...['price_changed', 'negative_stock', 'credit_limit'].map((code) => `draft ${code}`),
  ...['date_out_of_range', 'customer_refused', 'not_allowed'].map((code) => `draft ${code}`),
];

if (FAULTS_SEED) {
  test(`seed ${FAULTS_SEED}`, async () => {
    const { trace, failure } = await simulate(Number(FAULTS_SEED));
    console.log(trace.join('\n'));
    assert.ifError(failure);
  });
} else {
  test(`no bill is wrong, lost, doubled or skipped in ${SEED_COUNT} runs`, async (t) => {
    const runs = await simulateAll(Array.from({ length: SEED_COUNT }, (_, index) => index + 1));
    const failed = runs.filter((run) => run.failure);
    const replays = failed.map(({ seed, failure }) => `FAULTS_SEED=${seed}: ${failure}`);
    assert.equal(failed.length, 0, [`${failed.length} runs failed.`, ...replays].join('\n'));

    const runsWith = (event) => runs.filter(({ seen }) => seen.has(event)).length;
    t.diagnostic(MUST_HAPPEN.map((event) => `${event}: ${runsWith(event)}`).join(', '));
    assert.deepEqual(
      MUST_HAPPEN.filter((event) => runsWith(event) === 0),
      [],
    );
  });

  test('a seed replays exactly, and another seed plays differently', async () => {
    const traceOf = async (seed) => (await simulate(seed)).trace;
    const first = await traceOf(7);
    assert.notDeepEqual(await traceOf(8), first);
    assert.deepEqual(await traceOf(7), first);
  });
}
