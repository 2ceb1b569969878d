import { approvalSchema, field, inviteCode, joinSchema, roleSchema } from '@wholesale/rules';
import { pageQuery } from '../db/pages.js';
import { idParam } from '../http/params.js';
import { createInvite, joinBusiness, listInvites, lookUpInvite } from './invites.js';
import { approveMember, changeRole, listMembers, removeMember } from './members.js';

export const memberRoutes = [
  {
    method: 'GET',
    url: '/invites',
    access: 'manageMembers',
    summary: 'Invite codes that can still be used',
    query: pageQuery(),
    handle: (scope, { query }) => listInvites(scope, query),
  },
  {
    method: 'POST',
    url: '/invites',
    access: 'manageMembers',
    summary: 'Make an invite code',
    body: roleSchema,
    handle: (scope, { body }) => createInvite(scope, body),
  },
  {
    method: 'GET',
    url: '/invites/:code',
    access: 'signedIn',
    summary: 'The business and role that a code invites to',
    params: field.record({ code: inviteCode }),
    async handle(context, { code }) {
      const { businessName, role } = await lookUpInvite(context, code);
      return { businessName, role };
    },
  },
  {
    method: 'POST',
    url: '/join',
    access: 'signedIn',
    summary: 'Use an invite code, and wait for approval',
    body: joinSchema,
    handle: (context, { body }) => joinBusiness(context, body),
  },
  {
    method: 'GET',
    url: '/members',
    access: 'manageMembers',
    summary: 'Members, with their verified contacts',
    query: pageQuery(),
    handle: (scope, { query }) => listMembers(scope, query),
  },
  {
    method: 'POST',
    url: '/members/:id/approve',
    access: 'manageMembers',
    summary: 'Approve a pending member',
    params: idParam,
    body: approvalSchema,
    handle: (scope, { id, body }) => approveMember(scope, id, body),
  },
  {
    method: 'PATCH',
    url: '/members/:id',
    access: 'manageMembers',
    summary: 'Change a role between staff and retailer',
    params: idParam,
    body: roleSchema,
    handle: (scope, { id, body }) => changeRole(scope, id, body),
  },
  {
    method: 'DELETE',
    url: '/members/:id',
    access: 'manageMembers',
    summary: 'Remove a member, or turn down a pending one',
    params: idParam,
    handle: (scope, { id }) => removeMember(scope, id),
  },
];
