import { MAX_LINES } from '../limits.js';
import { expectedTotal, reason } from './billing.js';
import * as field from './fields.js';

const productId = field.id('Product');

export const orderLineSchema = field.record({
  productId,
  qty: field.quantity('Quantity', 'positive'),
});

export const orderSchema = field.record({
  id: field.ownId,
  lines: field.lines(orderLineSchema.shape),
  note: field.optional(field.paragraph('Note', 300, 6)),
  expectedTotal,
});

const acceptedLine = field.record({ productId, qty: field.quantity('Quantity') });

export const acceptanceSchema = field.record({
  lines: field.optional(field.list('Lines', acceptedLine, { max: MAX_LINES })),
});

export const rejectionSchema = field.record({ reason });
