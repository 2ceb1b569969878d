import Constants from 'expo-constants';

// Expo Go is told the host in its manifest. A debug build is not, but Expo's runtime gives it the
// `location` of the server that its code came from.
export const servedFrom = {
  devHost: Constants.expoConfig?.hostUri?.replace(/:\d+.*$/, '') ?? globalThis.location?.hostname,
};
