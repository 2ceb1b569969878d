import { useEffect } from 'react';
import { pushService } from '../hooks/alerts';
import { haptics } from '../services/haptics';
import { toast } from '../stores/feedback';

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
        toast(message, {
          label: 'Open',
          onPress: () => navigationRef.navigate(...DESTINATIONS[kind](refId)),
        });
      }),
    [navigationRef],
  );
}
