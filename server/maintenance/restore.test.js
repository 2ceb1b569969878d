import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { billOf, openStockedShop } from '../testing/shop.js';
import { assertBooksAgree, assertHas, backendForFile } from '../testing/suite.js';
import { resumeAfterRestore } from './restore.js';

const backend = await backendForFile();

async function shopWithOneBill() {
  const { owner, business, product } = await openStockedShop(backend);
  const sell = (fields) => owner.post('/invoices', billOf(product, 1, fields));
  await sell();
  const resume = (fields) => resumeAfterRestore(backend, { businessId: business.id, ...fields });
  return { owner, sell, resume };
}

test("an earlier year's number can be raised without touching this year's", async () => {
  const { sell, resume } = await shopWithOneBill();
  assert.equal(await resume({ nextNo: 70, year: 2025 }), 'BB/25-26/0070');
  assertHas(await sell({ date: '2026-03-31', confirm: ['old_date'] }), { number: 'BB/25-26/0070' });
  assertHas(await sell(), { number: 'BB/26-27/0002' });
  await assertBooksAgree(backend.db);
});

test('a number that is lower, too long or of no business is refused, and changes nothing', async () => {
  const { sell, resume } = await shopWithOneBill();
  await assert.rejects(resume({ nextNo: 1 }), /is 2, and can only go up/);
  await assert.rejects(resume({ nextNo: 10_000_000 }), /longer than the 16 characters/);
  await assert.rejects(resume({ nextNo: 5, businessId: randomUUID() }), /No business has the id/);
  assertHas(await sell(), { number: 'BB/26-27/0002' });
});

test('phones reload once, even if no number was lost and the versions have caught up', async () => {
  const { owner, sell, resume } = await shopWithOneBill();
  const { version: held } = await owner.get('/products');
  await resume({ nextNo: 2 });
  await sell();

  const reply = await owner.get(`/products?since=${held}`);
  assert.equal(reply.reload, true);
  assertHas(await owner.get(`/products?since=${reply.version}`), { reload: undefined, items: [] });
});
