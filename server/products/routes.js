import { newProductSchema, productChangesSchema } from '@wholesale/rules';
import { changesQuery } from '../db/changes.js';
import { idParam } from '../http/params.js';
import { changeProduct, createProduct, deleteProduct } from './edit.js';
import { listProducts, readProduct } from './read.js';

export const productRoutes = [
  {
    method: 'GET',
    url: '/products',
    access: 'browse',
    summary: 'The catalogue, or what changed in it since a version',
    query: changesQuery(),
    handle: (scope, { query }) => listProducts(scope, query),
  },
  {
    method: 'GET',
    url: '/products/:id',
    access: 'browse',
    summary: 'One product',
    params: idParam,
    handle: (scope, { id }) => readProduct(scope, id),
  },
  {
    method: 'POST',
    url: '/products',
    access: 'manageCatalogue',
    summary: 'Add a product, with its opening stock',
    body: newProductSchema,
    handle: (scope, { body }) => createProduct(scope, body),
  },
  {
    method: 'PATCH',
    url: '/products/:id',
    access: 'manageCatalogue',
    summary: 'Change or archive a product; never its stock',
    params: idParam,
    body: productChangesSchema,
    handle: (scope, { id, body }) => changeProduct(scope, id, body),
  },
  {
    method: 'DELETE',
    url: '/products/:id',
    access: 'manageCatalogue',
    summary: 'Delete a product that is on no invoice or order',
    params: idParam,
    handle: (scope, { id }) => deleteProduct(scope, id),
  },
];
