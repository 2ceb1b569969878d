import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export const tokenStorage = {
  getItem: getItemAsync,
  setItem: setItemAsync,
  removeItem: deleteItemAsync,
};
