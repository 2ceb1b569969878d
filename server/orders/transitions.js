import { acceptedLines, nextOrderStatus, priceSale, toBps, toMilli } from '@wholesale/rules';
import { isoTime } from '../db/rows.js';
import { loadSale } from '../invoices/issue.js';
import { readOrder } from './read.js';

/** The prices stay as ordered. The total is worked out again, at today's GST rates. */
async function accept(scope, order, { lines: changes }) {
  const sale = await loadSale(scope, { partyId: order.retailerPartyId, lines: order.lines });
  const lines = acceptedLines(order.lines, changes ?? []).map((line) => ({
    ...line,
    gstRate: sale.products.get(line.productId).gstRate,
  }));
  for (const { productId, qty, gstRate } of lines) {
    await scope
      .update('orderLines', { qtyMilli: toMilli(qty), gstRateBps: toBps(gstRate) })
      .where('orderId', '=', order.id)
      .where('productId', '=', productId)
      .execute();
  }
  return { totalPaise: priceSale(lines, sale.business, sale.party).totals.totalPaise };
}

const EFFECTS = { accept, reject: (scope, order, { reason }) => ({ rejectReason: reason }) };

/** The status is read under the business's lock, so of two people acting at once, one is refused. */
export async function advanceOrder(scope, id, action, body) {
  const order = await readOrder(scope, id);
  const status = nextOrderStatus(order.status, action);
  await scope
    .update('orders', {
      ...(await EFFECTS[action]?.(scope, order, body)),
      status,
      timeline: JSON.stringify([...order.timeline, { status, at: isoTime(scope.now) }]),
      updatedAt: scope.now,
      version: scope.version,
    })
    .where('id', '=', id)
    .execute();
  return readOrder(scope, id);
}
