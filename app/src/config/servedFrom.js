import Constants from 'expo-constants';

export const servedFrom = { devHost: Constants.expoConfig?.hostUri?.replace(/:\d+.*$/, '') };
