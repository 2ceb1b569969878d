import { toApiFields } from '@wholesale/rules';
import { pager } from '../db/pages.js';
import { firstOr404, groupRows, isoTime } from '../db/rows.js';
import { sameBusiness } from '../db/scope.js';

const newestFirst = pager({ 'orders.number': 'whole' }, { descending: true, maxSize: 1000 });

function orderRows(scope) {
  const rows = scope
    .select('orders')
    .innerJoin('parties', sameBusiness('parties.id', 'orders.retailerPartyId'))
    .leftJoin('invoices', sameBusiness('invoices.orderId', 'orders.id'))
    .selectAll('orders')
    .select([
      'parties.name as retailerName',
      'invoices.id as invoiceId',
      'invoices.number as invoiceNumber',
      'invoices.status as invoiceStatus',
    ]);
  return scope.can('viewBusiness')
    ? rows
    : rows.where('retailerPartyId', '=', scope.member.partyId);
}

function lineRows(scope, orderIds) {
  const lines = scope
    .select('orderLines')
    .select(['orderId', 'productId', 'orderLines.name', 'orderLines.unit', 'orderLines.gstRateBps'])
    .select(['orderedQtyMilli', 'qtyMilli', 'unitPricePaise'])
    .where('orderId', 'in', orderIds)
    .orderBy('lineNo');
  if (!scope.can('viewBusiness')) return lines;
  return lines
    .innerJoin('products', sameBusiness('products.id', 'orderLines.productId'))
    .select('stockMilli');
}

function present({ fingerprint, version, invoiceStatus, ...row }, lines) {
  return {
    ...toApiFields(row),
    billed: invoiceStatus === 'active',
    timeline: JSON.parse(row.timeline),
    placedAt: isoTime(row.placedAt),
    updatedAt: isoTime(row.updatedAt),
    lines: lines.filter((line) => line.qtyMilli > 0).map(toApiFields),
    droppedLines: lines.filter((line) => line.qtyMilli === 0).map(toApiFields),
  };
}

async function withLines(scope, rows) {
  if (rows.length === 0) return [];
  const lines = await lineRows(
    scope,
    rows.map((row) => row.id),
  ).execute();
  const byOrder = groupRows(lines, (line) => line.orderId);
  return rows.map((row) => present(row, byOrder.get(row.id)));
}

export async function readOrder(scope, id) {
  const row = await firstOr404(orderRows(scope).where('orders.id', '=', id), 'order');
  const [order] = await withLines(scope, [row]);
  return order;
}

export async function listOrders(scope, { status, ...page }) {
  const all = orderRows(scope);
  const { rows, next } = await newestFirst(
    status ? all.where('orders.status', '=', status) : all,
    page,
  );
  return { items: await withLines(scope, rows), next: next() };
}
