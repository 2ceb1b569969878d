import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { billOf, openShop, openStockedShop } from '../testing/shop.js';
import { assertHas, assertRefused, atOnce, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();
const OWNER_ONLY = ['403 not_allowed', /Only the owner/];

test("a GSTIN sets a party's state, and cannot be the business's own", async () => {
  const { owner, addCustomer } = await openShop(backend);
  const party = await addCustomer({ gstin: '29abcde1234f1zw', stateCode: undefined });
  assertHas(party, { gstin: '29ABCDE1234F1ZW', stateCode: '29', creditLimit: null });

  const edit = (changes) => owner.patch(`/parties/${party.id}`, changes);
  await assertRefused(edit({ stateCode: '27' }), '422 invalid_input', /from Karnataka/);
  await assertRefused(edit({ gstin: '27ABCDE1234F1Z0' }), '422 invalid_input', /your own business/);
  assertHas(await edit({ gstin: null, stateCode: '27' }), { gstin: null, stateCode: '27' });
});

test('a party sent twice with one id is stored once, with one opening balance', async () => {
  const { owner, addCustomer } = await openShop(backend);
  const id = randomUUID();
  await atOnce(3, () => addCustomer({ id, openingBalance: '1,23,456' }));
  await assertRefused(addCustomer({ id }), '409 id_reused', /other details/);
  assertHas(await owner.all('/parties'), [{ id, balance: '123456.00' }]);
});

test('an opening balance is outside sales, and is corrected by a further entry', async () => {
  const { owner, customer, addCustomer, addSupplier } = await openStockedShop(backend, {
    customer: { openingBalance: 900 },
  });
  await addCustomer({ openingBalance: -50 });
  await addSupplier({ openingBalance: 7000 });
  await owner.patch(`/parties/${customer.id}`, { openingBalance: 800 });
  await owner.patch(`/parties/${customer.id}`, { name: 'Renamed' });

  assertHas(await owner.all(`/parties/${customer.id}/ledger`), [
    { kind: 'opening', amount: '-100.00', balance: '800.00' },
    { kind: 'opening', amount: '900.00', balance: '900.00' },
  ]);
  assertHas(await owner.get('/dashboard'), { todaySales: '0.00', receivables: '800.00' });
});

test('the running balance follows the dates, across pages', async () => {
  const { owner, product, customer } = await openStockedShop(backend);
  const partyId = customer.id;
  await owner.post('/invoices', billOf(product, 2, { partyId }));
  await owner.post('/invoices', billOf(product, 1, { partyId, date: '2027-01-03' }));
  await owner.post('/payments', { partyId, amount: 100, mode: 'upi', date: '2027-01-05' });

  assertHas(await owner.all(`/parties/${partyId}/ledger?limit=1`), [
    { label: 'BB/26-27/0001', amount: '236.00', balance: '254.00' },
    { label: 'UPI', amount: '-100.00', balance: '18.00' },
    { label: 'BB/26-27/0002', amount: '118.00', balance: '118.00' },
  ]);
});

test('staff add customers and fill a blank address, and nothing more', async () => {
  const staff = await (await openShop(backend)).admit('staff');
  const add = (fields) =>
    staff.post('/parties', { kind: 'customer', name: 'Om Stores', stateCode: '27', ...fields });
  for (const fields of [{ creditLimit: 0 }, { openingBalance: -1 }, { kind: 'supplier' }]) {
    await assertRefused(add(fields), ...OWNER_ONLY);
  }
  const { id } = await add();
  const edit = (changes) => staff.patch(`/parties/${id}`, changes);
  await assertRefused(edit({ address: 'Pune', creditLimit: null }), ...OWNER_ONLY);
  assertHas(await edit({ address: 'Pune' }), { address: 'Pune' });
  await assertRefused(edit({ address: 'Satara' }), ...OWNER_ONLY);
});

test('staff neither see nor pay suppliers', async () => {
  const { owner, customer, addSupplier, admit } = await openStockedShop(backend);
  const { id } = await addSupplier();
  const staff = await admit('staff');
  assertHas(await owner.all('/parties?kind=supplier'), [{ id }]);
  for (const path of ['/parties', '/parties?since=0']) {
    assert.deepEqual(await staff.all(path), [customer]);
  }
  for (const path of ['/parties?kind=supplier', `/parties/${id}`, `/parties/${id}/ledger`]) {
    await assertRefused(staff.get(path), ...OWNER_ONLY);
  }
  const paying = staff.post('/payments', { partyId: id, amount: 1, mode: 'cash' });
  await assertRefused(paying, ...OWNER_ONLY);
});
