import {
  acceptanceSchema,
  conversionSchema,
  field,
  ORDER_ACTIONS,
  ORDER_STATUSES,
  orderSchema,
  rejectionSchema,
} from '@wholesale/rules';
import { pageQuery } from '../db/pages.js';
import { idParam } from '../http/params.js';
import { convertOrder } from './convert.js';
import { placeOrder } from './place.js';
import { listOrders, readOrder } from './read.js';
import { advanceOrder } from './transitions.js';

const ACTION_BODIES = { accept: acceptanceSchema, reject: rejectionSchema };

const actionRoutes = Object.entries(ORDER_ACTIONS).map(([action, { from, to, permission }]) => ({
  method: 'POST',
  url: `/orders/:id/${action}`,
  access: permission,
  summary: `Move an order from ${from} to ${to}`,
  params: idParam,
  body: ACTION_BODIES[action],
  handle: (scope, { id, body }) => advanceOrder(scope, id, action, body),
}));

export const orderRoutes = [
  {
    method: 'GET',
    url: '/orders',
    access: 'browse',
    summary: 'Orders, newest first; for a retailer, only their own',
    query: pageQuery({ status: field.optional(field.choice('status', ORDER_STATUSES)) }),
    handle: (scope, { query }) => listOrders(scope, query),
  },
  {
    method: 'GET',
    url: '/orders/:id',
    access: 'browse',
    summary: 'One order, with its timeline',
    params: idParam,
    handle: (scope, { id }) => readOrder(scope, id),
  },
  {
    method: 'POST',
    url: '/orders',
    access: 'placeOrder',
    summary: 'Place an order; safe to repeat with its id',
    body: orderSchema,
    handle: (scope, { body }) => placeOrder(scope, body),
  },
  ...actionRoutes,
  {
    method: 'POST',
    url: '/orders/:id/invoice',
    access: 'bill',
    summary: 'Convert an accepted order to an invoice, once',
    params: idParam,
    body: conversionSchema,
    handle: (scope, { id, body }) => convertOrder(scope, id, body),
  },
];
