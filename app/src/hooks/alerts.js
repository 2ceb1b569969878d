import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { sumOf } from '@wholesale/rules';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { createPushService } from '../services/pushService';
import { api, refreshAccount } from '../stores/api';
import { useMember } from './useMember';

const ALERTS_KEY = ['alerts'];
const DEVICE_KEY = 'device-id';

export const pushService = createPushService(api);

/** With no push vendor, the token is only an id for this installation. */
export async function registerThisDevice(userId) {
  const token = (await AsyncStorage.getItem(DEVICE_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(DEVICE_KEY, token);
  return pushService.registerDevice(userId, token, Platform.OS);
}

/** The one steady poll. It also tells when anything in the business has changed. */
export const alertsQuery = ({ role }) => ({
  queryKey: ALERTS_KEY,
  async queryFn({ client }) {
    const before = client.getQueryData(ALERTS_KEY);
    const after = await api.get('/alerts');
    if (after.role !== role) await refreshAccount();
    if (before && after.version !== before.version) {
      pushService.announceChanges(before.alerts, after.alerts);
      client.invalidateQueries({
        predicate: ({ queryKey, meta }) => queryKey[0] !== ALERTS_KEY[0] && !meta?.transient,
      });
    }
    return after;
  },
});

/** How many things of these kinds wait. It reads the poll, and does not drive it. */
export function useAlertCount(...kinds) {
  const select = ({ alerts }) =>
    sumOf(alerts, ({ kind, count }) => (kinds.includes(kind) ? count : 0));
  return useQuery({ ...alertsQuery(useMember()), refetchOnMount: false, select }).data ?? 0;
}

/** How many changes to a retailer's orders have been announced since `markSeen`. */
export function useUnseenOrderNews() {
  const [unseen, setUnseen] = useState(0);
  useEffect(
    () =>
      pushService.onNotification(
        ({ kind }) => kind === 'orderStatus' && setUnseen((count) => count + 1),
      ),
    [],
  );
  return { unseen, markSeen: () => setUnseen(0) };
}
