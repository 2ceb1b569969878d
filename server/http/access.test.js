import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { readSettings } from '../settings.js';
import { dumpDatabase } from '../testing/database.js';
import {
  CALLERS,
  exampleRequest,
  openWorld,
  ROUTE_TABLE,
  routeName,
  sendTo,
} from '../testing/route-table.js';
import { billOf, openStockedShop } from '../testing/shop.js';
import { assertHas, outcome, backendForFile } from '../testing/suite.js';
import { buildApp } from './app.js';
import { routes } from './routes.js';

const backend = await backendForFile();

let world;
let rival;
let rivalRetailer;
beforeEach(async () => {
  world = await openWorld(backend);
  await world.order('accept', 'invoice');
  await world.waitingBill();
  rival = await openStockedShop(backend, {
    business: { name: 'Rival' },
    product: { name: 'Sugar' },
    customer: { name: 'Rival customer' },
  });
  rivalRetailer = await rival.admit('retailer');
});

const ourRows = () => dumpDatabase(backend.db, world.business.id);
const idsIn = (value) => JSON.stringify(value ?? '').match(/[0-9a-f]{8}-[0-9a-f-]{27}/g) ?? [];

/** A new session each time, as some routes end theirs. */
function clientOf(caller) {
  if (caller === 'nobody') return backend.anonymous;
  const { contact } = caller === 'outsider' ? rival.owner : world.people[caller];
  return backend.signIn(contact, world.business.id);
}

function refusalFor(caller, name) {
  if (caller === 'nobody') return '401 not_signed_in';
  // Removed staff may hand over bills, but only those made before the removal.
  if (caller === 'removed' && name === 'POST /waiting-bills') return '403 not_allowed';
  if (['pending', 'removed', 'outsider'].includes(caller)) return '403 no_membership';
  const isAnothers = caller === 'otherRetailer' && ROUTE_TABLE[name][0].includes('retailer');
  return isAnothers ? '404 not_found' : '403 not_allowed';
}

/** The same request inside the rival's own business, with our ids in it. */
async function assertRivalGetsNothing(name, request, rows) {
  const client = ROUTE_TABLE[name][0].includes('owner') ? rival.owner : rivalRetailer;
  const reply = await sendTo(client, name, request);
  const ours = new Set(idsIn(rows));
  const isStoredUnread = ['POST /waiting-bills', 'POST /discarded-bills'].includes(name);
  const namesOurs = !isStoredUnread && idsIn(request).some((id) => ours.has(id));
  assert.equal(outcome(reply), namesOurs ? '404 not_found' : '200');
  const learned = idsIn(reply.body).filter((id) => ours.has(id) && !idsIn(request).includes(id));
  assert.deepEqual(learned, []);
  assert.doesNotMatch(JSON.stringify(reply.body), /Bharat|Basmati|Ganesh|Deccan/);
}

test('every route is in the table', () => {
  assert.deepEqual(routes.map(routeName).sort(), Object.keys(ROUTE_TABLE).sort());
});

for (const [name, [allowed]] of Object.entries(ROUTE_TABLE)) {
  test(`${name} is for ${allowed.join(', ')}`, async () => {
    const request = await exampleRequest(name, world);
    const before = await ourRows();
    for (const caller of CALLERS.filter((each) => !allowed.includes(each))) {
      const reply = await sendTo(await clientOf(caller), name, request);
      assert.deepEqual([caller, outcome(reply)], [caller, refusalFor(caller, name)]);
    }
    if (!allowed.includes('outsider')) await assertRivalGetsNothing(name, request, before);
    assert.deepEqual(await ourRows(), before);

    for (const caller of allowed) {
      const own = await exampleRequest(name, world, caller);
      assert.deepEqual(
        [caller, outcome(await sendTo(await clientOf(caller), name, own))],
        [caller, '200'],
      );
    }
  });
}

test("one id of another business, among a request's own, gets nothing", async () => {
  const { owner, product, customer } = rival;
  const { member } = await rival.applicant('retailer');
  const partyId = world.customer.id;
  const [invoice, order] = [await world.invoice(), await world.order('accept')];
  const before = await ourRows();

  for (const [method, path, body] of [
    ['POST', '/invoices', billOf(product, 1, { partyId })],
    ['POST', '/invoices', billOf(world.product, 1, { partyId: customer.id })],
    ['POST', '/payments', { ...world.payment, partyId: customer.id, invoiceId: invoice.id }],
    ['POST', '/stock-movements', { ...world.purchase, productId: product.id }],
    ['POST', '/waiting-bills', { id: invoice.id, orderId: order.id }],
    ['POST', `/members/${member.id}/approve`, { partyId }],
    ['PATCH', `/products/${product.id}`, { categoryId: world.product.categoryId }],
  ]) {
    assert.deepEqual(
      [path, outcome(await owner.send(method, path, body))],
      [path, '404 not_found'],
    );
  }
  const { id } = await owner.post('/waiting-bills', { ...world.bill(), id: invoice.id });
  const waiting = await owner.get(`/waiting-bills/${id}`);
  assertHas(waiting, { status: 'waiting', customerName: null, invoiceNumber: null, draft: null });
  assert.equal(outcome(await owner.send('POST', `/waiting-bills/${id}/issue`)), '404 not_found');
  assert.deepEqual(await owner.all(`/invoices?partyId=${partyId}`), []);
  assert.deepEqual(await ourRows(), before);
});

test("a retailer's lists hold only their own orders and invoices", async () => {
  const retailer = await clientOf('otherRetailer');
  for (const path of ['/orders', '/invoices']) {
    assert.equal((await world.people.retailer.all(path)).length, 1);
    assert.deepEqual(await retailer.all(path), []);
  }
});

test('a route that declares no access, or an unknown one, fails at start-up', async (t) => {
  const app = await buildApp({ ...backend, settings: readSettings({}) });
  t.after(() => app.close());
  for (const config of [undefined, { access: 'friends' }]) {
    assert.throws(() => app.get('/open', { config }, () => ({})), /GET \/open does not declare/);
  }
});
