// Who may call each route, and a request that works. It takes nothing from the rules'
// permissions, so that it can check them.
import { randomUUID } from 'node:crypto';
import { billOf, freshContact, openShop, openStockedShop } from './shop.js';

const OWNER = ['owner'];
const WHOLESALER = ['owner', 'staff'];
const RETAILERS = ['retailer', 'otherRetailer'];
const MEMBERS = [...WHOLESALER, ...RETAILERS];
const MEMBERS_BUT_OTHER_RETAILER = [...WHOLESALER, 'retailer'];
const SIGNED_IN = [...MEMBERS, 'pending', 'removed', 'outsider'];
export const CALLERS = [...SIGNED_IN, 'nobody'];

/** A shop with each kind of caller, and makers of fresh records for requests to act on. */
export async function openWorld(backend) {
  const shop = await openStockedShop(backend, { product: { openingStock: 10_000 } });
  const { owner, product, customer, admit } = shop;
  const people = {
    owner,
    staff: await admit('staff'),
    retailer: await admit('retailer', { partyId: customer.id }),
    otherRetailer: await admit('retailer'),
    pending: await shop.applicant('staff'),
    removed: await admit('staff'),
  };
  await owner.delete(`/members/${people.removed.member.id}`);
  const supplier = await shop.addSupplier();
  const bill = () => billOf(product, 1, { id: randomUUID(), partyId: customer.id });

  return {
    ...shop,
    backend,
    people,
    bill,
    payment: { partyId: customer.id, amount: 1, mode: 'cash' },
    purchase: {
      productId: product.id,
      type: 'purchase',
      qty: 1,
      supplierId: supplier.id,
      costPrice: 1,
    },
    category: () => owner.post('/categories', { name: randomUUID() }),
    invoice: () => owner.post('/invoices', bill()),
    waitingBill: (maker = 'staff') => people[maker].post('/waiting-bills', bill()),
    member: async () => (await shop.applicant('retailer')).member,
    inviteElsewhere: async () =>
      (await openShop(backend, { name: 'Elsewhere' })).owner.post('/invites', { role: 'staff' }),
    async order(...actions) {
      const order = await people.retailer.post('/orders', billOf(product, 1));
      for (const action of actions) await owner.post(`/orders/${order.id}/${action}`);
      return order;
    },
  };
}

const on = (find, body) => async (world, caller) => ({ params: await find(world, caller), body });
const sending = (make) => async (world) => ({ body: await make(world) });
const onOrder = (actions, body) => on((world) => world.order(...actions), body);
const onProduct = (body) => on((world) => world.product, body);
const onCustomer = on((world) => world.customer);

async function signInCode({ backend }) {
  const contact = freshContact('user');
  await backend.anonymous.post('/auth/request-code', { contact });
  return { contact, code: backend.codes.get(contact) };
}

const NEW_BUSINESS = { name: 'Second', stateCode: '27', address: 'Pune', invoicePrefix: 'S' };
const NEW_PRODUCT = { name: 'Poha', hsn: '1904', unit: 'kg', gstRate: 5, wholesalePrice: 48 };

