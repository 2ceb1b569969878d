import { randomUUID } from 'node:crypto';
import {
  DEFAULT_GST_RATES,
  financialYear,
  fromBps,
  invalidInput,
  invoiceNumber,
  Refusal,
  settleChargesGst,
  settleState,
  startOfFinancialYear,
  stateOfGstin,
  toBps,
} from '@wholesale/rules';
import { createCategory, DEFAULT_CATEGORY } from '../categories/categories.js';
import { anyRow, ifGiven } from '../db/rows.js';
import { businessScope } from '../db/scope.js';
import { findMembership } from '../http/access.js';
import { raiseNextNumber, readNextNumber } from '../invoices/numbering.js';
import { readProfile } from './profile.js';

const toRow = ({ nextInvoiceNo, ...fields }) => ({
  ...fields,
  chargesGst: ifGiven(fields.chargesGst, Number),
  lowStockAlerts: ifGiven(fields.lowStockAlerts, Number),
  gstRates: ifGiven(fields.gstRates, JSON.stringify),
});

const hasLiveInvoice = (scope) => anyRow(scope.select('invoices').where('status', '=', 'active'));

export async function readBusiness(scope) {
  const profile = await readProfile(scope);
  if (!scope.can('viewBusiness')) {
    const { id, name, address, gstin, stateCode, chargesGst } = profile;
    return { id, name, address, gstin, stateCode, chargesGst };
  }
  return {
    ...profile,
    fyStart: startOfFinancialYear(scope.today),
    nextInvoiceNo: await readNextNumber(scope, financialYear(scope.today)),
    canSetNextInvoiceNo: !(await hasLiveInvoice(scope)),
  };
}

/** A business that moves here in mid-year carries on from its old series. */
async function setStartingNumber(scope, invoicePrefix, wanted) {
  const year = financialYear(scope.today);
  const next = await readNextNumber(scope, year);
  invoiceNumber(invoicePrefix, year, wanted ?? next);
  if (!wanted || wanted === next) return;
  if (await hasLiveInvoice(scope)) {
    throw new Refusal('conflict', 'The next invoice number cannot change once bills are issued.', {
      field: 'nextInvoiceNo',
    });
  }
  await raiseNextNumber(scope, { year, to: wanted, cause: 'starting number' });
}

export const createBusiness = ({ db, user, now }, { id = randomUUID(), ...fields }) =>
  db.transaction().execute(async (transaction) => {
    const member = { id: randomUUID(), userId: user.id, role: 'owner', status: 'active' };
    const scope = businessScope({ db: transaction, now, businessId: id, member });
    const { gstRates = DEFAULT_GST_RATES, lowStockAlerts = true } = fields;
    const created = await transaction
      .insertInto('businesses')
      .values({ ...toRow({ ...fields, gstRates, lowStockAlerts }), id, createdAt: now })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) {
      await scope.insert('members', { ...member, joinedAt: now, version: 0 }).execute();
      await createCategory(scope, { name: DEFAULT_CATEGORY });
      await setStartingNumber(scope, fields.invoicePrefix, fields.nextInvoiceNo);
    } else if ((await findMembership(transaction, user.id, id))?.role !== 'owner') {
      throw new Refusal('id_reused', 'This id is already taken.');
    }
    return readBusiness(scope);
  });

async function requireRatesInUse(scope, gstRates) {
  const stranded = await scope
    .select('products')
    .select(['name', 'gstRateBps'])
    .where('deleted', '=', 0)
    .where(
      'gstRateBps',
      'not in',
      gstRates.map((rate) => toBps(rate)),
    )
    .limit(1)
    .executeTakeFirst();
  if (stranded) {
    const message = `${fromBps(stranded.gstRateBps)}% cannot be removed while products such as ${stranded.name} use it.`;
    throw new Refusal('rate_in_use', message, { field: 'gstRates' });
  }
}

async function adoptGstin(scope, gstin) {
  if (await anyRow(scope.select('parties').where('gstin', '=', gstin))) {
    throw invalidInput('One of your customers or suppliers has this GSTIN.', 'gstin');
  }
  // The one edit that an issued invoice allows: bills made while the GSTIN was still to be added.
  await scope
    .update('invoices', { sellerGstin: gstin })
    .where('sellerGstin', 'is', null)
    .where('chargesGst', '=', 1)
    .where('sellerStateCode', '=', stateOfGstin(gstin))
    .execute();
}

export async function changeBusiness(scope, changes) {
  const stored = await readProfile(scope);
  const settled = {
    ...changes,
    stateCode: settleState(changes, stored),
    chargesGst: settleChargesGst(changes, stored),
  };
  if (changes.gstRates) await requireRatesInUse(scope, changes.gstRates);
  if (changes.gstin && changes.gstin !== stored.gstin) await adoptGstin(scope, changes.gstin);
  if (changes.invoicePrefix || changes.nextInvoiceNo) {
    const prefix = changes.invoicePrefix ?? stored.invoicePrefix;
    await setStartingNumber(scope, prefix, changes.nextInvoiceNo);
  }
  const businessRow = await scope.db
    .updateTable('businesses')
    .set(toRow(settled))
    .where('id', '=', scope.businessId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return readBusiness({ ...scope, businessRow });
}
