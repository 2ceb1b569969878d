import { creditLeftPaise, formatPaise, toPaise } from '@wholesale/rules';
import { dotted } from './Row';

/** A balance as `{ amount, meaning }`, never a bare negative number. */
export function describeBalance({ kind, balance }) {
  const paise = toPaise(balance);
  const owing = kind === 'supplier' ? 'To pay' : 'Due';
  return { amount: formatPaise(Math.abs(paise)), meaning: paise < 0 ? 'Advance' : owing };
}

export function describeCredit(customer) {
  const left = creditLeftPaise(customer);
  if (left === null) return null;
  return left < 0 ? `${formatPaise(-left)} over the limit` : `Credit left ${formatPaise(left)}`;
}

/** The balance and, if there is a limit, the credit left. */
export function standingOf(party) {
  const { amount, meaning } = describeBalance(party);
  return [`${meaning} ${amount}`, describeCredit(party)];
}

export const describeStanding = (party) => dotted(...standingOf(party));
