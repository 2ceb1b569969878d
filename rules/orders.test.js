import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  attempt,
  can,
  isBillableStatus,
  nextOrderStatus,
  ORDER_ACTIONS,
  ORDER_STATUSES,
} from './index.js';
import { assertRefused } from './testing/refusals.js';

test('an order makes these moves, by these roles, and no others', () => {
  const moves = ORDER_STATUSES.flatMap((status) =>
    Object.entries(ORDER_ACTIONS).flatMap(([action, { permission }]) => {
      const { value: next } = attempt(() => nextOrderStatus(status, action));
      const roles = ['owner', 'staff', 'retailer'].filter((role) => can(role, permission));
      return next ? [`${status} to ${next} by ${roles}`] : [];
    }),
  );
  assert.deepEqual(moves, [
    'placed to accepted by owner',
    'placed to rejected by owner',
    'placed to cancelled by retailer',
    'accepted to packed by owner,staff',
    'packed to dispatched by owner,staff',
    'dispatched to delivered by owner,staff',
  ]);
});

test('a refused move says where the order stands', () => {
  assertRefused(
    () => nextOrderStatus('packed', 'pack'),
    'This order has already been packed.',
    'invalid_transition',
  );
  assertRefused(
    () => nextOrderStatus('accepted', 'cancel'),
    'This order is accepted now, so it cannot be cancelled.',
    'invalid_transition',
  );
});

test('an order can be billed once accepted, even after delivery', () => {
  assert.deepEqual(ORDER_STATUSES.filter(isBillableStatus), [
    'accepted',
    'packed',
    'dispatched',
    'delivered',
  ]);
});
