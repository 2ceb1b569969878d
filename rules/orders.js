import { Refusal } from './refusal.js';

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
