import { declineSchema, field, issueSchema, waitingBillSchema } from '@wholesale/rules';
import { pageQuery } from '../db/pages.js';
import { idParam } from '../http/params.js';
import { declineBill, issueWaitingBill, withdrawBill } from './decide.js';
import { handOver } from './hand-over.js';
import { listWaitingBills, readWaitingBill } from './read.js';

const STATUSES = ['waiting', 'issued', 'declined', 'withdrawn', 'discarded'];

export const waitingBillRoutes = [
  {
    method: 'GET',
    url: '/waiting-bills',
    access: 'bill',
    summary: 'Bills handed to the owner, newest first; for staff, only their own',
    query: pageQuery({ status: field.optional(field.choice('status', STATUSES)) }),
    handle: (scope, { query }) => listWaitingBills(scope, query),
  },
  {
    method: 'GET',
    url: '/waiting-bills/:id',
    access: 'bill',
    summary: 'One such bill, drafted on current figures',
    params: idParam,
    handle: (scope, { id }) => readWaitingBill(scope, id),
  },
  {
    method: 'POST',
    url: '/waiting-bills',
    access: 'everBilled',
    summary: "Ask the owner about a bill or an order's conversion",
    body: waitingBillSchema,
    handle: (scope, { body }) => handOver(scope, body, 'waiting'),
  },
  {
    method: 'POST',
    url: '/discarded-bills',
    access: 'approveBill',
    summary: "Retire a refused bill's id, unless it has an invoice",
    body: waitingBillSchema,
    handle: (scope, { body }) => handOver(scope, body, 'discarded'),
  },
  {
    method: 'POST',
    url: '/waiting-bills/:id/issue',
    access: 'approveBill',
    summary: 'Issue a waiting bill as an invoice',
    params: idParam,
    body: issueSchema,
    handle: (scope, { id, body }) => issueWaitingBill(scope, id, body),
  },
  {
    method: 'POST',
    url: '/waiting-bills/:id/decline',
    access: 'approveBill',
    summary: 'Decline a waiting bill',
    params: idParam,
    body: declineSchema,
    handle: (scope, { id, body }) => declineBill(scope, id, body),
  },
  {
    method: 'POST',
    url: '/waiting-bills/:id/withdraw',
    access: 'bill',
    summary: 'Withdraw a waiting bill, as its maker',
    params: idParam,
    handle: (scope, { id }) => withdrawBill(scope, id),
  },
];
