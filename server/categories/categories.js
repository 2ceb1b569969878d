import { randomUUID } from 'node:crypto';
import { Refusal } from '@wholesale/rules';
import { pager } from '../db/pages.js';
import { countRows, firstOr404 } from '../db/rows.js';

export const DEFAULT_CATEGORY = 'General';

const byName = pager({ nameKey: 'text' });

const present = ({ id, businessId, name }) => ({ id, businessId, name });

const findByName = (scope, name) =>
  scope
    .select('categories')
    .selectAll()
    .where('nameKey', '=', name.toLowerCase())
    .executeTakeFirst();

export const readCategory = async (scope, id) =>
  present(
    await firstOr404(scope.select('categories').selectAll().where('id', '=', id), 'category'),
  );

export async function listCategories(scope, page) {
  const { rows, next } = await byName(scope.select('categories').selectAll(), page);
  return { items: rows.map(present), next: next() };
}

async function uniqueName(scope, name, ownId) {
  const holder = await findByName(scope, name);
  if (holder && holder.id !== ownId) {
    const message = `There is already a category named ${holder.name}.`;
    throw new Refusal('duplicate_category', message, { field: 'name' });
  }
  return { name, nameKey: name.toLowerCase() };
}

export async function createCategory(scope, { name }) {
  const id = randomUUID();
  await scope.insert('categories', { id, ...(await uniqueName(scope, name)) }).execute();
  return readCategory(scope, id);
}

/** Where a product goes when no category is chosen. */
export const defaultCategory = async (scope) =>
  (await findByName(scope, DEFAULT_CATEGORY)) ?? createCategory(scope, { name: DEFAULT_CATEGORY });

export async function renameCategory(scope, id, { name }) {
  const category = await readCategory(scope, id);
  await scope
    .update('categories', await uniqueName(scope, name, id))
    .where('id', '=', id)
    .execute();
  return { ...category, name };
}

export async function deleteCategory(scope, id) {
  const category = await readCategory(scope, id);
  const users = await countRows(scope.select('products').where('categoryId', '=', id));
  if (users > 0) {
    const them = users === 1 ? '1 product. Move it' : `${users} products. Move them`;
    throw new Refusal('category_in_use', `${category.name} has ${them} to another category first.`);
  }
  await scope.remove('categories').where('id', '=', id).execute();
  return category;
}
