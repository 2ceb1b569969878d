import { isoTime } from '../db/rows.js';
import { readBusinessRow } from '../db/scope.js';

/** The business in the API's form, which is the form that the rules take. */
export async function readProfile(scope) {
  const { version, restoredVersion, closedAt, ...row } = await readBusinessRow(scope);
  return {
    ...row,
    chargesGst: Boolean(row.chargesGst),
    lowStockAlerts: Boolean(row.lowStockAlerts),
    gstRates: JSON.parse(row.gstRates),
    createdAt: isoTime(row.createdAt),
  };
}
