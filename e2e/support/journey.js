import { after, afterEach } from 'node:test';
import { assertBooksAgree } from '../../server/testing/suite.js';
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
  };
}
