import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findByCode, searchProducts } from './search.js';

const products = [
  { name: 'Annam Basmati Rice 5 kg', sku: 'TEA-9' },
  { name: 'Assam Tea', barcode: '012345678905' },
  { name: 'Basmati Rice 5kg' },
  { name: 'Sugar', sku: 'Tea' },
  { name: 'Tea Masala' },
];
const found = (typed) => searchProducts(products, typed).map(({ name }) => name);

test('parts of words are found in any order, however a size is spaced', () => {
  assert.deepEqual(found(' 5KG basm'), ['Basmati Rice 5kg', 'Annam Basmati Rice 5 kg']);
});

test('an exact code comes first, then leading names, other names and parts of codes', () => {
  assert.deepEqual(found('tea'), ['Sugar', 'Tea Masala', 'Assam Tea', 'Annam Basmati Rice 5 kg']);
});

test('a UPC is found with or without its leading zero', () => {
  for (const code of ['012345678905', '0012345678905'])
    assert.equal(findByCode(products, code), products[1]);
});
