import assert from 'node:assert/strict';
import { test } from 'node:test';
import { resumeAfterRestore } from '../../../server/maintenance/restore.js';
import { backendForFile } from '../../../server/testing/suite.js';
import { UnknownOutcome } from '../services/transport.js';
import { networks, openCounter } from './testing/counter.js';

const backend = await backendForFile();
const ONE_BILL_OF_TWO = ['8', '236.00'];

async function openBooks() {
  const shop = await openCounter(backend);
  const phone = shop.phoneOf();
  return { shop, phone, books: await phone.refresh() };
}

test('an unchanged poll is one request, and gives the very same books', async () => {
  const { phone, books } = await openBooks();
  phone.sent.length = 0;
  assert.equal(await phone.refresh(books), books);
  assert.deepEqual(phone.sent, [`GET /products?since=${books.version}&limit=1000`]);
});

test('a poll brings changes in name order, and keeps the unchanged records', async () => {
  const { shop, phone, books } = await openBooks();
  const atta = await shop.addProduct({ name: 'atta', openingStock: 0 });
  const added = await phone.refresh(books);
  assert.deepEqual(added.products, [atta, shop.product]);
  assert.equal(added.products[1], books.products[0]);
  assert.equal(added.parties, books.parties);

  await shop.owner.delete(`/products/${atta.id}`);
  assert.deepEqual((await phone.refresh(added)).products, [shop.product]);
});

test('after a restore from backup, the books are read afresh', async () => {
  const { shop, phone, books } = await openBooks();
  const lostInRestore = [{ id: 'gone', name: 'Gone' }];
  const stale = { ...books, products: lostInRestore, parties: lostInRestore };
  const aheadOfBackend = await phone.refresh({ ...stale, version: books.version + 50 });
  assert.deepEqual(aheadOfBackend, books);

  await resumeAfterRestore(backend, { businessId: shop.business.id, nextNo: 40 });
  const { products, parties } = await phone.refresh(stale);
  assert.deepEqual([products, parties], [books.products, books.parties]);
});

test('a bill counts once at every step, until the books hold it and it is dropped', async () => {
  const { shop, phone, books } = await openBooks();
  phone.network = (send, path) => (path === '/invoices' ? networks.losingReplies(send) : send());
  await phone.save(shop.bill(2));
  await assert.rejects(phone.refresh(books), UnknownOutcome);
  assert.deepEqual(phone.shown(books), ONE_BILL_OF_TWO);

  phone.network = networks.working;
  await phone.outbox.wake();
  assert.deepEqual(phone.shown(books), ONE_BILL_OF_TWO);
  const newer = await phone.refresh(books);
  assert.deepEqual([phone.shown(newer), phone.states()], [ONE_BILL_OF_TWO, ['issued']]);
  await phone.refresh(newer);
  assert.deepEqual([phone.shown(newer), phone.storage.items.size], [ONE_BILL_OF_TWO, 0]);
});

test('a bill that lands between the two lists of a first copy counts once in both', async () => {
  const shop = await openCounter(backend);
  const phone = shop.phoneOf();
  phone.network = async (send, path) => {
    if (path.startsWith('/parties')) await phone.save(shop.bill(2));
    return send();
  };
  assert.deepEqual(phone.shown(await phone.refresh()), ONE_BILL_OF_TWO);
});

test('a bill whose answer a full phone could not store counts once after a restart', async () => {
  const { shop, phone, books } = await openBooks();
  await phone.outbox.add(shop.bill(2));
  phone.storage.failing.add('setItem');
  const newer = await phone.refresh(books);

  const restarted = shop.phoneOf(shop.owner, phone.storage);
  await restarted.outbox.load();
  assert.deepEqual(restarted.shown(newer), ONE_BILL_OF_TWO);
});

test('refused bills and those for the owner do not count', async () => {
  const { shop, phone, books } = await openBooks();
  await phone.save(shop.bill(11));
  await phone.save(shop.bill(3, { kind: 'ask_owner' }));
  assert.deepEqual(phone.states(), ['negative_stock', 'waiting']);
  assert.deepEqual(phone.shown(books), ['10', '0.00']);
});
