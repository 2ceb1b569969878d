import assert from 'node:assert/strict';
import { after, beforeEach } from 'node:test';
import { checkDatabase } from '../maintenance/check.js';
import { startTestBackend } from './backend.js';

export const TODAY = '2027-01-09';
export const NOW = `${TODAY}T06:00:00.000Z`;

/** One backend for a test file. Each test starts with its clock stopped at `NOW`. */
export async function backendForFile(options) {
  const backend = await startTestBackend(options);
  backend.setTime(NOW);
  beforeEach(() => backend.setTime(NOW));
  after(() => backend.stop());
  const advance = (ms) => backend.setTime(new Date(backend.clock() + ms).toISOString());
  return { ...backend, advance };
}

/** "409 negative_stock" for a refusal, and "200" for a success. */
export const outcome = ({ status, body }) =>
  status < 300 ? `${status}` : `${status} ${body.code}`;

/** Awaits a call that must be refused as `expected`, an `outcome`. Gives the refusal's details. */
export async function assertRefused(call, expected, message) {
  const { reply } = await call.then(
    (body) => assert.fail(`Expected ${expected}, but got ${JSON.stringify(body)}`),
    (error) => (error.reply ? error : Promise.reject(error)),
  );
  assert.equal(outcome(reply), expected, `Expected ${expected}: ${JSON.stringify(reply.body)}`);
  assert.match(reply.body.message, message);
  return reply.body.details;
}

function narrowedTo(expected, actual) {
  if (!expected || typeof expected !== 'object' || !actual) return actual;
  if (Array.isArray(actual)) return actual.map((item, index) => narrowedTo(expected[index], item));
  const fields = Object.keys(expected).map((key) => [key, narrowedTo(expected[key], actual[key])]);
  return Object.fromEntries(fields);
}

/** Compares only the fields that `expected` names, at any depth. Lists must match in length. */
export const assertHas = (actual, expected) =>
  assert.deepEqual(narrowedTo(expected, actual), expected);

export async function assertBooksAgree(db) {
  const audits = await checkDatabase(db);
  assert.deepEqual(
    audits.flatMap((audit) => audit.faults),
    [],
  );
}

/** Starts `count` calls together. */
export const atOnce = (count, call) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));
