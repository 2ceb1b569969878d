import { useNavigation } from '@react-navigation/native';
import { formatContact, formatDate, formatRupees, formatState } from '@wholesale/rules';
import { Card, Figure } from '../../components/Card';
import { PagedList } from '../../components/List';
import { describeBalance, describeCredit } from '../../components/partyText';
import { ReverseButton } from '../../components/ReverseButton';
import { dotted, Row } from '../../components/Row';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import { reversePayment, useLedger } from '../../hooks/parties';
import { reversePurchase } from '../../hooks/products';

const ENTRY_NAMES = {
  opening: 'Opening balance',
  invoice: 'Invoice',
  invoice_cancelled: 'Invoice cancelled',
  payment: 'Payment',
  payment_reversed: 'Payment reversed',
  refund: 'Money returned',
  purchase: 'Purchase',
  purchase_reversed: 'Purchase reversed',
};
const REVERSALS = { payment: reversePayment, purchase: reversePurchase };

function Entry({ kind, date, label, amount, balance, refId, reversible }) {
  const navigation = useNavigation();
  return (
    <Row
      title={ENTRY_NAMES[kind]}
      details={[label, formatDate(date)]}
      value={formatRupees(amount)}
      valueTone={amount.startsWith('-') ? 'good' : undefined}
      note={`Balance ${formatRupees(balance)}`}
      onPress={
        kind.startsWith('invoice') ? () => navigation.navigate('Invoice', { id: refId }) : undefined
      }
    >
      {reversible && <ReverseButton what={kind} reverse={() => REVERSALS[kind](refId)} />}
    </Row>
  );
}

export function PartyCard({ party }) {
  const { name, phone, gstin, stateCode, linkedRetailer } = party;
  const { amount, meaning } = describeBalance(party);
  const details = [
    describeCredit(party),
    dotted(phone && formatContact(phone), gstin, formatState(stateCode)),
    linkedRetailer && `Orders in the app as ${formatContact(linkedRetailer.contact)}`,
  ];
  return (
    <Card title={name}>
      <Figure strong label={meaning} value={amount} tone="accent" />
      <Text kind="caption">{details.filter(Boolean).join('\n')}</Text>
    </Card>
  );
}

export const Ledger = ({ party }) => (
  <PagedList
    list={useLedger(party.id)}
    keyOf={(entry) => String(entry.entryNo)}
    header={<PartyCard party={party} />}
    renderItem={(entry) => <Entry {...entry} />}
    empty={
      <Empty
        icon="book-outline"
        title="No entries yet"
        message="Bills and payments appear here, with the running balance."
      />
    }
  />
);
