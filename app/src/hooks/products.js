// Products are read from the books.
import { api } from '../stores/api';
import { listQuery, usePagedList } from './queryClient';

export const createProduct = (fields) => api.post('/products', fields);
export const changeProduct = (id, changes) => api.patch(`/products/${id}`, changes);
export const deleteProduct = (id) => api.delete(`/products/${id}`);

export const useStockHistory = (id) =>
  usePagedList(listQuery('movements', `/products/${id}/movements`));
export const recordMovement = (fields) => api.post('/stock-movements', fields);
export const reversePurchase = (id) => api.post(`/stock-movements/${id}/reverse`);
