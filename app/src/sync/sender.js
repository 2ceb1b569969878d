const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 60_000;

/**
 * Runs `sendNext` until it gives false, one run at a time. When it throws, the sender backs off and
 * tries again, except after a 401, which pauses it.
 */
export function createSender({ sendNext, timers }) {
  let running = null;
  let wokenMeanwhile = false;
  let retryTimer = null;
  let failures = 0;
  let stopped = false;

  function backOff(error) {
    if (stopped || error.code === 'not_signed_in') return;
    const doubled = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    const askedMs = (error.details?.retryAfter ?? 0) * 1000;
    failures += 1;
    retryTimer = timers.setTimeout(wake, Math.max(doubled, askedMs));
  }

  async function run() {
    try {
      let more;
      do {
        wokenMeanwhile = false;
        more = await sendNext();
        failures = 0;
      } while (!stopped && (more || wokenMeanwhile));
    } catch (error) {
      backOff(error);
    } finally {
      running = null;
    }
  }

  /** Resolves when the queue is empty or stuck. It never rejects. */
  function wake() {
    timers.clearTimeout(retryTimer);
    retryTimer = null;
    wokenMeanwhile = true;
    return stopped ? Promise.resolve() : (running ??= run());
  }

  return {
    wake,
    /** As `wake`, but a back-off is left to run its course. */
    flush: async () => (retryTimer === null ? wake() : undefined),
    stop() {
      stopped = true;
      timers.clearTimeout(retryTimer);
    },
  };
}
