import { useQuery } from '@tanstack/react-query';
import { api, refreshAccount } from '../stores/api';
import { resourceQuery } from './queryClient';

// Fetched again when the alerts poll sees a change, not each time a screen opens.
export const businessQuery = { ...resourceQuery(['business'], '/business'), staleTime: Infinity };

export const useBusiness = () => useQuery(businessQuery);

export async function startBusiness(fields) {
  const { id } = await api.post('/businesses', fields);
  await refreshAccount(id);
}

export async function changeBusiness(queryClient, changes) {
  queryClient.setQueryData(businessQuery.queryKey, await api.patch('/business', changes));
}
