import { Form } from '../../components/form/Form';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { startBusiness } from '../../hooks/business';
import { asFormValues, useSavingForm } from '../../hooks/useSavingForm';
import { BusinessFields, PROFILE_FIELDS, profileSchema } from './BusinessFields';

export function BusinessSetupScreen() {
  const saving = useSavingForm({
    schema: profileSchema,
    defaultValues: asFormValues({}, PROFILE_FIELDS),
    save: (fields, { id }) => startBusiness({ ...fields, id }),
  });
  return (
    <Screen title="Business setup">
      <Form saving={saving} submitLabel="Start billing">
        <BusinessFields canSetNextNumber />
        <Text kind="caption">
          Not covered: credit notes, e-invoices (B2B above ₹5 crore turnover), e-way bills,
          composition dealers, exports and goods taxed on MRP.
        </Text>
      </Form>
    </Screen>
  );
}
