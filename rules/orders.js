import { requireUnitDecimals, toMilli } from './quantity.js';
import { invalidInput, Refusal } from './refusal.js';

export const OPEN_ORDER_STATUSES = ['placed', 'accepted', 'packed', 'dispatched'];
export const ORDER_STATUSES = [...OPEN_ORDER_STATUSES, 'delivered', 'rejected', 'cancelled'];

export const ORDER_ACTIONS = {
  accept: { from: 'placed', to: 'accepted', permission: 'decideOrder' },
  reject: { from: 'placed', to: 'rejected', permission: 'decideOrder' },
  cancel: { from: 'placed', to: 'cancelled', permission: 'placeOrder' },
  pack: { from: 'accepted', to: 'packed', permission: 'fulfilOrder' },
  dispatch: { from: 'packed', to: 'dispatched', permission: 'fulfilOrder' },
  deliver: { from: 'dispatched', to: 'delivered', permission: 'fulfilOrder' },
};

export function nextOrderStatus(status, action) {
  const { from, to } = ORDER_ACTIONS[action];
  if (status === from) return to;
  const message =
    status === to
      ? `This order has already been ${to}.`
      : `This order is ${status} now, so it cannot be ${to}.`;
  throw new Refusal('invalid_transition', message, { status });
}

export const isBillableStatus = (status) =>
  ['accepted', 'packed', 'dispatched', 'delivered'].includes(status);

/** Accepting may lower a line, even below the minimum, or drop it with 0. Lines left out stay. */
export function acceptedLines(lines, changes) {
  const byProduct = new Map(lines.map((line) => [line.productId, line]));
  for (const { productId, qty } of changes) {
    const line = byProduct.get(productId);
    if (!line) throw invalidInput('One of these products is not in the order.');
    requireUnitDecimals(line, qty);
    if (toMilli(qty) > toMilli(line.orderedQty)) {
      throw invalidInput(`${line.name} can only be lowered from the ${line.orderedQty} ordered.`);
    }
    byProduct.set(productId, { ...line, qty });
  }
  const accepted = [...byProduct.values()];
  if (accepted.every((line) => toMilli(line.qty) === 0)) {
    throw invalidInput('Every quantity is 0. Reject the order instead.');
  }
  return accepted;
}

/** An order is billed at its own prices, and at the GST rates of the day. */
export const billLinesOfOrder = (order) =>
  order.lines.map(({ productId, qty, unit, unitPrice }) => ({
    productId,
    qty,
    unit,
    unitPrice,
    discountPct: 0,
  }));
