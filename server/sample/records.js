import { fromPaise, gstinCheckDigit, toPaise } from '@wholesale/rules';
import { BRANDS, GOODS, SHOP_KINDS, SHOP_NAMES, TOWNS } from './grocery.js';

const CATALOGUE = Object.entries(GOODS).flatMap(([category, goods]) =>
  goods.map((good) => [category, ...good]),
);

function madeUpGstin(stateCode, index) {
  const first14 = `${stateCode}SAMPL${String(index % 10_000).padStart(4, '0')}E1Z`;
  return first14 + gstinCheckDigit(first14);
}

/** Past the plain goods, each comes again under brands and then grades. */
export function sampleProduct(index, random, openingStock) {
  const [category, name, hsn, unit, gstRate, price] = CATALOGUE[index % CATALOGUE.length];
  const round = Math.floor(index / CATALOGUE.length);
  const grade = Math.floor((round - 1) / BRANDS.length);
  const pricePaise = toPaise(price) + (round && random.int(0, 40) * 25);
  return {
    category,
    name: round
      ? `${BRANDS[(round - 1) % BRANDS.length]} ${name}${grade ? ` No. ${grade}` : ''}`
      : name,
    sku: `${category.slice(0, 3).toUpperCase()}-${String(index + 1).padStart(3, '0')}`,
    barcode: String(8_900_000_000_001 + index),
    hsn,
    unit,
    gstRate,
    wholesalePrice: fromPaise(pricePaise),
    mrp: Math.ceil(pricePaise / 80),
    reorderLevel: 20,
    openingStock,
    openingCost: Math.floor(pricePaise / 115),
  };
}

export function sampleCustomer(index) {
  const town = TOWNS[index % TOWNS.length];
  const branch = Math.floor(index / (SHOP_NAMES.length * SHOP_KINDS.length));
  const name = `${SHOP_NAMES[index % SHOP_NAMES.length]} ${SHOP_KINDS[index % SHOP_KINDS.length]}`;
  return {
    kind: 'customer',
    name: branch ? `${name} ${branch + 1}` : name,
    gstin: index % 2 ? null : madeUpGstin(town.stateCode, index),
    stateCode: town.stateCode,
    address: `${(index % 90) + 10} ${town.address}`,
    creditLimit: index % 4 === 1 ? 1_50_000 : null,
  };
}

export const SAMPLE_SUPPLIER = {
  kind: 'supplier',
  name: 'Deccan Mills',
  gstin: madeUpGstin('27', 9999),
  address: 'MIDC, Baramati 413133',
};
