import { useNavigationContainerRef } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { Failed, Loading } from '../components/States';
import { useBackgroundWork } from '../hooks/useBackgroundWork';
import { useMember } from '../hooks/useMember';
import { useOpening } from '../hooks/useOpening';
import { cacheStorage } from '../services/cacheStorage';
import { openOfflineCache } from '../services/offlineCache';
import { bill } from '../stores/bill';
import { cart } from '../stores/cart';
import { toast } from '../stores/feedback';
import { currentOutbox } from '../stores/pending';
import { cacheName } from '../stores/session';
import { Navigator } from './Navigator';
import { ACCOUNT, MEMBER, RETAILER, WHOLESALER } from './screens';
import { Tabs } from './Tabs';
import { useAlertBanners } from './useAlertBanners';

async function openWorkspace(queryClient, member) {
  const outbox = currentOutbox();
  await outbox.load();
  const isSaved = (id) => outbox.list().some((op) => op.id === id && !op.refusal);
  await (member.can('bill') ? bill.open(member, isSaved) : cart.open(member));
  return openOfflineCache({
    queryClient,
    storage: cacheStorage,
    name: cacheName(member.userId, member),
    onWriteError: () =>
      toast("The offline copy could not be updated. Free some of the phone's storage."),
  });
}

function OpenWorkspace({ member }) {
  const navigationRef = useNavigationContainerRef();
  useBackgroundWork();
  useAlertBanners(navigationRef);
  const ofRole = member.can('viewBusiness') ? WHOLESALER : RETAILER;
  return (
    <Navigator
      ref={navigationRef}
      screens={{ Tabs: () => Tabs, ...MEMBER, ...ofRole, ...ACCOUNT }}
    />
  );
}

/** One user in one business and role, mounted afresh for another. It opens from the phone alone. */
export function Workspace() {
  const queryClient = useQueryClient();
  const [member] = useState(useMember());
  const { ready, error, retry } = useOpening(
    useCallback(() => openWorkspace(queryClient, member), [queryClient, member]),
  );
  if (error) return <Failed error={error} retry={retry} />;
  return ready ? <OpenWorkspace member={member} /> : <Loading />;
}
