import { randomUUID } from 'node:crypto';
import { generateSample } from '../../server/sample/generate.js';
import { billOf } from '../../server/testing/shop.js';

export const LONG_PRODUCT =
  'Aashirvaad Select Sharbati Whole Wheat Chakki Fresh Atta, Family Saver Bag 25 kg';
export const LONG_CUSTOMER =
  'Aai Tuljabhavani Mahila Sahakari Grahak Bhandar and Departmental Stores Pvt Ltd';

/** The sample business, with the longest names, large amounts and a decision of each kind waiting. */
export async function setStage(backend) {
  const { contacts } = await generateSample(backend.db);
  const [owner, staff, retailer, applicant] = await Promise.all(
    [...Object.values(contacts), '+919876543210'].map((contact) => backend.signIn(contact)),
  );
  const product = await owner.post('/products', {
    name: LONG_PRODUCT,
    sku: 'ATTA-SHARBATI-25KG',
    hsn: '11010000',
    unit: 'kg',
    gstRate: 5,
    wholesalePrice: '12,345.67',
    openingStock: '99999.125',
  });
  const customer = await owner.post('/parties', {
    kind: 'customer',
    name: LONG_CUSTOMER,
    stateCode: '26',
    address: 'Plot 118, Government Industrial Estate, Phase II\nPiparia, Silvassa 396230',
    creditLimit: '2,00,00,000',
  });
  const largeBill = () => billOf(product, 999.125, { id: randomUUID(), partyId: customer.id });
  await owner.post('/invoices', { ...largeBill(), payment: { mode: 'bank', amount: 500_000 } });
  await staff.post('/waiting-bills', largeBill());
  await retailer.post('/orders', billOf(product, 250, { note: 'Please send it before Saturday.' }));

  const invite = (role) => owner.post('/invites', { role });
  await applicant.post('/join', { code: (await invite('retailer')).code, name: 'Janata Stores' });
  return { contacts, inviteCode: (await invite('staff')).code };
}
