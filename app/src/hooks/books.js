import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { shallow, useShallow } from 'zustand/shallow';
import { POLL_MS } from '../config/settings';
import { BOOKS_KEY } from '../services/offlineCache';
import { oncePer } from '../services/oncePer';
import { api } from '../stores/api';
import { bill } from '../stores/bill';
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

const indexById = oncePer((records) => new Map(records.map((record) => [record.id, record])));

const views = new WeakMap();

/** A bill that is still in its form, being saved, must not be counted against itself. */
const countedOps = ({ ops }, businessId, typedId) =>
  ops.filter((op) => op.businessId === businessId && op.id !== typedId);

/** Worked out once for every screen, until the books or the queue change. */
function booksAsShown(books, ops) {
  if (!shallow(views.get(books)?.ops, ops)) {
    const { products, parties } = withPending(books, ops);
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

export const currentBooks = (queryClient, businessId) =>
  booksAsShown(
    queryClient.getQueryData(BOOKS_KEY),
    countedOps(usePending.getState(), businessId, bill.getState().id),
  );

/**
 * Gives `{ query, books }`: all products and parties, with this phone's pending bills counted.
 * A catalogue screen asks to `poll` while it is in view.
 */
export function useBooks({ poll } = {}) {
  const member = useMember();
  const typedId = bill.useBasket(({ id }) => id);
  const ops = usePending(useShallow((pending) => countedOps(pending, member.businessId, typedId)));
  const inView = useIsFocused();
  const query = useQuery({
    ...booksQuery(member),
    refetchInterval: poll && inView ? POLL_MS : false,
  });
  return { query, books: query.data && booksAsShown(query.data, ops) };
}
