import {
  attempt,
  billWarnings,
  checkBill,
  CONFIRMATIONS,
  draftInvoice,
  formatRupees,
  outcomeOf,
} from '@wholesale/rules';
import { pager } from '../db/pages.js';
import { anyRow, firstOr404, isoTime } from '../db/rows.js';
import { sameBusiness } from '../db/scope.js';
import { loadSale } from '../invoices/issue.js';
import { readDeletedProductsOf } from '../products/read.js';

const newestFirst = pager({ 'waitingBills.serial': 'whole' }, { descending: true, maxSize: 1000 });

function waitingRows(scope) {
  const rows = scope
    .select('waitingBills')
    .leftJoin('parties', sameBusiness('parties.id', 'waitingBills.partyId'))
    .leftJoin('members', sameBusiness('members.userId', 'waitingBills.madeBy'))
    .leftJoin('invoices', sameBusiness('invoices.id', 'waitingBills.id'))
    .selectAll('waitingBills')
    .select([
      'parties.name as customerName',
      'members.name as makerName',
      'invoices.number as invoiceNumber',
    ]);
  return scope.can('approveBill') ? rows : rows.where('madeBy', '=', scope.member.userId);
}

const withRequest = (row) => ({ ...row, request: JSON.parse(row.request) });

export const findWaitingRow = async (scope, id) =>
  withRequest(await firstOr404(waitingRows(scope).where('waitingBills.id', '=', id), 'bill'));

const present = ({ request, ...row }) => ({
  id: row.id,
  status: row.status,
  orderId: row.orderId,
  customerName: row.customerName ?? request.newCustomer?.name ?? null,
  lineCount: request.lines.length,
  total: request.expectedTotal ?? null,
  madeBy: row.madeBy,
  makerName: row.makerName,
  invoiceNumber: row.invoiceNumber,
  reason: row.reason,
  createdAt: isoTime(row.createdAt),
  decidedAt: isoTime(row.decidedAt),
});

export async function listWaitingBills(scope, { status, ...page }) {
  const all = waitingRows(scope);
  const { rows, next } = await newestFirst(
    status ? all.where('waitingBills.status', '=', status) : all,
    page,
  );
  return { items: rows.map(withRequest).map(present), next: next() };
}

/** The customer that the bill brought along, while they are not stored yet. */
export async function unsavedCustomer(scope, { partyId, newCustomer }) {
  if (!newCustomer || (await anyRow(scope.select('parties').where('id', '=', partyId))))
    return null;
  return { ...newCustomer, id: partyId, kind: 'customer', creditLimit: null, openingBalance: null };
}

function changedTotal({ expectedTotal }, { total }) {
  if (!expectedTotal || expectedTotal === total) return [];
  const message = `This bill came to ${formatRupees(expectedTotal)}, and now comes to ${formatRupees(total)}.`;
  return [{ kind: 'other_total', message }];
}

const deletedProduct = ({ name }) => ({
  kind: 'deleted_product',
  message: `${name} has been deleted. Issuing this bill brings it back, archived.`,
});

/** What would refuse the bill even with every warning confirmed. */
function obstacleTo(sale) {
  const bill = { ...sale.bill, expectedTotal: null, confirm: CONFIRMATIONS };
  return attempt(() => checkBill({ ...sale, bill, role: 'owner' })).refusal;
}

async function review(scope, { request: bill, status }) {
  const unsaved = await unsavedCustomer(scope, bill);
  const sale = await loadSale(scope, unsaved ? { ...bill, partyId: null } : bill);
  if (unsaved) sale.party = unsaved;
  const deleted = await readDeletedProductsOf(scope, bill.lines);
  for (const product of deleted) sale.products.set(product.id, product);
  const draft = draftInvoice(sale);
  // Nothing is left to decide, and an issued bill would be counted against itself.
  if (status !== 'waiting') return { draft };
  const warnings = [
    ...deleted.map(deletedProduct),
    ...billWarnings(draft, sale),
    ...changedTotal(bill, draft),
  ];
  return { draft, warnings, obstacle: obstacleTo(sale) };
}

/** With its `draft` and `warnings` on current figures, and any `problem` that prevents issuing it. */
export async function readWaitingBill(scope, id) {
  const row = await findWaitingRow(scope, id);
  const { value, refusal } = await outcomeOf(review(scope, row));
  const { draft = null, warnings = [], obstacle = refusal } = value ?? {};
  return { ...present(row), draft, warnings, problem: obstacle?.message ?? null };
}
