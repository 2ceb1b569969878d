import { paymentSchema } from '@wholesale/rules';
import { Card } from '../../components/Card';
import { PAYMENT_TILES } from '../../components/counter/PaymentCard';
import { DateField, TextField, TilesField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { FromBooks } from '../../components/FromBooks';
import { describeStanding } from '../../components/partyText';
import { Screen } from '../../components/Screen';
import { recordPayment } from '../../hooks/parties';
import { useSavingForm } from '../../hooks/useSavingForm';
import { clock } from '../../stores/api';

function PaymentForm({ navigation, party }) {
  const saving = useSavingForm({
    schema: paymentSchema,
    defaultValues: { partyId: party.id, amount: '', mode: 'cash', date: clock.today(), ref: '' },
    async save(fields, { id }) {
      await recordPayment({ ...fields, id });
      navigation.goBack();
    },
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

export const PaymentScreen = ({ navigation, route }) => (
  <Screen title="Record payment">
    <FromBooks index="partiesById" id={route.params.id}>
      {(party) => <PaymentForm navigation={navigation} party={party} />}
    </FromBooks>
  </Screen>
);
