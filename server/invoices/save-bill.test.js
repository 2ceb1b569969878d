import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { sql } from 'kysely';
import { dumpDatabase } from '../testing/database.js';
import { billOf, openStockedShop } from '../testing/shop.js';
import { assertHas, assertRefused, atOnce, TODAY, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

test('a bill takes a number, deducts stock and charges its customer', async () => {
  const { owner, product, customer, stockOf, balanceOf, admit } = await openStockedShop(backend);
  const staff = await admit('staff');
  const invoice = await staff.post('/invoices', billOf(product, 2, { partyId: customer.id }));
  assertHas(invoice, {
    number: 'BB/26-27/0001',
    date: TODAY,
    status: 'active',
    title: 'Tax Invoice',
    createdBy: staff.member.userId,
    payment: null,
    seller: { name: 'Bharat Bulk', gstin: '27ABCDE1234F1Z0', stateCode: '27' },
    buyer: { name: 'Ganesh Kirana', address: null, gstin: null, stateCode: '27' },
    lines: [{ name: 'Basmati Rice 5kg', hsn: '1006', unit: 'pcs', qty: '2', unitPrice: '100.00' }],
  });
  assert.deepEqual([await stockOf(product), await balanceOf(customer)], ['8', '236.00']);
  assert.deepEqual(await owner.all('/invoices'), [invoice]);
});

test('a failure at the last step of a save leaves nothing behind', async () => {
  const { owner, business, product, customer } = await openStockedShop(backend);
  const bill = billOf(product, 2, { partyId: customer.id, payment: { mode: 'cash' } });
  const before = await dumpDatabase(backend.db, business.id);

  await sql`alter table payments rename column mode to hidden`.execute(backend.db);
  const failed = await owner.send('POST', '/invoices', bill);
  await sql`alter table payments rename column hidden to mode`.execute(backend.db);

  assertHas(failed, { status: 500, body: { code: 'server_error' } });
  assert.deepEqual(await dumpDatabase(backend.db, business.id), before);
});

test('later edits change no issued invoice', async () => {
  const { owner, product, customer } = await openStockedShop(backend);
  const invoice = await owner.post('/invoices', billOf(product, 2, { partyId: customer.id }));
  const edits = { name: 'Other', hsn: '9999', unit: 'box', wholesalePrice: 1, gstRate: 5 };
  await owner.patch(`/products/${product.id}`, edits);
  await owner.patch(`/parties/${customer.id}`, {
    name: 'Other',
    stateCode: '29',
    address: 'Hubli',
  });
  await owner.patch('/business', { name: 'Other', invoicePrefix: 'X', terms: 'No returns' });
  assert.deepEqual(await owner.get(`/invoices/${invoice.id}`), invoice);
});

test('a double tap makes one invoice, and stock moves once', async () => {
  const { owner, product, stockOf } = await openStockedShop(backend);
  const bill = billOf(product, 2, { id: randomUUID() });
  const [first, ...repeats] = await atOnce(5, () => owner.post('/invoices', bill));
  for (const repeat of repeats) assert.deepEqual(repeat, first);
  assert.equal(await stockOf(product), '8');
});

test('a repeat gives the first invoice even when the rules would now refuse it', async () => {
  const { owner, product } = await openStockedShop(backend);
  const bill = billOf(product, 11, { id: randomUUID(), expectedTotal: 1298 });
  const first = await owner.post('/invoices', { ...bill, confirm: ['negative_stock'] });
  await owner.patch(`/products/${product.id}`, { wholesalePrice: 1, minOrderQty: 50 });
  backend.setTime('2027-01-29T06:00:00Z');
  assert.deepEqual(await owner.post('/invoices', { ...bill, id: bill.id.toUpperCase() }), first);

  await owner.post(`/invoices/${first.id}/cancel`);
  assertHas(await owner.post('/invoices', bill), { number: first.number, status: 'cancelled' });
});

test('an id sent with another party, date, lines or payment names the first invoice', async () => {
  const { owner, product, customer } = await openStockedShop(backend);
  const bill = billOf(product, 2, { id: randomUUID(), partyId: customer.id });
  await owner.post('/invoices', bill);
  const [line] = bill.lines;
  for (const change of [
    { partyId: null },
    { date: '2027-01-08' },
    { payment: { mode: 'cash' } },
    { lines: [line, line] },
    ...[{ qty: 3 }, { discountPct: 1 }, { unitPrice: 99 }, { gstRate: 5 }].map((other) => ({
      lines: [{ ...line, ...other }],
    })),
  ]) {
    const saving = owner.post('/invoices', { ...bill, ...change });
    const details = await assertRefused(saving, '409 id_reused', /BB\/26-27\/0001/);
    assert.equal(details.invoiceId, bill.id);
  }
});

test("a refusal does not use up an id, nor does another business's bill", async () => {
  const id = randomUUID();
  for (const { owner, product } of [
    await openStockedShop(backend),
    await openStockedShop(backend),
  ]) {
    const save = (qty) => owner.post('/invoices', billOf(product, qty, { id }));
    await assertRefused(save(11), '409 negative_stock', /10 pcs in stock/);
    assertHas(await save(1), { id, number: 'BB/26-27/0001' });
  }
});

test('a customer pays all or part with the bill, but never more', async () => {
  const { owner, product, customer, balanceOf } = await openStockedShop(backend);
  const pay = (payment) =>
    owner.post('/invoices', billOf(product, 2, { partyId: customer.id, payment }));
  assertHas(await pay({ mode: 'upi' }), { payment: { mode: 'upi', amount: '236.00' } });
  await pay({ mode: 'cheque', amount: 100 });
  await assertRefused(
    pay({ mode: 'cash', amount: 237 }),
    '422 invalid_input',
    /more than the bill/,
  );
  assert.equal(await balanceOf(customer), '136.00');
});

test('a walk-in pays in full, in cash unless said', async () => {
  const { owner, product } = await openStockedShop(backend);
  const pay = (payment) => owner.post('/invoices', billOf(product, 2, { payment }));
  assertHas(await pay(), { payment: { mode: 'cash', amount: '236.00' } });
  assertHas(await pay({ mode: 'upi' }), { payment: { mode: 'upi' } });
  await assertRefused(pay({ mode: 'cash', amount: 200 }), '422 invalid_input', /pays the full/);
});

test('a buyer with a GSTIN needs an address, which staff can send with the bill', async () => {
  const customer = { gstin: '27MUMA12345B1D5' };
  const shop = await openStockedShop(backend, { customer });
  const staff = await shop.admit('staff');
  const save = (buyerAddress) =>
    staff.post('/invoices', billOf(shop.product, 1, { partyId: shop.customer.id, buyerAddress }));
  await assertRefused(save(), '422 buyer_details_required', /must show their address/);
  assertHas(await save('Fort, Mumbai'), { buyer: { address: 'Fort, Mumbai' } });
  assertHas(await save('Elsewhere'), { buyer: { address: 'Fort, Mumbai' } });
});

test('from a taxable value of ₹50,000, any buyer must be named', async () => {
  const { owner, product, customer } = await openStockedShop(backend);
  const save = (unitPrice, partyId) =>
    owner.post('/invoices', { partyId, lines: [{ productId: product.id, qty: 1, unitPrice }] });
  await save('49999.99');
  for (const partyId of [null, customer.id]) {
    await assertRefused(save(50_000, partyId), '422 buyer_details_required', /₹50,000 or more/);
  }
});

test('quantities keep to the unit and the minimum, and a supplier is not billed', async () => {
  const shop = await openStockedShop(backend, { product: { minOrderQty: 3 } });
  const save = (...bill) => shop.owner.post('/invoices', billOf(shop.product, ...bill));
  await assertRefused(save(2), '422 invalid_input', /minimum quantity .* is 3 pcs/);
  await assertRefused(save(3.5), '422 invalid_input', /whole pcs/);
  await assertRefused(save('3.0001'), '422 invalid_input', /^Line 1: .*3 decimals/);
  const { id: partyId } = await shop.addSupplier();
  await assertRefused(save(3, { partyId }), '422 invalid_input', /is a supplier/);
});

test('a bill may reach each limit, and not pass it', async () => {
  const shop = await openStockedShop(backend, {
    product: { gstRate: 0, openingStock: 10_00_000 },
    customer: { address: 'Pune' },
  });
  const save = (line, count = 1) =>
    shop.owner.post('/invoices', {
      partyId: shop.customer.id,
      lines: Array(count).fill({ productId: shop.product.id, qty: 1, ...line }),
      confirm: ['negative_stock'],
    });
  const crore = 1_00_00_000;
  assert.equal((await save({}, 500)).lines.length, 500);
  assertHas(await save({ qty: 10_00_000 }), { total: '100000000.00' });
  assertHas(await save({ qty: 99, unitPrice: crore }), { total: '990000000.00' });

  for (const [line, count, message] of [
    [{}, 501, /more than 500/],
    [{ qty: 10_00_001 }, 1, /10 lakh/],
    [{ unitPrice: crore + 0.01 }, 1, /₹1 crore/],
    [{ qty: 100, unitPrice: crore }, 1, /₹99 crore/],
    [{ qty: 10_00_000, unitPrice: crore }, 500, /₹99 crore/],
  ]) {
    await assertRefused(save(line, count), '422 invalid_input', message);
  }
});
