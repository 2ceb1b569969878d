import { startTestBackend } from '../../server/testing/backend.js';
import { launchChromium } from './browser.js';
import { openPhone } from './phone.js';
import { servePreview } from './preview.js';

/** The real backend, the production web build and a browser to open phones in. */
export async function startWorld(backendOptions) {
  const backend = await startTestBackend(backendOptions);
  const preview = await servePreview(backend.url);
  const browser = await launchChromium();

  async function signIn(phone, contact, beforeCode) {
    await phone.fill('Mobile number or email', contact);
    await phone.tap('Send code');
    await phone.field('Code').waitFor();
    await beforeCode?.();
    await phone.fill('Code', backend.codes.get(contact));
    await phone.tap('Sign in');
    await phone.field('Code').waitFor({ state: 'detached' });
  }

  return {
    backend,
    signIn,
    /** A phone on the sign-in screen or, given a contact, signed in through it. */
    async phone(contact, options) {
      const phone = await openPhone(browser, preview.url, options);
      if (contact) await signIn(phone, contact);
      return phone;
    },
    async stop() {
      await browser.close();
      preview.stop();
      await backend.stop();
    },
  };
}
