import { barcodeKey, skuKey } from '@wholesale/rules';
import { allOf, anyOf, indexLines } from './lineIndex.js';
import { oncePer } from './oncePer.js';

const wordsOf = (typed) =>
  typed
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);

const linesOf = (texts) => texts.map((text) => `\n${text}`).join('');

function buildIndex(records, codesOf) {
  const names = linesOf(records.map(({ name }) => name)).toLowerCase();
  const codes = records.map(codesOf);
  const byCode = new Map();
  codes.forEach((own, place) => own.forEach((code) => code && byCode.set(code, place)));
  return {
    // Run together, so that "5kg" finds "5 kg".
    inName: indexLines(names.replaceAll(' ', '')),
    inCodes: indexLines(linesOf(codes)),
    byCode,
  };
}

function indexerOver(codesOf) {
  const textOf = (record) => [record.name, ...codesOf(record)].join('\n');
  const readsAlike = (a, b) => a === b || textOf(a) === textOf(b);
  let last = { records: [], index: buildIndex([], codesOf) };
  return oncePer((records) => {
    // Every sale brings a new list, which differs only in stock or balances.
    const fitsLast =
      records.length === last.records.length &&
      records.every((record, place) => readsAlike(record, last.records[place]));
    last = { records, index: fitsLast ? last.index : buildIndex(records, codesOf) };
    return last.index;
  });
}

function searchOver(codesOf, asCode = (word) => word) {
  const indexOf = indexerOver(codesOf);

  function findExact(records, typed) {
    const { byCode } = indexOf(records);
    return records[byCode.get(skuKey(typed)) ?? byCode.get(barcodeKey(typed))];
  }

  /**
   * Partial words in any order. An exact code comes first, then names that start with a word, other
   * names, and parts of codes. It stops looking once it has `limit` records.
   */
  function search(records, typed, limit = Infinity) {
    const words = wordsOf(typed);
    if (words.length === 0) return records.slice(0, limit);
    const { inName, inCodes } = indexOf(records);
    const ranks = [
      [anyOf(words.map((word) => inName(`\n${word}`))), ...words.map(inName)],
      words.map(inName),
      words.map((word) => anyOf([inName(word), inCodes(asCode(word))])),
    ];
    const found = new Set([findExact(records, typed)].filter(Boolean));
    for (const seek of ranks.map(allOf)) {
      let place = -1;
      while (found.size < limit && (place = seek(place + 1)) < Infinity) found.add(records[place]);
    }
    return [...found];
  }
  return { search, findExact };
}

export const { search: searchProducts, findExact: findByCode } = searchOver(({ sku, barcode }) => [
  sku && skuKey(sku),
  barcode && barcodeKey(barcode),
]);

// A phone number is kept with no trunk zero, brackets or hyphens.
const asDialled = (word) => word.replace(/^\(?0+|[()-]/g, '') || word;

export const { search: searchParties } = searchOver(
  ({ phone, gstin }) => [phone, gstin?.toLowerCase()],
  asDialled,
);
