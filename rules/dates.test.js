import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  addDays,
  financialYear,
  formatDate,
  formatFinancialYear,
  formatMoment,
  indianDate,
} from './index.js';

for (const zone of ['UTC', 'Asia/Kolkata', 'America/Los_Angeles', 'Pacific/Kiritimati']) {
  test(`dates are Indian on a device set to ${zone}`, () => {
    process.env.TZ = zone;
    const midnight = Date.parse('2027-03-31T18:30:00Z');

    assert.equal(indianDate(midnight - 1), '2027-03-31');
    assert.equal(indianDate(midnight), '2027-04-01');
    assert.equal(formatFinancialYear(financialYear(indianDate(midnight))), '27-28');
    assert.equal(formatDate('2027-01-09'), '09 Jan 2027');
    assert.equal(formatMoment('2027-03-31T18:30:00Z'), '01 Apr 2027, 12:00 am');
    assert.equal(formatMoment('2027-01-09T06:35:00Z'), '09 Jan 2027, 12:05 pm');
    assert.equal(addDays('2028-03-01', -1), '2028-02-29');
  });
}
