import { useNavigation } from '@react-navigation/native';
import { formatMoment, formatRupees } from '@wholesale/rules';
import { Row } from './Row';

export function DraftRow({ op, screen = 'Invoice' }) {
  const navigation = useNavigation();
  const { id, draft, refusal, createdAt } = op;
  return (
    <Row
      title={draft.buyer?.name ?? 'Walk-in'}
      details={[formatMoment(createdAt), refusal?.message]}
      value={formatRupees(draft.total)}
      badge={refusal ? { label: 'Refused', tone: 'bad' } : { label: 'Pending', tone: 'warn' }}
      onPress={() => navigation.navigate(screen, { id })}
    />
  );
}
