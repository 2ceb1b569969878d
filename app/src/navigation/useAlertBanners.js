import { useEffect } from 'react';
import { pushService } from '../hooks/alerts';
import { haptics } from '../services/haptics';
import { dropNews, toastNews } from '../stores/feedback';

const order = (id) => ['Order', { id }];
const waitingBill = (id) => ['WaitingBill', { id }];

const DESTINATIONS = {
  newOrder: order,
  orderCancelled: order,
  orderStatus: order,
  waitingBill,
  billDecision: waitingBill,
  joinRequest: () => ['Members'],
  lowStock: () => ['Products', { lowOnly: true }],
};

/** Shows a notification as a banner that opens its subject. */
export function useAlertBanners(navigationRef) {
  useEffect(
    () =>
      pushService.onNotification(({ kind, message, refId }) => {
        haptics.tick();
        toastNews(message, {
          label: 'Open',
          onPress: () => navigationRef.navigate(...DESTINATIONS[kind](refId)),
        });
      }),
    [navigationRef],
  );
  // News of a business must not outlast signing out of it.
  useEffect(() => dropNews, []);
}
