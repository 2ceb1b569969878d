import { Card } from '../../components/Card';
import { LineCard } from '../../components/counter/LineCard';
import { SummaryCard } from '../../components/counter/SummaryCard';
import { TotalBar } from '../../components/counter/TotalBar';
import { useTotals } from '../../components/counter/useTotals';
import { Input } from '../../components/form/Input';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { Empty, Loaded } from '../../components/States';
import { cart } from '../../stores/cart';
import { useCartContext } from './useCartContext';
import { usePlaceOrder } from './usePlaceOrder';

function supplyWarning(product) {
  if (!product) return 'This is no longer sold. Remove it to order.';
  return product.availability === 'out' ? 'Out of stock. Remove it to order.' : null;
}

function Cart({ navigation, business, party, books }) {
  const { lines, note } = cart.useBasket();
  const { totals, problem } = useTotals(cart, business, party);
  const { run, busy } = usePlaceOrder();
  if (lines.length === 0) {
    return (
      <Empty
        icon="cart-outline"
        title="Your cart is empty"
        action={{ label: 'Open the catalogue', onPress: navigation.goBack }}
      />
    );
  }
  const footer = (
    <>
      <Card>
        <Input
          label="Note for the wholesaler"
          optional
          keys="lines"
          value={note}
          onChangeText={(text) => cart.change({ note: text })}
        />
      </Card>
      <SummaryCard
        title="Estimate"
        totals={totals}
        problem={problem}
        business={business}
        party={party}
      />
    </>
  );
  return (
    <>
      <List
        items={lines}
        keyOf={(line) => line.productId}
        renderItem={(line) => (
          <LineCard
            basket={cart}
            line={line}
            showsRate={business.chargesGst}
            warning={supplyWarning(books.productsById.get(line.productId))}
          />
        )}
        footer={footer}
      />
      <TotalBar
        basket={cart}
        business={business}
        party={party}
        main={{ label: 'Place order', busy, onPress: () => run(totals?.total) }}
      />
    </>
  );
}

export function CartScreen({ navigation }) {
  const { queries, ...context } = useCartContext();
  return (
    <Screen title="Cart">
      <Loaded queries={queries}>{() => <Cart navigation={navigation} {...context} />}</Loaded>
    </Screen>
  );
}
