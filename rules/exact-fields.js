import { fromBps, fromPaise } from './money.js';
import { fromMilli } from './quantity.js';

const WRITERS = { Paise: fromPaise, Milli: fromMilli, Bps: fromBps };
const EXACT_FIELD = /^(.+)(Paise|Milli|Bps)$/;

/** Gives a record's exact fields their API form: `{ totalPaise: 23600 }` → `{ total: "236.00" }`. */
export function toApiFields(record) {
  const fields = {};
  for (const key in record) {
    const value = record[key];
    const [, name, unit] = EXACT_FIELD.exec(key) ?? [];
    if (name) fields[name] = value === null ? null : WRITERS[unit](value);
    else fields[key] = value;
  }
  return fields;
}
