import { sumOf, toApiFields } from '@wholesale/rules';
import { sums } from '../db/rows.js';
import { TAX_COLUMNS } from '../invoices/stored-form.js';
import { accumulate, invoiceBatches } from './batches.js';

const BATCH_SIZE = 1000;
// Larger, because each batch of sums can bring a row for every product.
const SUMMED_BATCH_SIZE = 4000;
const TOP_PRODUCT_COUNT = 50;

const liveInvoices = (scope) => scope.select('invoices').where('status', '=', 'active');

const totalOf = (rows, columns) =>
  Object.fromEntries(columns.map((column) => [column, sumOf(rows, (row) => row[column])]));

/** Sums of the range's uncancelled lines, one row for each value of the `key` column. */
async function sumLinesBy(scope, range, key, columns) {
  const totals = new Map();
  for await (const invoices of invoiceBatches(liveInvoices(scope), range, SUMMED_BATCH_SIZE)) {
    const rows = await scope
      .select('invoiceLines')
      .select(key)
      .select(sums(columns))
      .where(
        'invoiceSerial',
        'in',
        invoices.map((invoice) => invoice.serial),
      )
      .groupBy(key)
      .execute();
    for (const row of rows) accumulate(totals, row[key], row, columns);
  }
  return [...totals.values()];
}

export async function salesReport(scope, range) {
  const amounts = [...TAX_COLUMNS, 'roundOffPaise', 'totalPaise'];
  const columns = ['count', ...amounts];
  const byDay = new Map();
  for await (const invoices of invoiceBatches(
    liveInvoices(scope).select(amounts),
    range,
    BATCH_SIZE,
  )) {
    for (const { serial, ...row } of invoices)
      accumulate(byDay, row.date, { ...row, count: 1 }, columns);
  }
  const days = [...byDay.values()];
  return { ...range, ...toApiFields(totalOf(days, columns)), days: days.map(toApiFields) };
}

/** One row per series, as GSTR-1's table of documents issued wants them. */
async function documentsIssued(scope, range) {
  const series = new Map();
  const all = scope.select('invoices').select(['number', 'sequence', 'status']);
  for await (const invoices of invoiceBatches(all, range, BATCH_SIZE)) {
    for (const invoice of invoices) {
      const key = invoice.number.replace(/\d+$/, '');
      const kept = series.get(key) ?? { first: invoice, last: invoice, issued: 0, cancelled: [] };
      if (invoice.sequence < kept.first.sequence) kept.first = invoice;
      if (invoice.sequence > kept.last.sequence) kept.last = invoice;
      if (invoice.status === 'cancelled') kept.cancelled.push(invoice.number);
      kept.issued += 1;
      series.set(key, kept);
    }
  }
  return [...series.values()].map((kept) => ({
    ...kept,
    first: kept.first.number,
    last: kept.last.number,
  }));
}

export async function gstReport(scope, range) {
  const rates = await sumLinesBy(scope, range, 'gstRateBps', TAX_COLUMNS);
  return {
    ...range,
    ...toApiFields(totalOf(rates, TAX_COLUMNS)),
    rates: rates.sort((a, b) => a.gstRateBps - b.gstRateBps).map(toApiFields),
    series: await documentsIssued(scope, range),
  };
}

export async function topProductsReport(scope, range) {
  const sold = await sumLinesBy(scope, range, 'productId', ['qtyMilli', 'taxablePaise']);
  const top = sold.sort((a, b) => b.taxablePaise - a.taxablePaise).slice(0, TOP_PRODUCT_COUNT);
  const items = [];
  for (const row of top) {
    const product = await scope
      .select('products')
      .select(['name', 'unit'])
      .where('id', '=', row.productId)
      .executeTakeFirstOrThrow();
    items.push({ ...product, ...toApiFields(row) });
  }
  return { ...range, items };
}
