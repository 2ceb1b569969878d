import { Readable } from 'node:stream';
import { stringify } from 'csv-stringify/sync';

/** A cell that we wrote, and no user: a negative amount must stay a number. */
export const ownCell = (value) => ({ value });

// Excel drops a leading zero, unless the cell is a formula that gives text. Only digits reach here.
export const digitsCell = (digits) => (digits.startsWith('0') ? ownCell(`="${digits}"`) : digits);

const OPTIONS = {
  record_delimiter: 'windows',
  quoted_match: /[\r\n]/,
  escape_formulas: true,
  cast: { object: ({ value }) => ({ value, escape_formulas: false }) },
};

/**
 * Streams batches of records. `columns` maps each heading to the cell of a record. Without the byte
 * order mark, Excel would misread Hindi and Tamil names.
 */
export function csvStream(columns, batches) {
  const cells = Object.values(columns);
  async function* chunks() {
    yield stringify([Object.keys(columns)], { ...OPTIONS, bom: true });
    for await (const records of batches) {
      yield stringify(
        records.map((record) => cells.map((cellOf) => cellOf(record))),
        OPTIONS,
      );
    }
  }
  return Readable.from(chunks(), { objectMode: false });
}
