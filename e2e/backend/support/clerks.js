import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { apiClient } from '../../../server/testing/client.js';
import { billOf } from '../../../server/testing/shop.js';

const CLERKS = 8;
const RETRY_AFTER_MS = 20;

/**
 * Clerks who bill without a pause, each sending a bill again until they know its outcome, as the
 * app does. `currentUrls()` gives the backends to use in turn.
 */
export function startClerks(t, { owner, product, customer }, currentUrls) {
  const acknowledged = new Map();
  let unknownOutcomes = 0;
  let attempts = 0;
  let open = true;

  async function save(bill) {
    for (;;) {
      const urls = currentUrls();
      const api = apiClient(urls[attempts++ % urls.length], { token: owner.token });
      const reply = await api.send('POST', '/invoices', bill).catch(() => null);
      if (reply && reply.status !== 503) {
        assert.ok(reply.status < 300, `${reply.status}: ${JSON.stringify(reply.body)}`);
        return reply.body;
      }
      unknownOutcomes += 1;
      await sleep(RETRY_AFTER_MS, null, { signal: t.signal });
    }
  }

  async function keepBilling() {
    while (open) {
      const bill = billOf(product, 1, { id: randomUUID(), partyId: customer.id });
      acknowledged.set(bill.id, (await save(bill)).number);
    }
  }
  const billing = Promise.all(Array.from({ length: CLERKS }, keepBilling));

  return {
    /** Each saved bill's number, by its id. */
    acknowledged,
    unknownOutcomes: () => unknownOutcomes,
    async saveMore(count) {
      const wanted = acknowledged.size + count;
      while (acknowledged.size < wanted) await Promise.race([billing, sleep(2)]);
    },
    /** Lets each clerk finish the bill in hand. */
    stop() {
      open = false;
      return billing;
    },
  };
}

/** The stored invoices' numbers by id, after asserting that they run from 1 with no gap. */
export async function gaplessNumbers(url, { token }) {
  const invoices = await apiClient(url, { token }).all('/invoices');
  const sequences = invoices.map(({ number }) => Number(number.split('/').at(-1)));
  assert.deepEqual(
    sequences.sort((a, b) => a - b),
    invoices.map((invoice, index) => index + 1),
  );
  return new Map(invoices.map(({ id, number }) => [id, number]));
}
