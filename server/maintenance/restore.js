import { financialYear, invalidInput, invoiceNumber } from '@wholesale/rules';
import { anyRow } from '../db/rows.js';
import { writeBusiness } from '../db/scope.js';
import { raiseNextNumber } from '../invoices/numbering.js';

// Far more writes than a business makes between two backups.
const VERSION_LEAP = 1_000_000_000;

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
    const version = scope.version + VERSION_LEAP;
    await scope.db
      .updateTable('businesses')
      .set({ version, restoredVersion: version })
      .where('id', '=', businessId)
      .execute();
    return invoiceNumber(scope.businessRow.invoicePrefix, inYear, nextNo);
  });
}
