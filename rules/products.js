export function availability(stockMilli, reorderLevel) {
  if (stockMilli <= 0) return 'out';
  return stockMilli <= reorderLevel * 1000 ? 'low' : 'in_stock';
}

/** Two SKUs with the same key are one SKU. */
export const skuKey = (sku) => sku.trim().toLowerCase();

/** As `skuKey`. iOS reads an EAN-13 that starts with 0 as a 12-digit UPC, so those are one. */
export const barcodeKey = (barcode) => skuKey(barcode).replace(/^0(\d{12})$/, '$1');
