import { stockMovementSchema } from '@wholesale/rules';
import { pageQuery } from '../db/pages.js';
import { idParam } from '../http/params.js';
import { listMovements, recordMovement, reversePurchase } from './movements.js';

export const stockRoutes = [
  {
    method: 'GET',
    url: '/products/:id/movements',
    access: 'viewBusiness',
    summary: "A product's stock history, newest first",
    params: idParam,
    query: pageQuery(),
    handle: (scope, { id, query }) => listMovements(scope, id, query),
  },
  {
    method: 'POST',
    url: '/stock-movements',
    access: 'adjustStock',
    summary: 'Record a purchase (owner only), an adjustment or damage',
    body: stockMovementSchema,
    handle: (scope, { body }) => recordMovement(scope, body),
  },
  {
    method: 'POST',
    url: '/stock-movements/:id/reverse',
    access: 'reverseEntry',
    summary: 'Reverse a wrong purchase by a new entry',
    params: idParam,
    handle: (scope, { id }) => reversePurchase(scope, id),
  },
];
