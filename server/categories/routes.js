import { categorySchema } from '@wholesale/rules';
import { pageQuery } from '../db/pages.js';
import { idParam } from '../http/params.js';
import { createCategory, deleteCategory, listCategories, renameCategory } from './categories.js';

export const categoryRoutes = [
  {
    method: 'GET',
    url: '/categories',
    access: 'browse',
    summary: 'Categories, by name',
    query: pageQuery(),
    handle: (scope, { query }) => listCategories(scope, query),
  },
  {
    method: 'POST',
    url: '/categories',
    access: 'manageCatalogue',
    summary: 'Add a category',
    body: categorySchema,
    handle: (scope, { body }) => createCategory(scope, body),
  },
  {
    method: 'PATCH',
    url: '/categories/:id',
    access: 'manageCatalogue',
    summary: 'Rename a category',
    params: idParam,
    body: categorySchema,
    handle: (scope, { id, body }) => renameCategory(scope, id, body),
  },
  {
    method: 'DELETE',
    url: '/categories/:id',
    access: 'manageCatalogue',
    summary: 'Delete a category that no product uses',
    params: idParam,
    handle: (scope, { id }) => deleteCategory(scope, id),
  },
];
