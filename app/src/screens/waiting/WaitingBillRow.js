import { useNavigation } from '@react-navigation/native';
import { formatMoment, formatRupees } from '@wholesale/rules';
import { dotted, Row } from '../../components/Row';

export const DECISIONS = {
  waiting: { label: 'Waiting for owner', tone: 'warn' },
  issued: { label: 'Issued', tone: 'good' },
  declined: { label: 'Declined', tone: 'bad' },
  withdrawn: { label: 'Withdrawn', tone: 'neutral' },
  discarded: { label: 'Discarded', tone: 'neutral' },
};

export function WaitingBillRow({ bill }) {
  const navigation = useNavigation();
  const { id, status, customerName, makerName, invoiceNumber, createdAt, total } = bill;
  return (
    <Row
      title={customerName ?? 'Walk-in'}
      details={[dotted(invoiceNumber, makerName && `By ${makerName}`), formatMoment(createdAt)]}
      value={total && formatRupees(total)}
      badge={DECISIONS[status]}
      onPress={() => navigation.navigate('WaitingBill', { id })}
    />
  );
}
