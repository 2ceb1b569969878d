import { CONFIRMATIONS, formatRupees } from '@wholesale/rules';
import { ask } from '../stores/feedback';

const TITLES = {
  negative_stock: 'Not enough stock',
  credit_limit: 'Over the credit limit',
  price_changed: 'Prices have changed',
  date_out_of_range: 'Check the date',
};
const SHOWN_WARNINGS = 6;

/** Whether there is a way past this refusal, other than editing the bill. */
export const hasWayPast = (refusal) => refusal.code in TITLES;

export const confirmationsFor = (warnings) =>
  CONFIRMATIONS.filter((kind) => warnings.some((warning) => warning.kind === kind));

function describe({ code, message, details }, approves) {
  const warnings = details?.warnings ?? [];
  if (warnings.length === 0) return message;
  const hidden = warnings.length - SHOWN_WARNINGS;
  return [
    ...warnings.slice(0, SHOWN_WARNINGS).map((warning) => warning.message),
    hidden > 0 && `And ${hidden} more.`,
    code === 'price_changed' && `At current prices the total is ${formatRupees(details.total)}.`,
    !approves && 'Only the owner can let this bill pass as it is.',
  ]
    .filter(Boolean)
    .join('\n\n');
}

/**
 * Offers the ways past a refused bill that this role has. Resolves with `{ confirm }`,
 * `{ askOwner }`, `{ currentPrices }` or `{ dateToday }`, or with nothing to go back to the bill.
 */
export function askAboutRefusal(refusal, approves) {
  const { code, details } = refusal;
  const warnings = details?.warnings ?? [];
  const overrule = approves
    ? { label: 'Bill anyway', value: { confirm: confirmationsFor(warnings) } }
    : { label: 'Ask owner', value: { askOwner: true } };
  const choices = [
    code === 'price_changed' && { label: 'Use current prices', value: { currentPrices: true } },
    code === 'date_out_of_range' && { label: "Use today's date", value: { dateToday: true } },
    warnings.length > 0 && overrule,
  ];
  return ask({
    title: TITLES[code],
    message: describe(refusal, approves),
    choices: choices.filter(Boolean),
  });
}
