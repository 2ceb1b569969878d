import { render, screen } from '@testing-library/react-native';
import { configureBuild } from '../testing/nativeModules';
import { network } from '../testing/network';

/** The settings that the app reads as it starts, in a build made with the variables `env`. */
function settingsOf(env, { isRelease = false, hostUri, location } = {}) {
  let settings;
  configureBuild(env, { hostUri });
  Object.assign(globalThis, { __DEV__: !isRelease, location });
  jest.isolateModules(() => (settings = jest.requireActual('../src/config/settings')));
  Object.assign(globalThis, { __DEV__: true, location: undefined });
  return settings;
}

describe('a release build', () => {
  const releaseWith = (env) => settingsOf(env, { isRelease: true, hostUri: '127.0.0.1:8081' });

  test('takes its backend and DSN from its config', () => {
    const env = { API_URL: 'https://billing.test/', SENTRY_DSN: 'https://key@sentry.test/1' };
    const { backend, sentryDsn } = releaseWith(env);
    expect(backend).toEqual({ url: 'https://billing.test' });
    expect(sentryDsn).toBe(env.SENTRY_DSN);
  });

  test.each([
    ['http://localhost:4000', 'is not HTTPS'],
    ['billing.test', 'is not HTTPS'],
    ['', 'no backend address'],
    [undefined, 'no backend address'],
  ])('refuses the address %p', (API_URL, problem) => {
    expect(releaseWith({ API_URL }).backend).toEqual({ problem: expect.stringContaining(problem) });
  });

  test('with an HTTP address says so, and sends nothing', async () => {
    const settings = releaseWith({ API_URL: 'http://billing.test' });
    jest.doMock('../src/config/settings', () => settings);
    const { default: App } = jest.requireActual('../App');
    // React Navigation's stack reads a deprecated API as it loads.
    console.warn.mockClear();
    render(<App />);

    expect(await screen.findByText(/http:\/\/billing.test is not HTTPS/)).toBeOnTheScreen();
    expect(network.requests).toEqual([]);
  });
});

describe('in development', () => {
  test('Expo Go finds the backend on the computer that serves the app', () => {
    const { backend } = settingsOf({ DEV_BACKEND_PORT: '4100' }, { hostUri: 'laptop.test:8081' });
    expect(backend).toEqual({ url: 'http://laptop.test:4100' });
  });

  test('so does a debug build, whose manifest names no host', () => {
    const { backend } = settingsOf({}, { location: new URL('http://laptop.test:8081') });
    expect(backend).toEqual({ url: 'http://laptop.test:4000' });
  });

  test('API_URL names another backend, which may be HTTP', () => {
    const { backend } = settingsOf(
      { API_URL: 'http://billing.test' },
      { hostUri: 'laptop.test:8081' },
    );
    expect(backend).toEqual({ url: 'http://billing.test' });
  });
});
