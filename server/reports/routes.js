import { field, invalidInput, startOfMonth } from '@wholesale/rules';
import { balancesCsv, salesRegisterCsv } from './csv-exports.js';
import { gstReport, salesReport, topProductsReport } from './sales.js';
import { stockReport } from './stock.js';

const CSV = 'text/csv; charset=utf-8';

const rangeQuery = field.record({
  from: field.optional(field.date('from')),
  to: field.optional(field.date('to')),
});

/** Left out, the range is this month up to today. */
function settleRange(scope, query) {
  const to = query.to ?? scope.today;
  const from = query.from ?? startOfMonth(to);
  if (from > to) throw invalidInput('The start date is after the end date.', 'from');
  return { from, to };
}

const report = (name, summary, details) => ({
  method: 'GET',
  url: `/reports/${name}`,
  access: 'viewReports',
  summary,
  ...details,
});

const overRange = (read) => ({
  query: rangeQuery,
  handle: (scope, { query }) => read(scope, settleRange(scope, query)),
});

export const reportRoutes = [
  report('sales', 'Sales in a date range, and by day', overRange(salesReport)),
  report('gst', 'GST by rate, and the numbers issued and cancelled', overRange(gstReport)),
  report(
    'top-products',
    'The products that sold most, by taxable value',
    overRange(topProductsReport),
  ),
  report('stock', 'Stock valuation as of a date', {
    query: field.record({ asOf: field.optional(field.date('asOf')) }),
    handle: (scope, { query }) => stockReport(scope, query.asOf ?? scope.today),
  }),
  report('sales-register.csv', 'One row per invoice line, for GSTR-1', {
    ...overRange(salesRegisterCsv),
    contentType: CSV,
  }),
  report('balances.csv', "Every party's balance", { handle: balancesCsv, contentType: CSV }),
];
