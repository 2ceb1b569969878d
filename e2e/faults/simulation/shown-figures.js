import assert from 'node:assert/strict';
import { sumOf, toMilli, toPaise } from '@wholesale/rules';
import { withPending } from '../../../app/src/sync/withPending.js';

/** How far one bill moves each figure that a phone shows. */
const FIGURES = {
  products: {
    valueOf: (product) => -toMilli(product.stock),
    movedBy: (draft, { id }) =>
      sumOf(draft.lines, (line) => (line.productId === id ? toMilli(line.qty) : 0)),
  },
  parties: {
    valueOf: (party) => toPaise(party.balance),
    movedBy: ({ partyId, total, payment }, { id }) =>
      partyId === id ? toPaise(total) - toPaise(payment?.amount ?? 0) : 0,
  },
};

/**
 * Each of the phone's bills, with the fewest and most times that it may be added to lists read at
 * `readAt`. The two differ only where the phone cannot know whether the lists hold the bill.
 */
function countsOf({ server, register }, phone, { ops, cache }, readAt) {
  const isInLists = (id) => server.issuedAt.get(id) <= readAt;
  const unanswered = ops.filter((op) => op.kind === 'bill' && !op.landed && !op.refusal);
  const onTheirWay = unanswered.map(({ id, draft }) => {
    if (!isInLists(id)) return { draft, fewest: 1, most: 1 };
    const cannotKnow = cache.isFirstCopy || register.wasSentAgain(id);
    return { draft, fewest: 0, most: Number(cannotKnow) };
  });

  const issued = [...phone.heardIssued]
    .filter(([id]) => !isInLists(id) && !unanswered.some((op) => op.id === id))
    .map(([id, draft]) => {
      const isKnown = !phone.mayHaveForgotten.has(id) && !register.wasSentAgain(id);
      return { draft, fewest: Number(isKnown), most: 1 };
    });
  return [...onTheirWay, ...issued];
}

/** Runs at every change on a phone: its stock and balances count each of its own bills once. */
export function auditShownFigures(world, phone, session) {
  const { cache, ops } = session;
  if (!cache) return;
  const shown = withPending(cache.books, ops);

  for (const [list, { valueOf, movedBy }] of Object.entries(FIGURES)) {
    const counts = countsOf(world, phone, session, cache.readAt[list]);
    for (const record of shown[list]) {
      const stored = cache.books[list].find(({ id }) => id === record.id);
      const moved = valueOf(record) - (stored ? valueOf(stored) : 0);
      const bound = (times) => sumOf(counts, (bill) => bill[times] * movedBy(bill.draft, record));
      assert.ok(moved <= bound('most'), `${phone.name} counts a bill twice for ${record.name}`);
      assert.ok(moved >= bound('fewest'), `${phone.name} leaves out a bill for ${record.name}`);
    }
  }
}
