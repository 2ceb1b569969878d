import { DeviceEventEmitter, NativeModules } from 'react-native';
import { backend, nodeFetch } from './outside';

// As Android reports them. iOS leaves out `isInternetReachable`.
export const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: true };
export const NO_NETWORK = { type: 'none', isConnected: false, isInternetReachable: false };

let current = WIFI;

export const network = {
  /** Every address that the app asked for, once its request had succeeded or failed. */
  requests: [],
  /** All that the phone can reach: by origin, a function in the place of `fetch`. */
  servers: { [backend.url]: nodeFetch },
  changeTo(state) {
    current = state;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);
  },
};

Object.assign(NativeModules.RNCNetInfo, { configure() {}, getCurrentState: async () => current });

globalThis.fetch = async (url, options) => {
  try {
    const answer = current.isConnected && network.servers[new URL(url).origin];
    if (!answer) throw new TypeError('Network request failed');
    return await answer(url, options);
  } finally {
    network.requests.push(url);
  }
};
