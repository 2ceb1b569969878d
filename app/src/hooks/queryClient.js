import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { Refusal } from '@wholesale/rules';
import { useMemo } from 'react';
import { readPages, withQuery } from '../services/transport';
import { api } from '../stores/api';
import { isOnline } from '../stores/connection';

const PAGE_SIZE = 30;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: {
        // The system can be wrong about the network, so a request is always tried.
        networkMode: 'always',
        refetchOnReconnect: true,
        gcTime: Infinity,
        retry: (failures, error) => failures < 1 && isOnline() && !(error instanceof Refusal),
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** For searches and reports: not kept on the phone, and not fetched again at each change. */
export const TRANSIENT = { meta: { transient: true }, gcTime: 60_000 };

export const resourceQuery = (queryKey, path) => ({ queryKey, queryFn: () => api.get(path) });

export const wholeListQuery = (name, path) => ({
  queryKey: [name],
  queryFn: async () => (await readPages(api.get, path)).flatMap((page) => page.items),
});

export const listQuery = (name, path, params = {}) => ({
  queryKey: [name, withQuery(path, params)],
  queryFn: ({ pageParam }) =>
    api.get(withQuery(path, { ...params, limit: PAGE_SIZE, cursor: pageParam })),
  initialPageParam: null,
  getNextPageParam: (page) => page.next,
});

/** A screen under another one rests, and catches up when it is shown again. */
export const useScreenQuery = (options) => useQuery({ ...options, subscribed: useIsFocused() });

/** Gives `{ query, items }`, with `items` undefined until there is a first page. */
export function usePagedList(options, { keepPrevious } = {}) {
  const query = useInfiniteQuery({
    ...options,
    subscribed: useIsFocused(),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
  const { data } = query;
  return { query, items: useMemo(() => data?.pages.flatMap((page) => page.items), [data]) };
}

/** A record from any cached list of that name, so that what was listed also opens offline. */
export function listedRecord(queryClient, name, id) {
  const lists = queryClient.getQueryCache().findAll({ queryKey: [name] });
  return lists
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap((list) => list.state.data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((record) => record.id === id);
}
