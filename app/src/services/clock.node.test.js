import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as writesDone } from 'node:timers/promises';
import { memoryStorage } from '../sync/testing/memoryStorage.js';
import { createClock } from './clock.js';

const INDIAN_NEW_YEAR = Date.parse('2027-03-31T18:30:00Z');
const WRONG_TIME = Date.parse('2020-01-01T00:00:00Z');

const wrongClock = (storage) => createClock({ storage, phoneNow: () => WRONG_TIME });

test("today is the server's day in India, whatever the phone says", () => {
  const clock = wrongClock(memoryStorage());
  clock.correct(INDIAN_NEW_YEAR - 1);
  assert.equal(clock.today(), '2027-03-31');
  clock.correct(INDIAN_NEW_YEAR);
  assert.equal(clock.today(), '2027-04-01');
});

test("the correction outlasts a restart, and until there is one the phone's time stands", async () => {
  const storage = memoryStorage();
  const clock = wrongClock(storage);
  await clock.restore();
  assert.equal(clock.now(), WRONG_TIME);
  clock.correct(INDIAN_NEW_YEAR);

  const restarted = wrongClock(storage);
  await restarted.restore();
  assert.equal(restarted.now(), INDIAN_NEW_YEAR);
});

test('a small correction is used but not written', () => {
  const storage = memoryStorage();
  const clock = wrongClock(storage);
  clock.correct(WRONG_TIME + 5000);
  assert.deepEqual([clock.now(), storage.items.size], [WRONG_TIME + 5000, 0]);
});

test('after a failed write, the next reply stores the correction', async () => {
  const storage = memoryStorage();
  const clock = wrongClock(storage);
  storage.failing.add('setItem');
  clock.correct(INDIAN_NEW_YEAR);
  await writesDone();
  storage.failing.clear();
  clock.correct(INDIAN_NEW_YEAR);
  assert.deepEqual([...storage.items.values()], [String(INDIAN_NEW_YEAR - WRONG_TIME)]);
});
