import { fromPaise } from '@wholesale/rules';
import { pager } from '../db/pages.js';
import { sameBusiness } from '../db/scope.js';

const newestFirst = pager({ 'ledgerEntries.date': 'text', entryNo: 'whole' }, { descending: true });

/**
 * The one place where a balance changes, together with the entry that explains it. A positive
 * amount raises what a customer owes, or what is owed to a supplier.
 */
export async function postEntry(scope, partyId, entry) {
  const { entryCount } = await scope
    .update('parties', (eb) => ({
      balancePaise: eb('balancePaise', '+', entry.amountPaise),
      entryCount: eb('entryCount', '+', 1),
      version: scope.version,
    }))
    .where('id', '=', partyId)
    .returning('entryCount')
    .executeTakeFirstOrThrow();
  await scope
    .insert('ledgerEntries', { date: scope.today, ...entry, partyId, entryNo: entryCount })
    .execute();
}

/** Posts the opposite of a stored entry, so that today's prices and rates play no part. */
export async function reverseEntry(scope, partyId, { kind, refId, date }, reversalKind) {
  const { amountPaise, label } = await scope
    .select('ledgerEntries')
    .select(['amountPaise', 'label'])
    .where('partyId', '=', partyId)
    .where('date', '=', date)
    .where('kind', '=', kind)
    .where('refId', '=', refId)
    .executeTakeFirstOrThrow();
  await postEntry(scope, partyId, { kind: reversalKind, amountPaise: -amountPaise, refId, label });
}

/**
 * Entries can be back-dated, so the running balance is not stored. It is walked back from the
 * party's balance, which is read in the same statement, and carried from page to page.
 */
export async function readLedger(scope, partyId, page) {
  const entries = scope
    .select('ledgerEntries')
    .innerJoin('parties', sameBusiness('parties.id', 'ledgerEntries.partyId'))
    .leftJoin('payments', sameBusiness('payments.id', 'ledgerEntries.refId'))
    .leftJoin('stockMovements', sameBusiness('stockMovements.id', 'ledgerEntries.refId'))
    .selectAll('ledgerEntries')
    .select((eb) => [
      'balancePaise',
      eb.fn.coalesce('payments.reversedAt', 'stockMovements.reversedAt').as('reversedAt'),
    ])
    .where('ledgerEntries.partyId', '=', partyId);
  const { rows, carried, next } = await newestFirst(entries, page);

  let runningPaise = carried ?? rows[0]?.balancePaise;
  const items = rows.map(({ entryNo, kind, date, amountPaise, refId, label, reversedAt }) => {
    const balance = fromPaise(runningPaise);
    runningPaise -= amountPaise;
    const reversible = (kind === 'payment' || kind === 'purchase') && reversedAt === null;
    return {
      entryNo,
      kind,
      date,
      amount: fromPaise(amountPaise),
      balance,
      refId,
      label,
      reversible,
    };
  });
  return { items, next: next(runningPaise) };
}
