import { billSchema, cancellationSchema, field } from '@wholesale/rules';
import { pageQuery } from '../db/pages.js';
import { idParam } from '../http/params.js';
import { cancelInvoice } from './cancel.js';
import { listInvoices, readInvoice } from './read.js';
import { saveBill } from './save-bill.js';

const invoiceQuery = pageQuery({
  search: field.optional(field.text('search', 80)),
  partyId: field.optional(field.id('partyId')),
  status: field.optional(field.choice('status', ['active', 'cancelled'])),
  from: field.optional(field.date('from')),
  to: field.optional(field.date('to')),
});

export const invoiceRoutes = [
  {
    method: 'GET',
    url: '/invoices',
    access: 'browse',
    summary: 'Invoices, newest first; for a retailer, only their own',
    query: invoiceQuery,
    handle: (scope, { query }) => listInvoices(scope, query),
  },
  {
    method: 'GET',
    url: '/invoices/:id',
    access: 'browse',
    summary: 'One invoice',
    params: idParam,
    handle: (scope, { id }) => readInvoice(scope, id),
  },
  {
    method: 'POST',
    url: '/invoices',
    access: 'bill',
    summary: 'Save a bill and give it the next number; safe to repeat with its id',
    body: billSchema,
    handle: (scope, { body }) => saveBill(scope, body),
  },
  {
    method: 'POST',
    url: '/invoices/:id/cancel',
    access: 'cancelInvoice',
    summary: 'Cancel an invoice, keeping its number',
    params: idParam,
    body: cancellationSchema,
    handle: (scope, { id, body }) => cancelInvoice(scope, id, body),
  },
];
