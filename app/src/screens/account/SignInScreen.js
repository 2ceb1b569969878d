import { codeRequestSchema, formatContact, isEmail, verifySchema } from '@wholesale/rules';
import { useRef, useState } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/form/fields';
import { Form } from '../../components/form/Form';
import { ButtonRow, Screen } from '../../components/Screen';
import { Empty } from '../../components/States';
import { Text } from '../../components/Text';
import { requestCode, signIn, useSignInMethods, verifyCode } from '../../hooks/account';
import { useAction } from '../../hooks/useAction';
import { useSavingForm } from '../../hooks/useSavingForm';
import { toast } from '../../stores/feedback';

function contactInput({ sms = true, email = true } = {}) {
  if (!email) return { label: 'Mobile number', keys: 'phone', autoComplete: 'tel' };
  return { label: sms ? 'Mobile number or email' : 'Email', keys: 'email' };
}

function ContactStep({ typedBefore, onSent }) {
  const methods = useSignInMethods();
  const saving = useSavingForm({
    schema: codeRequestSchema,
    defaultValues: { contact: typedBefore },
    asksBeforeLeaving: false,
    async save({ contact }) {
      await requestCode(contact);
      onSent(contact);
    },
  });
  return (
    <Form saving={saving} submitLabel="Send code" short>
      <Empty
        icon="receipt-outline"
        title="Wholesale Billing"
        message="GST bills, stock and retailer orders, even with no network."
      />
      <TextField
        name="contact"
        {...contactInput(methods.data)}
        hint="We send a 6-digit code. If you are new, this signs you up."
        onSubmitEditing={saving.submit}
      />
    </Form>
  );
}

function CodeStep({ contact, onChangeContact }) {
  // A code works once, so a retry after it was accepted must reuse the token.
  const token = useRef(null);
  const saving = useSavingForm({
    schema: verifySchema,
    defaultValues: { contact, code: '' },
    asksBeforeLeaving: false,
    async save(fields) {
      token.current ??= await verifyCode(fields);
      await signIn(token.current);
    },
  });
  const resend = useAction(async () => {
    await requestCode(contact);
    saving.form.reset();
    toast('A new code is on its way.');
  });
  return (
    <Form saving={saving} submitLabel="Sign in" short>
      <Text>Enter the code that we sent to {formatContact(contact)}. It works for 5 minutes.</Text>
      <TextField
        name="code"
        label="Code"
        keys="digits"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={saving.submit}
      />
      <ButtonRow>
        <Button kind="quiet" label="Send a new code" busy={resend.busy} onPress={resend.run} />
        <Button
          kind="quiet"
          label={isEmail(contact) ? 'Change email' : 'Change number'}
          onPress={onChangeContact}
        />
      </ButtonRow>
    </Form>
  );
}

export function SignInScreen() {
  const [{ contact, sent }, setStep] = useState({ contact: '', sent: false });
  return (
    <Screen title="Sign in">
      {sent ? (
        <CodeStep contact={contact} onChangeContact={() => setStep({ contact, sent: false })} />
      ) : (
        <ContactStep
          typedBefore={formatContact(contact)}
          onSent={(to) => setStep({ contact: to, sent: true })}
        />
      )}
    </Screen>
  );
}
