const ReactNativeEnvironment = require(require('jest-expo/jest-preset').testEnvironment);

/**
 * Runs the real backend beside each test file. It stays outside Jest's sandbox, whose module rules
 * and `fetch` are a phone's, and is handed in as the global `outside`.
 */
module.exports = class PhoneEnvironment extends ReactNativeEnvironment {
  timers = [];
  killed = false;

  async setup() {
    await super.setup();
    const { startTestBackend } = await import('../../server/testing/backend.js');
    const { openStockedShop } = await import('../../server/testing/shop.js');
    const { generateSample } = await import('../../server/sample/generate.js');
    this.backend = await startTestBackend();
    this.global.outside = { backend: this.backend, fetch, openStockedShop, generateSample };

    for (const [name, start] of Object.entries({ setTimeout, setInterval })) {
      this.global[name] = (...input) => {
        if (this.killed) return undefined;
        const timer = start(...input);
        this.timers.push(timer);
        return timer;
      };
    }
  }

  async teardown() {
    // As when an app is killed. NetInfo's poll, for one, cannot be stopped in any other way.
    this.killed = true;
    this.timers.forEach(clearTimeout);
    await this.backend?.stop();
    await super.teardown();
  }
};
