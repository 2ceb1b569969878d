import * as Sentry from '@sentry/react-native';
import { render, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { CrashBoundary } from '../src/components/CrashBoundary';
import { startCrashReports } from '../src/services/crashReports';
import { device } from '../testing/nativeModules';
import { network } from '../testing/network';
import { backend, nodeFetch } from '../testing/outside';
import { billTwoBags, signInToNewShop, sees, tap } from '../testing/phone';

const SENTRY = 'https://sentry.test';
// Taken before Sentry wraps the console.
const logError = console.error;
const sentry = jest.fn();
network.servers[SENTRY] = sentry;

beforeEach(() => sentry.mockReset().mockResolvedValue(new Response('{}')));

const envelopes = () => sentry.mock.calls.map(([, { body }]) => body);

async function sentEvent() {
  await waitFor(() => expect(envelopes()).toHaveLength(1));
  return JSON.parse(envelopes()[0].split('\n').at(-1));
}

async function openSavedBill() {
  const shop = await signInToNewShop();
  await billTwoBags();
  await screen.findByRole('button', { name: 'Cancel invoice' });
  return shop;
}

async function failToShare() {
  device.shareSheet.mockRejectedValueOnce(new Error('No share sheet'));
  await tap('Share PDF');
  await sees('That did not work.');
}

test('a build with no DSN does not start Sentry, and calls only its backend', async () => {
  await openSavedBill();
  await failToShare();
  expect(Sentry.getClient()).toBeUndefined();
  expect(network.requests.filter((url) => !url.startsWith(backend.url))).toEqual([]);
});

describe('with a DSN', () => {
  let rejections;

  beforeAll(() => {
    // Where the JavaScript engine reports what nothing caught.
    globalThis.ErrorUtils.setGlobalHandler(() => {});
    globalThis.HermesInternal = {
      hasPromise: () => true,
      enablePromiseRejectionTracker: (tracker) => (rejections = tracker),
    };
    startCrashReports({ dsn: 'https://key@sentry.test/1', release: '1.2.3' });
  });

  test('an unhandled error is sent with the failed requests, and nothing private', async () => {
    const { owner, business, product } = await openSavedBill();
    const [invoice] = await owner.all('/invoices');
    network.servers[backend.url] = (url, options) =>
      url.endsWith('/cancel') ? new Response('', { status: 502 }) : nodeFetch(url, options);
    await tap('Cancel invoice');
    await tap('Cancel this invoice');
    await screen.findByRole('button', { name: 'Retry' });

    const { token } = JSON.parse(device.keychain.get('token'));
    const secrets = [
      token,
      owner.contact,
      business.gstin,
      product.name,
      invoice.number,
      invoice.id,
    ];
    // Over several lines, as the messages of native errors are.
    const error = new RangeError([`₹${invoice.total}`, secrets.join(' '), ...secrets].join('\n'));
    globalThis.ErrorUtils.reportFatalError(error);

    const { exception, breadcrumbs, ...event } = await sentEvent();
    expect(event).toMatchObject({ level: 'fatal', release: '1.2.3', environment: 'development' });
    expect(exception.values).toMatchObject([{ type: 'RangeError', mechanism: { handled: false } }]);
    expect(exception.values[0].stacktrace.frames.at(-1).lineno).toBeGreaterThan(0);
    expect(breadcrumbs.map(({ message }) => message)).toEqual([
      'POST /invoices/:id/cancel no reply',
    ]);
    expect([...secrets, '₹'].filter((secret) => envelopes()[0].includes(secret))).toEqual([]);
  });

  test('an unhandled rejection is sent without the value that it carried', async () => {
    rejections.onUnhandled(1, { gstin: '27ABCDE1234F1Z0' });
    expect((await sentEvent()).exception.values).toHaveLength(1);
    expect(envelopes()[0]).not.toContain('27ABCDE1234F1Z0');
  });

  test('the app carries on when Sentry cannot be reached', async () => {
    sentry.mockRejectedValue(new TypeError('Network request failed'));
    await openSavedBill();
    await failToShare();
    await sentEvent();

    await tap('Retry');
    await waitFor(() => expect(device.shareSheet).toHaveBeenCalledTimes(2));
  });

  test('a screen that crashes is reported, and offers a way back', async () => {
    let party = null;
    const Greeting = () => <Text>{party.name}</Text>;
    render(<Greeting />, { wrapper: CrashBoundary });
    expect((await sentEvent()).exception.values).toMatchObject([{ type: 'TypeError' }]);
    // React logs every error that a boundary catches.
    expect(logError).toHaveBeenCalledTimes(1);
    logError.mockClear();

    party = { name: 'Ganesh Kirana' };
    await tap('Back to the start');
    expect(screen.getByText('Ganesh Kirana')).toBeOnTheScreen();
  });
});
