import { sql } from 'kysely';
import { pager } from '../db/pages.js';
import { firstOr404, groupRows } from '../db/rows.js';
import { sameBusiness } from '../db/scope.js';
import { presentInvoice, TAX_COLUMNS } from './stored-form.js';

const newestFirst = pager(
  { 'invoices.date': 'text', serial: 'whole' },
  { descending: true, maxSize: 1000 },
);

// "42", "0042", "BB/42", "26-27/42", "BB/26-27/0042" and the file name's "BB-26-27-0042".
const TYPED_NUMBER = /^(?:[0-9a-z]{1,4}[/-])??(?:(\d\d)-\d\d[/-])?(\d{1,9})$/i;
const MAX_MATCHED_CUSTOMERS = 2000;

function invoiceRows(scope) {
  const rows = scope
    .select('invoices')
    .leftJoin('payments', sameBusiness('payments.id', 'invoices.paymentId'))
    .selectAll('invoices')
    .select('payments.reversedAt as paymentReversedAt');
  return scope.can('viewBusiness')
    ? rows
    : rows.where('invoices.partyId', '=', scope.member.partyId);
}

/** The lines of these invoices, in order, by the invoice's serial. */
export async function readLineRows(scope, invoices) {
  if (invoices.length === 0) return new Map();
  const lines = await scope
    .select('invoiceLines')
    .select(['invoiceSerial', 'productId', 'name', 'hsn', 'unit', 'qtyMilli', 'unitPricePaise'])
    .select(['discountPctBps', 'gstRateBps', ...TAX_COLUMNS])
    .where(
      'invoiceSerial',
      'in',
      invoices.map((invoice) => invoice.serial),
    )
    .orderBy('invoiceSerial')
    .orderBy('lineNo')
    .execute();
  return groupRows(lines, (line) => line.invoiceSerial);
}

async function withLines(scope, rows) {
  const lines = await readLineRows(scope, rows);
  return rows.map((row) => presentInvoice(row, lines.get(row.serial)));
}

export async function readInvoice(scope, id) {
  const row = await firstOr404(invoiceRows(scope).where('invoices.id', '=', id), 'invoice');
  const [invoice] = await withLines(scope, [row]);
  return invoice;
}

async function customersNamed(scope, search) {
  let parties = scope.select('parties').select('id').limit(MAX_MATCHED_CUSTOMERS);
  for (const word of search.toLowerCase().split(' ')) {
    const pattern = `%${word.replace(/[!%_]/g, '!$&')}%`;
    parties = parties.where(sql`name_key like ${pattern} escape '!'`);
  }
  return (await parties.execute()).map((party) => party.id);
}

/** Matches an invoice's number or its customer's name, each by an index. */
async function searchFilter(scope, search) {
  const [, year, sequence] = TYPED_NUMBER.exec(search.replaceAll(' ', '')) ?? [];
  const number = sequence && {
    sequence: Number(sequence),
    ...(year && { year: 2000 + Number(year) }),
  };
  const partyIds = await customersNamed(scope, search);
  return (eb) =>
    eb.or([
      ...(number ? [eb.and(number)] : []),
      ...(partyIds.length > 0 ? [eb('invoices.partyId', 'in', partyIds)] : []),
    ]);
}

export async function listInvoices(scope, { search, partyId, status, from, to, ...page }) {
  let query = invoiceRows(scope);
  if (search) query = query.where(await searchFilter(scope, search));
  if (partyId) query = query.where('invoices.partyId', '=', partyId);
  if (status) query = query.where('status', '=', status);
  if (from) query = query.where('invoices.date', '>=', from);
  const { rows, next } = await newestFirst(query, { ...page, startAt: to });
  return { items: await withLines(scope, rows), next: next() };
}
