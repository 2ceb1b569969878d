import {
  attempt,
  formatPaise,
  formatQty,
  formatRupees,
  fromMilli,
  taxableValuePaise,
  toMilli,
} from '@wholesale/rules';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, Figure } from '../../components/Card';
import { QuantityStepper } from '../../components/counter/QuantityStepper';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { capitalised } from '../../components/Text';
import { useOrder } from '../../hooks/orders';
import { useMember } from '../../hooks/useMember';
import { steppedQty } from '../../stores/basketLines';
import { layout } from '../../styles/theme';
import { OrderActions } from './OrderActions';
import { notBilled } from './orderText';
import { Timeline } from './Timeline';

function Line({ line, showsStock, typed, onType }) {
  const { name, unit, orderedQty, unitPrice, stock } = line;
  const qty = attempt(() => fromMilli(toMilli(typed))).value ?? line.qty;
  const short = showsStock && toMilli(stock) < toMilli(qty);
  function step(by) {
    const next = steppedQty({ qty: typed, unit, minOrderQty: 0 }, by);
    onType(toMilli(next) > toMilli(orderedQty) ? orderedQty : next);
  }
  return (
    <Row
      title={name}
      details={[
        `${formatQty(qty, unit)} × ${formatRupees(unitPrice)}`,
        qty !== orderedQty && `${formatQty(orderedQty, unit)} ordered`,
      ]}
      value={formatPaise(taxableValuePaise({ ...line, qty }))}
      badge={
        showsStock && { label: `${formatQty(stock, unit)} in stock`, tone: short ? 'bad' : 'good' }
      }
    >
      {onType && (
        <View style={layout.end}>
          <QuantityStepper line={line} value={typed} onChangeText={onType} onStep={step} />
        </View>
      )}
    </Row>
  );
}

function Order({ navigation, order }) {
  const { can } = useMember();
  const [lowered, setLowered] = useState({});
  const { status, note, rejectReason, invoiceId, invoiceNumber, billed } = order;
  const accepts = status === 'placed' && can('decideOrder');
  const typedQtys = accepts ? lowered : {};
  // A retailer comes to track the order, and a wholesaler to work through its lines.
  const timeline = (
    <Card>
      <Timeline order={order} />
    </Card>
  );
  const header = (
    <>
      {rejectReason && <Notice tone="bad" title="Rejected" message={rejectReason} />}
      <Card title={can('fulfilOrder') ? order.retailerName : undefined}>
        <Figure
          strong
          label={Object.keys(typedQtys).length > 0 ? 'Total as ordered' : 'Total with GST'}
          value={formatRupees(order.total)}
          tone="accent"
        />
        <Figure label="Status" value={capitalised(status)} />
        {notBilled(order) && <Figure label="Invoice" value={notBilled(order)} tone="warn" />}
      </Card>
      {!can('fulfilOrder') && timeline}
      {invoiceId && (
        <Row
          icon="receipt-outline"
          title={`Invoice ${invoiceNumber}`}
          badge={!billed && { label: 'Cancelled', tone: 'bad' }}
          onPress={() => navigation.navigate('Invoice', { id: invoiceId })}
        />
      )}
      {note && <Notice title="Note" message={note} />}
      {accepts && (
        <Notice
          tone="neutral"
          message="You can lower a quantity before accepting. 0 drops the item."
        />
      )}
    </>
  );
  const renderLine = (line) => (
    <Line
      line={line}
      showsStock={can('fulfilOrder') && !invoiceId}
      typed={typedQtys[line.productId] ?? line.qty}
      onType={accepts ? (qty) => setLowered({ ...lowered, [line.productId]: qty }) : undefined}
    />
  );
  return (
    <>
      <List
        items={[...order.lines, ...order.droppedLines]}
        keyOf={(line) => line.productId}
        header={header}
        footer={can('fulfilOrder') && timeline}
        renderItem={renderLine}
      />
      <OrderActions order={order} lowered={lowered} />
    </>
  );
}

export function OrderScreen({ navigation, route }) {
  const query = useOrder(route.params.id);
  return (
    <Screen title={`Order ${query.data?.number ?? ''}`}>
      <Loaded queries={[query]}>
        {() => <Order key={query.data.id} navigation={navigation} order={query.data} />}
      </Loaded>
    </Screen>
  );
}
