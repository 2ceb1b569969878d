import { deviceSchema } from '@wholesale/rules';
import { readAccount, registerDevice, requestDeletion, withdrawDeletion } from './account.js';

export const accountRoutes = [
  {
    method: 'GET',
    url: '/account',
    access: 'signedIn',
    summary: 'The signed-in user and their memberships',
    handle: readAccount,
  },
  {
    method: 'POST',
    url: '/account/deletion',
    access: 'signedIn',
    summary: 'Ask for the account to be deleted, and sign out everywhere',
    handle: requestDeletion,
  },
  {
    method: 'DELETE',
    url: '/account/deletion',
    access: 'signedIn',
    summary: 'Withdraw the deletion request',
    handle: withdrawDeletion,
  },
  {
    method: 'POST',
    url: '/devices',
    access: 'signedIn',
    summary: 'Register a phone for notifications',
    body: deviceSchema,
    handle: (context, { body }) => registerDevice(context, body),
  },
];
