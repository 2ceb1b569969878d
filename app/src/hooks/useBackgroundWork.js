import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { POLL_MS } from '../config/settings';
import { BOOKS_KEY } from '../services/offlineCache';
import { onLanding } from '../stores/pending';
import { alertsQuery, registerThisDevice } from './alerts';
import { booksQuery } from './books';
import { businessQuery } from './business';
import { categoriesQuery } from './categories';
import { recentInvoicesQuery, rememberInvoice } from './invoices';
import { TRANSIENT } from './queryClient';
import { useMember } from './useMember';

const RECENT_INVOICES_EVERY_MS = 5 * 60_000;

const useKeptFresh = (query) => useQuery({ ...query, notifyOnChangeProps: [] });

/** Keeps all that billing needs on the phone, whichever screens the user happens to open. */
export function useBackgroundWork() {
  const member = useMember();
  const queryClient = useQueryClient();
  const { userId, businessId } = member;

  useKeptFresh({ ...alertsQuery(member), refetchInterval: POLL_MS });
  useKeptFresh(booksQuery(member));
  useKeptFresh({ ...businessQuery, refetchOnMount: 'always' });
  useKeptFresh({ ...categoriesQuery, refetchOnMount: 'always' });
  useKeptFresh({
    queryKey: ['device'],
    queryFn: () => registerThisDevice(userId),
    staleTime: 'static',
    ...TRANSIENT,
  });

  useEffect(() => {
    const fetchRecent = () =>
      queryClient.prefetchInfiniteQuery({ ...recentInvoicesQuery, pages: 1 });
    fetchRecent();
    const timer = setInterval(() => {
      // Bills keeps its own pages current while it is in view.
      const list = queryClient.getQueryCache().find({ queryKey: recentInvoicesQuery.queryKey });
      if (!list?.isActive()) fetchRecent();
    }, RECENT_INVOICES_EVERY_MS);
    return () => clearInterval(timer);
  }, [queryClient]);

  useEffect(
    () =>
      onLanding((op, invoice) => {
        if (op.businessId !== businessId) return;
        if (invoice) rememberInvoice(queryClient, invoice);
        queryClient.invalidateQueries({ queryKey: BOOKS_KEY });
      }),
    [queryClient, businessId],
  );
}
