import { useQuery } from '@tanstack/react-query';
import { POLL_MS } from '../config/settings';
import { api, refreshAccount, request } from '../stores/api';
import { currentOutbox } from '../stores/pending';
import { beginSession, endSession, updateSession, useSession } from '../stores/session';
import { resourceQuery, TRANSIENT } from './queryClient';

export const useSignInMethods = () => useQuery(resourceQuery(['signInMethods'], '/auth/methods'));

export const requestCode = (contact) => api.post('/auth/request-code', { contact });

export const verifyCode = async (fields) => (await api.post('/auth/verify', fields)).token;

export const signIn = async (token) =>
  beginSession(token, await request({ path: '/account', token }));

export async function signOut() {
  const { token } = useSession.getState();
  // Sent bills are kept only to correct the cache, which is about to go.
  await currentOutbox().prune((op) => op.landed);
  await endSession();
  // Offline, the forgotten token lapses on the server by itself.
  request({ method: 'POST', path: '/auth/sign-out', token }).catch(() => {});
}

/** Keeps the memberships current: on foreground, and steadily while one waits for approval. */
export function useAccountWatch() {
  const waits = useSession(({ account }) =>
    account?.memberships.some(({ status }) => status === 'pending'),
  );
  useQuery({
    queryKey: ['account'],
    queryFn: () => refreshAccount(),
    refetchInterval: waits ? POLL_MS : false,
    notifyOnChangeProps: [],
    ...TRANSIENT,
  });
}

export const openBusiness = (businessId) => updateSession({ businessId });

export async function requestDeletion() {
  await api.post('/account/deletion');
  await endSession();
}

export const withdrawDeletion = async () =>
  updateSession({ account: await api.delete('/account/deletion') });
