import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openShop } from '../testing/shop.js';
import { assertHas, assertRefused, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

test('names are unique whatever their case, and listed in order', async () => {
  const { owner } = await openShop(backend);
  const { id } = await owner.post('/categories', { name: 'oils' });
  await owner.post('/categories', { name: 'atta' });
  const rename = (name) => owner.patch(`/categories/${id}`, { name });
  await rename('Oils');
  await assertRefused(rename('GENERAL'), '409 duplicate_category', /named General/);
  const names = (await owner.all('/categories?limit=2')).map((category) => category.name);
  assert.deepEqual(names, ['atta', 'General', 'Oils']);
});

test('a category is deleted only once no product uses it, archived ones too', async () => {
  const { owner, addProduct } = await openShop(backend);
  const { id } = await owner.post('/categories', { name: 'Grains' });
  const product = await addProduct({ categoryId: id, active: false });
  const remove = () => owner.delete(`/categories/${id}`);
  await assertRefused(remove(), '409 category_in_use', /Grains has 1 product/);
  await owner.delete(`/products/${product.id}`);
  await remove();
  await assertRefused(remove(), '404 not_found', /category was not found/);
});

test('a product with no category goes to General, even after that was deleted', async () => {
  const { owner, addProduct } = await openShop(backend);
  const [general] = await owner.all('/categories');
  await owner.delete(`/categories/${general.id}`);
  const { categoryId } = await addProduct();
  assertHas(await owner.all('/categories'), [{ id: categoryId, name: 'General' }]);
});
