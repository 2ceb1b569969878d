import { readPhone } from '../contact.js';
import { PAYMENT_MODES } from '../draft-invoice.js';
import { settleState } from '../gstin.js';
import * as field from './fields.js';

export const partyKind = field.choice('Kind', ['customer', 'supplier']);
export const paymentMode = field.choice('Payment mode', PAYMENT_MODES);

const party = field.record({
  name: field.text('Name', 80),
  gstin: field.optional(field.gstin),
  stateCode: field.optional(field.stateCode),
  phone: field.optional(field.typedNumber('Phone', readPhone)),
  address: field.optional(field.address),
  creditLimit: field.optional(field.amount('Credit limit')),
  openingBalance: field.optional(field.amount('Opening balance', 'any')),
});

export const newPartySchema = field.settledBy(
  party.extend({ id: field.ownId, kind: partyKind }),
  (fields) => ({ stateCode: settleState(fields) }),
);

export const partyChangesSchema = party.partial();

export const paymentSchema = field.record({
  id: field.ownId,
  partyId: field.id('Party'),
  amount: field.amount('Amount', 'positive'),
  mode: paymentMode,
  ref: field.optional(field.reference('Reference', 60)),
  date: field.optional(field.date('Date')),
  invoiceId: field.optional(field.id('Invoice')),
});
