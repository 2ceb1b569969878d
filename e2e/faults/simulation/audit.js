import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { sumOf } from '@wholesale/rules';
import { idIsTaken } from '../../../app/src/sync/pendingOp.js';
import { withPending } from '../../../app/src/sync/withPending.js';
import { assertBooksAgree } from '../../../server/testing/suite.js';

const byId = (records) => new Map(records.map((record) => [record.id, record]));

/** What a bill, a draft and an invoice must agree on, less what the owner chose to change. */
function contentOf(document, { dateToday }) {
  const { partyId, date, lines, payment } = document;
  const total = document.total ?? document.expectedTotal;
  const paid = payment ?? (partyId ? null : { mode: 'cash' });
  return {
    partyId: partyId ?? null,
    date: dateToday || date,
    goods: lines.map(({ productId, qty, discountPct }) => [productId, qty, discountPct]),
    prices: [total, lines.map(({ unitPrice, gstRate }) => [unitPrice, gstRate])],
    payment: paid && [paid.mode, paid.amount ?? total],
  };
}

function auditBill(world, bill, { invoices, decisions }) {
  const { id, phone, isOwed } = bill;
  const invoice = invoices.get(id);
  const decision = decisions.get(id);
  const draft = phone.app.session.ops.find((op) => op.id === id && !op.landed);
  assert.equal(decision?.status === 'issued', Boolean(decision && invoice), `${id} is half issued`);

  const places = [invoice ?? decision, draft].filter(Boolean);
  assert.ok(places.length > 0 || !isOwed, `${id} was saved and is lost`);
  assert.ok(places.length < 2, `${id} is still a draft, though the backend holds it`);
  if (places.length === 0) return;

  const versions = isOwed ? bill.promised : bill.tapped;
  const document = invoice ?? draft?.payload;
  const isSaved = (version) =>
    document
      ? isDeepStrictEqual(contentOf(version, bill), contentOf(document, bill))
      : version.expectedTotal === decision.total && version.lines.length === decision.lineCount;
  assert.ok(versions.some(isSaved), `${id} is not the bill that was saved`);

  if (invoice) world.note(`invoice ${invoice.status}`);
  if (decision) world.note(`decision ${decision.status}`);
  if (draft) world.note(`draft ${draft.refusal.code}`);
}

function auditNumbers(world, invoices) {
  const counters = { '26-27': 0, '27-28': 0, '25-26': 0 };
  for (const { number, date } of invoices.toSorted((a, b) => a.version - b.version)) {
    const year = date >= '2027-04-01' ? '27-28' : date >= '2026-04-01' ? '26-27' : '25-26';
    if (year === '26-27' && counters['27-28'] > 0) world.note('March bill numbered in April');
    counters[year] += 1;
    assert.equal(number, `BB/${year}/${String(counters[year]).padStart(4, '0')}`);
  }
}

/** A refused bill loses its place, and so does one whose new customer was refused. */
function auditOrder({ register, server }, phone, { invoices, decisions }) {
  const keptPlace = ({ id, tapped }) =>
    invoices.has(id) &&
    !decisions.has(id) &&
    !register.wasSentAgain(id) &&
    !(tapped[0].partyId && server.refusedIds.has(tapped[0].partyId));
  const issueOrder = [...register.bills.values()]
    .filter((bill) => bill.phone === phone && keptPlace(bill))
    .map(({ id }) => invoices.get(id).version);
  const rising = issueOrder.toSorted((a, b) => a - b);
  assert.deepEqual(issueOrder, rising, `The bills of ${phone.name} went out of order`);
}

function auditPhone(world, phone, { products, parties, members }) {
  const { ops, cache } = phone.app.session;
  const stuck = ops.filter((op) => !op.landed && !op.refusal).map((op) => op.id);
  assert.deepEqual(stuck, [], `${phone.name} has stopped sending`);

  if (members.find(({ contact }) => contact === phone.contact).status === 'removed') {
    // This phone no longer shows the business, so a draft from before the removal would be hidden.
    const hidden = ops.filter(
      ({ kind, refusal }) =>
        kind !== 'customer' && refusal && refusal.code !== 'not_allowed' && !idIsTaken(refusal),
    );
    assert.deepEqual(hidden, [], `${phone.name} was removed, and kept bills from the owner`);
    if (ops.some(({ landed }) => landed?.status === 'waiting')) world.note('handed over');
    return;
  }
  const shown = withPending(cache.books, ops);
  assert.deepEqual(byId(shown.products), byId(products), `${phone.name} shows other stock`);
  const accepted = shown.parties.filter((party) => !party.refusal);
  assert.deepEqual(byId(accepted), byId(parties), `${phone.name} shows other balances`);
}

/** The ledger is checked against the invoices, which `checkDatabase` does not do. */
function auditBalances({ invoices, parties }) {
  const paise = (amount = 0) => Math.round(amount * 100);
  const owedBy = ({ status, total, payment, cancellation }) => {
    if (status === 'active') return paise(total) - paise(payment?.amount);
    return cancellation.keptPayment ? -paise(payment.amount) : 0;
  };
  for (const { id, name, balance } of parties) {
    const own = [...invoices.values()].filter(({ partyId }) => partyId === id);
    assert.equal(paise(balance), sumOf(own, owedBy), `${name} is charged wrongly`);
  }
}

export async function auditRun(world, phones) {
  const { server, shop, register } = world;
  const all = async (path) => (await server.call('GET', path, shop.owner.token)).items;
  const invoiceList = await all('/invoices');
  const found = {
    invoices: byId(invoiceList),
    decisions: byId(await all('/waiting-bills')),
    products: await all('/products'),
    parties: await all('/parties'),
    members: await all('/members'),
  };

  for (const { id, number } of invoiceList) {
    assert.ok(register.bills.get(id)?.tapped.length > 0, `Nobody saved ${number}, ${id}`);
  }
  for (const phone of phones) auditPhone(world, phone, found);
  for (const bill of register.bills.values()) auditBill(world, bill, found);
  for (const phone of phones) auditOrder(world, phone, found);
  auditNumbers(world, invoiceList);
  auditBalances(found);
  await assertBooksAgree(world.backend.db);
}
