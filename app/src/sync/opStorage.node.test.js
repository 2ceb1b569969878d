import assert from 'node:assert/strict';
import { test } from 'node:test';
import { StorageFailure } from './opStorage.js';
import { createOutbox } from './outbox.js';
import { memoryStorage } from './testing/memoryStorage.js';
import { createVirtualTime } from './testing/virtualTime.js';

// As the first release stores a bill. Phones keep these through updates, so never change this text.
const FORMAT_1 = [
  'pending/user-1/0b9c1f5e-6d0a-4c57-9a53-2f6f0c1d7e11',
  `{"format":1,"id":"0b9c1f5e-6d0a-4c57-9a53-2f6f0c1d7e11","userId":"user-1","businessId":"shop-1",
    "sequence":4,"createdAt":"2027-01-09T06:00:00.000Z","attempts":0,"kind":"bill",
    "payload":{"id":"0b9c1f5e-6d0a-4c57-9a53-2f6f0c1d7e11","partyId":"party-1","date":"2027-01-09",
      "lines":[{"productId":"rice","qty":"2","discountPct":0,"unitPrice":"100.00","gstRate":18}],
      "payment":{"mode":"upi","amount":"36.00"},"expectedTotal":"236.00"},
    "draft":{"id":"0b9c1f5e-6d0a-4c57-9a53-2f6f0c1d7e11","number":null,"status":"pending",
      "date":"2027-01-09","title":"Tax Invoice","chargesGst":true,"partyId":"party-1",
      "placeOfSupplyState":"27",
      "seller":{"name":"Bharat Bulk","address":"Pune","gstin":"27ABCDE1234F1Z0","stateCode":"27"},
      "buyer":{"name":"गणेश किराना","address":null,"gstin":null,"stateCode":"27"},
      "lines":[{"productId":"rice","name":"Basmati Rice 5kg","hsn":"1006","unit":"pcs","qty":"2",
        "unitPrice":"100.00","discountPct":0,"gstRate":18,"taxable":"200.00","cgst":"18.00",
        "sgst":"18.00","igst":"0.00","tax":"36.00"}],
      "taxable":"200.00","cgst":"18.00","sgst":"18.00","igst":"0.00","roundOff":"0.00",
      "total":"236.00","payment":{"mode":"upi","amount":"36.00"},
      "bankDetails":null,"upiId":null,"terms":null}}`,
];
const STORED_BILL = JSON.parse(FORMAT_1[1]);
const NEW_BILL = { businessId: 'shop-2', kind: 'bill', payload: { id: 'new' }, draft: {} };

function openOutbox(storage) {
  const phone = { requests: [] };
  phone.outbox = createOutbox({
    storage,
    userId: 'user-1',
    clock: { now: () => 0 },
    timers: createVirtualTime(),
    onChange: (queue) => (phone.queue = queue),
    async request(options) {
      phone.requests.push(options);
      return { id: options.body.id, version: 1 };
    },
  });
  return phone;
}

test('a bill stored in format 1 opens whole, and is sent as it was saved', async () => {
  const phone = openOutbox(memoryStorage([FORMAT_1]));
  await phone.outbox.load();
  assert.deepEqual(phone.queue, { ops: [STORED_BILL], unreadable: 0 });
  await phone.outbox.wake();
  assert.deepEqual(phone.requests, [
    { method: 'POST', path: '/invoices', body: STORED_BILL.payload, businessId: 'shop-1' },
  ]);
});

for (const call of ['getAllKeys', 'getItem']) {
  test(`a failed ${call} overwrites nothing, and the next save reads again`, async () => {
    const storage = memoryStorage([FORMAT_1]);
    const { outbox, requests } = openOutbox(storage);
    storage.failing.add(call);
    await assert.rejects(outbox.add(NEW_BILL), StorageFailure);
    await outbox.wake();
    assert.deepEqual([[...storage.items], requests], [[FORMAT_1], []]);

    storage.failing.clear();
    await outbox.add(NEW_BILL);
    await outbox.wake();
    assert.deepEqual(
      requests.map(({ body, businessId }) => [body.id, businessId]),
      [
        [STORED_BILL.id, 'shop-1'],
        ['new', 'shop-2'],
      ],
    );
  });
}

test("a damaged operation, or a later release's, is counted and left alone", async () => {
  const strangers = [
    ['pending/user-1/damaged', '{"format":1,"id":'],
    ['pending/user-1/later', '{"format":2,"id":"later"}'],
  ];
  const storage = memoryStorage([...strangers, FORMAT_1]);
  const phone = openOutbox(storage);
  await phone.outbox.wake();
  await phone.outbox.prune(() => true);
  assert.equal(phone.requests.length, 1);
  assert.deepEqual(phone.queue, { ops: [], unreadable: 2 });
  assert.deepEqual([...storage.items], strangers);
});
