import { useNavigation } from '@react-navigation/native';
import { closeScreen } from '../../hooks/closeScreen';
import { useSavingForm } from '../../hooks/useSavingForm';
import { Card } from '../Card';
import { Screen } from '../Screen';
import { TextField } from './fields';
import { Form } from './Form';

/** A screen that turns something down, with a reason that the other person reads. */
export function ReasonForm({ title, schema, optional, hint, save }) {
  const navigation = useNavigation();
  const saving = useSavingForm({
    schema,
    defaultValues: { reason: '' },
    async save(fields) {
      await save(fields);
      closeScreen(navigation);
    },
  });
  return (
    <Screen title={title}>
      <Form saving={saving} submitLabel={title} danger short>
        <Card>
          <TextField name="reason" label="Reason" optional={optional} hint={hint} autoFocus />
        </Card>
      </Form>
    </Screen>
  );
}
