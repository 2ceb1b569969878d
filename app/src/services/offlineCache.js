import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';

// The cache can always be fetched again, so a release that changes its shape only changes this.
const CACHE_FORMAT = '1';
const RECENT_QUERY_COUNT = 150;
// Saving waits for the screen to settle, and a burst of changes is written once.
const SAVE_DELAY_MS = 500;

export const BOOKS_KEY = ['books'];

// The catalogue is large, so it has a file to itself and is not rewritten along with the rest.
const partOf = (query) => (query.queryKey[0] === BOOKS_KEY[0] ? 'books' : 'recent');

/** Any query with data is kept, since a failed poll must not erase what the phone had. */
function queriesToKeep(queryClient, part) {
  const newestFirst = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => partOf(query) === part && query.state.data !== undefined })
    .filter((query) => !query.meta?.transient)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  // Only records and pages pile up. The business and its categories are needed to bill at all.
  const isKept = ({ queryKey }, rank) => queryKey.length === 1 || rank < RECENT_QUERY_COUNT;
  return new Set(newestFirst.filter(isKept));
}

function openPart({ queryClient, storage, name, onWriteError, isOpen }, part) {
  const persister = createAsyncStoragePersister({
    storage: { ...storage, setItem: (key, text) => isOpen() && storage.setItem(key, text) },
    key: `${name}.${part}`,
    // The persister tells of a failed write only by asking whether to retry.
    retry: ({ error }) => void onWriteError(error),
  });
  const options = { queryClient, persister, buster: CACHE_FORMAT };
  let timer = null;

  function save() {
    timer = null;
    const kept = queriesToKeep(queryClient, part);
    const dehydrateOptions = {
      shouldDehydrateQuery: (query) => kept.has(query),
      shouldDehydrateMutation: () => false,
    };
    persistQueryClientSave({ ...options, dehydrateOptions });
  }
  return {
    restore: () => persistQueryClientRestore({ ...options, maxAge: Infinity }),
    saveSoon: () => (timer ??= setTimeout(save, SAVE_DELAY_MS)),
  };
}

/**
 * Fills `queryClient` from the cache called `name`, and saves it whenever data changes. Gives the
 * function that stops saving.
 */
export async function openOfflineCache(options) {
  const queryCache = options.queryClient.getQueryCache();
  let open = true;
  const context = { ...options, isOpen: () => open };
  const parts = { books: openPart(context, 'books'), recent: openPart(context, 'recent') };
  // A part that cannot be read is discarded by the persister, and fetched again.
  await Promise.allSettled(Object.values(parts).map((part) => part.restore()));

  const savedData = new WeakMap(queryCache.getAll().map((query) => [query, query.state.data]));
  const unsubscribe = queryCache.subscribe(({ query }) => {
    if (query.meta?.transient || savedData.get(query) === query.state.data) return;
    savedData.set(query, query.state.data);
    parts[partOf(query)].saveSoon();
  });
  return () => {
    open = false;
    unsubscribe();
  };
}

/** Deletes every cache but those named. */
export async function keepOnlyCaches(storage, names) {
  for (const key of await storage.getAllKeys()) {
    if (!names.some((name) => key.startsWith(`${name}.`))) await storage.removeItem(key);
  }
}
