/**
 * What the people at the counter did and were told, kept apart from the phones and the backend so
 * that it can judge both. For each bill:
 *
 *   tapped     every version that Save was tapped on, less those reported as not stored
 *   promised   the version last reported as saved, then any whose save was cut short by a kill
 *   isOwed     whether the clerk is right to believe that the bill is saved
 */
export function createRegister(server) {
  const bills = new Map();
  const without = (versions, payload) => versions.filter((version) => version !== payload);

  return {
    bills,
    tapped(phone, payload) {
      const { id } = payload;
      if (!bills.has(id)) bills.set(id, { id, phone, taps: 0, tapped: [], promised: [] });
      const bill = bills.get(id);
      bill.taps += 1;
      bill.tapped.push(payload);
      bill.promised.push(payload);
    },
    stored: (payload) =>
      Object.assign(bills.get(payload.id), { promised: [payload], isOwed: true }),
    notStored(payload) {
      const bill = bills.get(payload.id);
      bill.tapped = without(bill.tapped, payload);
      bill.promised = without(bill.promised, payload);
    },
    backInForm: (id) => Object.assign(bills.get(id), { isOwed: false }),
    /** The clerk was shown that an earlier version had already gone through. */
    shownEarlier: (id) => Object.assign(bills.get(id), { promised: [...bills.get(id).tapped] }),
    ownerChose: (id, choices) => Object.assign(bills.get(id), choices),
    /** After a refusal or a second Save, a copy may have landed without the phone's knowledge. */
    wasSentAgain: (id) => bills.get(id).taps > 1 || server.refusedIds.has(id),
  };
}
