import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';

const TEXT_OPTIONS = { eof: false, quoted_match: /[\r\n]/, escape_formulas: true };
// Without it, Excel would misread Hindi and Tamil names.
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Gives the function that makes a user's text a cell, quoted and never a formula. It remembers its
 * answers, since a year's register repeats a few thousand names a million times.
 */
function textCells() {
  const cells = new Map();
  return (text) => {
    if (!cells.has(text)) cells.set(text, stringify([[text]], TEXT_OPTIONS));
    return cells.get(text);
  };
}

// Excel drops a leading zero, unless the cell is a formula that gives text. Only digits reach here.
export const digitsCell = (digits) => (digits.startsWith('0') ? `"=""${digits}"""` : digits);

/**
 * `columns` maps each heading to `(record, text) => cell`. Whatever a user typed must go through
 * `text`. Our own figures must not, or a negative amount would stop being a number.
 */
export function cellsWriter(columns) {
  const text = textCells();
  const writers = Object.values(columns);
  return (record) => writers.map((write) => write(record, text)).join(',');
}

/** Streams batches of written rows under the headings of `columns`. */
export function csvStream(columns, batches) {
  async function* chunks() {
    yield `${BYTE_ORDER_MARK}${Object.keys(columns).join(',')}\r\n`;
    for await (const rows of batches) yield `${rows.join('\r\n')}\r\n`;
  }
  return Readable.from(chunks(), { objectMode: false });
}
