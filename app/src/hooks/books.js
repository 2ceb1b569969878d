import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { POLL_MS } from '../config/settings';
import { BOOKS_KEY } from '../services/offlineCache';
import { api } from '../stores/api';
import { currentOutbox, usePending } from '../stores/pending';
import { refreshBooks } from '../sync/books';
import { withPending } from '../sync/withPending';
import { useMember } from './useMember';

export const booksQuery = ({ businessId, can }) => ({
  queryKey: BOOKS_KEY,
  queryFn({ client }) {
    const get = (path) => api.get(path, { businessId });
    const source = { outbox: currentOutbox(), get, businessId, withParties: can('viewBusiness') };
    return refreshBooks(source, client.getQueryData(BOOKS_KEY));
  },
  // The merge already keeps unchanged records, and a deep comparison of 10,000 would be slow.
  structuralSharing: false,
  staleTime: 2000,
});

const indexes = new WeakMap();
function indexById(records) {
  if (!indexes.has(records))
    indexes.set(records, new Map(records.map((record) => [record.id, record])));
  return indexes.get(records);
}

const views = new WeakMap();

/** Worked out once for every screen, until the books or the queue change. */
export function booksAsShown(books, ops, businessId) {
  if (views.get(books)?.ops !== ops) {
    const { products, parties } = withPending(
      books,
      ops.filter((op) => op.businessId === businessId),
    );
    const shown = {
      products,
      parties,
      productsById: indexById(products),
      partiesById: indexById(parties),
    };
    views.set(books, { ops, shown });
  }
  return views.get(books).shown;
}

/**
 * Gives `{ query, books }`: all products and parties, with this phone's pending bills counted.
 * A catalogue screen asks to `poll` while it is in view.
 */
export function useBooks({ poll } = {}) {
  const member = useMember();
  const ops = usePending((pending) => pending.ops);
  const inView = useIsFocused();
  const query = useQuery({
    ...booksQuery(member),
    refetchInterval: poll && inView ? POLL_MS : false,
  });
  return { query, books: query.data && booksAsShown(query.data, ops, member.businessId) };
}
