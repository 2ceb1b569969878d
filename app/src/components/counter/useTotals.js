import { attempt, saleTotals, toApiFields } from '@wholesale/rules';
import { useMemo } from 'react';
import { firstLineProblem, readLine } from '../../stores/basketLines';

/** A basket's `count` and `totals`, or its `problem`. Its `unreadable` lines count as 0. */
export function useTotals(basket, business, party) {
  const lines = basket.useBasket((state) => state.lines);
  return useMemo(() => {
    const bases = lines.map((line) => readLine(line).base).filter(Boolean);
    const { value, refusal } = attempt(() => saleTotals(bases, business, party));
    return {
      count: lines.length,
      unreadable: lines.length - bases.length,
      totals: value && toApiFields(value),
      problem: firstLineProblem(lines) ?? refusal?.message,
    };
  }, [lines, business, party]);
}
