import { formatFinancialYear, fromMilli, fromPaise, indianDate } from '@wholesale/rules';
import { sql } from 'kysely';
import { groupRows } from '../db/rows.js';

const rowsOf = async (db, query) => (await query.execute(db)).rows;

/** Each year's numbers, with its recorded jumps, must run from 1 to its counter. */
async function numberGaps(db, businessId, jumps) {
  const spans = await rowsOf(
    db,
    sql`select year, sequence as from_no, sequence + 1 as to_no from invoices where business_id = ${businessId}
        union all select year, next_no, null from invoice_counters where business_id = ${businessId}`,
  );
  const faults = [];
  for (const [year, ofYear] of groupRows([...spans, ...jumps], (span) => span.year)) {
    const label = formatFinancialYear(year);
    const counter = ofYear.find((span) => span.toNo === null)?.fromNo ?? 1;
    const used = ofYear.filter((span) => span.toNo !== null).sort((a, b) => a.fromNo - b.fromNo);
    let expected = 1;
    for (const { fromNo, toNo } of used) {
      if (fromNo !== expected)
        faults.push(`${label}: expected number ${expected}, found ${fromNo}`);
      expected = toNo;
    }
    if (counter !== expected)
      faults.push(`${label}: the next number is ${counter}, not ${expected}`);
  }
  return faults;
}

const SUM_AUDITS = [
  {
    find: (businessId) => sql`
      select i.number from invoices i
      left join invoice_lines l on l.business_id = i.business_id and l.invoice_serial = i.serial
      where i.business_id = ${businessId} group by i.business_id, i.id
      having count(l.line_no) = 0
        or sum(l.taxable_paise) <> i.taxable_paise or sum(l.igst_paise) <> i.igst_paise
        or sum(l.cgst_paise) <> i.cgst_paise or sum(l.sgst_paise) <> i.sgst_paise
        or i.total_paise <> i.taxable_paise + i.cgst_paise + i.sgst_paise + i.igst_paise + i.round_off_paise`,
    describe: ({ number }) => `invoice ${number}: its lines do not add up to it`,
  },
  {
    find: (businessId) => sql`
      select p.id, p.stock_milli, coalesce(sum(m.qty_milli), 0) as moved from products p
      left join stock_movements m on m.business_id = p.business_id and m.product_id = p.id
      where p.business_id = ${businessId} group by p.business_id, p.id
      having p.stock_milli <> coalesce(sum(m.qty_milli), 0)`,
    describe: ({ id, stockMilli, moved }) =>
      `product ${id}: stock is ${fromMilli(stockMilli)}, its movements give ${fromMilli(moved)}`,
  },
  {
    find: (businessId) => sql`
      select p.id, p.balance_paise, coalesce(sum(e.amount_paise), 0) as posted from parties p
      left join ledger_entries e on e.business_id = p.business_id and e.party_id = p.id
      where p.business_id = ${businessId} group by p.business_id, p.id
      having p.balance_paise <> coalesce(sum(e.amount_paise), 0)`,
    describe: ({ id, balancePaise, posted }) =>
      `party ${id}: balance is ${fromPaise(balancePaise)}, its ledger gives ${fromPaise(posted)}`,
  },
];

/** `postings` holds what each live invoice should have posted, against what it did post. */
const unsettledInvoices = (businessId, postings) => sql`
  select distinct coalesce(i.number, unsettled.ref_id) as invoice from (
    select ref_id from (${postings}) postings group by ref_id, subject_id having sum(amount) <> 0
  ) unsettled
  left join invoices i on i.business_id = ${businessId} and i.id = unsettled.ref_id`;

const POSTING_AUDITS = [
  {
    find: (businessId) =>
      unsettledInvoices(
        businessId,
        sql`select i.id as ref_id, l.product_id as subject_id, l.qty_milli as amount from invoices i
            join invoice_lines l on l.business_id = i.business_id and l.invoice_serial = i.serial
            where i.business_id = ${businessId} and i.status = 'active'
            union all select ref_id, product_id, qty_milli from stock_movements
            where business_id = ${businessId} and type in ('sale', 'cancel_sale')`,
      ),
    describe: ({ invoice }) => `invoice ${invoice}: its stock movements do not match it`,
  },
  {
    find: (businessId) =>
      unsettledInvoices(
        businessId,
        sql`select id as ref_id, party_id as subject_id, -total_paise as amount from invoices
            where business_id = ${businessId} and status = 'active' and party_id is not null
            union all select ref_id, party_id, amount_paise from ledger_entries
            where business_id = ${businessId} and kind in ('invoice', 'invoice_cancelled')`,
      ),
    describe: ({ invoice }) => `invoice ${invoice}: its ledger entries do not match it`,
  },
];

const describeJump = ({ year, fromNo, toNo, cause, at }) =>
  `${formatFinancialYear(year)}: jumped from ${fromNo} to ${toNo} on ${indianDate(at)} (${cause})`;

async function auditBusiness(db, { id, name, closedAt }) {
  const jumps = await db
    .selectFrom('numberJumps')
    .selectAll()
    .where('businessId', '=', id)
    .execute();
  const faults = await numberGaps(db, id, jumps);
  // A closed business keeps only its invoices.
  for (const { find, describe } of closedAt ? SUM_AUDITS : [...SUM_AUDITS, ...POSTING_AUDITS]) {
    for (const row of await rowsOf(db, find(id))) faults.push(describe(row));
  }
  return { id, name, jumps: jumps.map(describeJump), faults };
}

/** Gives `{ id, name, jumps, faults }` for each business, from one snapshot while bills go on. */
export const checkDatabase = (db) =>
  db
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const businesses = await snapshot
        .selectFrom('businesses')
        .selectAll()
        .orderBy('createdAt')
        .execute();
      const audits = [];
      for (const business of businesses) audits.push(await auditBusiness(snapshot, business));
      return audits;
    });
