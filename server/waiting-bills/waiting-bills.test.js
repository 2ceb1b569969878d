import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { billOf, openStockedShop } from '../testing/shop.js';
import { assertHas, assertRefused, NOW, TODAY, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();
const OVER_LIMIT = { confirm: ['credit_limit'] };

/** A clerk with a ₹236 bill for a customer who has no credit. */
async function openCounter() {
  const shop = await openStockedShop(backend, { customer: { creditLimit: 0 } });
  const staff = await shop.admit('staff');
  const id = randomUUID();
  const bill = billOf(shop.product, 2, { id, partyId: shop.customer.id, expectedTotal: 236 });
  return {
    ...shop,
    staff,
    bill,
    ask: (fields) => staff.post('/waiting-bills', { ...bill, ...fields }),
    review: () => shop.owner.get(`/waiting-bills/${id}`),
    decide: (action, body) => shop.owner.post(`/waiting-bills/${id}/${action}`, body),
    withdraw: (client = staff) => client.post(`/waiting-bills/${id}/withdraw`),
  };
}

test('a bill waits with no number and moves no stock, until the owner issues it', async () => {
  const { owner, staff, product, bill, ask, review, decide, stockOf } = await openCounter();
  assert.deepEqual(await ask(), { id: bill.id, status: 'waiting' });
  assert.equal(await stockOf(product), '10');
  await assertRefused(owner.post('/invoices', bill), '409 awaiting_owner', /owner's decision/);
  assertHas(await review(), {
    customerName: 'Ganesh Kirana',
    makerName: 'Sample staff',
    draft: { number: null, total: '236.00' },
    warnings: [{ kind: 'credit_limit' }],
  });

  await assertRefused(decide('issue'), '409 credit_limit', /credit limit/);
  assertHas(await review(), { status: 'waiting' });
  const invoice = await decide('issue', OVER_LIMIT);
  assertHas(invoice, { id: bill.id, number: 'BB/26-27/0001', createdBy: staff.member.userId });
  assertHas(await review(), { status: 'issued', invoiceNumber: invoice.number, warnings: [] });

  assert.deepEqual(await decide('issue'), invoice);
  assert.deepEqual(await staff.post('/invoices', bill), invoice);
  assert.deepEqual(await ask(), { id: bill.id, status: 'issued', invoice });
  assert.equal(await stockOf(product), '8');
});

test('asking twice stores one bill, and other details under its id are refused', async () => {
  const { owner, ask } = await openCounter();
  await Promise.all([ask(), ask()]);
  await assertRefused(ask({ partyId: null }), '409 id_reused', /already gone to the owner/);
  assertHas(await owner.all('/waiting-bills?status=waiting'), [{ total: '236.00', lineCount: 1 }]);
});

test('a declined bill stays listed for its maker, and its id is retired', async () => {
  const { staff, bill, ask, decide, withdraw } = await openCounter();
  await ask();
  await decide('decline', { reason: 'Collect the dues first' });
  assertHas(await staff.all('/waiting-bills'), [
    { status: 'declined', reason: 'Collect the dues first', decidedAt: NOW },
  ]);
  await assertRefused(decide('issue', OVER_LIMIT), '409 already_decided', /been declined/);
  await assertRefused(withdraw(), '409 already_decided', /been declined/);
  await assertRefused(staff.post('/invoices', bill), '409 bill_retired', /was declined/);
});

test('only its maker withdraws a bill, and other staff do not see it', async () => {
  const { owner, admit, ask, withdraw } = await openCounter();
  await ask();
  const colleague = await admit('staff');
  assert.deepEqual(await colleague.all('/waiting-bills'), []);
  await assertRefused(withdraw(colleague), '404 not_found', /bill was not found/);
  await assertRefused(withdraw(owner), '403 not_allowed', /person who made this bill/);
  assertHas(await withdraw(), { status: 'withdrawn' });
});

test('when issuing and withdrawing race, exactly one happens', async () => {
  const { owner, ask, decide, withdraw } = await openCounter();
  await ask();
  const [issued, withdrawn] = await Promise.allSettled([decide('issue', OVER_LIMIT), withdraw()]);
  assert.notEqual(issued.status, withdrawn.status);
  assert.equal((await owner.all('/invoices')).length, issued.value ? 1 : 0);
});

test("the owner decides on current figures, and may take today's date", async () => {
  const { owner, product, ask, review, decide } = await openCounter();
  await ask({ lines: [{ productId: product.id, qty: 2, unitPrice: 100, gstRate: 18 }] });
  await owner.patch(`/products/${product.id}`, { wholesalePrice: 200 });
  backend.setTime('2027-01-20T06:00:00Z');
  assertHas(await review(), {
    draft: { date: TODAY, total: '236.00' },
    warnings: [{ kind: 'old_date' }, { kind: 'other_price' }, { kind: 'credit_limit' }],
  });

  const afresh = { ...OVER_LIMIT, dateToday: true };
  assertHas(await decide('issue', afresh), { date: '2027-01-20', total: '236.00' });
});

test('the owner is warned of a total that has changed, and issues only the one shown', async () => {
  const { owner, product, ask, review, decide } = await openCounter();
  await ask({ partyId: null });
  await owner.patch(`/products/${product.id}`, { wholesalePrice: 200 });
  const message = 'This bill came to ₹236.00, and now comes to ₹472.00.';
  assertHas(await review(), { warnings: [{ message }], problem: null });
  await assertRefused(decide('issue', { expectedTotal: 236 }), '409 price_changed', /now ₹472.00/);
});

test("a waiting bill's product cannot be deleted, and is never billed in another unit", async () => {
  const { owner, product, ask, review, decide } = await openCounter();
  await ask({ lines: [{ productId: product.id, qty: 2, unit: 'pcs' }] });
  await assertRefused(
    owner.delete(`/products/${product.id}`),
    '409 product_in_use',
    /waiting bill/,
  );
  await owner.patch(`/products/${product.id}`, { unit: 'box' });
  const changed = /now sold in box, not in pcs/;
  assert.match((await review()).problem, changed);
  await assertRefused(decide('issue', OVER_LIMIT), '422 invalid_input', changed);
});

test('issuing a bill for a product deleted meanwhile brings that back, archived', async () => {
  const { owner, product, ask, review, decide } = await openCounter();
  const path = `/products/${product.id}`;
  const codes = { sku: 'RICE-5', barcode: '8901234567890' };
  await owner.patch(path, codes);
  await owner.delete(path);
  const { name, hsn, unit, gstRate, wholesalePrice } = product;
  await owner.post('/products', { name, hsn, unit, gstRate, wholesalePrice, ...codes });
  await ask();
  assertHas(await review(), {
    draft: { lines: [{ name, qty: '2' }], total: '236.00' },
    warnings: [{ kind: 'deleted_product' }, { kind: 'credit_limit' }],
    problem: null,
  });

  await assertRefused(decide('issue'), '409 credit_limit', /credit limit/);
  await assertRefused(owner.get(path), '404 not_found', /product/);
  const { version } = await owner.get('/products');
  assertHas(await decide('issue', OVER_LIMIT), { lines: [{ name }], total: '236.00' });
  assertHas(await owner.get(`/products?since=${version}`), {
    items: [{ id: product.id, active: false, stock: '8', sku: null, barcode: null }],
  });
});

test('a bill that cannot be drafted still reaches the owner, with its problem', async () => {
  const { ask, review, decide } = await openCounter();
  await ask({ lines: [{ productId: randomUUID(), qty: 2 }] });
  const { draft, problem } = await review();
  assert.equal(draft, null);
  assert.match(problem, /no longer in the catalogue/);
  assertHas(await decide('decline'), { status: 'declined' });
});

test('discarding retires an id, or answers with its invoice', async () => {
  const { owner, bill } = await openCounter();
  assertHas(await owner.post('/discarded-bills', bill), { status: 'discarded' });
  await assertRefused(owner.post('/invoices', bill), '409 bill_retired', /was discarded/);

  const saved = { ...bill, id: randomUUID() };
  const invoice = await owner.post('/invoices', { ...saved, ...OVER_LIMIT });
  assertHas(await owner.post('/discarded-bills', saved), { status: 'issued', invoice });
});

test("a removed member's bills go to the owner, if made before the removal", async () => {
  const { owner, staff, bill, ask, decide } = await openCounter();
  backend.advance(60_000);
  await owner.delete(`/members/${staff.member.id}`);
  await assertRefused(staff.post('/invoices', bill), '403 no_membership', /not an active member/);
  for (const madeAt of [undefined, `${TODAY}T06:02:00Z`]) {
    await assertRefused(ask({ madeAt }), '403 not_allowed', /after your right to bill/);
  }
  assertHas(await ask({ madeAt: NOW }), { status: 'waiting' });
  await decide('issue', OVER_LIMIT);
  assert.deepEqual(await ask({ madeAt: NOW }), { id: bill.id, status: 'issued' });
});

test('a customer brought along is stored only when the bill is issued', async () => {
  const { owner, ask, review, decide } = await openCounter();
  const partyId = randomUUID();
  const newCustomer = {
    kind: 'customer',
    name: 'Hubli Stores',
    stateCode: '29',
    openingBalance: 9,
  };
  const unnamed = ask({ newCustomer, partyId: undefined });
  await assertRefused(unnamed, '422 invalid_input', /new customer's id/);

  await ask({ newCustomer, partyId });
  assertHas(await review(), { customerName: 'Hubli Stores', draft: { igst: '36.00' } });
  await assertRefused(owner.get(`/parties/${partyId}`), '404 not_found', /party/);
  assertHas(await decide('issue'), { partyId, igst: '36.00' });
  assertHas(await owner.get(`/parties/${partyId}`), { openingBalance: '0.00', balance: '236.00' });
});

test("an order's conversion waits once, and is then the order's invoice", async () => {
  const { owner, staff, product, customer, admit } = await openCounter();
  const retailer = await admit('retailer', { partyId: customer.id });
  const { id: orderId } = await retailer.post('/orders', billOf(product, 2));
  await owner.post(`/orders/${orderId}/accept`);
  const ask = () => staff.post('/waiting-bills', { id: randomUUID(), orderId });

  await owner.post(`/waiting-bills/${(await ask()).id}/decline`);
  const { id } = await ask();
  await assertRefused(ask(), '409 awaiting_owner', /waiting/);
  const converting = owner.post(`/orders/${orderId}/invoice`, OVER_LIMIT);
  assert.deepEqual(await assertRefused(converting, '409 awaiting_owner', /waiting/), {
    waitingBillId: id,
  });
  assertHas(await owner.post(`/waiting-bills/${id}/issue`, OVER_LIMIT), { orderId });
  assertHas(await retailer.get(`/orders/${orderId}`), { invoiceId: id, billed: true });
  await assertRefused(ask(), '409 already_invoiced', /BB\/26-27\/0001/);
});
