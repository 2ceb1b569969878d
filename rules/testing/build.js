// Builders with defaults, so that a test states only what differs.
import { draftInvoice } from '../draft-invoice.js';
import { DEFAULT_GST_RATES } from '../tax.js';

const BUSINESS = {
  name: 'Balaji Brothers',
  address: '14 Market Yard, Gultekdi\nPune 411037',
  gstin: '27ABCDE1234F1Z0',
  stateCode: '27',
  chargesGst: true,
  gstRates: DEFAULT_GST_RATES,
};

const CUSTOMER = {
  id: 'customer',
  name: 'Sharma Kirana Store',
  address: 'Shop 3, Laxmi Road\nPune 411030',
  gstin: null,
  stateCode: '27',
  balance: '0.00',
  creditLimit: null,
};

const PRODUCT = {
  name: 'Basmati Rice 5kg',
  hsn: '1006',
  unit: 'pcs',
  wholesalePrice: '100.00',
  gstRate: 18,
  stock: '1000',
  minOrderQty: 1,
};

/**
 * A sale as `checkBill` takes it: by default, 2 × ₹100 at 18% on credit, within Maharashtra.
 *
 * An item holds a product's fields, its line's `qty` and `discountPct`, and under `sent` whatever
 * else the phone sent for the line. `party: null` is a walk-in.
 */
export function aSale({ items = [{}], business, party, bill, ...rest } = {}) {
  const lines = items.map(({ qty = '2', discountPct = 0, sent }, index) => ({
    productId: `product-${index}`,
    qty,
    discountPct,
    ...sent,
  }));
  const products = items.map((item, index) => ({ ...PRODUCT, ...item, id: `product-${index}` }));
  return {
    bill: { id: 'bill', lines, ...bill },
    business: { ...BUSINESS, ...business },
    party: party === null ? null : { ...CUSTOMER, ...party },
    products: new Map(products.map((product) => [product.id, product])),
    today: '2027-01-09',
    role: 'owner',
    ...rest,
  };
}

/** The issued invoice of `aSale(sale)`, with any `saved` fields laid over it. */
export const anInvoice = ({ saved, ...sale } = {}) => ({
  ...draftInvoice(aSale(sale)),
  number: 'BB/26-27/0042',
  status: 'active',
  cancellation: null,
  ...saved,
});

export const PENDING = { status: 'pending', number: null };

export const cancelled = (cancellation) => ({
  status: 'cancelled',
  cancellation: {
    at: '2027-01-10T08:35:00.000Z',
    reason: null,
    keptPayment: false,
    ...cancellation,
  },
});
