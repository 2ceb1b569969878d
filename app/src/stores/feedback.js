import { create } from 'zustand';

export const useFeedback = create(() => ({ toast: null, news: null, question: null }));

let toastCount = 0;

/** `action` is `{ label, onPress }`. */
export function toast(message, action) {
  toastCount += 1;
  useFeedback.setState({ toast: { key: toastCount, message, action } });
}

/** A toast that waits for the one on screen, which may be telling of a failed save. */
export function toastNews(...news) {
  if (useFeedback.getState().toast) useFeedback.setState({ news });
  else toast(...news);
}

export const dropNews = () => useFeedback.setState({ news: null });

export function dismissToast() {
  const { news } = useFeedback.getState();
  useFeedback.setState({ toast: null, news: null });
  if (news) toast(...news);
}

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
