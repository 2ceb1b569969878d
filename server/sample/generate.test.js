import assert from 'node:assert/strict';
import { test } from 'node:test';
import { UNITS } from '@wholesale/rules';
import { freshContact } from '../testing/shop.js';
import { assertBooksAgree, TODAY, backendForFile } from '../testing/suite.js';
import { generateSample } from './generate.js';

const backend = await backendForFile();

async function sampleFrom(seed, size) {
  const roles = ['owner', 'staff', 'retailer'];
  const contacts = Object.fromEntries(roles.map((role) => [role, freshContact(role)]));
  await generateSample(backend.db, { seed, size, contacts, now: backend.clock() });
  const [owner, staff, retailer] = await Promise.all(
    roles.map((role) => backend.signIn(contacts[role])),
  );
  return { owner, staff, retailer };
}

const valuesOf = (items, field) => [...new Set(items.map((item) => item[field]))].sort();

test('the sample is a believable month of trade, with something for every role', async () => {
  const { owner, staff, retailer } = await sampleFrom(1);
  const products = await staff.all('/products');
  assert.deepEqual(valuesOf(products, 'unit'), [...UNITS].sort());
  assert.deepEqual(valuesOf(products, 'availability'), ['in_stock', 'low', 'out']);
  assert.ok(
    products.every(({ stock, mrp, wholesalePrice }) => stock >= 0 && +mrp > wholesalePrice),
  );

  const invoices = await owner.all('/invoices');
  const dates = valuesOf(invoices, 'date');
  assert.ok(dates.length >= 30);
  assert.equal(dates.at(-1), TODAY);
  assert.deepEqual(valuesOf(invoices, 'placeOfSupplyState'), ['27', '29']);
  assert.deepEqual(valuesOf(invoices, 'status'), ['active', 'cancelled']);
  assert.ok(invoices.some((invoice) => invoice.buyer === null));

  assert.deepEqual(valuesOf(await retailer.all('/orders'), 'status'), [
    'accepted',
    'packed',
    'placed',
  ]);
  assert.notDeepEqual(await retailer.all('/invoices'), []);
  await assertBooksAgree(backend.db);
});

test('a seed gives the same business again, ids apart, and another seed does not', async () => {
  async function recordsFrom(seed) {
    const { owner } = await sampleFrom(seed, { bills: 20 });
    const lists = await Promise.all(
      ['/products', '/parties', '/invoices', '/orders'].map(owner.all),
    );
    return JSON.stringify(lists).replace(/[0-9a-f-]{36}|retailer-\w+/g, '');
  }
  const first = await recordsFrom(7);
  assert.equal(await recordsFrom(7), first);
  assert.notEqual(await recordsFrom(8), first);
});
