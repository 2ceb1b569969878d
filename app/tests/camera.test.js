import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { device } from '../testing/nativeModules';
import {
  kill,
  launch,
  signInToNewShop,
  SEARCH,
  sees,
  systemSends,
  tap,
  type,
} from '../testing/phone';

const BARCODE = '0890123456789';
const FRAME_MS = 100;
const ADDED = 'Added Basmati Rice 5kg.';
const DENIED_FOR_NOW = { status: 'denied', canAskAgain: true };

let shop;

beforeEach(async () => {
  shop = await signInToNewShop({ product: { barcode: BARCODE } });
});

const cameraView = () =>
  screen.root.findAll(
    ({ type, props }) => typeof type === 'string' && props.barcodeScannerEnabled,
  )[0];
const scanButton = () => screen.queryByRole('button', { name: 'Scan barcode' });
const quantity = () => screen.getByLabelText('Quantity of Basmati Rice 5kg').props.placeholder;

const lookAway = (ms = 1500) => act(() => jest.advanceTimersByTime(ms));

function holdInView(data, frames = 30) {
  for (let frame = 0; frame < frames; frame += 1) {
    fireEvent(cameraView(), 'barcodeScanned', { nativeEvent: { type: 'ean13', data } });
    lookAway(FRAME_MS);
  }
}

async function openCounter() {
  await tap(/^(New|Continue) bill$/);
  await screen.findByRole('button', { name: /^Basmati/ });
  // The camera's permission is read after the screen is drawn.
  await act(async () => {});
}

/** Opens the camera at the counter, and plays `scene` to it on a simulated clock. */
async function scanning(scene) {
  await openCounter();
  jest.useFakeTimers();
  try {
    await tap('Scan barcode');
    await sees('Point the camera at a barcode.');
    scene();
  } finally {
    await act(async () => jest.advanceTimersByTime(FRAME_MS));
    jest.useRealTimers();
  }
}

test('a barcode held in view adds 1, however many frames show it', async () => {
  await scanning(() => holdInView(BARCODE));
  expect(screen.getByText(ADDED)).toBeOnTheScreen();
  expect(quantity()).toBe('1');
});

test('a phone that stalls with a barcode in view does not count it again', async () => {
  await scanning(() => {
    holdInView(BARCODE);
    jest.setSystemTime(Date.now() + 3000);
    holdInView(BARCODE);
  });
  expect(quantity()).toBe('1');
});

test('three scans of one barcode are billed as one line of 3', async () => {
  await scanning(() => {
    for (let scan = 0; scan < 3; scan += 1) {
      holdInView(BARCODE);
      lookAway();
    }
  });
  await tap('Save');
  await screen.findByRole('button', { name: 'Share PDF' });

  const [invoice] = await shop.owner.all('/invoices');
  expect(invoice.lines.map(({ qty }) => Number(qty))).toEqual([3]);
  expect(cameraView()).toBeUndefined();
});

test('a barcode is found without the leading 0 that iOS drops', async () => {
  await scanning(() => holdInView(BARCODE.slice(1)));
  expect(screen.getByText(ADDED)).toBeOnTheScreen();
});

test('an unknown code is said, adds nothing, and leaves the camera open', async () => {
  await scanning(() => holdInView('8900000000000'));
  expect(screen.getByText('No product has the code 8900000000000.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  expect(cameraView()).toBeDefined();
});

test('a camera that fails to start is said', async () => {
  await scanning(() =>
    fireEvent(cameraView(), 'mountError', { nativeEvent: { message: 'In use' } }),
  );
  expect(screen.getByText(/The camera did not start/)).toBeOnTheScreen();
});

test('the back button closes the camera first, and then the screen', async () => {
  await scanning(() => systemSends('hardwareBackPress'));
  expect(cameraView()).toBeUndefined();
  expect(screen.getByLabelText(SEARCH)).toBeOnTheScreen();

  systemSends('hardwareBackPress');
  await waitFor(() => expect(screen.queryByLabelText(SEARCH)).not.toBeOnTheScreen());
});

test('with the camera denied, its button is hidden and a typed barcode is found', async () => {
  device.cameraPermission = { status: 'denied', canAskAgain: false };
  await openCounter();
  expect(scanButton()).toBeNull();

  await type(SEARCH, BARCODE);
  fireEvent(screen.getByLabelText(SEARCH), 'submitEditing');
  expect(quantity()).toBe('1');
});

test('refusing the prompt hides the button, also after a restart', async () => {
  device.cameraPrompt.mockReturnValue(DENIED_FOR_NOW);
  await openCounter();
  expect(device.cameraPrompt).not.toHaveBeenCalled();
  await tap('Scan barcode');
  await waitFor(() => expect(scanButton()).not.toBeOnTheScreen());
  expect(cameraView()).toBeUndefined();

  kill();
  launch();
  await openCounter();
  expect(scanButton()).toBeNull();
});

test('a camera allowed "Only this time" is asked for again once that has lapsed', async () => {
  await scanning(() => holdInView(BARCODE));
  kill();
  device.cameraPermission = DENIED_FOR_NOW;
  launch();

  await scanning(() => holdInView(BARCODE));
  expect(device.cameraPrompt).toHaveBeenCalledTimes(2);
  expect(quantity()).toBe('2');
});
