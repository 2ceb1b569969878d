import { can, invalidInput, PERMISSIONS, Refusal } from '@wholesale/rules';

// Beside a permission's name, a route's `access` can be one of these.
const ANYONE = 'anyone';
const SIGNED_IN = 'signedIn';
// Those who may bill, and those who could until they were removed or made a retailer.
const EVER_BILLED = 'everBilled';

export const needsSignIn = (access) => access !== ANYONE;
export const needsMembership = (access) => access !== ANYONE && access !== SIGNED_IN;

export function requireDeclaredAccess({ method, url, config }) {
  const known = [ANYONE, SIGNED_IN, EVER_BILLED, ...Object.keys(PERMISSIONS)];
  if (!known.includes(config?.access)) {
    throw new Error(`${method} ${url} does not declare who may call it`);
  }
}

const noMembership = () =>
  new Refusal('no_membership', 'You are not an active member of this business.');

export function requireAccess(member, access) {
  if (access === EVER_BILLED && member?.billingEndedAt) return;
  if (member?.status !== 'active') throw noMembership();
  if (!can(member.role, access === EVER_BILLED ? 'bill' : access)) {
    throw new Refusal('not_allowed', 'You are not allowed to do this.');
  }
}

/** The user's membership of the named business or, with none named, of their only one. */
export function chooseMembership({ memberships }, businessId) {
  if (businessId) return memberships.find((each) => each.businessId === businessId.toLowerCase());
  const active = memberships.filter(({ status }) => status === 'active');
  if (active.length > 1) {
    throw invalidInput('You belong to several businesses. Name one in the X-Business-Id header.');
  }
  return active[0];
}

export const findMembership = (db, userId, businessId) =>
  db
    .selectFrom('members')
    .selectAll()
    .where('userId', '=', userId)
    .where('businessId', '=', businessId)
    .executeTakeFirst();
