import { api, refreshAccount } from '../stores/api';
import { listQuery, usePagedList, useScreenQuery, wholeListQuery } from './queryClient';

/** Whole, so that those who wait for approval can be shown first. */
export const useMembers = () => useScreenQuery(wholeListQuery('members', '/members'));

export const approveMember = (id, partyId) => api.post(`/members/${id}/approve`, { partyId });
export const changeRole = (id, role) => api.patch(`/members/${id}`, { role });
export const removeMember = (id) => api.delete(`/members/${id}`);

export const useInvites = () => usePagedList(listQuery('invites', '/invites'));
export const createInvite = (role) => api.post('/invites', { role });
export const lookUpInvite = (code) => api.get(`/invites/${code}`);

export async function joinBusiness(fields) {
  await api.post('/join', fields);
  await refreshAccount();
}
