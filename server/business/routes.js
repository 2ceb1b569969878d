import { businessChangesSchema, newBusinessSchema } from '@wholesale/rules';
import { changeBusiness, createBusiness, readBusiness } from './business.js';

export const businessRoutes = [
  {
    method: 'POST',
    url: '/businesses',
    access: 'signedIn',
    summary: 'Start a business, as its owner',
    body: newBusinessSchema,
    handle: (context, { body }) => createBusiness(context, body),
  },
  {
    method: 'GET',
    url: '/business',
    access: 'browse',
    summary: "The business's profile and settings",
    handle: readBusiness,
  },
  {
    method: 'PATCH',
    url: '/business',
    access: 'manageSettings',
    summary: 'Change the profile or settings',
    body: businessChangesSchema,
    handle: (scope, { body }) => changeBusiness(scope, body),
  },
];
