import { isBillableStatus } from '@wholesale/rules';
import { capitalised, plural } from '../../components/Text';

const TONES = { placed: 'warn', delivered: 'good', rejected: 'bad', cancelled: 'neutral' };

export const statusBadge = (status) => ({
  label: capitalised(status),
  tone: TONES[status] ?? 'accent',
});

/** Said of an accepted order, delivered or not, that has no live invoice. */
export const notBilled = ({ status, billed }) =>
  isBillableStatus(status) && !billed && 'Not billed';

export function describeAge(timestamp, now) {
  const minutes = Math.floor((now - Date.parse(timestamp)) / 60_000);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  const hours = Math.floor(minutes / 60);
  return `${hours < 24 ? plural(hours, 'hour') : plural(Math.floor(hours / 24), 'day')} ago`;
}
