import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readGstin, requireOtherGstin, settleChargesGst, settleState } from './index.js';
import { assertRefused } from './testing/refusals.js';

const GSTIN = '27ABCDE1234F1Z0';

test('spaces and letter case are ignored', () => {
  assert.equal(readGstin(' 29 abcde 1234 f1zw'), '29ABCDE1234F1ZW');
});

test("a government buyer's GSTIN, which has no Z, is accepted", () => {
  assert.equal(readGstin('27MUMA12345B1D5'), '27MUMA12345B1D5');
});

test('any one mistyped character is caught, and the right one is not offered', () => {
  for (let position = 2; position < GSTIN.length; position += 1) {
    for (const character of '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'.replace(GSTIN[position], '')) {
      assertRefused(
        () => readGstin([...GSTIN].with(position, character).join('')),
        'A character in this GSTIN is mistyped. Check it against the certificate.',
      );
    }
  }
});

test('a malformed GSTIN is refused with its cause', () => {
  assertRefused(() => readGstin(GSTIN.slice(1)), /this one has 14/);
  assertRefused(() => readGstin('27ABCDE1234F1Z-'), /13 letters or digits/);
  assertRefused(() => readGstin('25ABCDE1234F1Z0'), /25 is not one/);
});

test('a GSTIN sets the state, and another state is refused', () => {
  assert.equal(settleState({ gstin: GSTIN }, { stateCode: '29' }), '27');
  assert.equal(settleState({ gstin: null, stateCode: '29' }, { gstin: GSTIN }), '29');
  assertRefused(
    () => settleState({ stateCode: '29' }, { gstin: GSTIN }),
    'This GSTIN is from Maharashtra (27), not Karnataka (29).',
  );
  assertRefused(() => settleState({}), 'Choose a state.');
});

test('a business with a GSTIN charges GST', () => {
  assert.equal(settleChargesGst({ gstin: GSTIN }, { chargesGst: false }), true);
  assertRefused(() => settleChargesGst({ gstin: GSTIN, chargesGst: false }), /must charge GST/);
});

test("a party cannot have the business's own GSTIN, though both may have none", () => {
  assertRefused(() => requireOtherGstin({ gstin: GSTIN }, { gstin: GSTIN }), /your own business/);
  assert.doesNotThrow(() => requireOtherGstin({ gstin: null }, { gstin: null }));
});
