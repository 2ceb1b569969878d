// A date is "YYYY-MM-DD" in Indian time. India is a fixed +05:30, and Intl is not dependable on
// phones, so the zone is plain arithmetic.

export const DAY_MS = 24 * 60 * 60 * 1000;
const INDIA_OFFSET_MS = 5.5 * 60 * 60 * 1000;
const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

const indianIso = (epochMs) => new Date(epochMs + INDIA_OFFSET_MS).toISOString();

export const indianDate = (epochMs) => indianIso(epochMs).slice(0, 10);

export const startOfIndianDay = (date) => Date.parse(date) - INDIA_OFFSET_MS;

export const addDays = (date, days) => indianDate(startOfIndianDay(date) + days * DAY_MS);

export const daysBetween = (earlier, later) => (Date.parse(later) - Date.parse(earlier)) / DAY_MS;

export const startOfMonth = (date) => `${date.slice(0, 7)}-01`;

/** The calendar year in which the date's financial year began, on 1 April. */
export const financialYear = (date) => Number(date.slice(0, 4)) - (date.slice(5) < '04' ? 1 : 0);

export const startOfFinancialYear = (date) => `${financialYear(date)}-04-01`;

/** 2026 gives "26-27". */
export const formatFinancialYear = (year) =>
  `${String(year).slice(2)}-${String(year + 1).slice(2)}`;

/** "2027-01-09" gives "09 Jan 2027". */
export function formatDate(date) {
  const [year, month, day] = date.split('-');
  return `${day} ${MONTHS[month - 1]} ${year}`;
}

/** An ISO timestamp gives "09 Jan 2027, 2:05 pm". */
export function formatMoment(timestamp) {
  const [date, time] = indianIso(Date.parse(timestamp)).split('T');
  const [hour, minute] = time.split(':');
  return `${formatDate(date)}, ${hour % 12 || 12}:${minute} ${hour < 12 ? 'am' : 'pm'}`;
}
