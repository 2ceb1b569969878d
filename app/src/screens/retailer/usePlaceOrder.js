import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { formatRupees, invalidInput, orderSchema, outcomeOf } from '@wholesale/rules';
import { randomUUID } from 'expo-crypto';
import { booksQuery } from '../../hooks/books';
import { placeOrder } from '../../hooks/orders';
import { useAction } from '../../hooks/useAction';
import { useMember } from '../../hooks/useMember';
import { haptics } from '../../services/haptics';
import { firstLineProblem, validLines } from '../../stores/basketLines';
import { parseOrRefuse } from '../../stores/bill';
import { cart, repriceCart } from '../../stores/cart';
import { confirm, tell } from '../../stores/feedback';

function requestOfCart(expectedTotal) {
  const { id, lines, note } = cart.getState();
  const problem = firstLineProblem(lines);
  if (problem) throw invalidInput(problem);
  return parseOrRefuse(orderSchema, { id, lines: validLines(lines), note, expectedTotal });
}

/** `run(total)` places the cart at the total shown. Its id stays through retries, so none doubles it. */
export function usePlaceOrder() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const member = useMember();

  async function place(expectedTotal) {
    const request = requestOfCart(expectedTotal);
    cart.setSaving(true);
    const placing = placeOrder(queryClient, request).finally(() => cart.setSaving(false));
    const { refusal } = await outcomeOf(placing);
    if (refusal?.code === 'price_changed') {
      repriceCart((await queryClient.fetchQuery({ ...booksQuery(member), staleTime: 0 })).products);
      const { total } = refusal.details;
      const label = `Order for ${formatRupees(total)}`;
      if (await confirm({ title: 'Check the new total', message: refusal.message, label }))
        await place(total);
      return;
    }
    if (refusal?.code === 'id_reused') {
      await tell(
        'Already placed',
        'This order reached the wholesaler before you last changed the cart. Your cart is kept, and placing it again makes a second order.',
      );
      cart.change({ id: randomUUID() });
    } else if (refusal) {
      throw refusal;
    } else {
      haptics.success();
      cart.start();
    }
    navigation.replace('Order', { id: request.id });
  }
  return useAction(place);
}
