import { invalidInput } from './refusal.js';
import { formatState, STATE_NAMES } from './states.js';

export function gstinCheckDigit(first14) {
  let sum = 0;
  [...first14].forEach((character, position) => {
    const product = parseInt(character, 36) * (position % 2 ? 2 : 1);
    sum += Math.floor(product / 36) + (product % 36);
  });
  return ((36 - (sum % 36)) % 36).toString(36).toUpperCase();
}

export const stateOfGstin = (gstin) => gstin.slice(0, 2);

/** The usual "Z" in 14th place is not required: government and UN buyers lack it. */
export function readGstin(typed) {
  const gstin = typed.replace(/\s/g, '').toUpperCase();
  if (gstin.length !== 15) {
    throw invalidInput(`A GSTIN has 15 characters, and this one has ${gstin.length}.`);
  }
  if (!/^\d\d[0-9A-Z]{13}$/.test(gstin)) {
    throw invalidInput('A GSTIN is two digits for the state, then 13 letters or digits.');
  }
  if (!STATE_NAMES.has(stateOfGstin(gstin))) {
    throw invalidInput(`A GSTIN starts with a state code, and ${stateOfGstin(gstin)} is not one.`);
  }
  // Offering the right digit would let a wrong number through.
  if (gstin[14] !== gstinCheckDigit(gstin.slice(0, 14))) {
    throw invalidInput('A character in this GSTIN is mistyped. Check it against the certificate.');
  }
  return gstin;
}

/** The state of a business or party after `changes`. A GSTIN sets it; another state is refused. */
export function settleState(changes, stored = {}) {
  const gstin = changes.gstin === undefined ? stored.gstin : changes.gstin;
  const stateCode = gstin ? stateOfGstin(gstin) : (changes.stateCode ?? stored.stateCode);
  if (!stateCode) throw invalidInput('Choose a state.', 'stateCode');
  if (changes.stateCode && changes.stateCode !== stateCode) {
    throw invalidInput(
      `This GSTIN is from ${formatState(stateCode)}, not ${formatState(changes.stateCode)}.`,
      'stateCode',
    );
  }
  return stateCode;
}

/** Whether bills carry GST after `changes`. Having a GSTIN settles it. */
export function settleChargesGst(changes, stored = {}) {
  const gstin = changes.gstin === undefined ? stored.gstin : changes.gstin;
  if (gstin && changes.chargesGst === false) {
    throw invalidInput('A business with a GSTIN must charge GST on its bills.', 'chargesGst');
  }
  return gstin ? true : (changes.chargesGst ?? stored.chargesGst ?? true);
}

export function requireOtherGstin(party, business) {
  if (party.gstin && party.gstin === business.gstin) {
    throw invalidInput("This is your own business's GSTIN. Enter theirs.", 'gstin');
  }
}
