import { FormProvider, useFormState } from 'react-hook-form';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Body, Footer } from '../Screen';
import { Problem } from './Labelled';

/** Beside the button, since the field at fault may have scrolled out of view. */
function Refusals({ short }) {
  const { root, ...fields } = useFormState().errors;
  if (root) return <Notice tone="bad" message={root.message} />;
  return (
    !short && Object.keys(fields).length > 0 && <Problem>Check the fields marked in red.</Problem>
  );
}

/** The body and pinned button of a `useSavingForm`. A `short` form is all in view at once. */
export const Form = ({
  saving: { form, submit, busy, unanswered },
  submitLabel = 'Save',
  danger,
  short,
  children,
}) => (
  <FormProvider {...form}>
    <Body>
      {unanswered && (
        <Notice
          tone="warn"
          title="This entry may already be saved"
          message="The server did not answer. Save it again to make sure. It cannot count twice."
        />
      )}
      {children}
    </Body>
    <Footer>
      <Refusals short={short} />
      <Button label={submitLabel} danger={danger} busy={busy} onPress={submit} />
    </Footer>
  </FormProvider>
);
