import { roundedShare, sumOf, toApiFields } from '@wholesale/rules';
import { ifGiven } from '../db/rows.js';
import { inBatches } from './batches.js';

const BATCH_SIZE = 250;

const valuePaise = (milli, pricePaise) =>
  Math.sign(milli) * roundedShare([Math.abs(milli), pricePaise], 1000);

/** Each product with what has moved after the date, and its latest cost by then, in one statement. */
function productsAsOf(scope, asOf) {
  const movements = scope.select('stockMovements').whereRef('productId', '=', 'products.id');
  const movedSince = movements
    .select((eb) => eb.fn.sum('qtyMilli').as('moved'))
    .where('date', '>', asOf);
  const latestCost = movements
    .select('costPricePaise')
    .where('costPricePaise', 'is not', null)
    .where('reversedAt', 'is', null)
    .where('date', '<=', asOf)
    .orderBy('date', 'desc')
    .orderBy('serial', 'desc')
    .limit(1);
  return scope
    .select('products')
    .select([
      'id',
      'name',
      'unit',
      'stockMilli',
      'wholesalePricePaise',
      latestCost.as('costPricePaise'),
    ])
    .$if(asOf < scope.today, (products) => products.select(movedSince.as('movedMilli')))
    .where('deleted', '=', 0);
}

/** A product with no recorded cost is counted apart, never as worth nothing. */
export async function stockReport(scope, asOf) {
  const items = [];
  for await (const rows of inBatches(
    productsAsOf(scope, asOf),
    { name: 'text', id: 'text' },
    BATCH_SIZE,
  )) {
    for (const { id, movedMilli, ...product } of rows) {
      const stockMilli = product.stockMilli - (movedMilli ?? 0);
      if (stockMilli === 0) continue;
      items.push({
        ...product,
        productId: id,
        stockMilli,
        costValuePaise: ifGiven(product.costPricePaise, (cost) => valuePaise(stockMilli, cost)),
        wholesaleValuePaise: valuePaise(stockMilli, product.wholesalePricePaise),
      });
    }
  }
  const uncosted = items.filter((item) => item.costPricePaise === null);
  const atWholesale = (list) => sumOf(list, (item) => item.wholesaleValuePaise);
  return toApiFields({
    asOf,
    costValuePaise: sumOf(items, (item) => item.costValuePaise ?? 0),
    wholesaleValuePaise: atWholesale(items),
    withoutCost: toApiFields({
      count: uncosted.length,
      wholesaleValuePaise: atWholesale(uncosted),
    }),
    items: items.map(toApiFields),
  });
}
