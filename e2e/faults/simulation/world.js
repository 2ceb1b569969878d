import { createVirtualTime } from '../../../app/src/sync/testing/virtualTime.js';
import { seededRandom } from '../../../server/sample/random.js';
import { startTestBackend } from '../../../server/testing/backend.js';
import { openShop } from '../../../server/testing/shop.js';
import { createRegister } from './register.js';
import { watchedServer } from './server.js';

const YEAR_END = Date.parse('2027-04-01T00:00:00+05:30');

const PRODUCTS = [
  { name: 'Atta', gstRate: 0, wholesalePrice: '40.15', openingStock: 500 },
  { name: 'Ghee', gstRate: 5, wholesalePrice: '100.10', openingStock: 60 },
  { name: 'Soap', gstRate: 18, wholesalePrice: '66.39', openingStock: 25 },
];
const CUSTOMERS = [
  { name: 'Ganesh Kirana', creditLimit: '1500' },
  { name: 'Mysuru Stores', stateCode: '29' },
];

async function stockShop(backend) {
  const shop = await openShop(backend);
  const products = [];
  for (const product of PRODUCTS) products.push(await shop.addProduct(product));
  for (const customer of CUSTOMERS) await shop.addCustomer(customer);
  const staff = [await shop.admit('staff'), await shop.admit('staff')];
  return { shop: { ...shop, staff }, products, business: shop.business };
}

/** A shop on its own backend, shortly before the financial year ends, and all that a seed decides. */
export async function createWorld(seed) {
  const random = seededRandom(seed);
  const time = createVirtualTime(YEAR_END - random.int(20_000, 200_000));
  const backend = await startTestBackend({ clock: time.now });
  const trace = [];
  const log = (...words) => trace.push([time.elapsed(), ...words.filter(Boolean)].join(' '));
  const server = watchedServer(backend, log);
  // Percentages. Some runs are mild, so that long chains of events get through too.
  const risks = {
    network: random.pick([5, 25, 50]),
    disk: random.pick([0, 2, 8]),
    kill: random.pick([0, 2, 6]),
  };
  let idCount = 0;

  const world = {
    ...(await stockShop(backend)),
    random,
    time,
    backend,
    server,
    register: createRegister(server),
    trace,
    log,
    seen: new Set(),
    failures: [],
    calm: false,
    goesWrong: (part) => !world.calm && random.chance(risks[part]),
    // Not in rising order, which would hide a queue that is sorted by its keys.
    newId: () => `${random.int(1e7, 1e8 - 1)}-0000-4000-8000-${1e11 + ++idCount}`,

    /** Logs an event that the test wants to have happened in some run. */
    note(event, ...words) {
      world.seen.add(event);
      log(event, ...words);
    },

    /** The sync code would take a failed check in its callback for a fault to retry after. */
    reporting:
      (work) =>
      async (...args) => {
        try {
          await work(...args);
        } catch (error) {
          log('FAILED', error.message);
          world.failures.push(error);
        }
      },
    spawn: (work) => void world.reporting(work)(),
  };
  return world;
}
