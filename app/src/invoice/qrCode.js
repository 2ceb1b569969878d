// The package's main entry brings renderers that need Node's fs or a canvas; the core needs neither.
import { create } from 'qrcode/lib/core/qrcode.js';

// The blank border that scanners need, in modules.
const QUIET_ZONE = 4;

/** A QR code as one SVG path to fill, on a light ground, in a viewBox of `0 0 size size`. */
export function qrCode(text) {
  const { modules } = create(text, { errorCorrectionLevel: 'M' });
  let path = '';
  for (let row = 0; row < modules.size; row += 1) {
    const bits = modules.data.slice(row * modules.size, (row + 1) * modules.size).join('');
    for (const { 0: run, index } of bits.matchAll(/1+/g)) {
      path += `M${index + QUIET_ZONE} ${row + QUIET_ZONE}h${run.length}v1h-${run.length}z`;
    }
  }
  return { path, size: modules.size + 2 * QUIET_ZONE };
}
