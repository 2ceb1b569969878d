import { useMutation, useQueryClient } from '@tanstack/react-query';
import { Refusal } from '@wholesale/rules';
import { useRef } from 'react';
import { reportCrash } from '../services/crashReports';
import { haptics } from '../services/haptics';
import { UnknownOutcome } from '../services/transport';
import { dismissToast, tell, toast } from '../stores/feedback';
import { StorageFailure } from '../sync/opStorage';

const REFUSAL_TITLES = { 403: 'Not allowed', 429: 'Please wait' };

export const showRefusal = (refusal) =>
  tell(REFUSAL_TITLES[refusal.status] ?? 'This cannot be done', refusal.message);

export function showFailure(error, retry) {
  const expected = error instanceof UnknownOutcome || error instanceof StorageFailure;
  if (!expected) reportCrash(error);
  toast(expected ? error.message : 'That did not work.', { label: 'Retry', onPress: retry });
}

/**
 * Something that the user does: `{ run, busy }`. A second tap is ignored while it runs. A refusal is
 * shown with the server's message, and any other failure as a toast with Retry.
 *
 * Most writes touch several resources, so afterwards everything on screen is fetched again, unless
 * the action only `reads`.
 */
export function useAction(work, { onRefusal = showRefusal, retry, reads } = {}) {
  const queryClient = useQueryClient();
  const running = useRef(false);
  const { mutateAsync, isPending } = useMutation({ mutationFn: (input) => work(...input) });

  async function run(...input) {
    if (running.current) return;
    running.current = true;
    dismissToast();
    try {
      await mutateAsync(input);
    } catch (error) {
      haptics.warning();
      if (error instanceof Refusal) onRefusal(error);
      else showFailure(error, retry ?? (() => run(...input)));
    } finally {
      running.current = false;
      if (!reads) queryClient.invalidateQueries();
    }
  }
  return { run, busy: isPending };
}
