import { UnknownOutcome } from '../services/transport.js';
import { opStorage } from './opStorage.js';
import { behindCustomer, FORMAT, idIsTaken, isSendable } from './pendingOp.js';
import { createSender } from './sender.js';
import { sendOp } from './sendOp.js';

const realTimers = {
  setTimeout: (work, ms) => setTimeout(work, ms),
  clearTimeout: (timer) => clearTimeout(timer),
};

/**
 * One user's queue of pending operations, for all their businesses. Every save is stored here before
 * it is sent, online or not, and is resent under the same id until the server gives a definite answer.
 *
 * `onChange({ ops, unreadable })` mirrors the queue, and `onLanded(op, invoice)` comes just before it.
 */
export function createOutbox(options) {
  const { storage, request, clock, userId, onChange, onLanded, timers = realTimers } = options;
  const stored = opStorage(storage, userId);
  const ops = new Map();
  const answerListeners = new Set();
  const unstoredAnswers = new Set();
  let closed = false;
  let unreadable = 0;
  let loading = null;
  let lastEdit = Promise.resolve();
  let sendCount = 0;

  const customerOf = (op) => ops.get(op.payload.partyId);
  const find = (id) => ops.get(id) && behindCustomer(ops.get(id), customerOf(ops.get(id)));
  const list = () => [...ops.keys()].map(find).sort((a, b) => a.sequence - b.sequence);
  const announce = () => closed || onChange?.({ ops: list(), unreadable });

  /** After a failed read, the next caller reads again. Nothing is written until one succeeds. */
  const load = () =>
    (loading ??= stored.readAll().then(
      (found) => {
        for (const op of found.ops) ops.set(op.id, op);
        unreadable = found.unreadable;
        announce();
      },
      (error) => {
        loading = null;
        throw error;
      },
    ));

  /** Edits take turns, so that a double tap sees what the first tap stored. */
  function edit(work) {
    const result = lastEdit
      .catch(() => {})
      .then(load)
      .then(work);
    lastEdit = result;
    return result;
  }

  async function store(op) {
    await stored.write(op);
    ops.set(op.id, op);
    announce();
  }

  /** If this write fails, the stored copy is sent again after a restart, which is always safe. */
  async function record(op) {
    await stored.write(op).catch(() => op.landed && unstoredAnswers.add(op.id));
    ops.set(op.id, op);
    announce();
  }

  /** After a restart, a landed bill that is still stored as unsent would be added to newer books. */
  async function storeAnswers() {
    for (const id of unstoredAnswers) {
      // A full phone can still remove.
      if (ops.has(id)) await stored.write(ops.get(id)).catch(() => stored.remove(id));
      unstoredAnswers.delete(id);
    }
  }

  async function drop(id) {
    await stored.remove(id);
    ops.delete(id);
    announce();
  }

  async function sendNext() {
    await load();
    const next = list().find(isSendable);
    if (!next || closed) return false;
    const op = { ...next, attempts: next.attempts + 1 };
    ops.set(op.id, op);
    sendCount += 1;

    const customer = customerOf(op);
    const { changes, invoice } = await sendOp(request, op, customer?.refusal && customer);
    // The next outbox owns the stored copy by now, and will ask again.
    if (closed) return false;
    const answered = { ...op, ...changes };
    if (answered.landed) onLanded?.(answered, invoice);
    await edit(() => record(answered));
    for (const listener of answerListeners) listener(answered);
    return true;
  }
  const sender = createSender({ sendNext, timers });

  /** Only a refused operation can be replaced: any other may already be on the server. */
  async function enqueue({ businessId, kind, payload, draft }) {
    const { id } = payload;
    const earlier = find(id);
    if (earlier && !earlier.refusal) return earlier;
    // A fixed customer stays ahead of their bills. A fixed bill goes behind any customer added since.
    const keepsPlace = earlier && kind === 'customer';
    const sequence = keepsPlace ? earlier.sequence : (list().at(-1)?.sequence ?? 0) + 1;
    const createdAt = earlier?.createdAt ?? new Date(clock.now()).toISOString();
    const attempts = earlier?.attempts ?? 0;
    await store({
      format: FORMAT,
      id,
      userId,
      businessId,
      sequence,
      createdAt,
      attempts,
      kind,
      payload,
      draft: draft ?? earlier?.draft,
    });
    return earlier;
  }

  async function readdressRefused(businessId) {
    for (const { refusal, ...op } of list()) {
      const isSetAside = op.kind === 'bill' && refusal && !idIsTaken(refusal);
      if (op.businessId === businessId && isSetAside) await store({ ...op, kind: 'ask_owner' });
    }
  }

  /** The operation once it has an answer, or as it stands when the queue sticks or time is up. */
  function answerTo(id, waitMs) {
    const atFirst = find(id);
    return new Promise((resolve) => {
      const listener = (op) => op.id === id && !isSendable(op) && finish();
      const timer = timers.setTimeout(finish, waitMs);
      function finish() {
        timers.clearTimeout(timer);
        answerListeners.delete(listener);
        resolve(find(id) ?? atFirst);
      }
      answerListeners.add(listener);
      sender.wake().then(finish);
    });
  }

  return {
    load,
    list,
    answerTo,
    wake: sender.wake,

    /** Stops sending. Nothing more is announced, and a reply that is on its way is ignored. */
    close() {
      closed = true;
      sender.stop();
    },

    /**
     * Stores `{ businessId, kind, payload, draft }`, or rejects with a `StorageFailure`. Gives the
     * operation that already had this id, if any.
     */
    add: (entry) => edit(() => enqueue(entry)),

    /** Drops a refused operation: it is back in its form, or the server holds its id. */
    release: (id) => edit(() => find(id)?.refusal && drop(id)),

    /** For a user who can no longer bill there, and so can no longer see or fix their refused bills. */
    handToOwner: (businessId) => edit(() => readdressRefused(businessId)).then(sender.flush),

    /** Drops the operations that the phone has no more use for. */
    prune: (isSpent) =>
      edit(async () => {
        for (const op of list()) if (!isSendable(op) && isSpent(op)) await drop(op.id);
      }),

    /**
     * Sends, then reads figures that hold none of this business's unanswered bills and all of its
     * landed ones. Otherwise a bill whose reply was lost would count twice on the phone.
     */
    async readSettled(businessId, read) {
      for (;;) {
        await sender.flush();
        await load();
        if (list().some((op) => op.businessId === businessId && isSendable(op))) {
          throw new UnknownOutcome('Waiting for the bills on this phone to be sent.');
        }
        const sendsBefore = sendCount;
        const figures = await read();
        await edit(storeAnswers);
        if (sendCount === sendsBefore) return figures;
      }
    },
  };
}
