import { randomInt } from 'node:crypto';
import { DAY_MS, invalidInput, isEmail, Refusal } from '@wholesale/rules';
import { sha256 } from '../db/hash.js';
import { tooManyRequests, Unavailable } from '../http/errors.js';
import { HOUR_MS, spendAttempt } from './attempts.js';

const CODE_MINUTES = 5;
const MAX_TRIES = 5;

const hashCode = (contact, code) => sha256(`${contact} ${code}`);

const codeLimits = (ip, contact) => [
  { key: `code ${ip} ${contact}`, max: 5, windowMs: HOUR_MS },
  { key: `code ${ip}`, max: 60, windowMs: HOUR_MS },
  { key: `code ${contact}`, max: 20, windowMs: DAY_MS },
];

/** A new code replaces the contact's last one. */
export async function sendCode({ db, delivery, ip, now }, contact) {
  const send = isEmail(contact) ? delivery.email : delivery.sms;
  if (!send) {
    const offered = delivery.email ? 'an email address' : 'a mobile number';
    throw invalidInput(`This server can send codes only to ${offered}.`, 'contact');
  }
  await spendAttempt(db, codeLimits(ip, contact), now, 'Too many codes were asked for.');

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const fresh = {
    codeHash: hashCode(contact, code),
    tries: 0,
    expiresAt: now + CODE_MINUTES * 60_000,
  };
  await db
    .insertInto('signInCodes')
    .values({ contactHash: sha256(contact), ...fresh })
    .onConflict((conflict) => conflict.column('contactHash').doUpdateSet(fresh))
    .execute();

  const text = `${code} is your Wholesale Billing sign-in code. It works for ${CODE_MINUTES} minutes. Do not share it.`;
  try {
    await send({ to: contact, code, text });
  } catch (cause) {
    throw new Unavailable('The code could not be sent. Try again in a moment.', { cause });
  }
}

export async function redeemCode(db, { contact, code }, now) {
  const contactHash = sha256(contact);
  // Counted before it is compared, so that parallel guesses get no extra tries.
  const live = await db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('contactHash', '=', contactHash)
    .where('expiresAt', '>', now)
    .returning(['tries', 'expiresAt'])
    .executeTakeFirst();
  if (live?.tries > MAX_TRIES) {
    const message = 'Too many wrong tries. Wait a little, then ask for a new code.';
    throw tooManyRequests(message, live.expiresAt - now);
  }
  const redeemed =
    live &&
    (await db
      .deleteFrom('signInCodes')
      .where('contactHash', '=', contactHash)
      .where('codeHash', '=', hashCode(contact, code))
      .returning('contactHash')
      .executeTakeFirst());
  if (!redeemed) {
    throw new Refusal('wrong_code', 'This code is wrong or has expired.', { field: 'code' });
  }
}
