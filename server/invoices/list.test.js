import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billOf, openStockedShop } from '../testing/shop.js';
import { backendForFile } from '../testing/suite.js';

const backend = await backendForFile();
const { owner, product, customer, addCustomer, admit } = await openStockedShop(backend);
const other = await addCustomer({ name: '100% शुद्ध Émporium' });
const retailer = await admit('retailer', { partyId: customer.id });

const save = (date, partyId) => owner.post('/invoices', billOf(product, 1, { date, partyId }));
await save('2027-01-07', customer.id);
await save('2027-01-09', other.id);
await save('2027-01-05', null);
await owner.post(`/invoices/${(await save('2027-01-07', customer.id)).id}/cancel`);

// One to a page, so that every filter is also followed through its cursor.
const sequencesOf = async (client, filters) =>
  (await client.all(`/invoices?${new URLSearchParams({ ...filters, limit: 1 })}`)).map((invoice) =>
    Number(invoice.number.slice(-4)),
  );

for (const [filters, sequences] of [
  [{}, [2, 4, 1, 3]],
  [{ status: 'cancelled' }, [4]],
  [{ from: '2027-01-05', to: '2027-01-07' }, [4, 1, 3]],
  [{ search: '3' }, [3]],
  [{ search: 'bb/26-27/0002' }, [2]],
  [{ search: 'BB-26-27-0001' }, [1]],
  [{ search: '25-26/1' }, []],
  [{ search: 'KIRANA gan', status: 'active' }, [1]],
  [{ search: 'émp शुद्ध' }, [2]],
  [{ search: '%' }, [2]],
  [{ search: '_' }, []],
]) {
  test(`bills are found, newest first, by ${JSON.stringify(filters)}`, async () => {
    assert.deepEqual(await sequencesOf(owner, filters), sequences);
  });
}

test("a customer's bills can be listed, but by no other retailer", async () => {
  assert.deepEqual(await sequencesOf(owner, { partyId: other.id }), [2]);
  assert.deepEqual(await sequencesOf(retailer, {}), [4, 1]);
  for (const filters of [{ partyId: other.id }, { search: '2' }, { search: 'porium' }]) {
    assert.deepEqual(await sequencesOf(retailer, filters), []);
  }
});
