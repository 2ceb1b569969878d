import { attempt, priceSale, toApiFields } from '@wholesale/rules';
import { useMemo } from 'react';
import { validLines } from '../../stores/basketLines';

/** A basket's `{ count, totals }`, or its `problem`. A line that is still being typed counts as 0. */
export function useTotals(basket, business, party) {
  const lines = basket.useBasket((state) => state.lines);
  return useMemo(() => {
    const { value, refusal } = attempt(() => priceSale(validLines(lines), business, party));
    return {
      count: lines.length,
      totals: value && toApiFields(value.totals),
      problem: refusal?.message,
    };
  }, [lines, business, party]);
}
