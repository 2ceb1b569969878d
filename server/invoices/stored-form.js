// Between an invoice in the API's form and its rows.
import { fromBps, fromMilli, fromPaise, toBps, toMilli, toPaise } from '@wholesale/rules';
import { ifGiven, isoTime } from '../db/rows.js';

export const TAX_COLUMNS = ['taxablePaise', 'cgstPaise', 'sgstPaise', 'igstPaise'];

const taxColumns = ({ taxable, cgst, sgst, igst }) => ({
  taxablePaise: toPaise(taxable),
  cgstPaise: toPaise(cgst),
  sgstPaise: toPaise(sgst),
  igstPaise: toPaise(igst),
});

const taxFields = (row) => ({
  taxable: fromPaise(row.taxablePaise),
  cgst: fromPaise(row.cgstPaise),
  sgst: fromPaise(row.sgstPaise),
  igst: fromPaise(row.igstPaise),
});

export const invoiceColumns = ({ seller, buyer, payment, ...invoice }) => ({
  id: invoice.id,
  date: invoice.date,
  title: invoice.title,
  chargesGst: Number(invoice.chargesGst),
  partyId: invoice.partyId,
  placeOfSupplyState: invoice.placeOfSupplyState,
  sellerName: seller.name,
  sellerAddress: seller.address,
  sellerGstin: seller.gstin,
  sellerStateCode: seller.stateCode,
  buyerName: buyer?.name,
  buyerAddress: buyer?.address,
  buyerGstin: buyer?.gstin,
  ...taxColumns(invoice),
  roundOffPaise: toPaise(invoice.roundOff),
  totalPaise: toPaise(invoice.total),
  paymentMode: payment?.mode,
  paidPaise: ifGiven(payment?.amount, toPaise),
  bankDetails: invoice.bankDetails,
  upiId: invoice.upiId,
  terms: invoice.terms,
});

export const lineColumns = (line) => ({
  productId: line.productId,
  name: line.name,
  hsn: line.hsn,
  unit: line.unit,
  qtyMilli: toMilli(line.qty),
  unitPricePaise: toPaise(line.unitPrice),
  discountPctBps: toBps(line.discountPct),
  gstRateBps: toBps(line.gstRate),
  ...taxColumns(line),
});

const presentLine = (invoiceId, row) => ({
  invoiceId,
  productId: row.productId,
  name: row.name,
  hsn: row.hsn,
  unit: row.unit,
  qty: fromMilli(row.qtyMilli),
  unitPrice: fromPaise(row.unitPricePaise),
  discountPct: fromBps(row.discountPctBps),
  gstRate: fromBps(row.gstRateBps),
  ...taxFields(row),
  tax: fromPaise(row.cgstPaise + row.sgstPaise + row.igstPaise),
});

export const presentInvoice = (row, lineRows) => ({
  id: row.id,
  businessId: row.businessId,
  // The business's version at issue. A phone whose lists are older does not have this sale in them.
  version: row.serial,
  number: row.number,
  date: row.date,
  status: row.status,
  title: row.title,
  chargesGst: Boolean(row.chargesGst),
  partyId: row.partyId,
  orderId: row.orderId,
  placeOfSupplyState: row.placeOfSupplyState,
  seller: {
    name: row.sellerName,
    address: row.sellerAddress,
    gstin: row.sellerGstin,
    stateCode: row.sellerStateCode,
  },
  buyer: row.partyId && {
    name: row.buyerName,
    address: row.buyerAddress,
    gstin: row.buyerGstin,
    stateCode: row.placeOfSupplyState,
  },
  lines: lineRows.map((line) => presentLine(row.id, line)),
  ...taxFields(row),
  roundOff: fromPaise(row.roundOffPaise),
  total: fromPaise(row.totalPaise),
  payment: row.paymentMode && { mode: row.paymentMode, amount: fromPaise(row.paidPaise) },
  // Whether a customer's payment with this bill still stands in their ledger.
  holdsPayment: row.paymentId !== null && !row.paymentReversedAt,
  bankDetails: row.bankDetails,
  upiId: row.upiId,
  terms: row.terms,
  createdBy: row.createdBy,
  createdAt: isoTime(row.createdAt),
  cancellation: ifGiven(row.cancelledAt, (at) => ({
    at: isoTime(at),
    by: row.cancelledBy,
    reason: row.cancelReason,
    keptPayment: Boolean(row.keptPayment),
  })),
});
