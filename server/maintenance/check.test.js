import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { closeBusiness } from '../account/anonymise.js';
import { writeBusiness } from '../db/scope.js';
import { billOf, openStockedShop } from '../testing/shop.js';
import { TODAY, backendForFile } from '../testing/suite.js';
import { checkDatabase } from './check.js';

const backend = await backendForFile();

/** Numbers 1 and 3 are credit sales of ₹236, and 2 is cancelled. The stock left is 6. */
async function shopWithThreeBills(fields) {
  const { owner, business, product, customer } = await openStockedShop(backend, fields);
  const sell = () => owner.post('/invoices', billOf(product, 2, { partyId: customer.id }));
  const [, second] = [await sell(), await sell(), await sell()];
  await owner.post(`/invoices/${second.id}/cancel`, {});
  return business.id;
}

const auditOf = async (businessId) =>
  (await checkDatabase(backend.db)).find((audit) => audit.id === businessId);

const ofFirstBill = (column) =>
  `(select ${column} from invoices where business_id = OWN and sequence = 1)`;

// Each statement's OWN stands for the business's id.
const DAMAGE = {
  'a gap in the numbers': {
    statements: ['update invoices set sequence = 4 where business_id = OWN and sequence = 2'],
    faults: [/26-27: expected number 2, found 3/, /the next number is 4, not 5/],
  },
  'a counter that ran ahead': {
    statements: ['update invoice_counters set next_no = 9 where business_id = OWN'],
    faults: [/26-27: the next number is 9, not 4/],
  },
  'a lost counter': {
    statements: ['delete from invoice_counters where business_id = OWN'],
    faults: [/26-27: the next number is 1, not 4/],
  },
  'a line that does not add up': {
    statements: [
      `update invoice_lines set cgst_paise = 1 where business_id = OWN and invoice_serial = ${ofFirstBill('serial')}`,
    ],
    faults: [/invoice BB\/26-27\/0001: its lines do not add up/],
  },
  'a total that does not add up': {
    statements: [
      'update invoices set round_off_paise = 1 where business_id = OWN and sequence = 3',
    ],
    faults: [/invoice BB\/26-27\/0003: its lines do not add up/],
  },
  'an invoice with no lines': {
    statements: [
      `delete from invoice_lines where business_id = OWN and invoice_serial = ${ofFirstBill('serial')}`,
    ],
    faults: [/0001: its lines do not add up/, /0001: its stock movements do not match/],
  },
  'stock apart from its movements': {
    statements: ['update products set stock_milli = 6500 where business_id = OWN'],
    faults: [/stock is 6.5, its movements give 6$/],
  },
  'a balance apart from its ledger': {
    statements: ['update parties set balance_paise = 47201 where business_id = OWN'],
    faults: [/balance is 472.01, its ledger gives 472.00/],
  },
  'a sale that never left the stock': {
    statements: [
      `delete from stock_movements where business_id = OWN and ref_id = ${ofFirstBill('id')}`,
      'update products set stock_milli = 8000 where business_id = OWN',
    ],
    faults: [/0001: its stock movements do not match/],
  },
  'a sale that never reached the ledger': {
    statements: [
      `delete from ledger_entries where business_id = OWN and ref_id = ${ofFirstBill('id')}`,
      'update parties set balance_paise = 23600 where business_id = OWN',
    ],
    faults: [/0001: its ledger entries do not match/],
  },
  'a cancellation that reversed nothing': {
    statements: [
      "update invoices set status = 'cancelled' where business_id = OWN and sequence = 3",
    ],
    faults: [/0003: its stock movements do not match/, /0003: its ledger entries do not match/],
  },
};

for (const [name, { statements, faults }] of Object.entries(DAMAGE)) {
  test(`${name} is found`, async () => {
    const businessId = await shopWithThreeBills();
    assert.deepEqual((await auditOf(businessId)).faults, []);
    for (const statement of statements) {
      await sql.raw(statement.replaceAll('OWN', `'${businessId}'`)).execute(backend.db);
    }
    const found = (await auditOf(businessId)).faults;
    assert.equal(found.length, faults.length, found.join('\n'));
    faults.forEach((fault, index) => assert.match(found[index], fault));
  });
}

test('a recorded jump is listed, and is no mismatch', async () => {
  const audit = await auditOf(await shopWithThreeBills({ business: { nextInvoiceNo: 41 } }));
  assert.deepEqual(audit.jumps, [`26-27: jumped from 1 to 41 on ${TODAY} (starting number)`]);
  assert.deepEqual(audit.faults, []);
});

test('a closed business, which keeps only its invoices, passes', async () => {
  const businessId = await shopWithThreeBills();
  await writeBusiness({ ...backend, businessId }, (scope) => closeBusiness(scope, 'a@example.com'));
  assert.deepEqual((await auditOf(businessId)).faults, []);
});
