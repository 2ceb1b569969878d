import { randomUUID } from 'node:crypto';
import { paymentWithBill, Refusal } from '@wholesale/rules';
import { issueInvoice } from './issue.js';
import { readInvoice } from './read.js';

/** What a repeat leaves out is taken to be what the first request settled on. */
const agrees = (sent, stored) => (sent ?? stored) === stored;

function isSameBill(bill, invoice) {
  const sameLine = (line, index) => {
    const stored = invoice.lines[index];
    return (
      line.productId === stored.productId &&
      line.qty === stored.qty &&
      line.discountPct === stored.discountPct &&
      agrees(line.unitPrice, stored.unitPrice) &&
      (!invoice.chargesGst || agrees(line.gstRate, stored.gstRate))
    );
  };
  const payment = paymentWithBill(bill.payment, bill.partyId, invoice.total);
  return (
    (bill.partyId ?? null) === invoice.partyId &&
    agrees(bill.date, invoice.date) &&
    bill.lines.length === invoice.lines.length &&
    bill.lines.every(sameLine) &&
    payment?.mode === invoice.payment?.mode &&
    payment?.amount === invoice.payment?.amount
  );
}

export function requireSameBill(bill, invoice) {
  if (isSameBill(bill, invoice)) return;
  throw new Refusal(
    'id_reused',
    `This bill was already saved as ${invoice.number}, with other details.`,
    {
      invoiceId: invoice.id,
      number: invoice.number,
    },
  );
}

export const awaitingOwner = (waitingBillId) =>
  new Refusal('awaiting_owner', "This bill is waiting for the owner's decision.", {
    waitingBillId,
  });

/** The status of the invoice, and of the bill handed to the owner, that have this id. */
function usesOfId(scope, id) {
  const statusIn = (table) => scope.select(table).select('status').where('id', '=', id);
  return scope.db
    .selectNoFrom([statusIn('invoices').as('issued'), statusIn('waitingBills').as('handed')])
    .executeTakeFirstOrThrow();
}

/** A repeat gives the first invoice before any rule is applied, as the rules may refuse it by now. */
export async function saveBill(scope, bill) {
  if (!bill.id) return issueInvoice(scope, { ...bill, id: randomUUID() });
  const { issued, handed } = await usesOfId(scope, bill.id);
  if (issued) {
    const first = await readInvoice(scope, bill.id);
    requireSameBill(bill, first);
    return first;
  }
  if (handed === 'waiting') throw awaitingOwner(bill.id);
  if (handed) {
    const message = `This bill was ${handed}. Start a new one.`;
    throw new Refusal('bill_retired', message, { waitingBillId: bill.id });
  }
  return issueInvoice(scope, bill);
}
