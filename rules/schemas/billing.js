import { z } from 'zod';
import { CONFIRMATIONS } from '../bill-warnings.js';
import { UNITS } from '../quantity.js';
import { invalidInput } from '../refusal.js';
import * as field from './fields.js';
import { newPartySchema, paymentMode } from './parties.js';

export const reason = field.text('Reason', 200);
export const expectedTotal = field.optional(field.amount('The expected total'));

const confirm = field.list('confirm', field.choice('A confirmation', CONFIRMATIONS), { max: 20 });

const payment = field.record({
  mode: paymentMode,
  amount: field.optional(field.amount('Amount paid')),
});

/** What a bill and an order's conversion have in common. */
const settlement = {
  expectedTotal,
  payment: field.optional(payment),
  confirm: field.optional(confirm),
  // Fills the customer's address if it is blank, so that an offline bill can bring it along.
  buyerAddress: field.optional(field.address),
};

export const billLineSchema = field.record({
  productId: field.id('Product'),
  qty: field.quantity('Quantity', 'positive'),
  discountPct: field.orElse(field.percent('Discount'), 0),
  unit: field.optional(field.choice('Unit', UNITS)),
  unitPrice: field.optional(field.price('Price')),
  gstRate: field.optional(field.percent('GST rate')),
});

export const billSchema = field.record({
  id: field.ownId,
  partyId: field.optional(field.id('Customer')),
  date: field.optional(field.date('Date')),
  lines: field.lines(billLineSchema.shape),
  ...settlement,
});

export const conversionSchema = field.record(settlement);

export const cancellationSchema = field.record({
  reason: field.optional(reason),
  keepPayment: field.optional(field.flag('keepPayment')),
});

/** A bill, or an order's conversion, that is handed to the owner. */
export const waitingBillSchema = field.settledBy(
  billSchema.omit({ confirm: true }).extend({
    id: field.id('id'),
    lines: billSchema.shape.lines.optional(),
    orderId: field.optional(field.id('Order')),
    // A customer who exists only on the maker's phone so far.
    newCustomer: field.optional(newPartySchema),
    madeAt: z.iso.datetime('madeAt must be an ISO timestamp in UTC.').optional(),
  }),
  ({ lines, orderId, partyId, newCustomer }) => {
    if (Boolean(lines) === Boolean(orderId)) throw invalidInput('Give either lines or an order.');
    if (newCustomer && !partyId) {
      throw invalidInput("Give the new customer's id as partyId.", 'partyId');
    }
  },
);

export const issueSchema = field.record({
  expectedTotal,
  confirm: settlement.confirm,
  buyerAddress: settlement.buyerAddress,
  dateToday: field.flag('dateToday').optional(),
});

export const declineSchema = field.record({ reason: field.optional(reason) });
