import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { billOf, openStockedShop } from '../testing/shop.js';
import { assertHas, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

const alertsOf = async (client) =>
  Object.fromEntries((await client.get('/alerts')).alerts.map((alert) => [alert.kind, alert]));

test("today's sales start again at midnight in India", async () => {
  const { owner, product } = await openStockedShop(backend);
  await owner.post('/invoices', billOf(product, 2));
  backend.setTime('2027-01-09T18:29:59.999Z');
  assertHas(await owner.get('/dashboard'), { todaySales: '236.00' });
  backend.advance(1);
  assertHas(await owner.get('/dashboard'), { todaySales: '0.00' });
});

test('low stock counts active products that are Low or Out, and its alert can be off', async () => {
  const { owner, addProduct } = await openStockedShop(backend);
  await addProduct({ reorderLevel: 10 });
  await addProduct({ openingStock: 0 });
  await addProduct({ openingStock: 0, active: false });
  assertHas(await alertsOf(owner), { lowStock: { message: '2 products are low on stock.' } });

  await owner.patch('/business', { lowStockAlerts: false });
  assert.deepEqual(await alertsOf(owner), {});
  assertHas(await owner.get('/dashboard'), { lowStockCount: 2 });
});

test('each role is alerted to its own news', async () => {
  const { owner, product, admit, applicant } = await openStockedShop(backend);
  const [staff, retailer, bystander] = await Promise.all(
    ['staff', 'retailer', 'retailer'].map((role) => admit(role)),
  );
  const kindsFor = async (client) => Object.keys(await alertsOf(client));
  await applicant('staff');
  const order = await retailer.post('/orders', billOf(product, 1));
  const waiting = await staff.post('/waiting-bills', billOf(product, 11, { id: randomUUID() }));
  assert.deepEqual(await kindsFor(owner), ['newOrder', 'joinRequest', 'waitingBill']);
  assert.deepEqual(await kindsFor(staff), ['newOrder']);
  assert.deepEqual(await kindsFor(retailer), []);

  await owner.post(`/orders/${order.id}/accept`);
  await owner.post(`/waiting-bills/${waiting.id}/decline`);
  assert.deepEqual(await kindsFor(owner), ['joinRequest']);
  assertHas(await alertsOf(staff), { billDecision: { message: 'The owner declined your bill.' } });
  assertHas(await alertsOf(retailer), { orderStatus: { message: 'Order 1 was accepted.' } });
  assert.deepEqual(await kindsFor(bystander), []);
});

test('a cancellation is news even when a later order was cancelled before it', async () => {
  const { owner, product, admit } = await openStockedShop(backend);
  const retailer = await admit('retailer');
  const place = () => retailer.post('/orders', billOf(product, 1));
  async function alertAfterCancelling({ id }) {
    await retailer.post(`/orders/${id}/cancel`);
    return (await alertsOf(owner)).orderCancelled;
  }
  const [earlier, later] = [await place(), await place()];
  const first = await alertAfterCancelling(later);
  const second = await alertAfterCancelling(earlier);
  assert.equal(second.refId, earlier.id);
  assert.ok(second.stamp > first.stamp);
});
