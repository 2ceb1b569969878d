const OUT_OF_VIEW_MS = 1000;

/**
 * The camera reports a barcode on every frame that shows it. Gives `(code, now) => boolean`, true
 * only for a deliberate scan: the code was out of view just before.
 */
export function createScanGate() {
  const lastSeen = new Map();
  return (code, now) => {
    const deliberate = now - (lastSeen.get(code) ?? -Infinity) >= OUT_OF_VIEW_MS;
    lastSeen.set(code, now);
    return deliberate;
  };
}
