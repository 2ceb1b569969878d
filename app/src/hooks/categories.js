import { useQuery } from '@tanstack/react-query';
import { api } from '../stores/api';
import { wholeListQuery } from './queryClient';

export const categoriesQuery = {
  ...wholeListQuery('categories', '/categories'),
  staleTime: Infinity,
};

export const useCategories = () => useQuery(categoriesQuery);

export const saveCategory = (id, fields) =>
  id ? api.patch(`/categories/${id}`, fields) : api.post('/categories', fields);

export const deleteCategory = (id) => api.delete(`/categories/${id}`);
