// A wholesaler's parties are read from the books.
import { useQuery } from '@tanstack/react-query';
import { Refusal } from '@wholesale/rules';
import { api } from '../stores/api';
import { submitFromForm } from './pending';
import { listQuery, resourceQuery, usePagedList } from './queryClient';
import { useMember } from './useMember';

/** The customer that the signed-in retailer orders as. */
export function useOwnParty() {
  const { partyId } = useMember();
  return useQuery(resourceQuery(['party', partyId], `/parties/${partyId}`));
}

/** A customer goes through the queue, so that one can be added and billed offline. */
export async function queueCustomer(businessId, payload) {
  const entry = { businessId, kind: 'customer', payload };
  const { refusal } = await submitFromForm(entry, { isOnForm: () => true });
  if (refusal) throw new Refusal(refusal.code, refusal.message, refusal.details);
}

export const createParty = (fields) => api.post('/parties', fields);
export const changeParty = (id, changes) => api.patch(`/parties/${id}`, changes);

export const useLedger = (id) => usePagedList(listQuery('ledger', `/parties/${id}/ledger`));
export const recordPayment = (fields) => api.post('/payments', fields);
export const reversePayment = (id) => api.post(`/payments/${id}/reverse`);
