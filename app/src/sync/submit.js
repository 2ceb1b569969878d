// For each outbox, its saves that are under way, by id.
const savesUnderWay = new WeakMap();

const contentOf = ({ payload: { confirm, ...content } }) => JSON.stringify(content);

/** The backend's answer to a reused id, given here as the first save may not have reached it yet. */
function alreadySaved({ id, landed }) {
  const isWithOwner = landed && !['issued', 'saved'].includes(landed.status);
  return {
    code: 'id_reused',
    message: 'This was already saved on this phone, with other details.',
    details: isWithOwner ? { waitingBillId: id } : { invoiceId: id },
  };
}

async function save(outbox, entry, { waitMs, isOnForm, onStored, onRefused }) {
  const earlier = await outbox.add(entry);
  // A kill can leave a bill both queued and in its form, where it may then be changed.
  if (earlier && !earlier.refusal && contentOf(earlier) !== contentOf(entry)) {
    return { ...earlier, refusal: alreadySaved(earlier) };
  }

  try {
    await onStored?.();
  } catch {
    // It is saved all the same, and the clerk must not be told otherwise.
  }
  const op = await outbox.answerTo(entry.payload.id, waitMs);
  if (op.refusal && !earlier && op.attempts <= 1 && isOnForm()) {
    try {
      await onRefused?.();
      await outbox.release(op.id);
      return { ...op, released: true };
    } catch {
      // It stays in the queue as a refused draft.
    }
  }
  return op;
}

/**
 * The one path of a save from a form, online or not. It is stored, then given `waitMs` to be
 * answered, and the operation comes back as it stands: landed, refused or still pending. It rejects
 * only when nothing was stored. A second tap meanwhile shares the first one's result.
 *
 * One that is refused at its first try while `isOnForm()` is `released`, to be mended there. Any
 * other refused one stays, since its goods may have left the shop. `onStored` and `onRefused` let the
 * form drop and restore its own stored copy, so that a kill at any step leaves the bill somewhere.
 */
export function submit(outbox, entry, form) {
  if (!savesUnderWay.has(outbox)) savesUnderWay.set(outbox, new Map());
  const saves = savesUnderWay.get(outbox);
  const { id } = entry.payload;
  if (!saves.has(id)) {
    const saving = save(outbox, entry, form).finally(() => saves.delete(id));
    saves.set(id, saving);
  }
  return saves.get(id);
}
