const GOODS = [
  ['Basmati Rice 5kg', '100630', 'pack', '485.00', 5],
  ['Toor Dal, unpolished', '071360', 'kg', '132.50', 5],
  ['Sunflower Oil 15 ltr tin', '151219', 'pcs', '2140.00', 5],
  ['Detergent Powder 1kg', '340250', 'pack', '96.40', 18],
  ['Glucose Biscuits, case of 96', '190531', 'box', '412.00', 18],
  ['Pure Ghee 1 ltr', '040590', 'pcs', '578.00', 12],
];

/** `count` everyday items for `aSale`, with mixed rates, units and discounts. */
export const groceries = (count) =>
  Array.from({ length: count }, (_, index) => {
    const [name, hsn, unit, wholesalePrice, gstRate] = GOODS[index % GOODS.length];
    const qty = `${1 + ((index * 7) % 24)}${unit === 'kg' ? '.5' : ''}`;
    return {
      name,
      hsn,
      unit,
      wholesalePrice,
      gstRate,
      qty,
      discountPct: index % 4 === 3 ? 2.5 : 0,
    };
  });

/** The optional details of a business, as a wholesaler would fill them. */
export const PAYMENT_SETTINGS = {
  upiId: 'balajibrothers@okhdfcbank',
  bankDetails: 'HDFC Bank, Market Yard branch\nA/c 50200012345678\nIFSC HDFC0001234',
  terms:
    'Payment is due within 15 days.\nReport damage within 2 days of delivery.\nSubject to Pune jurisdiction.',
};
