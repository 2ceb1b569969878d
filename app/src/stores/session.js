import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { cacheStorage } from '../services/cacheStorage';
import { keepOnlyCaches } from '../services/offlineCache';
import { tokenStorage } from '../services/tokenStorage';

const TOKEN_KEY = 'token';
const SESSION_KEY = 'session';
const SIGNED_OUT = { token: null, account: null, businessId: null };

/** `account` is the server's `/account`, and `businessId` the business that the user last chose. */
export const useSession = create(() => SIGNED_OUT);

export const activeMemberships = (account) =>
  account?.memberships.filter(({ status }) => status === 'active') ?? [];

export function currentMembership({ account, businessId }) {
  const active = activeMemberships(account);
  return active.find((membership) => membership.businessId === businessId) ?? active[0];
}

/** With the role in it, so that a retailer is never shown what they saw as staff. */
export const cacheName = (userId, { businessId, role }) => `${userId}-${businessId}-${role}`;

const dropOtherCaches = (account) =>
  keepOnlyCaches(
    cacheStorage,
    activeMemberships(account).map((membership) => cacheName(account.id, membership)),
  );

export async function restoreSession() {
  const stored = await Promise.all([
    tokenStorage.getItem(TOKEN_KEY),
    AsyncStorage.getItem(SESSION_KEY),
  ]);
  const [secret, session] = stored.map((text) => JSON.parse(text));
  // The two are written apart, and iOS keeps the token even when the app is uninstalled.
  if (secret && secret.userId === session?.account.id) {
    useSession.setState({ ...session, token: secret.token });
  }
  await dropOtherCaches(useSession.getState().account);
}

export async function updateSession(changes) {
  useSession.setState(changes);
  const { account, businessId } = useSession.getState();
  await AsyncStorage.setItem(SESSION_KEY, JSON.stringify({ account, businessId }));
  await dropOtherCaches(account);
}

export async function beginSession(token, account) {
  await tokenStorage.setItem(TOKEN_KEY, JSON.stringify({ token, userId: account.id }));
  await updateSession({ token, account });
}

/** The cache goes. Pending bills stay, for this user's next sign-in. */
export async function endSession() {
  useSession.setState(SIGNED_OUT);
  await tokenStorage.removeItem(TOKEN_KEY);
  await AsyncStorage.removeItem(SESSION_KEY);
  await dropOtherCaches(null);
}
