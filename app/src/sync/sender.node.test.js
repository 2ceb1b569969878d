import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Refusal } from '@wholesale/rules';
import { UnknownOutcome } from '../services/transport.js';
import { createSender } from './sender.js';
import { createVirtualTime } from './testing/virtualTime.js';

/** A sender whose every try meets `error`, and the virtual seconds at which it tried. */
function failingSender(error = new UnknownOutcome()) {
  const line = { time: createVirtualTime(), tries: [], error };
  async function sendNext() {
    line.tries.push(line.time.elapsed() / 1000);
    if (line.error) throw line.error;
    return false;
  }
  return Object.assign(line, createSender({ sendNext, timers: line.time }));
}

test('the wait doubles up to a minute, and starts again after a success', async () => {
  const sender = failingSender();
  await sender.wake();
  await sender.time.advance(200_000);
  assert.deepEqual(sender.tries.splice(0), [0, 2, 6, 14, 30, 62, 122, 182]);

  sender.error = null;
  await sender.wake();
  sender.error = new UnknownOutcome();
  await sender.wake();
  await sender.time.advance(3000);
  assert.deepEqual(sender.tries, [200, 200, 202]);
});

test('a 429 is given the time that it asks for', async () => {
  const sender = failingSender(new Refusal('too_many_requests', 'Wait.', { retryAfter: 40 }));
  await sender.wake();
  await sender.time.advance(50_000);
  assert.deepEqual(sender.tries, [0, 40]);
});

test('waking cuts a back-off short, and a poll does not', async () => {
  const sender = failingSender();
  await sender.wake();
  await sender.time.advance(1000);
  await sender.flush();
  assert.deepEqual(sender.tries, [0]);
  await sender.wake();
  await sender.time.advance(4000);
  assert.deepEqual(sender.tries, [0, 1, 5]);
});

test('a stopped sender tries no more', async () => {
  const sender = failingSender();
  await sender.wake();
  sender.stop();
  await sender.wake();
  await sender.time.advance(600_000);
  assert.deepEqual(sender.tries, [0]);
});

test('one run goes at a time, and a wake during it is not missed', async () => {
  const finishes = [];
  const sendNext = () => new Promise((resolve) => finishes.push(() => resolve(false)));
  const time = createVirtualTime();
  const sender = createSender({ sendNext, timers: time });
  sender.wake();
  sender.wake();
  assert.equal(finishes.length, 1);
  finishes[0]();
  await time.advance(0);
  assert.equal(finishes.length, 2);
});
