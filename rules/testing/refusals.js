import assert from 'node:assert/strict';

export const assertRefused = (rule, message, code = 'invalid_input') =>
  assert.throws(rule, { name: 'Refusal', code, message });

/** What a form would show for this input, or undefined if the schema accepts it. */
export const firstMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;
