/**
 * The push interface, `registerDevice` and `onNotification`, with no vendor behind it: notifications
 * come from comparing two polls of the alerts, so nothing arrives while the app is closed.
 */
export function createPushService({ post }) {
  const handlers = new Set();
  return {
    // The backend takes the user from the session.
    registerDevice: (userId, pushToken, platform) => post('/devices', { pushToken, platform }),

    onNotification(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    announceChanges(before, after) {
      const stamps = new Map(before.map(({ kind, stamp }) => [kind, stamp]));
      const risen = after.filter(({ kind, stamp }) => stamp > (stamps.get(kind) ?? 0));
      // The most pressing is listed first, and is announced last so that its banner stays.
      for (const alert of risen.reverse()) handlers.forEach((handler) => handler(alert));
    },
  };
}
