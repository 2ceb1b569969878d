import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billOf, openShop, openStockedShop } from '../testing/shop.js';
import { assertHas, assertRefused, atOnce, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

/** A phone's copy of a list, brought up to date by each `poll()`. */
function copyOf(client, path) {
  const rows = new Map();
  let since = '';
  async function poll(afterPage) {
    let page = { next: '' };
    do {
      page = await client.get(`${path}?limit=2&since=${since}&cursor=${page.next}`);
      for (const item of page.items) rows.set(item.id, item);
      for (const id of page.removed) rows.delete(id);
      await afterPage?.(page);
    } while (page.next);
    since = page.version;
  }
  const assertCurrent = async () =>
    assert.deepEqual(rows, new Map((await client.all(path)).map((item) => [item.id, item])));
  return { poll, assertCurrent };
}

test('an unchanged poll is under 1 KB, headers included', async () => {
  const { owner } = await openStockedShop(backend);
  const { version } = await owner.get('/products');
  const { headers, body } = await owner.send('GET', `/products?since=${version}`);
  assert.deepEqual(body, { items: [], removed: [], next: null, version });
  const size = [...headers].join('\r\n').length + JSON.stringify(body).length;
  assert.ok(size < 1000, `${size} bytes`);
});

test('a poll holds only the stock and balance that a bill changed', async () => {
  const { owner, product, customer, addProduct, addCustomer } = await openStockedShop(backend);
  await addProduct();
  await addCustomer();
  const { version } = await owner.get('/products');
  const invoice = await owner.post('/invoices', billOf(product, 2, { partyId: customer.id }));

  assertHas(await owner.get(`/products?since=${version}`), {
    items: [{ id: product.id, stock: '8' }],
    version: invoice.version,
  });
  assertHas((await owner.get(`/parties?since=${version}`)).items, [{ balance: '236.00' }]);
});

test('deleted products are removed for all, and archived ones for a retailer', async () => {
  const { owner, product: archived, addProduct, admit } = await openStockedShop(backend);
  const deleted = await addProduct();
  const retailer = await admit('retailer');
  const poll = `/products?since=${(await owner.get('/products')).version}`;
  await owner.patch(`/products/${archived.id}`, { active: false });
  await owner.delete(`/products/${deleted.id}`);

  assertHas(await owner.get(poll), { items: [{ active: false }], removed: [deleted.id] });
  assertHas(await retailer.get(poll), { items: [], removed: [archived.id, deleted.id] });
  await owner.patch(`/products/${archived.id}`, { active: true });
  assertHas(await retailer.get(poll), { items: [{ id: archived.id }], removed: [deleted.id] });
});

test('a list keeps its version across pages, so a change between them is not lost', async () => {
  const { owner, addProduct } = await openShop(backend);
  const products = await atOnce(5, (index) => addProduct({ name: `Item ${index}` }));
  const copy = copyOf(owner, '/products');
  const versions = new Set();
  await copy.poll(({ version }) => {
    versions.add(version);
    // Moves the last row behind the cursor.
    return owner.patch(`/products/${products[4].id}`, { name: 'Atta' });
  });
  assert.equal(versions.size, 1);
  await copy.poll();
  await copy.assertCurrent();
});

test('a copy that polls while bills are saved misses nothing', async () => {
  const { owner, addProduct } = await openShop(backend);
  const products = await atOnce(30, () => addProduct());
  const copy = copyOf(owner, '/products');
  await copy.poll();
  let billing = true;
  const bills = atOnce(10, (index) => {
    const lines = products
      .slice(3 * index, 3 * index + 3)
      .map(({ id }) => ({ productId: id, qty: 1 }));
    return owner.post('/invoices', { lines });
  }).finally(() => (billing = false));
  while (billing) await copy.poll();
  await bills;
  await copy.poll();
  await copy.assertCurrent();
});

test('a version that the server has not reached asks for a reload', async () => {
  const { owner } = await openStockedShop(backend);
  const { version } = await owner.get('/parties');
  assertHas(await owner.get(`/parties?since=${version + 1}`), { reload: true, items: [], version });
});

test('a list holds 200 unless more are asked for, and refuses a foreign cursor', async () => {
  const { owner, addCustomer } = await openShop(backend);
  for (let count = 0; count < 201; count += 1) await addCustomer();
  const { items, next } = await owner.get('/parties');
  assert.equal(items.length, 200);
  assertHas(await owner.get(`/parties?cursor=${next}`), { items: [{}], next: null });
  assert.equal((await owner.get('/parties?limit=500')).items.length, 201);
  await assertRefused(owner.get(`/orders?cursor=${next}`), '422 invalid_input', /cursor/);
});
