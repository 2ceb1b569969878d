import { paymentSchema } from '@wholesale/rules';
import { Card } from '../../components/Card';
import { PAYMENT_TILES } from '../../components/counter/PaymentCard';
import { DateField, TextField, TilesField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { FromBooks } from '../../components/FromBooks';
import { describeStanding } from '../../components/partyText';
import { Screen } from '../../components/Screen';
import { recordPayment } from '../../hooks/parties';
import { useEntryForm } from '../../hooks/useEntryForm';
import { clock } from '../../stores/api';

function PaymentForm({ party }) {
  const saving = useEntryForm({
    schema: paymentSchema,
    defaultValues: { partyId: party.id, amount: '', mode: 'cash', date: clock.today(), ref: '' },
    subject: party.id,
    send: recordPayment,
  });
  return (
    <Form saving={saving} submitLabel="Save payment">
      <Card title={`${party.kind === 'customer' ? 'From' : 'To'} ${party.name}`}>
        <TextField
          name="amount"
          label="Amount ₹"
          keys="decimal"
          hint={describeStanding(party)}
          autoFocus
        />
        <TilesField name="mode" label="Mode" options={PAYMENT_TILES} />
        <DateField name="date" label="Date" />
        <TextField
          name="ref"
          label="Reference"
          optional
          keys="code"
          hint="A cheque or UPI number."
        />
      </Card>
    </Form>
  );
}

export const PaymentScreen = ({ route }) => (
  <Screen title="Record payment">
    <FromBooks index="partiesById" id={route.params.id}>
      {(party) => <PaymentForm party={party} />}
    </FromBooks>
  </Screen>
);
