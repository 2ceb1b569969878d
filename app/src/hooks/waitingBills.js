import { api } from '../stores/api';
import { listQuery, resourceQuery, usePagedList, useScreenQuery } from './queryClient';

export const useWaitingBills = (status) =>
  usePagedList(listQuery('waitingBills', '/waiting-bills', { status }));

export const useWaitingBill = (id) =>
  useScreenQuery(resourceQuery(['waitingBill', id], `/waiting-bills/${id}`));

export const askOwner = (fields) => api.post('/waiting-bills', fields);

/** `decision` is "issue", "decline" or "withdraw". */
export const decideWaitingBill = (id, decision, fields) =>
  api.post(`/waiting-bills/${id}/${decision}`, fields);
