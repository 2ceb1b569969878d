import { financialYear, formatFinancialYear, newBusinessSchema } from '@wholesale/rules';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { Card } from '../../components/Card';
import { TextField, TilesField } from '../../components/form/fields';
import { GstinAndState } from '../../components/form/GstinAndState';
import { clock } from '../../stores/api';

export const PROFILE_FIELDS = [
  'name',
  'gstin',
  'stateCode',
  'address',
  'chargesGst',
  'invoicePrefix',
  'nextInvoiceNo',
];

const REGISTRATION = [
  { value: true, label: 'Yes, I will add my GSTIN later', hint: 'Your bills carry GST.' },
  { value: false, label: 'No, I am not registered', hint: 'Your bills carry no GST.' },
];

/** With no GSTIN the question must be answered. With one, an earlier answer is moot. */
export const profileSchema = z.preprocess(
  (typed) => (typed.gstin.trim() ? { ...typed, chargesGst: true } : typed),
  newBusinessSchema.and(z.object({ chargesGst: z.boolean('Choose one, or enter your GSTIN.') })),
);

export function BusinessFields({ canSetNextNumber }) {
  const [gstin, prefix, next] = useWatch({ name: ['gstin', 'invoicePrefix', 'nextInvoiceNo'] });
  const year = formatFinancialYear(financialYear(clock.today()));
  const example = `${prefix.trim().toUpperCase() || 'BB'}/${year}/${(next.trim() || '1').padStart(4, '0')}`;
  return (
    <>
      <Card title="Your business">
        <TextField name="name" label="Business name" keys="words" />
        <GstinAndState />
        {!gstin.trim() && (
          <TilesField
            name="chargesGst"
            label="Are you registered for GST?"
            options={REGISTRATION}
            stacked
          />
        )}
        <TextField name="address" label="Address" keys="lines" />
      </Card>
      <Card title="Invoice numbers">
        <TextField
          name="invoicePrefix"
          label="Invoice prefix"
          keys="code"
          hint={`1 to 4 letters or digits. Your next bill is ${example}.`}
        />
        {canSetNextNumber && (
          <TextField
            name="nextInvoiceNo"
            label="Next invoice number"
            optional
            keys="digits"
            placeholder="1"
            hint="If you have made bills elsewhere this year, carry on from there. It can only go up."
          />
        )}
      </Card>
    </>
  );
}
