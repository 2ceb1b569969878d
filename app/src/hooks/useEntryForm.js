import AsyncStorage from '@react-native-async-storage/async-storage';
import { useNavigation } from '@react-navigation/native';
import { outcomeOf } from '@wholesale/rules';
import { useEffect, useState } from 'react';
import { closeScreen } from './closeScreen';
import { useMember } from './useMember';
import { useSavingForm } from './useSavingForm';

const FORMAT = 1;

/**
 * A `useSavingForm` for a payment or a stock entry, which would count twice if typed twice. Until the
 * server answers, the entry is kept on the phone, and its `subject`'s form reopens with it and its id.
 */
export function useEntryForm({ subject, send, confirmFirst, ...options }) {
  const navigation = useNavigation();
  const key = `entry/${useMember().userId}/${subject}`;
  const [unansweredId, setUnansweredId] = useState(null);

  const saving = useSavingForm({
    ...options,
    asksBeforeLeaving: !unansweredId,
    async save(fields, { id: newId, typed }) {
      if (confirmFirst && !(await confirmFirst(fields))) return;
      const id = unansweredId ?? newId;
      await AsyncStorage.setItem(key, JSON.stringify({ format: FORMAT, id, typed }));
      const { refusal } = await outcomeOf(send({ ...fields, id })).catch((failure) => {
        setUnansweredId(id);
        throw failure;
      });
      // Any other refusal of a later try says nothing about the first.
      const isSettled = !refusal || !unansweredId || refusal.code === 'id_reused';
      if (isSettled) await AsyncStorage.removeItem(key);
      if (refusal) throw refusal;
      closeScreen(navigation);
    },
  });

  const { reset } = saving.form;
  useEffect(() => {
    AsyncStorage.getItem(key).then((text) => {
      if (!text) return;
      const { id, typed } = JSON.parse(text);
      setUnansweredId(id);
      reset(typed);
    });
  }, [key, reset]);

  return { ...saving, unanswered: Boolean(unansweredId) };
}
