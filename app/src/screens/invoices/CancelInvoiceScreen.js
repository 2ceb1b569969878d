import { useQueryClient } from '@tanstack/react-query';
import { cancellationSchema, formatQty, formatRupees, startOfMonth } from '@wholesale/rules';
import { z } from 'zod';
import { Card, Figure, Figures } from '../../components/Card';
import { TextField, TilesField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { plural, Text } from '../../components/Text';
import { closeScreen } from '../../hooks/closeScreen';
import { cancelInvoice, useInvoice } from '../../hooks/invoices';
import { useSavingForm } from '../../hooks/useSavingForm';
import { clock } from '../../stores/api';

const SHOWN_LINES = 8;

const withPaymentChoice = cancellationSchema.extend({
  keepPayment: z.boolean('Choose what happens to the money.'),
});

const MONEY_CHOICES = [
  { value: false, label: 'It was returned' },
  { value: true, label: 'Keep it as their advance' },
];

function Restored({ invoice: { lines, buyer, total, payment } }) {
  return (
    <Card title="What is restored">
      <Figures>
        {lines.slice(0, SHOWN_LINES).map(({ name, qty, unit }, index) => (
          <Figure key={index} label={name} value={`+${formatQty(qty, unit)}`} tone="good" />
        ))}
      </Figures>
      {lines.length > SHOWN_LINES && (
        <Text kind="caption">
          And the stock of {plural(lines.length - SHOWN_LINES, 'more line')}.
        </Text>
      )}
      <Text>
        {buyer
          ? `${formatRupees(total)} is taken off ${buyer.name}'s account.`
          : `Return the ${formatRupees(payment.amount)} that the walk-in paid.`}
      </Text>
      <Text kind="caption">
        The bill leaves sales and GST totals. Its number stays, marked cancelled. This cannot be
        undone.
      </Text>
    </Card>
  );
}

function Cancellation({ navigation, invoice }) {
  const queryClient = useQueryClient();
  const { id, date, holdsPayment, payment } = invoice;
  const saving = useSavingForm({
    schema: holdsPayment ? withPaymentChoice : cancellationSchema,
    defaultValues: { reason: '', keepPayment: null },
    asksBeforeLeaving: false,
    async save(fields) {
      await cancelInvoice(queryClient, id, fields);
      closeScreen(navigation);
    },
  });
  return (
    <Form saving={saving} submitLabel="Cancel this invoice" danger>
      {date < startOfMonth(clock.today()) && (
        <Notice
          tone="warn"
          message="This bill is from an earlier month. If that month's GSTR-1 is filed, the return must be amended."
        />
      )}
      <Restored invoice={invoice} />
      <Card>
        {holdsPayment && (
          <TilesField
            name="keepPayment"
            label={`The customer paid ${formatRupees(payment.amount)} with this bill`}
            options={MONEY_CHOICES}
            stacked
          />
        )}
        <TextField name="reason" label="Reason" optional />
      </Card>
    </Form>
  );
}

export function CancelInvoiceScreen({ navigation, route }) {
  const query = useInvoice(route.params.id);
  return (
    <Screen title={`Cancel ${query.data?.number ?? 'invoice'}`}>
      <Loaded queries={[query]}>
        {() => <Cancellation navigation={navigation} invoice={query.data} />}
      </Loaded>
    </Screen>
  );
}
