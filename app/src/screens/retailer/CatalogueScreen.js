import { Counter } from '../../components/counter/Counter';
import { TotalBar } from '../../components/counter/TotalBar';
import { NoProducts } from '../../components/NoProducts';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { useMember } from '../../hooks/useMember';
import { cart } from '../../stores/cart';
import { useCartContext } from './useCartContext';

export function CatalogueScreen({ navigation }) {
  const { queries, business, party, books } = useCartContext();
  return (
    <Screen title={useMember().businessName}>
      <Loaded queries={queries}>
        {() => (
          <>
            <Counter basket={cart} products={books.products} empty={<NoProducts />} />
            <TotalBar
              basket={cart}
              business={business}
              party={party}
              note={business.chargesGst && 'with GST'}
              main={{ label: 'View cart', onPress: () => navigation.navigate('Cart') }}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
