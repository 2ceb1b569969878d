// The "books" are the phone's whole copy of a business's lists: { version, products, parties }.
// The parties are read after the products, so they also carry their own `partiesVersion`.
import { readPages } from '../services/transport.js';
import { isUnsent, lostRightToBill } from './pendingOp.js';

// Small enough to arrive within the time-out on a slow network.
const PAGE_SIZE = 1000;
const NO_CHANGES = { items: [], removed: [] };

function sortedByName(records) {
  const keyed = records.map((record) => [record.name.toLowerCase(), record]);
  return keyed.sort(([a], [b]) => (a < b ? -1 : Number(a > b))).map(([, record]) => record);
}

async function readChanges(get, path, since) {
  const pages = await readPages(get, path, { since, limit: PAGE_SIZE });
  return {
    version: pages[0].version,
    reload: pages.some((page) => page.reload),
    items: pages.flatMap((page) => page.items),
    removed: pages.flatMap((page) => page.removed),
  };
}

/** The same array when nothing changed, and the same objects for the records that did not. */
function applyChanges(records, { items, removed }) {
  if (items.length === 0 && removed.length === 0) return records;
  const byId = new Map(records.map((record) => [record.id, record]));
  const reorders = items.some((item) => byId.get(item.id)?.name !== item.name);
  for (const item of items) byId.set(item.id, item);
  for (const id of removed) byId.delete(id);
  return reorders ? sortedByName([...byId.values()]) : [...byId.values()];
}

async function readBooks(get, before, withParties) {
  const since = before?.version;
  const productChanges = await readChanges(get, '/products', since);
  if (productChanges.reload) return readBooks(get, undefined, withParties);
  const { version } = productChanges;
  const asksParties = withParties && version !== since;
  const partyChanges = asksParties ? await readChanges(get, '/parties', since) : NO_CHANGES;

  const products = applyChanges(before?.products ?? [], productChanges);
  const parties = applyChanges(before?.parties ?? [], partyChanges);
  // The very same object, so that an unchanged poll neither redraws nor rewrites anything.
  if (products === before?.products && parties === before.parties) return before;
  return { version, products, parties, partiesVersion: partyChanges.version ?? version };
}

function isSpent(op, books, ops) {
  if (op.kind !== 'customer') return Boolean(op.landed) && !(op.landed.version > books.version);
  if (op.landed) return books.parties.some((party) => party.id === op.id);
  // A removed member's new customer went to the owner along with the bills.
  return (
    lostRightToBill(op.refusal) &&
    !ops.some((bill) => isUnsent(bill) && bill.payload.partyId === op.id)
  );
}

/** Brings `before` up to date, after sending what is pending. `get` takes a path. */
export async function refreshBooks({ outbox, get, businessId, withParties }, before) {
  const read = () =>
    readBooks(get, before, withParties).catch(async (error) => {
      // After a failed write they stay as drafts, and the refusal is what the caller must hear.
      if (lostRightToBill(error)) await outbox.handToOwner(businessId).catch(() => {});
      throw error;
    });
  // With no copy at all, figures that may count a bill twice are better than none.
  if (!before) return outbox.wake().then(read);
  const books = await outbox.readSettled(businessId, read);
  // Judged by the earlier copy, which has had time to reach the disk.
  await outbox.prune((op) => op.businessId === businessId && isSpent(op, before, outbox.list()));
  return books;
}
