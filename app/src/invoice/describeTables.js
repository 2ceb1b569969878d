import { formatAmount, formatQty, fromPaise, stateTaxName, sumOf, toPaise } from '@wholesale/rules';

const column = (key, label, numeric = true) => ({ key, label, numeric });

const formatSum = (amounts) => formatAmount(fromPaise(sumOf(amounts, (value) => toPaise(value))));

/** The taxes that this invoice levies, each with its share of a line's GST rate. */
export function taxHeads({ chargesGst, seller, placeOfSupplyState }) {
  if (!chargesGst) return [];
  if (placeOfSupplyState !== seller.stateCode) return [{ key: 'igst', label: 'IGST', share: 1 }];
  return [
    { key: 'cgst', label: 'CGST', share: 0.5 },
    { key: 'sgst', label: stateTaxName(placeOfSupplyState), share: 0.5 },
  ];
}

/** Each line has a value under each column's key. `amount` includes the line's tax. */
export function describeLines({ chargesGst, lines }) {
  const taxColumns = [
    column('taxable', 'Taxable ₹'),
    column('rate', 'GST'),
    column('tax', 'Tax ₹'),
  ];
  return {
    columns: [
      column('serial', '#'),
      column('name', 'Item', false),
      column('hsn', 'HSN', false),
      column('qty', 'Qty'),
      column('price', 'Price ₹'),
      column('discount', 'Disc.'),
      ...(chargesGst ? taxColumns : []),
      column('amount', 'Amount ₹'),
    ],
    lines: lines.map((line, index) => ({
      serial: String(index + 1),
      name: line.name,
      hsn: line.hsn,
      qty: formatQty(line.qty, line.unit),
      price: formatAmount(line.unitPrice),
      discount: line.discountPct ? `${line.discountPct}%` : null,
      taxable: formatAmount(line.taxable),
      rate: chargesGst ? `${line.gstRate}%` : null,
      tax: chargesGst ? formatAmount(line.tax) : null,
      amount: formatSum([line.taxable, line.tax]),
    })),
  };
}

function groupByHsnAndRate(lines) {
  const groups = new Map();
  for (const line of lines) {
    const key = `${line.hsn} ${line.gstRate}`;
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(line);
  }
  return [...groups.values()].sort(
    ([a], [b]) => Number(a.hsn > b.hsn) - Number(a.hsn < b.hsn) || a.gstRate - b.gstRate,
  );
}

/** `{ columns, rows, total }`, or null when the seller charges no GST. */
export function describeHsnSummary(invoice) {
  if (!invoice.chargesGst) return null;
  const heads = taxHeads(invoice);
  const summed = ['taxable', ...heads.map(({ key }) => key), 'tax'];
  const sums = (lines) =>
    Object.fromEntries(summed.map((key) => [key, formatSum(lines.map((line) => line[key]))]));
  const rates = (gstRate) =>
    Object.fromEntries(heads.map(({ key, share }) => [`${key}Rate`, `${gstRate * share}%`]));
  return {
    columns: [
      column('hsn', 'HSN summary', false),
      column('taxable', 'Taxable ₹'),
      ...heads.flatMap(({ key, label }) => [
        column(`${key}Rate`, `${label} rate`),
        column(key, `${label} ₹`),
      ]),
      column('tax', 'Total tax ₹'),
    ],
    rows: groupByHsnAndRate(invoice.lines).map((lines) => {
      const [{ hsn, gstRate }] = lines;
      return { hsn, rate: `${gstRate}%`, ...rates(gstRate), ...sums(lines) };
    }),
    total: { hsn: 'Total', ...sums(invoice.lines) },
  };
}
