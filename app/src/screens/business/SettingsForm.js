import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { Form } from '../../components/form/Form';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { changeBusiness, useBusiness } from '../../hooks/business';
import { closeScreen } from '../../hooks/closeScreen';
import { useSavingForm } from '../../hooks/useSavingForm';

function LoadedForm({ business, schema, valuesOf, fields }) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const saving = useSavingForm({
    schema,
    defaultValues: valuesOf(business),
    async save(all, { changes }) {
      await changeBusiness(queryClient, changes);
      closeScreen(navigation);
    },
  });
  return <Form saving={saving}>{fields(business)}</Form>;
}

/** A screen that edits some of the business. `valuesOf` and `fields` each take the business. */
export function SettingsForm({ title, ...props }) {
  const business = useBusiness();
  return (
    <Screen title={title}>
      <Loaded queries={[business]}>
        {() => <LoadedForm business={business.data} {...props} />}
      </Loaded>
    </Screen>
  );
}
