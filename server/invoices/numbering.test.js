import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { checkDatabase } from '../maintenance/check.js';
import { billOf, openShop, openStockedShop } from '../testing/shop.js';
import {
  assertBooksAgree,
  assertHas,
  assertRefused,
  atOnce,
  backendForFile,
} from '../testing/suite.js';

const backend = await backendForFile();

const numbersUpTo = (last) =>
  Array.from({ length: last }, (_, index) => `BB/26-27/${String(index + 1).padStart(4, '0')}`);

async function openCounter(business) {
  const shop = await openStockedShop(backend, { business, product: { openingStock: 5000 } });
  const save = (fields) => shop.owner.post('/invoices', billOf(shop.product, 1, fields));
  return { ...shop, save, nextNumber: async (fields) => (await save(fields)).number };
}

test('50 saves at once get exactly 0001 to 0050', async () => {
  const { nextNumber } = await openCounter();
  assert.deepEqual((await atOnce(50, () => nextNumber())).sort(), numbersUpTo(50));
});

test('1,000 bills from 20 clients, among refused and repeated ones, get 1 to 1,000', async () => {
  const { owner, product, customer, admit, stockOf, balanceOf } = await openCounter();
  const numbers = await atOnce(20, async (clerk) => {
    const staff = await admit('staff');
    const issued = [];
    for (let turn = clerk; turn < clerk + 50; turn += 1) {
      const bill = billOf(product, 1, { id: randomUUID(), partyId: customer.id });
      if (turn % 5 === 0) {
        const tooMany = staff.post('/invoices', { ...bill, ...billOf(product, 9000) });
        await assertRefused(tooMany, '422 buyer_details_required', /₹50,000/);
      }
      const [first, repeat = first] = await atOnce(turn % 7 === 0 ? 2 : 1, () =>
        staff.post('/invoices', bill),
      );
      assert.deepEqual(repeat, first);
      issued.push(first.number);
    }
    return issued;
  });

  assert.deepEqual(numbers.flat().sort(), numbersUpTo(1000));
  const stored = (await owner.all('/invoices')).map((invoice) => invoice.number);
  assert.deepEqual(stored.reverse(), numbersUpTo(1000));
  assert.deepEqual([await stockOf(product), await balanceOf(customer)], ['4000', '118000.00']);
  await assertBooksAgree(backend.db);
});

test('the year turns at midnight in India, and a March bill keeps its own series', async () => {
  backend.setTime('2027-03-31T18:29:59.999Z');
  const { save, nextNumber } = await openCounter();
  assertHas(await save(), { date: '2027-03-31', number: 'BB/26-27/0001' });
  backend.advance(1);
  assertHas(await save(), { date: '2027-04-01', number: 'BB/27-28/0001' });

  backend.setTime('2027-04-02T06:00:00Z');
  assert.equal(await nextNumber({ date: '2027-03-31' }), 'BB/26-27/0002');
  assert.equal(await nextNumber(), 'BB/27-28/0002');
});

test('changing the prefix keeps the sequence', async () => {
  const { owner, nextNumber } = await openCounter();
  await nextNumber();
  await owner.patch('/business', { invoicePrefix: 'x9', nextInvoiceNo: 2 });
  assert.equal(await nextNumber(), 'X9/26-27/0002');
});

test('a number has at most 16 characters, and one refused for that is not lost', async () => {
  for (const invoicePrefix of ['ABCDE', '0A', 'A/B']) {
    const opening = openShop(backend, { invoicePrefix });
    await assertRefused(opening, '422 invalid_input', /1 to 4 letters or digits/);
  }
  const { owner, nextNumber } = await openCounter({ invoicePrefix: 'ABCD', nextInvoiceNo: 99_999 });
  assert.equal(await nextNumber(), 'ABCD/26-27/99999');
  await assertRefused(nextNumber(), '422 number_too_long', /Shorten the invoice prefix/);
  await owner.patch('/business', { invoicePrefix: 'ABC' });
  assert.equal(await nextNumber(), 'ABC/26-27/100000');
});

test('the next number can be raised while no invoice stands, and each jump is kept', async () => {
  const { owner, business, save, nextNumber } = await openCounter({ nextInvoiceNo: 40 });
  const setNext = (nextInvoiceNo) => owner.patch('/business', { nextInvoiceNo });
  await assertRefused(setNext(39), '422 invalid_input', /is 40, and can only go up/);
  const trial = await save();
  await assertRefused(setNext(500), '409 conflict', /once bills are issued/);

  await owner.post(`/invoices/${trial.id}/cancel`);
  await setNext(500);
  assert.deepEqual([trial.number, await nextNumber()], ['BB/26-27/0040', 'BB/26-27/0500']);
  const audit = (await checkDatabase(backend.db)).find(({ id }) => id === business.id);
  assert.deepEqual(audit.faults, []);
  assert.match(audit.jumps.sort().join(), /from 1 to 40.*from 41 to 500/);
});
