import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissToast, useFeedback } from '../stores/feedback';
import { colors, layout, radius, space } from '../styles/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Heading, Text } from './Text';

const TOAST_MS = 6000;

/** At the top, where neither the keyboard nor a Save button can be. */
function Toast() {
  const toast = useFeedback((feedback) => feedback.toast);
  const { top } = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <Snackbar
      key={toast.key}
      visible
      duration={TOAST_MS}
      action={toast.action}
      onDismiss={() => useFeedback.getState().toast === toast && dismissToast()}
      onIconPress={dismissToast}
      icon={() => <Icon name="close" color={colors.onBar} />}
      iconAccessibilityLabel="Dismiss"
      wrapperStyle={[styles.toast, { top }]}
    >
      {toast.message}
    </Snackbar>
  );
}

function Question() {
  const question = useFeedback((feedback) => feedback.question);
  useEffect(() => {
    if (question) Keyboard.dismiss();
  }, [question]);
  if (!question) return null;
  const { title, message, choices, dismissLabel, answer } = question;
  return (
    // A tap outside it may be the second half of the double tap that raised it.
    <Dialog
      visible
      dismissable={false}
      dismissableBackButton
      onDismiss={() => answer()}
      style={styles.dialog}
    >
      <View role="dialog" aria-label={title} style={styles.dialogContent}>
        <Heading>{title}</Heading>
        <ScrollView tabIndex={0}>
          <Text>{message}</Text>
        </ScrollView>
        <View style={styles.choices}>
          {choices.map(({ label, value, danger }, index) => (
            <Button
              key={label}
              label={label}
              kind={index === 0 ? 'primary' : 'secondary'}
              danger={danger}
              onPress={() => answer(value)}
            />
          ))}
          <Button
            label={dismissLabel}
            kind={choices.length > 0 ? 'quiet' : 'primary'}
            onPress={answer}
          />
        </View>
      </View>
    </Dialog>
  );
}

export const Feedback = () => (
  <>
    <Question />
    <Toast />
  </>
);

const styles = StyleSheet.create({
  toast: { ...layout.readable, bottom: 'auto', paddingBottom: 0 },
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '90%',
    alignSelf: 'center',
    borderRadius: radius.card,
  },
  dialogContent: { flexShrink: 1, marginTop: 0, padding: space.lg, gap: space.md },
  choices: { gap: space.sm },
});
