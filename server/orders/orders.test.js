import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { billOf, openStockedShop } from '../testing/shop.js';
import { assertHas, assertRefused, atOnce, outcome, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

async function openWithRetailer(product) {
  const shop = await openStockedShop(backend, { product });
  const retailer = await shop.admit('retailer', { partyId: shop.customer.id });
  return {
    ...shop,
    retailer,
    place: (qty = 2, fields) => retailer.post('/orders', billOf(shop.product, qty, fields)),
    act: ({ id }, action, body) => shop.owner.post(`/orders/${id}/${action}`, body),
    edit: (changes) => shop.owner.patch(`/products/${shop.product.id}`, changes),
  };
}

test('an order goes from placed to delivered, moving no stock and billing nothing', async () => {
  const { owner, retailer, product, place, act, stockOf } = await openWithRetailer();
  const order = await place(2, { note: 'Before noon' });
  assertHas(order, { status: 'placed', total: '236.00', lines: [{ qty: '2', stock: undefined }] });
  assertHas(await owner.all('/orders?status=placed'), [
    { retailerName: 'Ganesh Kirana', note: 'Before noon', lines: [{ stock: '10' }] },
  ]);
  await assertRefused(act(order, 'pack'), '409 invalid_transition', /placed now/);
  for (const action of ['accept', 'pack', 'dispatch', 'deliver']) await act(order, action);

  const statuses = ['placed', 'accepted', 'packed', 'dispatched', 'delivered'];
  assertHas(await retailer.get(`/orders/${order.id}`), {
    timeline: statuses.map((status) => ({ status })),
    billed: false,
  });
  assert.equal(await stockOf(product), '10');
});

test('only a placed order is cancelled or rejected, and neither is then billed', async () => {
  const { retailer, place, act } = await openWithRetailer();
  const [cancelled, rejected, accepted] = await atOnce(3, () => place());
  const cancel = ({ id }) => retailer.post(`/orders/${id}/cancel`);
  await assertRefused(act(accepted, 'invoice'), '409 invalid_transition', /Only an accepted/);
  await act(accepted, 'accept');
  await assertRefused(cancel(accepted), '409 invalid_transition', /cannot be cancelled/);

  await cancel(cancelled);
  await assertRefused(act(rejected, 'reject'), '422 invalid_input', /Reason is required/);
  assertHas(await act(rejected, 'reject', { reason: 'Closed' }), { rejectReason: 'Closed' });
  for (const order of [cancelled, rejected]) {
    await assertRefused(act(order, 'invoice'), '409 invalid_transition', /Only an accepted/);
  }
});

test('only an Out or archived product cannot be ordered, and the minimum holds', async () => {
  const { retailer, place, edit, addProduct } = await openWithRetailer({ minOrderQty: 2 });
  await place(500);
  await assertRefused(place(1), '422 invalid_input', /minimum quantity/);
  const out = billOf(await addProduct({ name: 'Poha', openingStock: 0 }), 1);
  await assertRefused(retailer.post('/orders', out), '409 out_of_stock', /Poha is out of stock/);
  await edit({ active: false });
  await assertRefused(place(), '404 not_found', /no longer sold/);
});

test('a changed price is shown before the order is placed, and a retry makes one', async () => {
  const { owner, product, place, edit, admit } = await openWithRetailer();
  const id = randomUUID();
  await edit({ wholesalePrice: 110 });
  const stale = place(2, { id, expectedTotal: 236 });
  const { total } = await assertRefused(stale, '409 price_changed', /now ₹260.00/);
  await atOnce(3, () => place(2, { id, expectedTotal: total }));
  assertHas(await owner.all('/orders'), [{ id, total: '260.00' }]);

  await assertRefused(place(3, { id }), '409 id_reused', /other details/);
  const borrowing = (await admit('retailer')).post('/orders', billOf(product, 2, { id }));
  await assertRefused(borrowing, '409 id_reused', /other details/);
});

test('an order and its invoice come to the same total', async () => {
  const shop = await openWithRetailer({ wholesalePrice: '707.02' });
  const products = [shop.product, await shop.addProduct({ wholesalePrice: '66.39' })];
  const lines = products.map(({ id }) => ({ productId: id, qty: 1 }));
  const order = await shop.retailer.post('/orders', { lines, expectedTotal: 913 });
  assertHas(await shop.act(order, 'accept'), { total: '913.00' });
  assertHas(await shop.act(order, 'invoice'), { cgst: '69.61', sgst: '69.61', total: '913.00' });
});

test('accepting lowers or drops lines, even below the minimum, and staff can bill that', async () => {
  const { retailer, product, act, addProduct, admit } = await openWithRetailer({ minOrderQty: 5 });
  const products = [product, await addProduct({ name: 'Dropped' }), await addProduct()];
  const linesOf = (...quantities) =>
    quantities.map((qty, index) => ({ productId: products[index].id, qty }));
  const order = await retailer.post('/orders', { lines: linesOf(5, 1, 1) });
  const accept = (...quantities) => act(order, 'accept', { lines: linesOf(...quantities) });

  await assertRefused(accept(6), '422 invalid_input', /only be lowered/);
  await assertRefused(accept(0, 0, 0), '422 invalid_input', /Reject the order instead/);
  assertHas(await accept(2, 0), {
    total: '354.00',
    lines: [{ qty: '2', orderedQty: '5' }, { qty: '1' }],
    droppedLines: [{ name: 'Dropped' }],
  });
  const invoice = await (await admit('staff')).post(`/orders/${order.id}/invoice`);
  assertHas(invoice, { total: '354.00', lines: [{ qty: '2' }, { qty: '1' }] });
});

test("converting keeps the order's price, takes today's rate, and happens once", async () => {
  const { owner, product, place, act, edit, admit, stockOf } = await openWithRetailer();
  const order = await act(await place(), 'accept');
  await edit({ wholesalePrice: 150, gstRate: 5, active: false });
  const invoice = await (await admit('staff')).post(`/orders/${order.id}/invoice`);
  assertHas(invoice, { orderId: order.id, lines: [{ unitPrice: '100.00' }], total: '210.00' });
  assert.equal(await stockOf(product), '8');

  await owner.post(`/invoices/${invoice.id}/cancel`);
  assertHas(await owner.get(`/orders/${order.id}`), { invoiceId: invoice.id, billed: false });
  const details = await assertRefused(act(order, 'invoice'), '409 already_invoiced', /0001/);
  assert.deepEqual(details, { invoiceId: invoice.id });
});

test('converting meets the same warnings as any bill', async () => {
  const { place, act } = await openWithRetailer();
  const order = await act(await place(11), 'accept');
  await assertRefused(act(order, 'invoice'), '409 negative_stock', /10 pcs in stock/);
  const settled = { confirm: ['negative_stock'], payment: { mode: 'upi' } };
  assertHas(await act(order, 'invoice', settled), { payment: { amount: '1298.00' } });
});

test('when two people act on one order at once, one wins and the other is told', async () => {
  const { owner, retailer, place, act, admit } = await openWithRetailer();
  const staff = await admit('staff');
  async function race({ id }, ...moves) {
    const replies = moves.map(([client, action]) => client.send('POST', `/orders/${id}/${action}`));
    return (await Promise.all(replies)).map(outcome).sort();
  }
  for (let round = 0; round < 5; round += 1) {
    const disputed = await place();
    const decided = await race(disputed, [owner, 'accept'], [retailer, 'cancel']);
    assert.deepEqual(decided, ['200', '409 invalid_transition']);
    assert.equal((await owner.get(`/orders/${disputed.id}`)).timeline.length, 2);

    const billed = await race(
      await act(await place(), 'accept'),
      [owner, 'invoice'],
      [staff, 'invoice'],
    );
    assert.deepEqual(billed, ['200', '409 already_invoiced']);
  }
  assert.equal((await owner.all('/invoices')).length, 5);
});
