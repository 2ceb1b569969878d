import {
  availability,
  fromMilli,
  fromPaise,
  milliByProduct,
  sumOf,
  toMilli,
  toPaise,
  unpaidPaise,
} from '@wholesale/rules';
import { isSendable } from './pendingOp.js';

/** Bills on their way, and those that landed after a list was read at this version. */
const draftsBeyond = (version, ops) =>
  ops
    .filter((op) => (op.kind === 'bill' && isSendable(op)) || op.landed?.version > version)
    .map((op) => op.draft);

function lessSold(products, drafts) {
  const sold = milliByProduct(drafts.flatMap((draft) => draft.lines));
  if (sold.size === 0) return products;
  return products.map((product) => {
    // Staff who were made a retailer may still have drafts, but no longer see stock.
    if (!sold.has(product.id) || product.stock === undefined) return product;
    const milli = toMilli(product.stock) - sold.get(product.id);
    return {
      ...product,
      stock: fromMilli(milli),
      availability: availability(milli, product.reorderLevel),
    };
  });
}

function plusOwed(parties, drafts) {
  const billed = new Set(drafts.map((draft) => draft.partyId));
  if (billed.size === 0) return parties;
  return parties.map((party) => {
    if (!billed.has(party.id)) return party;
    const own = drafts.filter((draft) => draft.partyId === party.id);
    const balance = fromPaise(toPaise(party.balance) + sumOf(own, unpaidPaise));
    return { ...party, balance, address: party.address ?? own[0].buyer.address };
  });
}

function plusNewCustomers(parties, ops) {
  const added = ops
    .filter((op) => op.kind === 'customer' && !parties.some((party) => party.id === op.id))
    .map(({ payload, landed, refusal }) => ({
      ...payload,
      creditLimit: payload.creditLimit ?? null,
      balance: payload.openingBalance ?? '0.00',
      pending: !landed,
      refusal,
    }));
  return added.length > 0 ? [...added, ...parties] : parties;
}

/** The books as the shop stands: with this phone's pending bills and customers, each counted once. */
export function withPending(books, ops) {
  const { products, parties, version, partiesVersion = version } = books;
  return {
    products: lessSold(products, draftsBeyond(version, ops)),
    parties: plusOwed(plusNewCustomers(parties, ops), draftsBeyond(partiesVersion, ops)),
  };
}
