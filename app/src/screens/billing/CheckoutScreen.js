import { formatDate, formatQty, toMilli } from '@wholesale/rules';
import { useRef } from 'react';
import { useShallow } from 'zustand/shallow';
import { IconButton } from '../../components/Button';
import { BuyerAddress } from '../../components/counter/BuyerAddress';
import { LineCard } from '../../components/counter/LineCard';
import { PaymentCard } from '../../components/counter/PaymentCard';
import { SummaryCard } from '../../components/counter/SummaryCard';
import { useTotals } from '../../components/counter/useTotals';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { standingOf } from '../../components/partyText';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Empty, Loaded } from '../../components/States';
import { closeScreen } from '../../hooks/closeScreen';
import { useMember } from '../../hooks/useMember';
import { readLine } from '../../stores/basketLines';
import { bill } from '../../stores/bill';
import { confirm } from '../../stores/feedback';
import { tones } from '../../styles/theme';
import { SaveBar } from './SaveBar';
import { useBillContext } from './useBillContext';

function stockWarning(line, product) {
  if (!product) return 'This is no longer in the catalogue.';
  const qty = readLine(line).value?.qty ?? 0;
  return toMilli(qty) > toMilli(product.stock)
    ? `Only ${formatQty(product.stock, product.unit)} in stock.`
    : null;
}

function Checkout({ navigation, business, books, party }) {
  const typed = bill.useBasket(useShallow(({ saving, ...fields }) => fields));
  const { totals, problem } = useTotals(bill, business, party);
  const editsPrice = useMember().can('approveBill');
  const list = useRef(null);
  function showLineToFix() {
    const index = typed.lines.findIndex((line) => readLine(line).problem);
    if (index > 0) list.current.scrollToIndex({ index });
  }
  const header = (
    <>
      {typed.date && (
        <Notice message={`You are fixing the refused bill of ${formatDate(typed.date)}.`} />
      )}
      <Row
        icon="person-outline"
        title={party?.name ?? 'Walk-in'}
        details={party ? standingOf(party) : 'Tap to choose a customer'}
        onPress={() => navigation.navigate('ChooseCustomer')}
      />
      <BuyerAddress
        party={party}
        taxable={totals?.taxable}
        value={typed.buyerAddress}
        onChange={(buyerAddress) => bill.change({ buyerAddress })}
      />
    </>
  );
  const footer = typed.lines.length > 0 && (
    <>
      <PaymentCard typed={typed} total={totals?.total} onChange={bill.change} />
      <SummaryCard totals={totals} problem={problem} business={business} party={party} />
    </>
  );
  return (
    <>
      <List
        ref={list}
        onLoad={showLineToFix}
        items={typed.lines}
        keyOf={(line) => line.productId}
        renderItem={(line) => (
          <LineCard
            basket={bill}
            line={line}
            showsRate={business.chargesGst}
            editsDiscount
            editsPrice={editsPrice}
            warning={stockWarning(line, books.productsById.get(line.productId))}
          />
        )}
        header={header}
        footer={footer}
        empty={
          <Empty
            icon="cart-outline"
            title="No items yet"
            action={{ label: 'Add items', onPress: navigation.goBack }}
          />
        }
      />
      <SaveBar business={business} party={party} />
    </>
  );
}

export function CheckoutScreen({ navigation }) {
  const { queries, ...context } = useBillContext();
  const saving = bill.useBasket((typed) => typed.saving);
  async function clear() {
    const message = bill.getState().date
      ? 'The refused draft stays in Bills.'
      : 'Its customer and items are removed.';
    if (!(await confirm({ title: 'Clear this bill?', message, label: 'Clear bill', danger: true })))
      return;
    bill.start();
    closeScreen(navigation);
  }
  return (
    <Screen
      title="Review bill"
      actions={
        !saving && (
          <IconButton
            icon="trash-outline"
            label="Clear bill"
            color={tones.bad.text}
            onPress={clear}
          />
        )
      }
    >
      <Loaded queries={queries}>{() => <Checkout navigation={navigation} {...context} />}</Loaded>
    </Screen>
  );
}
