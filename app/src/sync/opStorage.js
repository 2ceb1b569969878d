import { FORMAT } from './pendingOp.js';

export class StorageFailure extends Error {
  constructor(cause) {
    super(
      "This could not be stored on the phone, so it is not saved. Free some of the phone's storage and try again.",
    );
    this.name = 'StorageFailure';
    this.cause = cause;
  }
}

function parse(text) {
  try {
    const op = JSON.parse(text);
    return op.format === FORMAT ? op : null;
  } catch {
    return null;
  }
}

/** One key for each operation, so that no failed read or write can cost more than that one. */
export function opStorage(storage, userId) {
  const prefix = `pending/${userId}/`;
  const guarded = (work) => async (argument) => {
    try {
      return await work(argument);
    } catch (cause) {
      throw new StorageFailure(cause);
    }
  };
  return {
    /** What cannot be read, being damaged or from a later release, is counted and left as it is. */
    readAll: guarded(async () => {
      const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const parsed = await Promise.all(keys.map(async (key) => parse(await storage.getItem(key))));
      const ops = parsed.filter(Boolean);
      return { ops, unreadable: parsed.length - ops.length };
    }),
    write: guarded((op) => storage.setItem(prefix + op.id, JSON.stringify(op))),
    remove: guarded((id) => storage.removeItem(prefix + id)),
  };
}
