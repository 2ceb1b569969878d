/**
 * The one path of a save from a form, online or not. It is stored, then given `waitMs` to be
 * answered, and the operation comes back as it stands: landed, refused or still pending.
 *
 * One that is refused at its first try while `isOnForm()` leaves the queue, to be mended there. Any
 * other refused one stays, since its goods may have left the shop. `onStored` and `onRefused` let the
 * form drop and restore its own stored copy, so that a kill at any step leaves the bill somewhere.
 */
export async function submit(outbox, entry, { waitMs, isOnForm, onStored, onRefused }) {
  await outbox.add(entry);
  await onStored?.();
  const op = await outbox.answerTo(entry.payload.id, waitMs);
  if (op.refusal && op.attempts === 1 && isOnForm()) {
    await onRefused?.();
    await outbox.release(op.id);
  }
  return op;
}
