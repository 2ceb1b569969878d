import {
  formatContact,
  formatDate,
  fromBps,
  fromMilli,
  fromPaise,
  STATE_NAMES,
} from '@wholesale/rules';
import { ifGiven } from '../db/rows.js';
import { readLineRows } from '../invoices/read.js';
import { inBatches, invoiceBatches } from './batches.js';
import { cellsWriter, csvStream, digitsCell } from './csv.js';

// Larger batches take longer in all, and keep a bill waiting longer.
const BATCH_SIZE = 50;

// The unit quantity codes of GSTR-1.
const UNIT_CODES = { pcs: 'PCS', box: 'BOX', kg: 'KGS', ltr: 'LTR', pack: 'PAC' };

const state = (code) => `${code}-${STATE_NAMES.get(code)}`;

const INVOICE_COLUMNS = {
  'Invoice number': (invoice) => invoice.number,
  'Invoice date': (invoice) => formatDate(invoice.date).replaceAll(' ', '-'),
  Status: (invoice) => invoice.status,
  Document: (invoice) => invoice.title,
  Buyer: (invoice, text) => text(invoice.buyerName ?? 'Walk-in'),
  'Buyer GSTIN': (invoice) => invoice.buyerGstin,
  'Place of supply': (invoice) => state(invoice.placeOfSupplyState),
};

const LINE_COLUMNS = {
  Product: (line, text) => text(line.name),
  HSN: (line) => digitsCell(line.hsn),
  Unit: (line) => UNIT_CODES[line.unit],
  Quantity: (line) => fromMilli(line.qtyMilli),
  Price: (line) => fromPaise(line.unitPricePaise),
  'Discount %': (line) => fromBps(line.discountPctBps),
  'GST rate': (line) => fromBps(line.gstRateBps),
  'Taxable value': (line) => fromPaise(line.taxablePaise),
  CGST: (line) => fromPaise(line.cgstPaise),
  'SGST/UTGST': (line) => fromPaise(line.sgstPaise),
  IGST: (line) => fromPaise(line.igstPaise),
};

const TOTAL_COLUMNS = {
  'Invoice round-off': (invoice) => fromPaise(invoice.roundOffPaise),
  'Invoice total': (invoice) => fromPaise(invoice.totalPaise),
};

const BALANCE_COLUMNS = {
  Name: (party, text) => text(party.name),
  Kind: (party) => party.kind,
  GSTIN: (party) => party.gstin,
  State: (party) => state(party.stateCode),
  Phone: (party, text) => text(ifGiven(party.phone, formatContact)),
  'Credit limit': (party) => ifGiven(party.creditLimitPaise, fromPaise),
  Balance: (party) => fromPaise(party.balancePaise),
};

async function* registerRows(scope, range) {
  const [invoiceCells, lineCells, totalCells] = [INVOICE_COLUMNS, LINE_COLUMNS, TOTAL_COLUMNS].map(
    cellsWriter,
  );
  const all = scope
    .select('invoices')
    .select(['number', 'status', 'title', 'buyerName', 'buyerGstin', 'placeOfSupplyState'])
    .select(['roundOffPaise', 'totalPaise']);
  for await (const invoices of invoiceBatches(all, range, BATCH_SIZE)) {
    const lines = await readLineRows(scope, invoices);
    yield invoices.flatMap((invoice) => {
      const [before, after] = [invoiceCells(invoice), totalCells(invoice)];
      return lines.get(invoice.serial).map((line) => `${before},${lineCells(line)},${after}`);
    });
  }
}

async function* balanceRows(scope) {
  const partyCells = cellsWriter(BALANCE_COLUMNS);
  const all = scope.select('parties').selectAll();
  for await (const parties of inBatches(all, { name: 'text', id: 'text' }, BATCH_SIZE)) {
    yield parties.map(partyCells);
  }
}

export const salesRegisterCsv = (scope, range) =>
  csvStream({ ...INVOICE_COLUMNS, ...LINE_COLUMNS, ...TOTAL_COLUMNS }, registerRows(scope, range));

export const balancesCsv = (scope) => csvStream(BALANCE_COLUMNS, balanceRows(scope));
