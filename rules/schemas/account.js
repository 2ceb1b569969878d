import { readContact } from '../contact.js';
import { invalidInput } from '../refusal.js';
import { choice, id, optional, record, text, typedCode, typedNumber, typedText } from './fields.js';

const contact = typedCode('Mobile number or email', readContact);

const signInCode = typedNumber('The code', (typed) => {
  const code = typed.replace(/[\s-]/g, '');
  if (/^\d{6}$/.test(code)) return code;
  throw invalidInput('The code has 6 digits.');
});

export const inviteCode = typedText('The invite code', (typed) => {
  const code = typed.replace(/[\s-]/g, '').toUpperCase();
  if (/^[0-9A-Z]{8}$/.test(code)) return code;
  throw invalidInput('An invite code has 8 letters and digits.');
});

export const codeRequestSchema = record({ contact });
export const verifySchema = record({ contact, code: signInCode });

export const deviceSchema = record({
  pushToken: text('The push token', 200),
  platform: choice('Platform', ['android', 'ios', 'web']),
});

export const roleSchema = record({ role: choice('Role', ['staff', 'retailer']) });
export const joinSchema = record({ code: inviteCode, name: text('Your name', 80) });
export const approvalSchema = record({ partyId: optional(id('The customer')) });
