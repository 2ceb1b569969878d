// node e2e/tour/screenshots.js WIDTHxHEIGHT [TEXT_SCALE] [ROLE…]
// Saves a picture of every screen under build/screenshots.
import { enlargeText } from '../support/enlargeText.js';
import { startWorld } from '../support/world.js';
import { setStage } from './stage.js';
import { takeTour, TOURS } from './tours.js';

const [size = '390x844', scale = '1', ...roles] = process.argv.slice(2);
const [width, height] = size.split('x').map(Number);
const folder = `build/screenshots/${size}@${scale}`;

const world = await startWorld();
try {
  const stage = await setStage(world.backend);
  for (const role of roles.length > 0 ? roles : Object.keys(TOURS)) {
    let count = 0;
    await takeTour({ world, stage, role, viewport: { width, height } }, async (phone, name) => {
      await phone.page.evaluate(enlargeText, Number(scale));
      await phone.rest();
      const serial = String((count += 1)).padStart(2, '0');
      await phone.page.screenshot({ path: `${folder}/${role}-${serial}-${name}.png` });
    });
  }
  console.log(`Saved in ${folder}`);
} finally {
  await world.stop();
}
