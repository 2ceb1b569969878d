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
import { csvStream, digitsCell, ownCell } from './csv.js';

const BATCH_SIZE = 200;

// The unit quantity codes of GSTR-1.
const UNIT_CODES = { pcs: 'PCS', box: 'BOX', kg: 'KGS', ltr: 'LTR', pack: 'PAC' };

const money = (paise) => ownCell(fromPaise(paise));
const state = (code) => `${code}-${STATE_NAMES.get(code)}`;

const REGISTER_COLUMNS = {
  'Invoice number': ({ invoice }) => invoice.number,
  'Invoice date': ({ invoice }) => formatDate(invoice.date).replaceAll(' ', '-'),
  Status: ({ invoice }) => invoice.status,
  Document: ({ invoice }) => invoice.title,
  Buyer: ({ invoice }) => invoice.buyerName ?? 'Walk-in',
  'Buyer GSTIN': ({ invoice }) => invoice.buyerGstin,
  'Place of supply': ({ invoice }) => state(invoice.placeOfSupplyState),
  Product: ({ line }) => line.name,
  HSN: ({ line }) => digitsCell(line.hsn),
  Unit: ({ line }) => UNIT_CODES[line.unit],
  Quantity: ({ line }) => fromMilli(line.qtyMilli),
  Price: ({ line }) => money(line.unitPricePaise),
  'Discount %': ({ line }) => fromBps(line.discountPctBps),
  'GST rate': ({ line }) => fromBps(line.gstRateBps),
  'Taxable value': ({ line }) => money(line.taxablePaise),
  CGST: ({ line }) => money(line.cgstPaise),
  'SGST/UTGST': ({ line }) => money(line.sgstPaise),
  IGST: ({ line }) => money(line.igstPaise),
  'Invoice round-off': ({ invoice }) => money(invoice.roundOffPaise),
  'Invoice total': ({ invoice }) => money(invoice.totalPaise),
};

const BALANCE_COLUMNS = {
  Name: (party) => party.name,
  Kind: (party) => party.kind,
  GSTIN: (party) => party.gstin,
  State: (party) => state(party.stateCode),
  Phone: (party) => ifGiven(party.phone, formatContact),
  'Credit limit': (party) => ifGiven(party.creditLimitPaise, money),
  Balance: (party) => money(party.balancePaise),
};

async function* registerBatches(scope, range) {
  for await (const invoices of invoiceBatches(
    scope.select('invoices').selectAll(),
    range,
    BATCH_SIZE,
  )) {
    const lines = await readLineRows(scope, invoices);
    yield invoices.flatMap((invoice) =>
      lines.get(invoice.serial).map((line) => ({ invoice, line })),
    );
  }
}

export const salesRegisterCsv = (scope, range) =>
  csvStream(REGISTER_COLUMNS, registerBatches(scope, range));

export const balancesCsv = (scope) =>
  csvStream(
    BALANCE_COLUMNS,
    inBatches(scope.select('parties').selectAll(), { name: 'text', id: 'text' }, BATCH_SIZE),
  );
