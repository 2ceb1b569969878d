import { useIsFetching } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';
import { useAllDrafts } from '../hooks/pending';
import { useDebounced } from '../hooks/useDebounced';
import { useIsOnline } from '../stores/connection';
import { colors } from '../styles/theme';
import { Strip } from './Notice';
import { dotted } from './Row';
import { plural } from './Text';

const SLOW_AFTER_MS = 1000;

/** Shown beside cached data only when a fetch is slow, or every poll would blink. */
export function SlowSpinner() {
  const fetching = useIsFetching() > 0;
  const slow = useDebounced(fetching, SLOW_AFTER_MS);
  return fetching && slow ? (
    <ActivityIndicator color={colors.accent} aria-label="Updating" />
  ) : null;
}

export function OfflineStrip() {
  const online = useIsOnline();
  const drafts = useAllDrafts();
  const refused = drafts.filter((op) => op.refusal).length;
  const waiting = drafts.length - refused;
  // An online save is in the queue for a moment too, which is no news.
  const lingers = useDebounced(drafts.length > 0, SLOW_AFTER_MS) && drafts.length > 0;
  if (online && !lingers) return null;
  return (
    <Strip tone={refused > 0 ? 'bad' : 'warn'}>
      {dotted(
        !online && 'Offline',
        waiting > 0 && `${plural(waiting, 'bill')} waiting to be sent`,
        refused > 0 && `${plural(refused, 'bill')} refused`,
      )}
    </Strip>
  );
}
