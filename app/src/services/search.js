import { barcodeKey, skuKey } from '@wholesale/rules';
import { oncePer } from './oncePer.js';

const wordsOf = (typed) =>
  typed
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);

function hasAll(text, words) {
  for (let index = 0; index < words.length; index += 1) {
    if (!text.includes(words[index])) return false;
  }
  return true;
}

/** A record is prepared once however many polls it lives through, and a list once for all keystrokes. */
function searchOver(codesOf) {
  const entryOf = oncePer((record) => {
    const spaced = record.name.toLowerCase();
    // Also run together, so that "5kg" finds "5 kg".
    const names = [spaced, spaced.replace(/\s/g, '')];
    const codes = codesOf(record).filter(Boolean);
    return { record, codes, name: names.join(' '), all: names.concat(codes).join(' ') };
  });
  const indexOf = oncePer((records) => {
    const entries = records.map(entryOf);
    const byCode = new Map();
    entries.forEach(({ record, codes }) => codes.forEach((code) => byCode.set(code, record)));
    return { entries, byCode };
  });

  function findExact(records, typed) {
    const { byCode } = indexOf(records);
    return byCode.get(skuKey(typed)) ?? byCode.get(barcodeKey(typed));
  }

  /** Partial words in any order. An exact code comes first, then names that start with one. */
  function search(records, typed) {
    const words = wordsOf(typed);
    if (words.length === 0) return records;
    const exact = findExact(records, typed);
    const [leading, named, coded] = [[], [], []];
    indexOf(records).entries.forEach(({ record, name, all }) => {
      if (record === exact || !hasAll(all, words)) return;
      if (!hasAll(name, words)) coded.push(record);
      else (words.some((word) => name.startsWith(word)) ? leading : named).push(record);
    });
    return (exact ? [exact] : []).concat(leading, named, coded);
  }
  return { search, findExact };
}

export const { search: searchProducts, findExact: findByCode } = searchOver(({ sku, barcode }) => [
  sku && skuKey(sku),
  barcode && barcodeKey(barcode),
]);

export const { search: searchParties } = searchOver(({ phone, gstin }) => [
  phone,
  gstin?.toLowerCase(),
]);
