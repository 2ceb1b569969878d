import * as rules from '@wholesale/rules';
import { ensureUser } from '../auth/sessions.js';
import { createBusiness } from '../business/business.js';
import { createCategory } from '../categories/categories.js';
import { writeBusiness } from '../db/scope.js';
import { findMembership } from '../http/access.js';
import { cancelInvoice } from '../invoices/cancel.js';
import { saveBill } from '../invoices/save-bill.js';
import { createInvite, joinBusiness } from '../members/invites.js';
import { approveMember } from '../members/members.js';
import { placeOrder } from '../orders/place.js';
import { advanceOrder } from '../orders/transitions.js';
import { createParty } from '../parties/parties.js';
import { recordPayment } from '../payments/payments.js';
import { createProduct } from '../products/edit.js';
import { readProduct } from '../products/read.js';
import { recordMovement } from '../stock/movements.js';
import { BUSINESS, GOODS, SAMPLE_CONTACTS } from './grocery.js';
import { seededRandom } from './random.js';
import { SAMPLE_SUPPLIER, sampleCustomer, sampleProduct } from './records.js';

const USUAL_SIZE = { products: 52, customers: 12, bills: 120, days: 30, linesPerBill: [2, 7] };
const MAX_QTY = 12;

async function inTurn(count, make) {
  const made = [];
  for (let index = 0; index < count; index += 1) made.push(await make(index));
  return made;
}

/** Opens the shop, and gives `as(role, action, ...input)`, which acts through the real write path. */
async function openShop(db, clock, contacts) {
  const contextOf = async (role) => {
    const user = { id: await ensureUser(db, contacts[role]) };
    return { db, clock, now: clock(), user };
  };
  const owner = await contextOf('owner');
  const { id: businessId } = await createBusiness(owner, rules.newBusinessSchema.parse(BUSINESS));
  const members = { owner: await findMembership(db, owner.user.id, businessId) };
  const as = (role, action, ...input) =>
    writeBusiness({ db, clock, businessId, member: members[role] }, (scope) =>
      action(scope, ...input),
    );

  async function admit(role, name, partyId) {
    const context = await contextOf(role);
    const { code } = await as('owner', createInvite, { role });
    await as('owner', approveMember, (await joinBusiness(context, { code, name })).id, { partyId });
    members[role] = await findMembership(db, context.user.id, businessId);
  }
  return { businessId, members, as, admit };
}

async function stockShelves({ as }, random, size) {
  const categories = {};
  for (const name of Object.keys(GOODS))
    categories[name] = await as('owner', createCategory, { name });
  const likelySales = Math.ceil((size.bills * size.linesPerBill[1] * MAX_QTY) / size.products);
  return inTurn(size.products, (index) => {
    const { category, ...product } = sampleProduct(
      index,
      random,
      likelySales + random.int(100, 300),
    );
    const fields = { ...product, categoryId: categories[category].id };
    return as('owner', createProduct, rules.newProductSchema.parse(fields));
  });
}

function randomLines(random, products, [fewest, most]) {
  const chosen = new Set(
    Array.from({ length: random.int(fewest, most) }, () => random.pick(products)),
  );
  return [...chosen].map(({ id, unit }) => ({
    productId: id,
    qty: random.int(1, MAX_QTY) + (rules.allowsFractions(unit) && random.chance(40) ? 0.5 : 0),
    discountPct: random.chance(15) ? random.pick([2, 2.5, 5]) : 0,
  }));
}

/** Mostly credit, some of it paid later; now and then a walk-in or a cancellation. */
async function trade({ as }, random, { products, customers }, size) {
  const walkIn = size.linesPerBill[1] < 8 && random.chance(15);
  const bill = rules.billSchema.parse({
    partyId: walkIn ? null : random.pick(customers).id,
    lines: randomLines(random, products, walkIn ? [1, 3] : size.linesPerBill),
    payment: random.chance(35) ? { mode: random.pick(['cash', 'upi']) } : null,
    confirm: ['credit_limit', 'negative_stock'],
  });
  const { id, partyId, payment, total } = await as('owner', saveBill, bill);
  if (random.chance(3)) {
    await as('owner', cancelInvoice, id, { reason: 'Wrong quantity', keepPayment: false });
  } else if (!payment && random.chance(60)) {
    await as('staff', recordPayment, { partyId, invoiceId: id, amount: total, mode: 'bank' });
  }
}

/** Leaves something to see on every screen: a purchase, open orders, and low and empty shelves. */
async function leaveLooseEnds({ as }, random, products) {
  const supplier = await as('owner', createParty, rules.newPartySchema.parse(SAMPLE_SUPPLIER));
  const move = (movement) => as('owner', recordMovement, rules.stockMovementSchema.parse(movement));
  await move({
    productId: products[0].id,
    type: 'purchase',
    qty: 50,
    supplierId: supplier.id,
    costPrice: 450,
  });

  for (const actions of [['accept', 'pack'], ['accept'], []]) {
    const order = rules.orderSchema.parse({ lines: randomLines(random, products, [2, 4]) });
    const { id } = await as('retailer', placeOrder, order);
    for (const action of actions) await as('owner', advanceOrder, id, action, {});
  }
  for (const [index, left] of [0, 6, 14].entries()) {
    const { id, stock } = await as('owner', readProduct, products.at(-1 - index).id);
    await move({ productId: id, type: 'adjust', qty: left - Number(stock) });
  }
}

/**
 * Fills `db` with a grocery wholesaler, its staff and a retailer, and `days` of trade up to `now`.
 * The same seed gives the same business, ids apart. `size` overrides any of `USUAL_SIZE`.
 */
export async function generateSample(db, options = {}) {
  const { seed = 1, now = Date.now(), contacts = SAMPLE_CONTACTS } = options;
  const size = { ...USUAL_SIZE, ...options.size };
  const random = seededRandom(seed);
  const spanMs = size.days * rules.DAY_MS;
  let moment = now - spanMs;

  const shop = await openShop(db, () => moment, contacts);
  const products = await stockShelves(shop, random, size);
  const customers = await inTurn(size.customers, (index) =>
    shop.as('owner', createParty, rules.newPartySchema.parse(sampleCustomer(index))),
  );
  await shop.admit('staff', 'Sample Clerk');
  await shop.admit('retailer', 'Sample Retailer', customers[0].id);

  await inTurn(size.bills, (index) => {
    moment = now - Math.floor((spanMs * (size.bills - 1 - index)) / size.bills);
    return trade(shop, random, { products, customers }, size);
  });
  moment = now;
  await leaveLooseEnds(shop, random, products);
  return { businessId: shop.businessId, members: shop.members, contacts, products, customers };
}
