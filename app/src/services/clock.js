import { indianDate } from '@wholesale/rules';

const OFFSET_KEY = 'clock-offset';
// Replies take varying times to arrive, which is no reason to write to the disk.
const STORE_BEYOND_MS = 30_000;

/** The phone's clock, corrected by the server's. The correction outlasts a restart while offline. */
export function createClock({ storage, phoneNow = () => Date.now() }) {
  let offsetMs = 0;
  let storedMs = 0;
  const now = () => phoneNow() + offsetMs;
  return {
    now,
    today: () => indianDate(now()),
    async restore() {
      offsetMs = storedMs = Number(await storage.getItem(OFFSET_KEY));
    },
    correct(serverNow) {
      offsetMs = serverNow - phoneNow();
      if (Math.abs(offsetMs - storedMs) <= STORE_BEYOND_MS) return;
      const before = storedMs;
      storedMs = offsetMs;
      // After a failed write, the next reply tries again.
      storage.setItem(OFFSET_KEY, String(offsetMs)).catch(() => (storedMs = before));
    },
  };
}
