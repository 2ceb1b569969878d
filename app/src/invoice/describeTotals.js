import { formatRupees, toPaise } from '@wholesale/rules';
import { taxHeads } from './describeTables.js';

export const entry = (key, label, value) => ({ key, label, value });

/** Also serves a bill that is still being typed, so it needs no lines and no number. */
export function describeTotals(invoice) {
  const { chargesGst, taxable, roundOff, total } = invoice;
  return {
    totals: [
      entry('taxable', chargesGst ? 'Taxable value' : 'Subtotal', formatRupees(taxable)),
      ...taxHeads(invoice).map(({ key, label }) => entry(key, label, formatRupees(invoice[key]))),
      entry(
        'roundOff',
        'Round-off',
        `${toPaise(roundOff) > 0 ? '+' : ''}${formatRupees(roundOff)}`,
      ),
    ],
    total: entry('total', 'Total', formatRupees(total)),
  };
}
