import {
  allowsFractions,
  barcodeKey,
  invalidInput,
  Refusal,
  requireAllowedRate,
  skuKey,
  toBps,
  toMilli,
  toPaise,
} from '@wholesale/rules';
import { randomUUID } from 'node:crypto';
import { readProfile } from '../business/profile.js';
import { defaultCategory, readCategory } from '../categories/categories.js';
import { identifyRequest } from '../db/repeats.js';
import { anyRow, ifGiven } from '../db/rows.js';
import { moveStock } from '../stock/move-stock.js';
import { readDeletedProductsOf, readProduct } from './read.js';

const CODES = [
  { field: 'sku', label: 'SKU', keyOf: skuKey },
  { field: 'barcode', label: 'barcode', keyOf: barcodeKey },
];

const changedForAll = ({ version }) => ({ version, listingVersion: version });

async function requireUniqueCodes(scope, id, fields) {
  for (const { field, label, keyOf } of CODES.filter((code) => fields[code.field])) {
    const holder = await scope
      .select('products')
      .select('name')
      .where(`${field}Key`, '=', keyOf(fields[field]))
      .where('id', '!=', id)
      .executeTakeFirst();
    if (holder) {
      const message = `${holder.name} already has the ${label} ${fields[field]}.`;
      throw new Refusal(`duplicate_${field}`, message, { field });
    }
  }
}

async function categoryIdFor(scope, categoryId) {
  if (categoryId === undefined) return undefined;
  return (await (categoryId ? readCategory(scope, categoryId) : defaultCategory(scope))).id;
}

/** Checks the fields that were sent, and gives their columns. */
async function checkedColumns(scope, id, fields) {
  const { gstRate, mrp, wholesalePrice, ...plain } = fields;
  if (gstRate !== undefined) requireAllowedRate(gstRate, (await readProfile(scope)).gstRates);
  await requireUniqueCodes(scope, id, fields);
  return {
    ...plain,
    categoryId: await categoryIdFor(scope, fields.categoryId),
    skuKey: ifGiven(fields.sku, skuKey),
    barcodeKey: ifGiven(fields.barcode, barcodeKey),
    gstRateBps: ifGiven(gstRate, toBps),
    mrpPaise: ifGiven(mrp, toPaise),
    wholesalePricePaise: ifGiven(wholesalePrice, toPaise),
    active: ifGiven(fields.active, Number),
    ...changedForAll(scope),
    updatedAt: scope.now,
  };
}

export async function createProduct(scope, request) {
  const { id, fingerprint, repeat } = await identifyRequest(scope, 'products', 'product', request);
  if (repeat) return readProduct(scope, id);

  const { openingStock, openingCost, ...fields } = request;
  const columns = await checkedColumns(scope, id, { categoryId: null, ...fields });
  await scope.insert('products', { ...columns, id, fingerprint }).execute();
  if (toMilli(openingStock) > 0) {
    await moveStock(scope, new Map([[id, toMilli(openingStock)]]), {
      id: randomUUID(),
      type: 'adjust',
      costPricePaise: ifGiven(openingCost, toPaise),
    });
  }
  return readProduct(scope, id);
}

export async function changeProduct(scope, id, changes) {
  const { stock } = await readProduct(scope, id);
  if (changes.unit && !allowsFractions(changes.unit) && toMilli(stock) % 1000 !== 0) {
    throw invalidInput(`The stock of ${stock} cannot be counted in ${changes.unit}.`, 'unit');
  }
  await scope
    .update('products', await checkedColumns(scope, id, changes))
    .where('id', '=', id)
    .execute();
  return readProduct(scope, id);
}

export async function deleteProduct(scope, id) {
  const product = await readProduct(scope, id);
  const uses = {
    'an invoice': scope
      .select('stockMovements')
      .where('type', '=', 'sale')
      .where('productId', '=', id),
    'an order': scope.select('orderLines').where('productId', '=', id),
    'a waiting bill': scope
      .select('waitingBills')
      .where('status', '=', 'waiting')
      .where('request', 'like', `%${id}%`),
  };
  for (const [document, rows] of Object.entries(uses)) {
    if (await anyRow(rows)) {
      const message = `${product.name} is on ${document}, so it cannot be deleted. Archive it instead.`;
      throw new Refusal('product_in_use', message);
    }
  }
  const freed = { categoryId: null, skuKey: null, barcodeKey: null };
  await scope
    .update('products', { ...freed, deleted: 1, active: 0, ...changedForAll(scope) })
    .where('id', '=', id)
    .execute();
  return product;
}

/** They come back archived, and without their codes, which other products may have by now. */
export async function restoreProductsOf(scope, lines) {
  const ids = (await readDeletedProductsOf(scope, lines)).map((product) => product.id);
  if (ids.length === 0) return;
  const { id: categoryId } = await defaultCategory(scope);
  const restored = { categoryId, sku: null, barcode: null, deleted: 0, updatedAt: scope.now };
  await scope
    .update('products', { ...restored, ...changedForAll(scope) })
    .where('id', 'in', ids)
    .execute();
}