/** Each is `[callers allowed, request]`. `request(world, caller)` gives `{ params?, body? }`. */
export const ROUTE_TABLE = {
  'GET /health': [CALLERS],
  'GET /openapi.json': [CALLERS],
  'GET /auth/methods': [CALLERS],
  'POST /auth/request-code': [CALLERS, sending(() => ({ contact: freshContact('user') }))],
  'POST /auth/verify': [CALLERS, sending(signInCode)],
  'POST /auth/sign-out': [SIGNED_IN],
  'GET /account': [SIGNED_IN],
  'POST /account/deletion': [SIGNED_IN],
  'DELETE /account/deletion': [SIGNED_IN],
  'POST /devices': [SIGNED_IN, sending(() => ({ pushToken: 'token', platform: 'ios' }))],
  'POST /businesses': [SIGNED_IN, sending(() => NEW_BUSINESS)],
  'GET /business': [MEMBERS],
  'PATCH /business': [OWNER, sending(() => ({ terms: 'Cash only' }))],

  'GET /invites': [OWNER],
  'POST /invites': [OWNER, sending(() => ({ role: 'staff' }))],
  'GET /invites/:code': [SIGNED_IN, on((w) => w.inviteElsewhere())],
  'POST /join': [
    SIGNED_IN,
    sending(async (w) => ({ ...(await w.inviteElsewhere()), name: 'Asha' })),
  ],
  'GET /members': [OWNER],
  'POST /members/:id/approve': [OWNER, on((w) => w.member())],
  'PATCH /members/:id': [OWNER, on((w) => w.member(), { role: 'staff' })],
  'DELETE /members/:id': [OWNER, on((w) => w.member())],

  'GET /categories': [MEMBERS],
  'POST /categories': [OWNER, sending(() => ({ name: randomUUID() }))],
  'PATCH /categories/:id': [OWNER, on((w) => w.category(), { name: 'Oils' })],
  'DELETE /categories/:id': [OWNER, on((w) => w.category())],
  'GET /products': [MEMBERS],
  'GET /products/:id': [MEMBERS, onProduct()],
  'POST /products': [OWNER, sending((w) => ({ ...NEW_PRODUCT, categoryId: w.product.categoryId }))],
  'PATCH /products/:id': [OWNER, on((w) => w.addProduct(), { mrp: 120 })],
  'DELETE /products/:id': [OWNER, on((w) => w.addProduct())],
  'GET /products/:id/movements': [WHOLESALER, onProduct()],
  'POST /stock-movements': [
    WHOLESALER,
    sending((w) => ({ productId: w.product.id, type: 'adjust', qty: 1 })),
  ],
  'POST /stock-movements/:id/reverse': [
    OWNER,
    on((w) => w.owner.post('/stock-movements', w.purchase)),
  ],

  'GET /parties': [WHOLESALER],
  'GET /parties/:id': [MEMBERS_BUT_OTHER_RETAILER, onCustomer],
  'GET /parties/:id/ledger': [MEMBERS_BUT_OTHER_RETAILER, onCustomer],
  'POST /parties': [WHOLESALER, sending(() => ({ kind: 'customer', name: 'Om', stateCode: '27' }))],
  'PATCH /parties/:id': [WHOLESALER, on((w) => w.addCustomer(), { address: 'Pune' })],
  'POST /payments': [WHOLESALER, sending((w) => w.payment)],
  'POST /payments/:id/reverse': [OWNER, on((w) => w.owner.post('/payments', w.payment))],

  'GET /invoices': [MEMBERS],
  'GET /invoices/:id': [MEMBERS_BUT_OTHER_RETAILER, on((w) => w.invoice())],
  'POST /invoices': [WHOLESALER, sending((w) => w.bill())],
  'POST /invoices/:id/cancel': [OWNER, on((w) => w.invoice())],
  'GET /waiting-bills': [WHOLESALER],
  'GET /waiting-bills/:id': [WHOLESALER, on((w) => w.waitingBill())],
  'POST /waiting-bills': [WHOLESALER, sending((w) => w.bill())],
  'POST /discarded-bills': [OWNER, sending((w) => w.bill())],
  'POST /waiting-bills/:id/issue': [OWNER, on((w) => w.waitingBill())],
  'POST /waiting-bills/:id/decline': [OWNER, on((w) => w.waitingBill())],
  'POST /waiting-bills/:id/withdraw': [
    WHOLESALER,
    on((w, caller) => w.waitingBill(caller === 'owner' ? 'owner' : 'staff')),
  ],

  'GET /orders': [MEMBERS],
  'GET /orders/:id': [MEMBERS_BUT_OTHER_RETAILER, onOrder([])],
  'POST /orders': [RETAILERS, sending((w) => billOf(w.product, 1))],
  'POST /orders/:id/accept': [OWNER, onOrder([])],
  'POST /orders/:id/reject': [OWNER, onOrder([], { reason: 'Closed' })],
  'POST /orders/:id/cancel': [['retailer'], onOrder([])],
  'POST /orders/:id/pack': [WHOLESALER, onOrder(['accept'])],
  'POST /orders/:id/dispatch': [WHOLESALER, onOrder(['accept', 'pack'])],
  'POST /orders/:id/deliver': [WHOLESALER, onOrder(['accept', 'pack', 'dispatch'])],
  'POST /orders/:id/invoice': [WHOLESALER, onOrder(['accept'])],

  'GET /dashboard': [WHOLESALER],
  'GET /alerts': [MEMBERS],
  'GET /reports/sales': [OWNER],
  'GET /reports/gst': [OWNER],
  'GET /reports/top-products': [OWNER],
  'GET /reports/stock': [OWNER],
  'GET /reports/sales-register.csv': [OWNER],
  'GET /reports/balances.csv': [OWNER],
};

export const routeName = ({ method, url }) => `${method} ${url}`;

export const exampleRequest = async (name, world, caller) =>
  (await ROUTE_TABLE[name][1]?.(world, caller)) ?? {};

/** Sends `{ params?, query?, body? }` to the named route. */
export function sendTo(client, name, { params, query, body }) {
  const [method, url] = name.split(' ');
  const path = url.replace(/:(\w+)/, (_, key) => encodeURIComponent(params[key]));
  return client.send(method, query ? `${path}?${new URLSearchParams(query)}` : path, body);
}
