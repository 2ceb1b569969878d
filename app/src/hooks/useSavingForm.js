import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { confirm } from '../stores/feedback';
import { useAction } from './useAction';

/** A form's inputs hold text, so a record's nulls and numbers become text too. */
export const asFormValues = (record, names) =>
  Object.fromEntries(
    names.map((name) => [
      name,
      typeof record[name] === 'boolean' ? record[name] : String(record[name] ?? ''),
    ]),
  );

function useLeaveQuestion(shouldAsk) {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (!shouldAsk()) return;
        event.preventDefault();
        const question = {
          title: 'Leave without saving?',
          message: 'What you typed will be lost.',
        };
        confirm({ ...question, label: 'Leave', danger: true, dismissLabel: 'Keep editing' }).then(
          (leaves) => leaves && navigation.dispatch(event.data.action),
        );
      }),
    [navigation, shouldAsk],
  );
}

/**
 * A form that is checked by the backend's own schema, and keeps its input through any failure.
 *
 * `save(fields, { id, typed, changes })` gets the parsed fields, an `id` that stays the same through
 * every retry, the text as `typed`, and the `changes` alone, so that an edit does not undo another's.
 */
export function useSavingForm({ schema, defaultValues, save, asksBeforeLeaving = true }) {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const [id] = useState(randomUUID);
  const { isDirty, dirtyFields } = form.formState;
  const saving = useRef(false);
  useLeaveQuestion(() => asksBeforeLeaving && isDirty && !saving.current);

  async function saveFields(fields) {
    const changed = Object.entries(fields).filter(([name]) => dirtyFields[name]);
    saving.current = true;
    try {
      await save(fields, { id, typed: form.getValues(), changes: Object.fromEntries(changed) });
    } catch (error) {
      saving.current = false;
      throw error;
    }
  }

  function onRefusal({ message, details }) {
    const isShown = details?.field in form.getValues();
    form.setError(isShown ? details.field : 'root', { message }, { shouldFocus: isShown });
  }

  const { run, busy } = useAction(saveFields, { onRefusal, retry: () => submit() });
  const submit = () => form.handleSubmit((fields) => run(fields))();
  return { form, submit, busy };
}
