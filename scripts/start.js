// The backend on a sample database, and the app's development server beside it.
import { once } from 'node:events';
import { existsSync, renameSync, rmSync } from 'node:fs';
import { openMigrated, startBackend } from '../server/backend.js';
import { generateSample } from '../server/sample/generate.js';
import { SAMPLE_CONTACTS } from '../server/sample/grocery.js';
import { readSettings } from '../server/settings.js';
import { runExpo } from './expo.js';

const SAMPLE_FILE = 'data/sample.sqlite';

/** Made under another name, so that a run cut short leaves no half-filled sample. */
async function createSample() {
  const partial = `${SAMPLE_FILE}.partial`;
  for (const suffix of ['', '-wal', '-shm']) rmSync(partial + suffix, { force: true });
  const db = await openMigrated(`sqlite:${partial}`);
  await generateSample(db);
  await db.destroy();
  renameSync(partial, SAMPLE_FILE);
}

if (!existsSync(SAMPLE_FILE)) await createSample();

const settings = readSettings({
  // On every interface, so that a phone on the same network reaches it.
  HOST: process.env.HOST ?? '0.0.0.0',
  PORT: process.env.PORT,
  DATABASE_URL: `sqlite:${SAMPLE_FILE}`,
});
const printCode = async ({ to, code }) => console.log(`\nSign-in code for ${to}: ${code}\n`);
const backend = await startBackend(settings, { delivery: { email: printCode, sms: printCode } });
const { port } = backend.app.server.address();

console.log(`The backend is on port ${port}, with the sample business in ${SAMPLE_FILE}.`);
console.log('Sign in as one of these, or with any other email or mobile number to start afresh:');
for (const [role, contact] of Object.entries(SAMPLE_CONTACTS))
  console.log(`  ${role.padEnd(9)}${contact}`);
console.log('Sign-in codes appear in this terminal.\n');

const expo = runExpo(['start', ...process.argv.slice(2)], { DEV_BACKEND_PORT: String(port) });
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill(signal));
const [status] = await once(expo, 'exit');
await backend.stop();
process.exitCode = status ?? 0;
