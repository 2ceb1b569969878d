import { Refusal } from '@wholesale/rules';
import { businessScope, writeBusiness } from '../db/scope.js';
import {
  chooseMembership,
  findMembership,
  needsMembership,
  needsSignIn,
  requireAccess,
} from './access.js';

/**
 * Adds a route described as `{ method, url, access, summary, params?, query?, body?, handle }`.
 *
 * `handle(scope, input)` gets the parsed path parameters beside `query` and `body`. A member's route
 * gets a business scope, inside one transaction unless it is a GET. Any other gets the services,
 * with the `user`, their `ip` address and `now`.
 */
export function registerRoute(app, services, route) {
  const { method, url, access, summary, params, query, body, contentType, handle } = route;
  const { db, clock } = services;

  async function authorise(request) {
    if (needsSignIn(access) && !request.user) {
      throw new Refusal('not_signed_in', 'Sign in to continue.');
    }
    if (!needsMembership(access)) return;
    request.member = chooseMembership(request.user, request.headers['x-business-id']);
    requireAccess(request.member, access);
  }

  function run(request, input) {
    const { user, member, ip } = request;
    if (!needsMembership(access)) return handle({ ...services, user, ip, now: clock() }, input);
    const { businessId } = member;
    if (method === 'GET')
      return handle(businessScope({ db, now: clock(), businessId, member }), input);
    return writeBusiness({ db, clock, businessId, member }, async (scope) => {
      // The member may have been removed while this request waited for the lock.
      const current = await findMembership(scope.db, user.id, businessId);
      requireAccess(current, access);
      Object.assign(member, current);
      return handle(scope, input);
    });
  }

  app.route({
    method,
    url,
    config: { access, contentType, ...route.config },
    schema: {
      summary,
      description: `Access: ${access}`,
      security: needsSignIn(access) ? [{ session: [] }] : [],
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(body && { body }),
    },
    // After the rate limit, and before the body is read.
    preParsing: authorise,
    async handler(request, reply) {
      const input = { ...request.params, query: request.query, body: request.body };
      const result = await run(request, input);
      if (contentType) reply.type(contentType);
      return result;
    },
  });
}
