import { useMemo } from 'react';
import { isOnline } from '../stores/connection';
import { currentOutbox, usePending } from '../stores/pending';
import { isBill, isUnsent } from '../sync/pendingOp';
import { submit } from '../sync/submit';
import { useMember } from './useMember';

// As long as a clerk should stand waiting. After it the bill is a draft, and is still being sent.
const ANSWER_WAIT_MS = 4000;

export const submitFromForm = (entry, hooks) =>
  submit(currentOutbox(), entry, { waitMs: isOnline() ? ANSWER_WAIT_MS : 0, ...hooks });

export const usePendingOp = (id) => usePending(({ ops }) => ops.find((op) => op.id === id));

/** The user's unsent bills, in every business. */
export function useAllDrafts() {
  const ops = usePending((pending) => pending.ops);
  return useMemo(() => ops.filter((op) => isBill(op) && isUnsent(op)), [ops]);
}

export function useDrafts() {
  const drafts = useAllDrafts();
  const { businessId } = useMember();
  return useMemo(() => drafts.filter((op) => op.businessId === businessId), [drafts, businessId]);
}

/** Sends a refused draft on as it is, to the owner (`ask_owner`) or to be retired (`discard`). */
export function handOverDraft({ businessId, payload, draft }, kind) {
  const { confirm, ...bill } = payload;
  return submitFromForm({ businessId, kind, payload: bill, draft }, { isOnForm: () => false });
}

export const releaseDraft = (id) => currentOutbox().release(id);
export const sendDraftsNow = () => currentOutbox().wake();
