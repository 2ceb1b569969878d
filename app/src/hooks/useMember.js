import { can } from '@wholesale/rules';
import { useMemo } from 'react';
import { currentMembership, useSession } from '../stores/session';

/** Who is using the open business: `{ userId, businessId, businessName, role, partyId, can }`. */
export function useMember() {
  const userId = useSession((session) => session.account?.id);
  const membership = useSession(currentMembership);
  return useMemo(
    () => ({ userId, ...membership, can: (permission) => can(membership?.role, permission) }),
    [userId, membership],
  );
}
