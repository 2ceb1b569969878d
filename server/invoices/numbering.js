import { financialYear, invalidInput, invoiceNumber } from '@wholesale/rules';

const onCounter = (update) => (conflict) =>
  conflict.columns(['businessId', 'year']).doUpdateSet(update);

export async function readNextNumber(scope, year) {
  const counter = await scope
    .select('invoiceCounters')
    .select('nextNo')
    .where('year', '=', year)
    .executeTakeFirst();
  return counter?.nextNo ?? 1;
}

/** Runs in the invoice's own transaction, so a bill that fails gives its number back. */
export async function takeNumber(scope, date) {
  const year = financialYear(date);
  const { nextNo } = await scope
    .insert('invoiceCounters', { year, nextNo: 2 })
    .onConflict(onCounter((eb) => ({ nextNo: eb('invoiceCounters.nextNo', '+', 1) })))
    .returning('nextNo')
    .executeTakeFirstOrThrow();
  const sequence = nextNo - 1;
  return { year, sequence, number: invoiceNumber(scope.businessRow.invoicePrefix, year, sequence) };
}

/** The only way to a gap. It is recorded, so that an audit can tell it from a lost bill. */
export async function raiseNextNumber(scope, { year, to, cause }) {
  const from = await readNextNumber(scope, year);
  if (to === from) return;
  if (to < from) {
    throw invalidInput(`The next invoice number is ${from}, and can only go up.`, 'nextInvoiceNo');
  }
  await scope
    .insert('invoiceCounters', { year, nextNo: to })
    .onConflict(onCounter({ nextNo: to }))
    .execute();
  await scope
    .insert('numberJumps', { year, fromNo: from, toNo: to, cause, at: scope.now })
    .execute();
}
