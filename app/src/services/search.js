import { barcodeKey, skuKey } from '@wholesale/rules';

const wordsOf = (typed) =>
  typed
    .toLowerCase()
    .split(/[\s,]+/)
    .filter(Boolean);

/** Each record is prepared once, however many keystrokes and polls it lives through. */
function searchOver(codesOf) {
  const prepared = new WeakMap();
  function prepare(record) {
    const spaced = record.name.toLowerCase();
    // Also run together, so that "5kg" finds "5 kg".
    const name = `${spaced} ${spaced.replace(/\s/g, '')}`;
    const codes = codesOf(record).filter(Boolean);
    const entry = { name, codes, all: `${name} ${codes.join(' ')}` };
    prepared.set(record, entry);
    return entry;
  }
  const entryOf = (record) => prepared.get(record) ?? prepare(record);

  function findExact(records, typed) {
    const keys = [skuKey(typed), barcodeKey(typed)];
    return records.find((record) => entryOf(record).codes.some((code) => keys.includes(code)));
  }

  /** Partial words in any order. An exact code comes first, then names that start with one. */
  function search(records, typed) {
    const words = wordsOf(typed);
    if (words.length === 0) return records;
    const exact = findExact(records, typed);
    const [leading, named, coded] = [[], [], []];
    for (const record of records) {
      const { name, all } = entryOf(record);
      if (record === exact || !words.every((word) => all.includes(word))) continue;
      if (!words.every((word) => name.includes(word))) coded.push(record);
      else (words.some((word) => name.startsWith(word)) ? leading : named).push(record);
    }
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
