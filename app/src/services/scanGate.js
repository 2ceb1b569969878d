const TICK_MS = 200;
// Longer than the half second for which expo-camera holds back identical frames.
const OUT_OF_VIEW_TICKS = 5;

/**
 * The camera reports a barcode on every frame that shows it. A scan is deliberate only if its code
 * was out of view just before. Time is counted in a timer's ticks, which stall when the frames do:
 * by the clock, a phone that was busy for a second would bill the same pack twice.
 */
export function createScanGate() {
  const lastSeen = new Map();
  let ticks = 0;
  return {
    /** Gives the function that stops it. */
    start() {
      const timer = setInterval(() => (ticks += 1), TICK_MS);
      return () => clearInterval(timer);
    },
    isDeliberate(code) {
      const absence = ticks - (lastSeen.get(code) ?? -Infinity);
      lastSeen.set(code, ticks);
      return absence >= OUT_OF_VIEW_TICKS;
    },
  };
}
