import { codeRequestSchema, verifySchema } from '@wholesale/rules';
import { redeemCode, sendCode } from './codes.js';
import { endSession, ensureUser, startSession } from './sessions.js';

export const authRoutes = [
  {
    method: 'GET',
    url: '/auth/methods',
    access: 'anyone',
    summary: 'Whether codes can be sent by SMS and by email',
    handle: ({ delivery }) => ({ sms: Boolean(delivery.sms), email: Boolean(delivery.email) }),
  },
  {
    method: 'POST',
    url: '/auth/request-code',
    access: 'anyone',
    summary: 'Send a one-time code to a mobile number or email',
    body: codeRequestSchema,
    async handle(context, { body }) {
      await sendCode(context, body.contact);
      return { sent: true };
    },
  },
  {
    method: 'POST',
    url: '/auth/verify',
    access: 'anyone',
    summary: 'Exchange a code for a session token',
    body: verifySchema,
    async handle({ db, now }, { body }) {
      await redeemCode(db, body, now);
      return { token: await startSession(db, await ensureUser(db, body.contact), now) };
    },
  },
  {
    method: 'POST',
    url: '/auth/sign-out',
    access: 'signedIn',
    summary: 'End this session',
    async handle({ db, user }) {
      await endSession(db, user.tokenHash);
      return { signedOut: true };
    },
  },
];
