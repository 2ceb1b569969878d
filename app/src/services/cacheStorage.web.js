// IndexedDB, because a large catalogue does not fit in localStorage.
import { del, get, keys, set } from 'idb-keyval';

export const cacheStorage = { getItem: get, setItem: set, removeItem: del, getAllKeys: keys };
