import { useBooks } from '../../hooks/books';
import { useBusiness } from '../../hooks/business';
import { useOwnParty } from '../../hooks/parties';

/** What the cart is worked out against. It is all there once `queries` have loaded. */
export function useCartContext() {
  const business = useBusiness();
  const party = useOwnParty();
  const { query, books } = useBooks({ poll: true });
  return { queries: [business, party, query], business: business.data, party: party.data, books };
}
