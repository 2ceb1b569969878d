import axe from 'axe-core';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { enlargeText } from '../support/enlargeText.js';
import { worldForFile } from '../support/journey.js';
import { setStage } from '../tour/stage.js';
import { takeTour, TOURS } from '../tour/tours.js';

const world = await worldForFile();
const stage = await setStage(world.backend);

/** Runs in the page. */
async function seriousViolations() {
  const { violations } = await window.axe.run(
    { exclude: '[aria-hidden="true"]' },
    { resultTypes: ['violations'] },
  );
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes: [node] }) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`);
}

/** Runs in the page. */
function awkwardControls() {
  const controls = document.querySelectorAll(
    ':is(button, input, select, textarea, [role=button], [role=tab], [role=radio], [role=checkbox]):not([aria-hidden="true"] *)',
  );
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return [...controls].flatMap((control) => {
    const { width, height, right } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.textContent;
    if (!control.checkVisibility()) return [];
    if (Math.min(width, height) < 43.5) return [`${name} is ${width} × ${height}`];
    return right > window.innerWidth + 1 && !scrollsSideways(control)
      ? [`${name} is off the screen`]
      : [];
  });
}

for (const role of Object.keys(TOURS)) {
  test(`every screen of the ${role} is usable on a small phone with text at 130%`, async () => {
    const faults = [];
    const viewport = { width: 360, height: 640 };
    await takeTour({ world, stage, role, viewport }, async ({ page }, screen) => {
      if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
      await page.evaluate(enlargeText, 1.3);
      for (const find of [seriousViolations, awkwardControls])
        faults.push(...(await page.evaluate(find)).map((fault) => `${screen}: ${fault}`));
    });
    assert.deepEqual(faults, []);
  });
}
