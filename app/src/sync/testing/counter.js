import { randomUUID } from 'node:crypto';
import { draftInvoice } from '@wholesale/rules';
import { openStockedShop } from '../../../../server/testing/shop.js';
import { createClock } from '../../services/clock.js';
import { createTransport } from '../../services/transport.js';
import { refreshBooks } from '../books.js';
import { createOutbox } from '../outbox.js';
import { submit } from '../submit.js';
import { withPending } from '../withPending.js';
import { memoryStorage } from './memoryStorage.js';
import { createVirtualTime } from './virtualTime.js';

const noNetwork = () => Promise.reject(new TypeError('Network request failed'));

/** What a phone's `network` can be: a function of the call that would reach the backend. */
export const networks = {
  working: (send) => send(),
  offline: noNetwork,
  losingReplies: (send) => send().then(noNetwork),
};

/** The sync code on a phone of `user`, whose timers run only in `time.advance`. */
function openPhone(backend, businessId, user, storage) {
  const phone = { storage, network: networks.working, sent: [], changes: [] };
  const time = createVirtualTime();
  const clock = createClock({ storage, phoneNow: backend.clock });
  const transport = createTransport({
    baseUrl: backend.url,
    clock,
    fetch(url, options) {
      const path = url.slice(backend.url.length);
      phone.sent.push(`${options.method} ${path}`);
      return phone.network(() => fetch(url, options), path);
    },
  });
  const request = (options) => transport({ businessId, ...options, token: user.token });
  const outbox = createOutbox({
    storage,
    request,
    clock,
    userId: user.contact,
    timers: time,
    onChange: (queue) => phone.changes.push(queue),
  });
  const source = { outbox, get: (path) => request({ path }), businessId, withParties: true };

  return Object.assign(phone, {
    time,
    outbox,
    save: (entry, form) => submit(outbox, entry, { waitMs: 4000, isOnForm: () => false, ...form }),
    refresh: (before) => refreshBooks(source, before),
    /** The stock of the shop's product and the balance of its customer. */
    shown(books) {
      const { products, parties } = withPending(books, outbox.list());
      return [products[0].stock, parties.at(-1).balance];
    },
    /** Each operation's outcome: a landed status, a refusal's code or "pending". */
    states: () => outbox.list().map((op) => op.landed?.status ?? op.refusal?.code ?? 'pending'),
  });
}

/** A shop with 10 of one product at ₹118 with tax, one customer, and builders for its phones. */
export async function openCounter(backend) {
  const shop = await openStockedShop(backend);
  const { business, product, customer, owner } = shop;
  const businessId = business.id;

  function bill(qty, { party = customer, kind = 'bill', ...fields } = {}) {
    const lines = [{ productId: product.id, qty: String(qty) }];
    const payload = { id: randomUUID(), partyId: party.id, lines, ...fields };
    const products = new Map([[product.id, product]]);
    const draft = draftInvoice({ bill: payload, business, party, products });
    return { businessId, kind, payload, draft };
  }

  function newCustomer(fields) {
    const payload = { id: randomUUID(), kind: 'customer', name: 'Anand Stores', stateCode: '27' };
    return { businessId, kind: 'customer', payload: { ...payload, ...fields } };
  }

  return {
    ...shop,
    bill,
    newCustomer,
    phoneOf: (user = owner, storage = memoryStorage()) =>
      openPhone(backend, businessId, user, storage),
    /** The invoices' numbers, by the bill's id. */
    numbers: async () =>
      Object.fromEntries((await owner.all('/invoices')).map(({ id, number }) => [id, number])),
  };
}
