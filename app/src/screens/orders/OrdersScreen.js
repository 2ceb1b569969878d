import { formatRupees, ORDER_STATUSES } from '@wholesale/rules';
import { Chips } from '../../components/Chips';
import { PagedList } from '../../components/List';
import { dotted, Row } from '../../components/Row';
import { Screen, Toolbar } from '../../components/Screen';
import { Empty } from '../../components/States';
import { capitalised, plural } from '../../components/Text';
import { useOrders } from '../../hooks/orders';
import { useMember } from '../../hooks/useMember';
import { clock } from '../../stores/api';
import { describeAge, notBilled, statusBadge } from './orderText';

const TABS = ORDER_STATUSES.map((value) => ({ value, label: capitalised(value) }));

export function OrdersScreen({ navigation, route }) {
  const fulfils = useMember().can('fulfilOrder');
  const status = fulfils ? (route.params?.status ?? 'placed') : null;

  function renderOrder(order) {
    const name = `Order ${order.number}`;
    return (
      <Row
        title={fulfils ? order.retailerName : name}
        details={[
          dotted(fulfils && name, plural(order.lines.length, 'item')),
          dotted(describeAge(order.placedAt, clock.now()), notBilled(order)),
        ]}
        value={formatRupees(order.total)}
        badge={statusBadge(order.status)}
        onPress={() => navigation.navigate('Order', { id: order.id })}
      />
    );
  }
  const empty = fulfils
    ? {
        title: `No ${status} orders`,
        message: 'Retailers who have joined you order from their own phones.',
      }
    : {
        title: 'No orders yet',
        action: { label: 'Open the catalogue', onPress: () => navigation.navigate('Catalogue') },
      };
  return (
    <Screen title={fulfils ? 'Orders' : 'My orders'}>
      {fulfils && (
        <Toolbar>
          <Chips
            options={TABS}
            value={status}
            onChange={(next) => navigation.setParams({ status: next })}
          />
        </Toolbar>
      )}
      <PagedList
        list={useOrders(status)}
        key={status}
        renderItem={renderOrder}
        empty={<Empty icon="cube-outline" {...empty} />}
      />
    </Screen>
  );
}
