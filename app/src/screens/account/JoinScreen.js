import { joinSchema } from '@wholesale/rules';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { Screen } from '../../components/Screen';
import { closeScreen } from '../../hooks/closeScreen';
import { joinBusiness, lookUpInvite } from '../../hooks/members';
import { useSavingForm } from '../../hooks/useSavingForm';
import { confirm } from '../../stores/feedback';

export function JoinScreen({ navigation }) {
  const saving = useSavingForm({
    schema: joinSchema,
    defaultValues: { code: '', name: '' },
    asksBeforeLeaving: false,
    async save(fields) {
      const { businessName, role } = await lookUpInvite(fields.code);
      const message = `You will join as ${role === 'staff' ? 'staff' : 'a retailer'}, once the owner approves.`;
      if (!(await confirm({ title: `Join ${businessName}?`, message, label: 'Ask to join' })))
        return;
      await joinBusiness(fields);
      closeScreen(navigation);
    },
  });
  return (
    <Screen title="Join a wholesaler">
      <Form saving={saving} submitLabel="Continue" short>
        <Card>
          <TextField
            name="code"
            label="Invite code"
            keys="code"
            hint="8 letters and digits, from the wholesaler."
            autoFocus
          />
          <TextField
            name="name"
            label="Your name or shop name"
            keys="words"
            onSubmitEditing={saving.submit}
          />
        </Card>
      </Form>
    </Screen>
  );
}
