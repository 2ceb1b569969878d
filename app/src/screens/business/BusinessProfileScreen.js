import { asFormValues } from '../../hooks/useSavingForm';
import { BusinessFields, PROFILE_FIELDS, profileSchema } from './BusinessFields';
import { SettingsForm } from './SettingsForm';

export const BusinessProfileScreen = () => (
  <SettingsForm
    title="Business profile"
    schema={profileSchema}
    valuesOf={(business) => asFormValues(business, PROFILE_FIELDS)}
    fields={(business) => <BusinessFields canSetNextNumber={business.canSetNextInvoiceNo} />}
  />
);
