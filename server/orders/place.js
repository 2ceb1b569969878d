import {
  formatPaise,
  fromMilli,
  fromPaise,
  invalidInput,
  MAX_QTY_MILLI,
  milliByProduct,
  priceSale,
  Refusal,
  requireSaleQty,
  toBps,
  toMilli,
  toPaise,
} from '@wholesale/rules';
import { identifyRequest } from '../db/repeats.js';
import { isoTime } from '../db/rows.js';
import { loadSale } from '../invoices/issue.js';
import { readOrder } from './read.js';

/** A product ordered twice becomes one line, so that accepting can name lines by product. */
function orderedLines(lines, products) {
  return [...milliByProduct(lines)].map(([productId, milli]) => {
    const product = products.get(productId);
    if (!product) {
      throw new Refusal('not_found', 'A product in this order is no longer sold.', { productId });
    }
    const { name, unit, gstRate, wholesalePrice } = product;
    if (product.availability === 'out') {
      throw new Refusal('out_of_stock', `${name} is out of stock.`, { productId });
    }
    if (milli > MAX_QTY_MILLI) throw invalidInput(`The quantity of ${name} is more than 10 lakh.`);
    const qty = fromMilli(milli);
    requireSaleQty(product, qty);
    return { productId, name, unit, qty, unitPrice: wholesalePrice, gstRate };
  });
}

async function nextOrderNumber(scope) {
  const { last } = await scope
    .select('orders')
    .select((eb) => eb.fn.max('number').as('last'))
    .executeTakeFirstOrThrow();
  return (last ?? 0) + 1;
}

export async function placeOrder(scope, { expectedTotal, ...request }) {
  const { partyId } = scope.member;
  const { id, fingerprint, repeat } = await identifyRequest(scope, 'orders', 'order', {
    ...request,
    partyId,
  });
  if (repeat) return readOrder(scope, id);

  const { business, party, products } = await loadSale(scope, { partyId, lines: request.lines });
  const lines = orderedLines(request.lines, products);
  const { totalPaise } = priceSale(lines, business, party).totals;
  if (expectedTotal && toPaise(expectedTotal) !== totalPaise) {
    const message = `Prices have changed. The total is now ${formatPaise(totalPaise)}.`;
    throw new Refusal('price_changed', message, { total: fromPaise(totalPaise) });
  }

  await scope
    .insert('orders', {
      id,
      fingerprint,
      number: await nextOrderNumber(scope),
      retailerPartyId: partyId,
      status: 'placed',
      note: request.note,
      totalPaise,
      timeline: JSON.stringify([{ status: 'placed', at: isoTime(scope.now) }]),
      placedAt: scope.now,
      updatedAt: scope.now,
      version: scope.version,
    })
    .execute();
  const rows = lines.map(({ qty, unitPrice, gstRate, ...line }, index) => ({
    ...line,
    orderId: id,
    lineNo: index + 1,
    orderedQtyMilli: toMilli(qty),
    qtyMilli: toMilli(qty),
    unitPricePaise: toPaise(unitPrice),
    gstRateBps: toBps(gstRate),
  }));
  await scope.insert('orderLines', rows).execute();
  return readOrder(scope, id);
}
