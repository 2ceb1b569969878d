import { fromPaise, OPEN_ORDER_STATUSES } from '@wholesale/rules';
import { sql } from 'kysely';
import { countRows, sums } from '../db/rows.js';

const sumOfColumn = async (rows, column) =>
  fromPaise((await rows.select(sums([column])).executeTakeFirstOrThrow())[column]);

// Low and Out alike. Spelled as the partial index is, or neither engine would use it.
export const countLowStock = (scope) =>
  countRows(
    scope.select('products').where(sql`active = 1 and stock_milli <= reorder_level * 1000`),
  );

export async function readDashboard(scope) {
  const openOrders = {};
  for (const status of OPEN_ORDER_STATUSES) {
    openOrders[status] = await countRows(scope.select('orders').where('status', '=', status));
  }
  const soldToday = scope
    .select('invoices')
    .where('status', '=', 'active')
    .where('date', '=', scope.today);
  const owing = scope
    .select('parties')
    .where('kind', '=', 'customer')
    .where('balancePaise', '>', 0);
  return {
    todaySales: await sumOfColumn(soldToday, 'totalPaise'),
    openOrders,
    lowStockCount: await countLowStock(scope),
    receivables: await sumOfColumn(owing, 'balancePaise'),
  };
}
