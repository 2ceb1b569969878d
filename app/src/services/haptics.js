import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

// A phone with no vibrator rejects, and there is nothing to do about that.
const quietly = (feedback) => () => void feedback().catch(() => {});

export const haptics = {
  tick: quietly(selectionAsync),
  success: quietly(() => notificationAsync(NotificationFeedbackType.Success)),
  warning: quietly(() => notificationAsync(NotificationFeedbackType.Warning)),
};
