import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { z } from 'zod';
import { invalidInput } from './refusal.js';

const emailAddress = z.email().max(254);

// A number pasted from a phone's contacts carries invisible direction marks.
const withoutSeparators = (typed) => typed.replace(/[\s()\-\p{Cf}]/gu, '');

export const isEmail = (contact) => contact.includes('@');

/** "+91" and ten digits for an Indian mobile number in any usual spelling, otherwise null. */
export function indianMobile(typed) {
  const phone = parsePhoneNumberFromString(withoutSeparators(typed), {
    defaultCountry: 'IN',
    extract: false,
  });
  return phone?.country === 'IN' && phone.isValid() ? phone.number : null;
}

/** The one spelling of what a person signs in with. */
export function readContact(typed) {
  if (isEmail(typed)) {
    const email = typed.trim().toLowerCase();
    if (emailAddress.safeParse(email).success) return email;
    throw invalidInput('Enter a full email address, such as name@example.com.');
  }
  const mobile = indianMobile(typed);
  if (mobile) return mobile;
  throw invalidInput('Enter a 10-digit Indian mobile number, or an email address.');
}

/** A party's phone may be a landline, which is kept as its digits. */
export function readPhone(typed) {
  const phone = indianMobile(typed) ?? withoutSeparators(typed);
  if (/^(\+91|0)?[1-9]\d{9}$/.test(phone)) return phone.replace(/^(\+91|0)?/, '+91');
  throw invalidInput('Enter a 10-digit mobile number, or a landline with its STD code.');
}

/** "+919876543210" gives "98765 43210". An email stays as it is. */
export const formatContact = (contact) => contact.replace(/^\+91(\d{5})(\d{5})$/, '$1 $2');
