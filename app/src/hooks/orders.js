import { useQueryClient } from '@tanstack/react-query';
import { api } from '../stores/api';
import {
  listedRecord,
  listQuery,
  resourceQuery,
  usePagedList,
  useScreenQuery,
} from './queryClient';

const orderKey = (id) => ['order', id];

export const useOrders = (status) => usePagedList(listQuery('orders', '/orders', { status }));

export function useOrder(id) {
  const queryClient = useQueryClient();
  return useScreenQuery({
    ...resourceQuery(orderKey(id), `/orders/${id}`),
    initialData: () => listedRecord(queryClient, 'orders', id),
    initialDataUpdatedAt: 0,
  });
}

async function postAndRemember(queryClient, path, fields) {
  const order = await api.post(path, fields);
  queryClient.setQueryData(orderKey(order.id), order);
  return order;
}

export const placeOrder = (queryClient, fields) => postAndRemember(queryClient, '/orders', fields);

export const advanceOrder = (queryClient, id, action, fields) =>
  postAndRemember(queryClient, `/orders/${id}/${action}`, fields);

export const convertOrder = (id, fields) => api.post(`/orders/${id}/invoice`, fields);
