// Runs the server tests, or the files named, on a throwaway PostgreSQL cluster.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { startPostgres } from '../server/testing/postgres.js';

const SERVER = fileURLToPath(new URL('../server', import.meta.url));

const serverTests = () =>
  readdirSync(SERVER, { recursive: true })
    .filter((file) => file.endsWith('.test.js'))
    .map((file) => join(SERVER, file));

const named = process.argv.slice(2);
const files = named.length > 0 ? named : serverTests();

// Nothing here outlives the run, so nothing needs to reach the disk.
const postgres = await startPostgres({ fsync: 'off', max_connections: 300 }).catch((error) => {
  console.error(error.message);
  process.exit(1);
});
try {
  const tests = spawn(process.execPath, ['--test', '--test-reporter=spec', ...files], {
    stdio: 'inherit',
    env: { ...process.env, TEST_POSTGRES_URL: postgres.url },
  });
  // Handled, so that an interrupted run still stops the cluster.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => tests.kill(signal));
  const [exitCode] = await once(tests, 'exit');
  process.exitCode = exitCode ?? 1;
} finally {
  await postgres.stop();
}
