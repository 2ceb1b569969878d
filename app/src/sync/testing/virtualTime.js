import { setImmediate as promisesSettled } from 'node:timers/promises';

/** A clock and timers that move only in `advance`, one event at a time and always in one order. */
export function createVirtualTime(startMs = 0) {
  const events = [];
  let elapsed = 0;
  let leaptMs = 0;

  /** Nothing else happens until `work` has finished, so it must not wait for virtual time. */
  function schedule(work, ms) {
    const event = { at: elapsed + ms, work };
    events.splice(events.findLastIndex(({ at }) => at <= event.at) + 1, 0, event);
    return event;
  }

  return {
    schedule,
    now: () => startMs + leaptMs + elapsed,
    elapsed: () => elapsed,
    /** Moves the date on without running timers, as when a phone sleeps. */
    leap: (ms) => void (leaptMs += ms),
    setTimeout: (work, ms) => schedule(() => void work(), ms),
    clearTimeout(event) {
      if (events.includes(event)) events.splice(events.indexOf(event), 1);
    },
    async advance(ms) {
      const until = elapsed + ms;
      await promisesSettled();
      while (events[0]?.at <= until) {
        const { at, work } = events.shift();
        elapsed = at;
        await work();
        await promisesSettled();
      }
      elapsed = until;
    },
  };
}
