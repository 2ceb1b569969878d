import { formatRupees, OPEN_ORDER_STATUSES, sumOf } from '@wholesale/rules';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FigureCard, FigureGrid } from '../../components/FigureGrid';
import { Icon } from '../../components/Icon';
import { PullToRefresh } from '../../components/List';
import { Row } from '../../components/Row';
import { Body, Footer, Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { plural, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAlertCount } from '../../hooks/alerts';
import { useDashboard } from '../../hooks/reports';
import { useMember } from '../../hooks/useMember';
import { clock } from '../../stores/api';
import { bill } from '../../stores/bill';
import { colors, layout, space } from '../../styles/theme';

const SHORTCUTS = [
  { screen: 'Orders', icon: 'cube-outline' },
  { screen: 'Products', icon: 'pricetags-outline' },
  { screen: 'Parties', icon: 'people-outline' },
];

function Figures({ navigation, figures: { todaySales, openOrders, lowStockCount, receivables } }) {
  const today = clock.today();
  const open = OPEN_ORDER_STATUSES.filter((status) => openOrders[status] > 0);
  const byStatus = open.map((status) => `${openOrders[status]} ${status}`).join('\n');
  return (
    <FigureGrid>
      <FigureCard
        label="Today's sales"
        value={formatRupees(todaySales)}
        note="With GST"
        onPress={() => navigation.navigate('Bills', { range: { from: today, to: today } })}
      />
      <FigureCard
        label="Receivables"
        value={formatRupees(receivables)}
        note="Customers owe"
        onPress={() => navigation.navigate('Parties')}
      />
      <FigureCard
        label="Open orders"
        tone="good"
        value={String(sumOf(open, (status) => openOrders[status]))}
        note={byStatus || 'None waiting'}
        onPress={() => navigation.navigate('Orders', { status: open[0] })}
      />
      <FigureCard
        label="Low stock"
        tone="warn"
        value={String(lowStockCount)}
        note="To reorder"
        onPress={() => navigation.navigate('Products', { lowOnly: true })}
      />
    </FigureGrid>
  );
}

function NeedsYou({ kind, noun, icon, details, onPress }) {
  const count = useAlertCount(kind);
  return (
    count > 0 && (
      <Row
        icon={icon}
        title={plural(count, noun)}
        details={details}
        badge={{ label: 'Waiting', tone: 'warn' }}
        onPress={onPress}
      />
    )
  );
}

export function DashboardScreen({ navigation }) {
  const { businessName } = useMember();
  const dashboard = useDashboard();
  const typedLines = bill.useBasket(({ lines }) => lines.length > 0);
  return (
    <Screen title={businessName}>
      <Body refreshControl={<PullToRefresh />}>
        <NeedsYou
          kind="waitingBill"
          noun="bill"
          icon="hand-left-outline"
          details="Staff need your decision"
          onPress={() => navigation.navigate('WaitingBills', { status: 'waiting' })}
        />
        <NeedsYou
          kind="joinRequest"
          noun="join request"
          icon="person-add-outline"
          details="Approve or turn down"
          onPress={() => navigation.navigate('Members')}
        />
        <Loaded queries={[dashboard]}>
          {() => <Figures navigation={navigation} figures={dashboard.data} />}
        </Loaded>
        <View style={styles.shortcuts}>
          {SHORTCUTS.map(({ screen, icon }) => (
            <Touchable
              key={screen}
              onPress={() => navigation.navigate(screen)}
              style={[layout.card, layout.centred, styles.shortcut]}
            >
              <Icon name={icon} size={26} color={colors.accent} />
              <Text kind="label">{screen}</Text>
            </Touchable>
          ))}
        </View>
      </Body>
      <Footer>
        <Button
          icon="add"
          label={typedLines ? 'Continue bill' : 'New bill'}
          onPress={() => navigation.navigate('NewBill')}
        />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  shortcuts: { flexDirection: 'row', gap: space.md },
  shortcut: { flex: 1, paddingVertical: space.lg, gap: space.xs },
});
