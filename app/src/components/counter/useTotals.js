import { attempt, saleTotals, toApiFields } from '@wholesale/rules';
import { useMemo } from 'react';
import { readLine } from '../../stores/basketLines';

/** A basket's `{ count, totals }`, or its `problem`. A line that is still being typed counts as 0. */
export function useTotals(basket, business, party) {
  const lines = basket.useBasket((state) => state.lines);
  return useMemo(() => {
    const bases = lines.map((line) => readLine(line).base).filter(Boolean);
    const { value, refusal } = attempt(() => saleTotals(bases, business, party));
    return {
      count: lines.length,
      totals: value && toApiFields(value),
      problem: refusal?.message,
    };
  }, [lines, business, party]);
}
