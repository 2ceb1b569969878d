import { businessChangesSchema } from '@wholesale/rules';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/fields';
import { Text } from '../../components/Text';
import { asFormValues } from '../../hooks/useSavingForm';
import { SettingsForm } from './SettingsForm';

const schema = z.preprocess(
  (typed) => ({ ...typed, gstRates: typed.gstRates.split(/[\s,;%]+/).filter(Boolean) }),
  businessChangesSchema,
);

const valuesOf = (business) => ({
  ...asFormValues(business, ['bankDetails', 'upiId', 'terms']),
  gstRates: business.gstRates.join(', '),
});

const fields = () => (
  <>
    <Card title="Printed on new invoices">
      <TextField
        name="upiId"
        label="UPI id"
        optional
        keys="email"
        placeholder="shopname@bank"
        hint="Unpaid invoices get a QR code that pays this id."
      />
      <TextField
        name="bankDetails"
        label="Bank details"
        optional
        keys="lines"
        hint="Bank, account number and IFSC."
      />
      <TextField name="terms" label="Terms" optional keys="lines" />
      <Text kind="caption">Invoices already issued do not change.</Text>
    </Card>
    <Card title="Tax">
      <TextField
        name="gstRates"
        label="Allowed GST rates %"
        hint="Separate them with commas, as in 0, 0.25, 5, 18."
      />
    </Card>
  </>
);

export const InvoiceSettingsScreen = () => (
  <SettingsForm title="Invoice settings" schema={schema} valuesOf={valuesOf} fields={fields} />
);
