import { useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Counter } from '../../components/counter/Counter';
import { Icon } from '../../components/Icon';
import { Strip } from '../../components/Notice';
import { describeStanding } from '../../components/partyText';
import { NoProducts } from '../../components/NoProducts';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMember } from '../../hooks/useMember';
import { bill } from '../../stores/bill';
import { colors, layout, radius, size, space, tones } from '../../styles/theme';
import { SaveBar } from './SaveBar';
import { useBillContext } from './useBillContext';

const CustomerButton = ({ name, onPress }) => (
  <Touchable
    aria-label={`Customer: ${name}`}
    onPress={onPress}
    style={[layout.row, styles.customer]}
  >
    <Icon name="person-outline" size={18} color={tones.accent.text} />
    <Text kind="label" tone="accent" numberOfLines={1} style={styles.customerName}>
      {name}
    </Text>
    <Icon name="chevron-down" size={16} color={tones.accent.text} />
  </Touchable>
);

function GstinReminder({ navigation }) {
  if (!useMember().can('manageSettings')) {
    return <Strip tone="warn">These bills lack the GSTIN. Ask the owner to add it.</Strip>;
  }
  return (
    <Touchable onPress={() => navigation.navigate('BusinessProfile')} style={styles.reminder}>
      <Strip tone="warn">Your bills lack your GSTIN. Tap to add it.</Strip>
    </Touchable>
  );
}

export function NewBillScreen({ navigation }) {
  const { queries, business, books, party } = useBillContext();
  const fixing = bill.useBasket(({ date }) => date !== null);
  useLayoutEffect(() => {
    // A bill that was left empty must not hand its customer or payment to the next.
    if (bill.getState().lines.length === 0) bill.start();
  }, []);
  const customer = (
    <CustomerButton
      name={party?.name ?? 'Walk-in'}
      onPress={() => navigation.navigate('ChooseCustomer')}
    />
  );
  return (
    <Screen title={fixing ? 'Fix bill' : 'New bill'} actions={customer}>
      <Loaded queries={queries}>
        {() => (
          <>
            {business.chargesGst && !business.gstin && <GstinReminder navigation={navigation} />}
            {party && <Strip tone="accent">{describeStanding(party)}</Strip>}
            <Counter basket={bill} products={books.products} clerk empty={<NoProducts />} />
            <SaveBar
              business={business}
              party={party}
              other={{ label: 'Review', onPress: () => navigation.navigate('Checkout') }}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  customer: {
    minHeight: size.touch,
    maxWidth: '50%',
    paddingHorizontal: space.md,
    gap: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  customerName: { flexShrink: 1 },
  reminder: { minHeight: size.touch, justifyContent: 'center', backgroundColor: tones.warn.tint },
});
