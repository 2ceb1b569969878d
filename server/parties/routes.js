import { field, newPartySchema, partyChangesSchema, partyKind } from '@wholesale/rules';
import { changesQuery } from '../db/changes.js';
import { pageQuery } from '../db/pages.js';
import { idParam } from '../http/params.js';
import { readLedger } from './ledger.js';
import { changeParty, createParty, listParties, readParty } from './parties.js';

export const partyRoutes = [
  {
    method: 'GET',
    url: '/parties',
    access: 'viewBusiness',
    summary: 'Customers and (for the owner) suppliers, or what changed since a version',
    query: changesQuery({ kind: field.optional(partyKind) }),
    handle: (scope, { query }) => listParties(scope, query),
  },
  {
    method: 'GET',
    url: '/parties/:id',
    access: 'browse',
    summary: 'One party; for a retailer, only their own',
    params: idParam,
    handle: (scope, { id }) => readParty(scope, id),
  },
  {
    method: 'GET',
    url: '/parties/:id/ledger',
    access: 'browse',
    summary: 'Entries with the running balance, newest first',
    params: idParam,
    query: pageQuery(),
    async handle(scope, { id, query }) {
      await readParty(scope, id);
      return readLedger(scope, id, query);
    },
  },
  {
    method: 'POST',
    url: '/parties',
    access: 'addCustomer',
    summary: 'Add a customer or (owner only) a supplier',
    body: newPartySchema,
    handle: (scope, { body }) => createParty(scope, body),
  },
  {
    method: 'PATCH',
    url: '/parties/:id',
    access: 'addCustomer',
    summary: 'Change a party; staff may only fill a blank address',
    params: idParam,
    body: partyChangesSchema,
    handle: (scope, { id, body }) => changeParty(scope, id, body),
  },
];
