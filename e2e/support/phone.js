import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const PATIENCE_MS = 30_000;
const STILL_MS = 150;
// Any sooner, the app could take two taps for a double tap.
const BETWEEN_TAPS_MS = 400;

function countFetches() {
  const { fetch } = window;
  window.fetchesUnderWay = 0;
  window.fetch = (...request) => {
    window.fetchesUnderWay += 1;
    return fetch(...request).finally(() => (window.fetchesUnderWay -= 1));
  };
}

const untilStill = (stillMs) =>
  new Promise((resolve) => {
    function finish() {
      if (window.fetchesUnderWay > 0) timer = setTimeout(finish, stillMs);
      else resolve(observer.disconnect() ?? true);
    }
    let timer = setTimeout(finish, stillMs);
    const observer = new MutationObserver((changes) => {
      // A button goes on spinning behind the question that it asked.
      if (changes.every(({ target }) => target.closest('[role="progressbar"]'))) return;
      clearTimeout(timer);
      timer = setTimeout(finish, stillMs);
    });
    observer.observe(document, { subtree: true, childList: true, attributes: true });
  });

/** A browser context standing in for one person's phone, driven by what that person sees. */
export async function openPhone(
  browser,
  url,
  { viewport = { width: 390, height: 844 }, prepare } = {},
) {
  const context = await browser.newContext({ viewport, locale: 'en-IN' });
  context.setDefaultTimeout(PATIENCE_MS);
  await context.addInitScript(countFetches);
  await prepare?.(context);
  const page = await context.newPage();
  const errors = [];
  page.on('pageerror', (error) => errors.push(error));

  // Screens underneath stay in the page, hidden from assistive technology.
  const onTop = (locator) => locator.and(page.locator(':not([aria-hidden="true"] *):visible'));
  const control = (name) =>
    ['button', 'tab', 'radio', 'checkbox']
      .map((role) => page.getByRole(role, { name, exact: true }))
      .reduce((either, locator) => either.or(locator));
  const field = (label) => onTop(page.getByLabel(label, { exact: true }));
  const text = (words) => onTop(page.getByText(words, { exact: true }));

  let fingerFree;
  const phone = {
    page,
    context,
    taps: 0,
    control,
    field,
    text,
    /** Names are exact, unless given as patterns. Of several, the last is a dialog's. */
    async tap(name) {
      phone.taps += 1;
      await fingerFree;
      await control(name).last().click();
      fingerFree = sleep(BETWEEN_TAPS_MS);
    },
    fill: (label, value) => field(label).fill(value),
    pick: (label, option) => field(label).selectOption({ label: option }),
    sees: (words) => text(words).first().waitFor(),
    seesNo: (words) => text(words).first().waitFor({ state: 'detached' }),
    /** The figure beside or under a label. */
    seesFigure: (label, value) =>
      text(label).locator('..').getByText(value, { exact: true }).first().waitFor(),
    /** What a phone does on returning to the foreground: send, then poll. */
    foreground: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
    restart: () => page.goto(url),

    /** Waits until nothing is being fetched and nothing on the screen moves. */
    rest: () => page.waitForFunction(untilStill, STILL_MS),

    /** Fails if the app threw an error that nothing caught. */
    async close() {
      await context.close();
      assert.deepEqual(errors, []);
    },

    /** Cuts the phone off from the backend, but not from the app's own files. */
    async setOffline(offline) {
      await context.unrouteAll();
      if (offline) {
        await context.route('**/*', (route) =>
          route.request().resourceType() === 'fetch'
            ? route.abort('internetdisconnected')
            : route.continue(),
        );
      }
      await page.evaluate(
        (type) => {
          window.dispatchEvent(new Event(type));
          navigator.connection.dispatchEvent(new Event('change'));
        },
        offline ? 'offline' : 'online',
      );
    },
  };
  await phone.restart();
  return phone;
}
