import { countRows } from '../db/rows.js';
import { readBusinessRow } from '../db/scope.js';
import { countLowStock } from './figures.js';

const newest = (rows) => rows.selectAll().orderBy('version', 'desc').limit(1).executeTakeFirst();

/** Rows that wait for someone: how many, and the newest. */
async function backlog(rows, describe) {
  const row = await newest(rows);
  return (
    row && {
      count: await countRows(rows),
      stamp: row.version,
      refId: row.id,
      message: describe(row),
    }
  );
}

/** The newest of rows that only need telling. */
async function news(rows, describe) {
  const row = await newest(rows);
  return row && { count: 0, stamp: row.version, refId: row.id, message: describe(row) };
}

const orderStatus = ({ number, status }) => `Order ${number} was ${status}.`;

async function lowStock(scope, business) {
  const count = business.lowStockAlerts && (await countLowStock(scope));
  const message = `${count === 1 ? '1 product is' : `${count} products are`} low on stock.`;
  return count > 0 && { count, stamp: count, message };
}

const ALERTS = [
  {
    kind: 'newOrder',
    permission: 'fulfilOrder',
    read: (scope) =>
      backlog(
        scope.select('orders').where('status', '=', 'placed'),
        ({ number }) => `New order ${number}.`,
      ),
  },
  {
    kind: 'orderCancelled',
    permission: 'fulfilOrder',
    read: (scope) => news(scope.select('orders').where('status', '=', 'cancelled'), orderStatus),
  },
  {
    kind: 'orderStatus',
    permission: 'placeOrder',
    read: (scope) =>
      news(
        scope
          .select('orders')
          .where('retailerPartyId', '=', scope.member.partyId)
          .where('status', 'not in', ['placed', 'cancelled']),
        orderStatus,
      ),
  },
  {
    kind: 'joinRequest',
    permission: 'manageMembers',
    read: (scope) =>
      backlog(
        scope.select('members').where('status', '=', 'pending'),
        ({ name }) => `${name} asks to join.`,
      ),
  },
  {
    kind: 'waitingBill',
    permission: 'approveBill',
    read: (scope) =>
      backlog(
        scope.select('waitingBills').where('status', '=', 'waiting'),
        () => 'A bill needs your decision.',
      ),
  },
  {
    kind: 'billDecision',
    permission: 'bill',
    read: (scope) =>
      news(
        scope
          .select('waitingBills')
          .where('madeBy', '=', scope.member.userId)
          .where('status', 'in', ['issued', 'declined']),
        ({ status }) => `The owner ${status} your bill.`,
      ),
  },
  { kind: 'lowStock', permission: 'viewBusiness', read: lowStock },
];

/**
 * Each alert is `{ kind, count, stamp, message, refId? }`. A phone raises a banner when a kind's
 * `stamp` has risen since its last poll, and refreshes its screens when `version` has.
 */
export async function readAlerts(scope) {
  const business = await readBusinessRow(scope);
  const alerts = [];
  for (const { kind, permission, read } of ALERTS) {
    const alert = scope.can(permission) && (await read(scope, business));
    if (alert) alerts.push({ kind, ...alert });
  }
  return { version: business.version, role: scope.member.role, alerts };
}
