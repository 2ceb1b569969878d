import { categorySchema } from '@wholesale/rules';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Screen } from '../../components/Screen';
import { deleteCategory, saveCategory } from '../../hooks/categories';
import { closeScreen } from '../../hooks/closeScreen';
import { useAction } from '../../hooks/useAction';
import { useSavingForm } from '../../hooks/useSavingForm';

export function CategoryEditScreen({ navigation, route }) {
  const { id, name = '' } = route.params ?? {};
  const saving = useSavingForm({
    schema: categorySchema,
    defaultValues: { name },
    async save(fields) {
      await saveCategory(id, fields);
      closeScreen(navigation);
    },
  });
  // Only an empty category can go, so there is nothing to warn of.
  const remove = useAction(async () => {
    await deleteCategory(id);
    closeScreen(navigation);
  });
  return (
    <Screen title={id ? 'Edit category' : 'New category'}>
      <Form saving={saving} short>
        <Card>
          <TextField
            name="name"
            label="Category name"
            keys="words"
            autoFocus={!id}
            onSubmitEditing={saving.submit}
          />
        </Card>
        {id && (
          <Button
            kind="quiet"
            danger
            icon="trash-outline"
            label="Delete category"
            busy={remove.busy}
            onPress={remove.run}
          />
        )}
      </Form>
    </Screen>
  );
}
