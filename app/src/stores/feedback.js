import { create } from 'zustand';

export const useFeedback = create(() => ({ toast: null, question: null }));

let toastCount = 0;

/** `action` is `{ label, onPress }`. */
export function toast(message, action) {
  toastCount += 1;
  useFeedback.setState({ toast: { key: toastCount, message, action } });
}

export const dismissToast = () => useFeedback.setState({ toast: null });

/**
 * Shows the app's one dialog. Resolves with the `value` of the chosen `{ label, value, danger? }`,
 * or with undefined if it is dismissed.
 */
export function ask({ title, message, choices = [], dismissLabel = 'Go back' }) {
  useFeedback.getState().question?.answer();
  return new Promise((resolve) => {
    function answer(value) {
      useFeedback.setState({ question: null });
      resolve(value);
    }
    useFeedback.setState({ question: { title, message, choices, dismissLabel, answer } });
  });
}

export const confirm = ({ label, danger, ...question }) =>
  ask({ ...question, choices: [{ label, danger, value: true }] });

export const tell = (title, message) => ask({ title, message, dismissLabel: 'OK' });
