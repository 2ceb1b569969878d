import { financialYear, invalidInput, invoiceNumber } from '@wholesale/rules';
import { anyRow } from '../db/rows.js';
import { writeBusiness } from '../db/scope.js';
import { raiseNextNumber } from '../invoices/numbering.js';

/**
 * After a restore from backup, skips the numbers that were printed after the backup was taken, and
 * makes every phone reload its lists. Gives the next invoice number.
 */
export async function resumeAfterRestore({ db, clock }, { businessId, nextNo, year }) {
  if (!(await anyRow(db.selectFrom('businesses').where('id', '=', businessId)))) {
    throw invalidInput(`No business has the id ${businessId}. The check command lists them.`);
  }
  return writeBusiness({ db, clock, businessId }, async (scope) => {
    const inYear = year ?? financialYear(scope.today);
    await raiseNextNumber(scope, { year: inYear, to: nextNo, cause: 'restore from backup' });
    // No business makes a write every millisecond, so this is past every version that a phone holds,
    // even one from an earlier restore of the same backup.
    const version = Math.max(scope.version, scope.now);
    await scope.db
      .updateTable('businesses')
      .set({ version, restoredVersion: version })
      .where('id', '=', businessId)
      .execute();
    return invoiceNumber(scope.businessRow.invoicePrefix, inYear, nextNo);
  });
}
