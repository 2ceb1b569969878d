import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useAccountWatch } from '../hooks/account';
import { createQueryClient } from '../hooks/queryClient';
import { cacheName, currentMembership, useSession } from '../stores/session';
import { Navigator } from './Navigator';
import { ACCOUNT, DELETION_PENDING, SIGNED_OUT } from './screens';
import { Workspace } from './Workspace';

/** Names the situation that the app is in. When it changes, the screens and their cache start afresh. */
function situationOf(session) {
  const { account } = session;
  if (!account) return 'signed out';
  if (account.deletionDueAt) return 'deletion pending';
  const membership = currentMembership(session);
  return membership ? cacheName(account.id, membership) : 'no business';
}

const OUTSIDE_A_BUSINESS = {
  'signed out': SIGNED_OUT,
  'deletion pending': DELETION_PENDING,
  'no business': ACCOUNT,
};

function AccountWatch() {
  useAccountWatch();
  return null;
}

function Situation({ name }) {
  const [queryClient] = useState(createQueryClient);
  useEffect(() => () => queryClient.clear(), [queryClient]);
  const screens = OUTSIDE_A_BUSINESS[name];
  return (
    <QueryClientProvider client={queryClient}>
      {screens !== SIGNED_OUT && <AccountWatch />}
      {screens ? <Navigator screens={screens} /> : <Workspace />}
    </QueryClientProvider>
  );
}

export function Root() {
  const name = useSession(situationOf);
  return <Situation key={name} name={name} />;
}
