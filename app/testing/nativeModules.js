// Stand-ins for the Kotlin and Swift halves of the libraries, whose JavaScript halves run as they
// are. Files, fonts, AsyncStorage and the safe area use the stand-ins that their libraries ship.
import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { View } from 'react-native';
import appConfig from '../app.config';
import appJson from '../app.json';
import { backend } from './outside';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** What a native exception becomes in JavaScript. */
export const nativeError = (code) => Object.assign(new Error(code), { code });

/** The app's config, as Expo's tools would write it from the environment variables `env`. */
export function configureBuild(env, { hostUri } = {}) {
  const variables = jest.replaceProperty(process, 'env', env);
  const manifest = JSON.stringify({ ...appConfig({ config: appJson.expo }), hostUri });
  variables.restore();
  globalThis.expo.modules.ExponentConstants = { manifest };
}

/** The phone as a test sees and sets it. Each "PDF" holds the options that it was made from. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    keychain: new Map(),
    shareSheet: jest.fn(),
    printDialog: jest.fn(),
    cameraPermission: { status: 'undetermined', canAskAgain: true },
    cameraPrompt: jest.fn(() => ({ status: 'granted', canAskAgain: true })),
  });
}

async function openFile(uri) {
  const file = new File(uri);
  const text = Buffer.from(await file.bytes()).toString();
  return { name: file.name, ...(file.extension === '.pdf' ? JSON.parse(text) : { text }) };
}

const cameraPermission = () => ({
  ...device.cameraPermission,
  granted: device.cameraPermission.status === 'granted',
  expires: 'never',
});

Object.assign(globalThis.expo.modules, {
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => device.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void device.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void device.keychain.delete(key),
  },
  ExpoPrint: {
    async printToFileAsync(options) {
      const file = new File(Paths.cache, 'Print', `${randomUUID()}.pdf`);
      file.create({ intermediates: true });
      file.write(JSON.stringify(options));
      return { uri: file.uri, numberOfPages: 1 };
    },
    print: async ({ uri }) => device.printDialog(await openFile(uri)),
  },
  ExpoSharing: {
    shareAsync: async (uri, options) => device.shareSheet(await openFile(uri), options),
  },
  ExpoCamera: {
    getCameraPermissionsAsync: async () => cameraPermission(),
    async requestCameraPermissionsAsync() {
      if (device.cameraPermission.canAskAgain) device.cameraPermission = device.cameraPrompt();
      return cameraPermission();
    },
  },
});

// FlashList measures its rows, and would draw rows of no height without end.
View.prototype.measureLayout = (ancestor, report) => report(0, 0, 390, 200);

// The stand-in that expo-crypto ships makes no ids.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// A development build, served from this computer.
configureBuild({ DEV_BACKEND_PORT: new URL(backend.url).port }, { hostUri: '127.0.0.1:8081' });
