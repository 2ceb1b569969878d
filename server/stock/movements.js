import { randomUUID } from 'node:crypto';
import {
  formatQty,
  fromMilli,
  fromPaise,
  invalidInput,
  purchaseValuePaise,
  Refusal,
  requireUnitDecimals,
  toMilli,
  toPaise,
} from '@wholesale/rules';
import { pager } from '../db/pages.js';
import { identifyRequest } from '../db/repeats.js';
import { firstOr404, ifGiven, isoTime } from '../db/rows.js';
import { sameBusiness } from '../db/scope.js';
import { postEntry, reverseEntry } from '../parties/ledger.js';
import { readParty } from '../parties/parties.js';
import { readProduct } from '../products/read.js';
import { moveStock } from './move-stock.js';

const newestFirst = pager({ 'stockMovements.serial': 'whole' }, { descending: true });

const movementRows = (scope) =>
  scope
    .select('stockMovements')
    .leftJoin('invoices', sameBusiness('invoices.id', 'stockMovements.refId'))
    .selectAll('stockMovements')
    .select('invoices.number as invoiceNumber');

const findRow = (scope, id) =>
  firstOr404(movementRows(scope).where('stockMovements.id', '=', id), 'stock movement');

const present = (scope, row) => ({
  // Nothing is done to a sale's movements by id, so they are spared a stored one.
  id: row.id ?? `${row.serial}-${row.productId}`,
  productId: row.productId,
  type: row.type,
  qty: fromMilli(row.qtyMilli),
  refId: row.refId,
  invoiceNumber: row.invoiceNumber,
  byUserId: row.byUserId,
  date: row.date,
  at: isoTime(row.at),
  reversed: row.reversedAt !== null,
  ...(scope.can('managePurchases') && {
    supplierId: row.supplierId,
    costPrice: ifGiven(row.costPricePaise, fromPaise),
  }),
});

const readMovement = async (scope, id) => present(scope, await findRow(scope, id));

export async function listMovements(scope, productId, page) {
  await readProduct(scope, productId);
  const { rows, next } = await newestFirst(
    movementRows(scope).where('productId', '=', productId),
    page,
  );
  return { items: rows.map((row) => present(scope, row)), next: next() };
}

async function chargeSupplier(scope, id, purchase, product) {
  const supplier = await readParty(scope, purchase.supplierId);
  if (supplier.kind !== 'supplier') {
    throw invalidInput(`${supplier.name} is a customer, not a supplier.`, 'supplierId');
  }
  await postEntry(scope, supplier.id, {
    kind: 'purchase',
    amountPaise: purchaseValuePaise(purchase, product, supplier),
    refId: id,
    label: `${product.name}, ${formatQty(purchase.qty, product.unit)}`,
  });
}

export async function recordMovement(scope, request) {
  const { id, fingerprint, repeat } = await identifyRequest(
    scope,
    'stockMovements',
    'stock entry',
    request,
  );
  if (repeat) return readMovement(scope, id);

  const { productId, type, qty, supplierId, costPrice } = request;
  if (type === 'purchase' || costPrice) {
    scope.require('managePurchases', 'Only the owner can record purchases and costs.');
  }
  const product = await readProduct(scope, productId);
  requireUnitDecimals(product, qty);
  const milli = type === 'damage' ? -toMilli(qty) : toMilli(qty);
  if (milli < 0 && toMilli(product.stock) + milli < 0 && !scope.can('approveBill')) {
    const message = `${product.name} has ${formatQty(product.stock, product.unit)} in stock. Only the owner can take it below 0.`;
    throw new Refusal('negative_stock', message, { field: 'qty' });
  }
  if (type === 'purchase') await chargeSupplier(scope, id, request, product);

  await moveStock(scope, new Map([[productId, milli]]), {
    id,
    fingerprint,
    type,
    supplierId: type === 'purchase' ? supplierId : null,
    costPricePaise: milli > 0 ? ifGiven(costPrice, toPaise) : null,
  });
  return readMovement(scope, id);
}

export async function reversePurchase(scope, id) {
  const { type, productId, qtyMilli, supplierId, date, reversedAt } = await findRow(scope, id);
  if (type !== 'purchase' || qtyMilli < 0) {
    throw new Refusal('conflict', 'Only a purchase can be reversed. Mend others by an adjustment.');
  }
  if (reversedAt === null) {
    await scope.update('stockMovements', { reversedAt: scope.now }).where('id', '=', id).execute();
    const reversal = { id: randomUUID(), type, supplierId, refId: id };
    await moveStock(scope, new Map([[productId, -qtyMilli]]), reversal);
    await reverseEntry(
      scope,
      supplierId,
      { kind: 'purchase', refId: id, date },
      'purchase_reversed',
    );
  }
  return readMovement(scope, id);
}
