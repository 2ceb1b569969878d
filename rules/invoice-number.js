import { formatFinancialYear } from './dates.js';
import { invalidInput, Refusal } from './refusal.js';

// Rule 46 of the CGST Rules.
const MAX_NUMBER_LENGTH = 16;

export function readInvoicePrefix(typed) {
  const prefix = typed.trim().toUpperCase();
  if (!/^[1-9A-Z][0-9A-Z]{0,3}$/.test(prefix)) {
    throw invalidInput('The invoice prefix must be 1 to 4 letters or digits, not starting with 0.');
  }
  return prefix;
}

/** ("BB", 2026, 42) gives "BB/26-27/0042". */
export function invoiceNumber(prefix, year, sequence) {
  const number = `${prefix}/${formatFinancialYear(year)}/${String(sequence).padStart(4, '0')}`;
  if (number.length > MAX_NUMBER_LENGTH) {
    throw new Refusal(
      'number_too_long',
      `${number} is longer than the ${MAX_NUMBER_LENGTH} characters that GST allows. Shorten the invoice prefix in Settings.`,
    );
  }
  return number;
}
