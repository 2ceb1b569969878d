import { useQueryClient } from '@tanstack/react-query';
import { api } from '../stores/api';
import {
  listedRecord,
  listQuery,
  resourceQuery,
  TRANSIENT,
  usePagedList,
  useScreenQuery,
} from './queryClient';

const invoiceKey = (id) => ['invoice', id];
const invoicesQuery = (filters) => listQuery('invoices', '/invoices', filters);

export const recentInvoicesQuery = invoicesQuery();

export function useInvoices(filters) {
  const narrowed = Object.values(filters).some(Boolean);
  return usePagedList(
    { ...invoicesQuery(filters), ...(narrowed && TRANSIENT) },
    { keepPrevious: true },
  );
}

export function useInvoice(id) {
  const queryClient = useQueryClient();
  return useScreenQuery({
    ...resourceQuery(invoiceKey(id), `/invoices/${id}`),
    initialData: () => listedRecord(queryClient, 'invoices', id),
    initialDataUpdatedAt: 0,
    staleTime: 5000,
  });
}

/** Puts the server's reply in the cache, so that the invoice is listed and shared even if the network now fails. */
export function rememberInvoice(queryClient, invoice) {
  queryClient.setQueryData(invoiceKey(invoice.id), invoice);
  queryClient.setQueryData(recentInvoicesQuery.queryKey, (list) => {
    if (!list) return undefined;
    const isSame = ({ id }) => id === invoice.id;
    const isNew =
      invoice.status === 'active' && !list.pages.some((page) => page.items.some(isSame));
    const pages = list.pages.map((page, index) => {
      const items = page.items.map((item) => (isSame(item) ? invoice : item));
      return { ...page, items: isNew && index === 0 ? [invoice, ...items] : items };
    });
    return { ...list, pages };
  });
}

export async function cancelInvoice(queryClient, id, fields) {
  rememberInvoice(queryClient, await api.post(`/invoices/${id}/cancel`, fields));
}
