import { useBooks } from '../../hooks/books';
import { useBusiness } from '../../hooks/business';
import { bill } from '../../stores/bill';

/** What the bill being typed is worked out against. It is all there once `queries` have loaded. */
export function useBillContext() {
  const business = useBusiness();
  const { query, books } = useBooks({ poll: true });
  const partyId = bill.useBasket((typed) => typed.partyId);
  return {
    queries: [business, query],
    business: business.data,
    books,
    party: books?.partiesById.get(partyId) ?? null,
  };
}
