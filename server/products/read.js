import { availability, fromBps, fromMilli, fromPaise } from '@wholesale/rules';
import { changeList } from '../db/changes.js';
import { firstOr404, ifGiven, isoTime } from '../db/rows.js';

const readChanges = changeList('products');
// Every sale changes stock. Sending that to each retailer's poll would swamp a busy shop's backend.
const readListingChanges = changeList('products', 'listingVersion');

const forRetailer = (row) => ({
  id: row.id,
  businessId: row.businessId,
  categoryId: row.categoryId,
  name: row.name,
  sku: row.sku,
  barcode: row.barcode,
  hsn: row.hsn,
  unit: row.unit,
  gstRate: fromBps(row.gstRateBps),
  mrp: ifGiven(row.mrpPaise, fromPaise),
  wholesalePrice: fromPaise(row.wholesalePricePaise),
  minOrderQty: row.minOrderQty,
  active: Boolean(row.active),
  availability: availability(row.stockMilli, row.reorderLevel),
  updatedAt: isoTime(row.updatedAt),
});

const forWholesaler = (row) => ({
  ...forRetailer(row),
  reorderLevel: row.reorderLevel,
  stock: fromMilli(row.stockMilli),
});

/** A deleted product's row stays, inactive, so that phones learn of its removal. */
function viewFor(scope) {
  const rows = scope.select('products').selectAll();
  const [flag, shown, present] = scope.can('viewBusiness')
    ? ['deleted', 0, forWholesaler]
    : ['active', 1, forRetailer];
  const isVisible = (row) => row[flag] === shown;
  return { rows, visible: rows.where(flag, '=', shown), isVisible, present };
}

export const listProducts = (scope, page) =>
  (scope.can('viewBusiness') ? readChanges : readListingChanges)(scope, page, viewFor(scope));

export async function readProduct(scope, id) {
  const { visible, present } = viewFor(scope);
  return present(await firstOr404(visible.where('id', '=', id), 'product'));
}

const rowsOf = (products, lines) =>
  products.where('id', 'in', [...new Set(lines.map((line) => line.productId))]).execute();

/** Those of the lines' products that this member can see, by id. */
export async function readProductsOf(scope, lines) {
  const { visible, present } = viewFor(scope);
  return new Map((await rowsOf(visible, lines)).map((row) => [row.id, present(row)]));
}

/** A phone that was offline may have sold a product that has been deleted since. */
export async function readDeletedProductsOf(scope, lines) {
  const { rows, present } = viewFor(scope);
  return (await rowsOf(rows.where('deleted', '=', 1), lines)).map(present);
}
