import { createTransport } from '../../../app/src/services/transport.js';
import { faultyFetch } from './network.js';
import { tolerate } from './phone.js';

/** The owner's work apart from billing. Its writes cross the same bad network, and are not retried. */
export function officeActions(world) {
  const { random, register, server, shop } = world;
  const { token } = shop.owner;
  const fetch = faultyFetch(world, { name: 'office' });
  const transport = createTransport({ baseUrl: '', fetch, clock: { correct() {} } });

  function send(action, method, path, body) {
    world.note(action);
    world.spawn(() => transport({ method, path, body, token, timeoutMs: 0 }).catch(tolerate));
  }

  async function oneOf(path) {
    const { items } = await server.call('GET', path, token);
    return items.length > 0 && random.pick(items);
  }
  const productPath = () => `/products/${random.pick(world.products).id}`;

  return {
    changePrice: () =>
      send('price change', 'PATCH', productPath(), {
        wholesalePrice: random.pick(['40.15', '100.10', '66.39']),
      }),

    changeRate: () =>
      send('rate change', 'PATCH', productPath(), { gstRate: random.pick([0, 5, 18]) }),

    restock: () =>
      send('restock', 'POST', '/stock-movements', {
        id: world.newId(),
        productId: random.pick(world.products).id,
        type: 'adjust',
        qty: 25,
      }),

    async cancel() {
      const invoice = await oneOf('/invoices?limit=5');
      if (!invoice) return;
      const keepPayment = random.chance(50);
      send('cancellation', 'POST', `/invoices/${invoice.id}/cancel`, { keepPayment });
    },

    async decide() {
      const waiting = await oneOf('/waiting-bills?status=waiting');
      if (!waiting) return;
      const path = `/waiting-bills/${waiting.id}`;
      if (random.chance(25)) return send('decision', 'POST', `${path}/decline`, {});
      const choices = random.pick([{}, {}, { dateToday: true }]);
      register.ownerChose(waiting.id, choices);
      const confirm = ['negative_stock', 'credit_limit', 'old_date', 'old_rate'];
      send('decision', 'POST', `${path}/issue`, { ...choices, confirm });
    },

    removeMember: () => send('removal', 'DELETE', `/members/${shop.staff[1].member.id}`),
  };
}
