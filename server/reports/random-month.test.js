import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toPlaces, total, tradeRandomMonth } from '../testing/random-month.js';
import { assertBooksAgree, assertHas, backendForFile } from '../testing/suite.js';

const SEED = 2027;
const LAST_DAY = '2027-01-31';
const HEADS = ['taxable', 'cgst', 'sgst', 'igst'];
const AMOUNTS = [...HEADS, 'roundOff', 'total'];

const backend = await backendForFile();
const { owner, books } = await tradeRandomMonth(backend, SEED);

const read = (path) => {
  backend.setTime(`${LAST_DAY}T12:00:00Z`);
  return owner.get(path);
};
const totals = (items, fields) =>
  Object.fromEntries(fields.map((field) => [field, total(items, field).toFixed(2)]));
const distinct = (items, field) => [...new Set(items.map((item) => item[field]))];
const having = (items, field, value) => items.filter((item) => item[field] === value);

for (const [from, to] of [
  ['2027-01-01', LAST_DAY],
  ['2027-01-10', '2027-01-20'],
]) {
  const issued = books.bills.filter(({ date }) => date >= from && date <= to);
  const sales = issued.filter((bill) => !bill.cancelled);
  const report = (name) => read(`/reports/${name}?from=${from}&to=${to}`);

  test(`sales from ${from} to ${to} agree, day by day`, async () => {
    assert.ok(sales.length > 20 && sales.length < issued.length);
    const figuresOf = (bills) => ({ count: bills.length, ...totals(bills, AMOUNTS) });
    const days = distinct(sales, 'date').map((date) => ({
      date,
      ...figuresOf(having(sales, 'date', date)),
    }));
    assertHas(await report('sales'), { ...figuresOf(sales), days });
  });

  test(`GST from ${from} to ${to} agrees, rate by rate`, async () => {
    const taxed = sales.flatMap((bill) => bill.rates);
    const rates = distinct(taxed, 'gstRate')
      .sort((a, b) => a - b)
      .map((gstRate) => ({ gstRate, ...totals(having(taxed, 'gstRate', gstRate), HEADS) }));
    const gst = await report('gst');
    assertHas(gst, { ...totals(sales, HEADS), rates, series: [{ issued: issued.length }] });
    assert.equal(gst.series[0].cancelled.length, issued.length - sales.length);
  });

  test(`top products from ${from} to ${to} agree`, async () => {
    const lines = sales.flatMap((bill) => bill.lines);
    const items = distinct(lines, 'product').map((product) => {
      const sold = having(lines, 'product', product);
      return { productId: product.id, qty: `${total(sold, 'qty')}`, ...totals(sold, ['taxable']) };
    });
    assertHas(await report('top-products'), { items: items.sort((a, b) => b.taxable - a.taxable) });
  });

  test(`the stock's value on ${to} agrees`, async () => {
    const values = books.products.map(({ price, moves }) => {
      const soFar = moves.filter(({ date }) => date <= to);
      const stock = total(soFar, 'qty');
      const cost = soFar.findLast((move) => move.costPrice)?.costPrice ?? 0;
      const valueAt = (unitPrice) => toPlaces(stock.times(unitPrice), 2);
      return { costValue: valueAt(cost), wholesaleValue: valueAt(price) };
    });
    const expected = totals(values, ['costValue', 'wholesaleValue']);
    assertHas(await read(`/reports/stock?asOf=${to}`), expected);
  });
}

test('every ledger runs from zero to the balance worked out', async () => {
  for (const { id, entries } of [...books.customers, ...books.suppliers]) {
    const { items } = await read(`/parties/${id}/ledger?limit=1000`);
    const balance = total(entries, 'amount').toFixed(2);
    assertHas([await read(`/parties/${id}`), items[0]], [{ balance }, { balance }]);
    const running = items.map((_, index) => total(items.slice(index), 'amount').toFixed(2));
    assert.deepEqual(
      items.map((item) => item.balance),
      running,
    );
  }
  await assertBooksAgree(backend.db);
});

test('the Dashboard agrees', async () => {
  const soldToday = having(books.bills, 'date', LAST_DAY).filter((bill) => !bill.cancelled);
  const balances = books.customers.map(({ entries }) => ({ owed: total(entries, 'amount') }));
  const openOrders = { placed: 0, accepted: 0, packed: 0, dispatched: 0 };
  for (const status of books.orders) openOrders[status] += 1;
  assertHas(await read('/dashboard'), {
    todaySales: total(soldToday, 'total').toFixed(2),
    receivables: total(
      balances.filter(({ owed }) => owed.gt(0)),
      'owed',
    ).toFixed(2),
    openOrders,
  });
});
