import { requireUnitDecimals, toMilli, UNITS } from '../quantity.js';
import { invalidInput } from '../refusal.js';
import * as field from './fields.js';

export const categorySchema = field.record({ name: field.text('Category name', 40) });

// Text only: as a number, an HSN code would lose its leading zero.
const hsn = field.typedText('HSN code', (typed) => {
  const code = typed.replace(/[\s.]/g, '');
  if (/^\d{4,8}$/.test(code)) return code;
  throw invalidInput('An HSN code has 4 to 8 digits.');
});

const minOrderQty = field.wholeNumber('Minimum order quantity', 1, 10_00_000);
const reorderLevel = field.wholeNumber('Reorder level', 0, 10_00_000);

const product = field.record({
  name: field.text('Product name', 80),
  categoryId: field.optional(field.id('Category')),
  sku: field.optional(field.reference('SKU', 40)),
  barcode: field.optional(field.reference('Barcode', 48)),
  hsn,
  unit: field.choice('Unit', UNITS),
  gstRate: field.percent('GST rate'),
  mrp: field.optional(field.price('MRP')),
  wholesalePrice: field.price('Wholesale price'),
  minOrderQty,
  reorderLevel,
  active: field.flag('active'),
});

export const newProductSchema = field.settledBy(
  product.extend({
    id: field.ownId,
    minOrderQty: field.orElse(minOrderQty, 1),
    reorderLevel: field.orElse(reorderLevel, 0),
    openingStock: field.orElse(field.quantity('Opening stock'), '0'),
    openingCost: field.optional(field.price('Cost price')),
    active: field.orElse(field.flag('active'), true),
  }),
  (fields) => requireUnitDecimals(fields, fields.openingStock, 'openingStock'),
);

export const productChangesSchema = product.partial();

function requireMovementFields({ type, qty, supplierId, costPrice }) {
  if (toMilli(qty) === 0) throw invalidInput('Quantity cannot be 0.', 'qty');
  if (type !== 'adjust' && toMilli(qty) < 0) {
    throw invalidInput('Quantity must be more than 0.', 'qty');
  }
  if (type !== 'purchase') return;
  if (!supplierId) throw invalidInput('Choose the supplier.', 'supplierId');
  if (!costPrice) throw invalidInput('Cost price is required.', 'costPrice');
}

export const stockMovementSchema = field.settledBy(
  field.record({
    id: field.ownId,
    productId: field.id('Product'),
    type: field.choice('Type', ['purchase', 'adjust', 'damage']),
    qty: field.quantity('Quantity', 'any'),
    supplierId: field.optional(field.id('Supplier')),
    costPrice: field.optional(field.price('Cost price')),
  }),
  requireMovementFields,
);
