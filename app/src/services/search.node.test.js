import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findByCode, searchParties, searchProducts } from './search.js';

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

test('a blank code, or part of one, is no product', () => {
  for (const code of ['', ' ', 'TEA-', '12345678905'])
    assert.equal(findByCode(products, code), undefined);
});

test('a phone number is found however it is written', () => {
  const parties = [
    { name: 'Asha', phone: '+919876543210' },
    { name: 'Bala', phone: '+919876500000' },
  ];
  for (const typed of [
    '09876543210',
    '98765-43210',
    '+91 98765 43210',
    '(+91) 98765 43210',
    '+91-9876543210',
  ])
    assert.deepEqual(searchParties(parties, typed), [parties[0]], typed);
});

test('a search sees the list as it is now, whether a stock, a name or a code changed', () => {
  for (const [typed, change] of [
    ['masala', { stock: '3' }],
    ['chai', { name: 'Chai Masala' }],
    ['cm-1', { name: 'Chai Masala', sku: 'CM-1' }],
  ]) {
    const changed = products.with(4, { ...products[4], ...change });
    assert.deepEqual(searchProducts(changed, typed), [changed[4]]);
  }
});

test('a search finds exactly the products with every word, and a limit keeps the first of them', () => {
  const text = fc.stringMatching(/^[abAİ5च]{1,3}( [ab5]{1,2}){0,2}$/u);
  const catalogue = fc.array(fc.record({ name: text, sku: fc.option(text) }), { maxLength: 12 });
  const holds = (list, typed, limit) => {
    const hasEveryWord = ({ name, sku }) =>
      typed
        .toLowerCase()
        .split(' ')
        .every((word) => `${name.replaceAll(' ', '')} ${sku ?? ''}`.toLowerCase().includes(word));
    const placesOf = (records) => records.map((record) => list.indexOf(record));
    const all = placesOf(searchProducts(list, typed));
    assert.deepEqual(all.toSorted(), placesOf(list.filter(hasEveryWord)).toSorted());
    assert.deepEqual(placesOf(searchProducts(list, typed, limit)), all.slice(0, limit));
  };
  fc.assert(fc.property(catalogue, text, fc.integer({ min: 1, max: 4 }), holds), {
    seed: 7,
    numRuns: 1000,
  });
});
