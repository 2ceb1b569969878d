import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { simulate } from './run.js';

const MOST_THREADS = 4;

/** Shares the seeds among threads. Gives `{ seed, seen, failure }` for each, the failure as text. */
export async function simulateAll(seeds) {
  const threads = Math.min(availableParallelism(), MOST_THREADS);
  const shares = Array.from({ length: threads }, async (_, thread) => {
    const share = seeds.filter((seed) => seed % threads === thread);
    const [runs] = await once(
      new Worker(new URL(import.meta.url), { workerData: share }),
      'message',
    );
    return runs;
  });
  return (await Promise.all(shares)).flat().sort((a, b) => a.seed - b.seed);
}

if (!isMainThread) {
  const runs = [];
  for (const seed of workerData) {
    const { seen, failure } = await simulate(seed);
    runs.push({ seed, seen, failure: failure?.message.split('\n')[0] });
  }
  parentPort.postMessage(runs);
}
