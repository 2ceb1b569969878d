import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { resetDevice } from './nativeModules';
import { network, WIFI } from './network';

// Only a failing test waits this long.
configure({ asyncUtilTimeout: 10_000 });

const complaints = ['warn', 'error'].map((level) =>
  jest.spyOn(console, level).mockImplementation(),
);

beforeEach(async () => {
  // Replies and polls arrive when they will, as on a phone, so not every update is inside `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  complaints.forEach((spy) => spy.mockClear());
  resetDevice();
  network.changeTo(WIFI);
  network.requests = [];
  await AsyncStorage.clear();
  for (const folder of [Paths.document, Paths.cache])
    folder.list().forEach((each) => each.delete());
});

// React Native reports a prop or a child that a phone would refuse only on the console.
afterEach(() => expect(complaints.flatMap((spy) => spy.mock.calls)).toEqual([]));
