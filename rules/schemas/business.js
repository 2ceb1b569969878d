import { settleChargesGst, settleState } from '../gstin.js';
import { readInvoicePrefix } from '../invoice-number.js';
import { invalidInput } from '../refusal.js';
import * as field from './fields.js';

const upiId = field.typedText('UPI id', (typed) => {
  const value = typed.replace(/\s/g, '').toLowerCase();
  if (/^[a-z0-9._-]{2,60}@[a-z][a-z0-9]{1,30}$/.test(value)) return value;
  throw invalidInput('A UPI id looks like shopname@bank.');
});

const gstRates = field
  .list('GST rates', field.percent('A GST rate'), { min: 1, max: 20 })
  .transform((rates) => [...new Set(rates)].sort((a, b) => a - b));

const business = field.record({
  name: field.text('Business name', 80),
  gstin: field.optional(field.gstin),
  stateCode: field.optional(field.stateCode),
  address: field.address,
  invoicePrefix: field.typedText('Invoice prefix', readInvoicePrefix),
  chargesGst: field.omissible(field.flag('chargesGst')),
  nextInvoiceNo: field.optional(field.wholeNumber('The next invoice number', 1, 99_999_999)),
  gstRates: field.omissible(gstRates),
  bankDetails: field.optional(field.paragraph('Bank details', 250, 5)),
  upiId: field.optional(upiId),
  terms: field.optional(field.paragraph('Terms', 500, 6)),
  lowStockAlerts: field.omissible(field.flag('lowStockAlerts')),
});

export const newBusinessSchema = field.settledBy(
  business.extend({ id: field.ownId }),
  (fields) => ({
    stateCode: settleState(fields),
    chargesGst: settleChargesGst(fields),
  }),
);

export const businessChangesSchema = business.partial();
