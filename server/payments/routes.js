import { paymentSchema } from '@wholesale/rules';
import { idParam } from '../http/params.js';
import { recordPayment, reversePayment } from './payments.js';

export const paymentRoutes = [
  {
    method: 'POST',
    url: '/payments',
    access: 'receivePayment',
    summary: 'Record a payment from a customer or (owner only) to a supplier',
    body: paymentSchema,
    handle: (scope, { body }) => recordPayment(scope, body),
  },
  {
    method: 'POST',
    url: '/payments/:id/reverse',
    access: 'reverseEntry',
    summary: 'Reverse a wrong payment by a new entry',
    params: idParam,
    handle: (scope, { id }) => reversePayment(scope, id, 'payment_reversed'),
  },
];
