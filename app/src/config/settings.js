import Constants from 'expo-constants';
import { backendAddress } from './backendAddress';
import { servedFrom } from './servedFrom';

const extra = Constants.expoConfig?.extra ?? {};

export const backend = backendAddress({ ...extra, ...servedFrom, isRelease: !__DEV__ });
export const sentryDsn = extra.sentryDsn;
export const appVersion = Constants.expoConfig?.version;

export const POLL_MS = 15_000;
