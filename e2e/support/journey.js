import { after, afterEach } from 'node:test';
import { openStockedShop } from '../../server/testing/shop.js';
import { assertBooksAgree } from '../../server/testing/suite.js';
import { BARCODE } from './steps.js';
import { startWorld } from './world.js';

/** One world for a test file. After each test its phones are closed and the books are audited. */
export async function worldForFile() {
  const world = await startWorld();
  const phones = [];
  afterEach(async () => {
    await Promise.all(phones.splice(0).map((phone) => phone.close()));
    await assertBooksAgree(world.backend.db);
  });
  after(() => world.stop());
  return {
    ...world,
    async phone(...options) {
      const phone = await world.phone(...options);
      phones.push(phone);
      return phone;
    },
    /** Staff of a new shop that sells rice, with a barcode, and the named `goods`. */
    async clerkAtCounter({ goods = [], ...options } = {}) {
      const shop = await openStockedShop(world.backend, { product: { barcode: BARCODE } });
      for (const name of goods) await shop.addProduct({ name });
      const staff = await shop.admit('staff');
      const invoices = () => shop.owner.all('/invoices');
      return { shop, invoices, phone: await this.phone(staff.contact, options) };
    },
  };
}
