// The inputs that schemas are built from. Each takes what people type and gives the API's form, so
// parsing a parsed value changes nothing. `meta` and `describe` feed the OpenAPI description.
import { z } from 'zod';
import { readDecimal } from '../decimal.js';
import { readGstin } from '../gstin.js';
import { MAX_LINES, MAX_PRICE_PAISE, MAX_QTY_MILLI, MAX_TOTAL_PAISE } from '../limits.js';
import { fromBps, fromPaise, toBps, toPaise } from '../money.js';
import { fromMilli, toMilli } from '../quantity.js';
import { attempt, invalidInput } from '../refusal.js';
import { STATE_NAMES } from '../states.js';

// Far longer than any real entry; it keeps the cost of reading hostile input small.
const MAX_TYPED_LENGTH = 2000;
const UNPRINTABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

const isBlank = (value) => typeof value === 'string' && value.trim() === '';

/** Turns a rule's refusal into a zod issue. */
export const byRule = (rule) => (value, context) => {
  const { value: result, refusal } = attempt(() => rule(value));
  if (!refusal) return result;
  const field = refusal.details?.field;
  context.addIssue({ code: 'custom', message: refusal.message, path: field ? [field] : [] });
  return z.NEVER;
};

const wrongType = (label, kind) => ({
  error: ({ input }) =>
    input === undefined || input === null ? `${label} is required.` : `${label} must be ${kind}.`,
});

const readWith = (label, read) =>
  byRule((value) => {
    const typed = String(value);
    if (isBlank(typed)) throw invalidInput(`${label} is required.`);
    if (typed.length > MAX_TYPED_LENGTH) throw invalidInput(`${label} is too long.`);
    if (UNPRINTABLE.test(typed)) throw invalidInput(`${label} has a character that is not text.`);
    return read(typed);
  });

export const typedText = (label, read) =>
  z.string(wrongType(label, 'text')).transform(readWith(label, read));

export const typedNumber = (label, read) =>
  z.union([z.string(), z.number()], wrongType(label, 'a number')).transform(readWith(label, read));

/** A number too long for JSON to have kept its digits is refused. */
export const typedCode = (label, read) =>
  z.preprocess(
    (value) => (Number.isSafeInteger(value) ? String(value) : value),
    typedText(label, read),
  );

/** May be left out. Blank or null means "none", which clears a stored value. */
export const optional = (field) =>
  z.preprocess((value) => (isBlank(value) ? null : value), field.nullable()).optional();

/** Left out, blank or null, it takes the fallback. */
export const orElse = (field, fallback) => optional(field).transform((value) => value ?? fallback);

/** May be left out. Blank or null is the same as that, and so clears nothing. */
export const omissible = (field) => orElse(field, undefined).optional();

function withinLength(label, value, maxLength) {
  if ([...value].length <= maxLength) return value;
  throw invalidInput(`${label} can have at most ${maxLength} characters.`);
}

const oneLine = (typed) => typed.trim().replace(/\s+/g, ' ');

const singleLine = (typedAs) => (label, maxLength) =>
  typedAs(label, (typed) => withinLength(label, oneLine(typed), maxLength)).meta({ maxLength });

export const text = singleLine(typedText);

/** A barcode or a cheque's number, which a program may send as a number. */
export const reference = singleLine(typedCode);

export const paragraph = (label, maxLength, maxLines) =>
  typedText(label, (typed) => {
    const lines = typed
      .split(/[\r\n]/)
      .map(oneLine)
      .filter(Boolean);
    if (lines.length > maxLines) throw invalidInput(`${label} can have at most ${maxLines} lines.`);
    return withinLength(label, lines.join('\n'), maxLength);
  }).meta({ maxLength });

const SIGN_RULES = {
  any: () => null,
  notNegative: (units) => units < 0 && 'cannot be negative',
  positive: (units) => units <= 0 && 'must be more than 0',
};

const bounded =
  ({ read, write, max, maxText }) =>
  (label, sign = 'notNegative') =>
    typedNumber(label, (typed) => {
      const units = read(typed, label);
      const fault =
        SIGN_RULES[sign](units) || (Math.abs(units) > max && `cannot be more than ${maxText}`);
      if (fault) throw invalidInput(`${label} ${fault}.`);
      return write(units);
    }).describe(`${label}: a decimal, up to ${maxText}`);

const rupees = { read: toPaise, write: fromPaise };
export const price = bounded({ ...rupees, max: MAX_PRICE_PAISE, maxText: '₹1 crore' });
export const amount = bounded({ ...rupees, max: MAX_TOTAL_PAISE, maxText: '₹99 crore' });
export const percent = bounded({ read: toBps, write: fromBps, max: 100_00, maxText: '100%' });
export const quantity = bounded({
  read: toMilli,
  write: fromMilli,
  max: MAX_QTY_MILLI,
  maxText: '10 lakh',
});

export const wholeNumber = (label, min, max) =>
  typedNumber(label, (typed) => {
    const value = readDecimal(typed, 0, label);
    if (value < min || value > max) throw invalidInput(`${label} must be from ${min} to ${max}.`);
    return value;
  }).describe(`A whole number from ${min} to ${max}`);

export const choice = (label, options) =>
  z.preprocess(
    (value) => (typeof value === 'string' ? value.trim().toLowerCase() : value),
    z.enum(options, { error: `${label} must be one of: ${options.join(', ')}.` }),
  );

export const flag = (label) => z.boolean(wrongType(label, 'true or false'));

export const id = (label) => z.guid(wrongType(label, 'a UUID')).toLowerCase();

/** The id under which a create can safely be sent again. */
export const ownId = omissible(id('id'));

export const date = (label) =>
  z
    .string(wrongType(label, 'text'))
    .trim()
    .pipe(z.iso.date(`${label} must be a real date, written as YYYY-MM-DD.`))
    .refine((value) => value.startsWith('20'), `${label} must be in the years 2000 to 2099.`)
    .meta({ format: 'date' });

export const gstin = typedText('GSTIN', readGstin);

export const stateCode = typedNumber('State', (typed) => {
  const code = typed.trim().padStart(2, '0');
  if (STATE_NAMES.has(code)) return code;
  throw invalidInput(`"${typed}" is not a GST state code.`);
});

export const address = paragraph('Address', 250, 5);

/** The length is checked before any item is read, so that an oversized list is refused at once. */
export const list = (label, item, { min = 0, max }) =>
  z
    .preprocess(
      byRule((items) => {
        if (items?.length > max) throw invalidInput(`${label} cannot number more than ${max}.`);
        return items;
      }),
      z.array(item, wrongType(label, 'a list')).min(min, `${label} cannot be empty.`),
    )
    .meta({ maxItems: max });

export const record = (shape) =>
  z.object(shape, { error: 'This must be a JSON object with the documented fields.' });

export const lines = (shape) => list('Lines', record(shape), { min: 1, max: MAX_LINES });

/** Adds a rule that spans fields, and whose result is merged into the record. */
export const settledBy = (schema, rule) =>
  schema.transform(byRule((value) => ({ ...value, ...rule(value) })));
