import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { untilCached } from '../testing/files';
import { device, nativeError } from '../testing/nativeModules';
import { network, NO_NETWORK, WIFI } from '../testing/network';
import { backend, nodeFetch } from '../testing/outside';
import { billTwoBags, kill, launch, press, sees, signInToNewShop, tap } from '../testing/phone';

const NUMBER = 'BB/26-27/0001';
const A4_PDF = { name: 'BB-26-27-0001.pdf', width: 595, height: 842, textZoom: 100 };

let shop;

beforeEach(async () => {
  // The app follows the server's clock, so the financial year is the same on any day.
  backend.setTime('2026-10-15T06:00:00Z');
  shop = await signInToNewShop();
});

/** Taps a button, waits until it is idle again, and gives what it handed to the system's `dialog`. */
async function handedTo(dialog, button) {
  dialog.mockClear();
  await tap(button);
  await waitFor(() => expect(dialog).toHaveBeenCalledTimes(1));
  await waitFor(() => expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen());
  return dialog.mock.lastCall;
}

const issuedNumbers = async () => (await shop.owner.all('/invoices')).map(({ number }) => number);
const retryButton = () => screen.queryByRole('button', { name: 'Retry' });

describe('a saved bill', () => {
  beforeEach(async () => {
    await billTwoBags();
    await sees(NUMBER);
  });

  test('is shared as an A4 PDF named after its number, and can be shared again', async () => {
    const [pdf, options] = await handedTo(device.shareSheet, 'Share PDF');
    expect(pdf).toMatchObject(A4_PDF);
    expect(pdf.html).toContain(NUMBER);
    expect(pdf.html).toContain('236.00');
    expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });

    expect(await handedTo(device.shareSheet, 'Share PDF')).toEqual([pdf, options]);
  });

  test('offers Retry after a failed share, and is not saved again', async () => {
    device.shareSheet.mockRejectedValueOnce(nativeError('ERR_SHARING_FAILED'));
    await handedTo(device.shareSheet, 'Share PDF');

    const [pdf] = await handedTo(device.shareSheet, 'Retry');
    expect(pdf).toMatchObject(A4_PDF);
    expect(retryButton()).toBeNull();
    expect(network.requests.filter((url) => url.endsWith('/invoices'))).toHaveLength(1);
    expect(await issuedNumbers()).toEqual([NUMBER]);
  });

  test('is shared after a restart with no network', async () => {
    const online = await handedTo(device.shareSheet, 'Share PDF');
    await untilCached(NUMBER);
    kill();
    network.changeTo(NO_NETWORK);
    launch();
    press(await screen.findByLabelText('Bills'));
    press(await sees(new RegExp(NUMBER)));

    expect(await handedTo(device.shareSheet, 'Share PDF')).toEqual(online);
  });

  test('is printed from its PDF file, in one copy or three', async () => {
    const [one] = await handedTo(device.printDialog, 'Print');
    expect(one).toMatchObject(A4_PDF);
    expect(one.html).not.toContain('TRIPLICATE');

    const [three] = await handedTo(device.printDialog, 'Print 3 copies');
    expect(three.html).toContain('TRIPLICATE FOR SUPPLIER');
  });

  test("reports a failed print job, but not the closing of iOS's print dialog", async () => {
    device.printDialog.mockRejectedValueOnce(nativeError('ERR_PRINT_INCOMPLETE'));
    await handedTo(device.printDialog, 'Print');
    expect(retryButton()).toBeNull();

    device.printDialog.mockRejectedValueOnce(nativeError('ERR_PRINTING_JOB_FAILED'));
    await handedTo(device.printDialog, 'Print');
    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});

test('a bill made offline outlasts a kill, and is numbered when the network returns', async () => {
  await untilCached(shop.product.id, shop.business.gstin);
  network.changeTo(NO_NETWORK);
  await billTwoBags();
  await sees('Draft bill');
  kill();
  launch();
  await sees(/offline/i);
  expect(await issuedNumbers()).toEqual([]);

  network.changeTo(WIFI);
  await waitFor(async () => expect(await issuedNumbers()).toEqual([NUMBER]));
});

test('the token is in the secure store, and not in AsyncStorage', async () => {
  await billTwoBags();
  await sees(NUMBER);

  const { token } = JSON.parse(device.keychain.get('token'));
  const headers = { authorization: `Bearer ${token}` };
  expect((await nodeFetch(`${backend.url}/account`, { headers })).status).toBe(200);
  const everWritten = JSON.stringify(AsyncStorage.multiSet.mock.calls);
  expect(everWritten).toContain(shop.product.id);
  expect(everWritten).not.toContain(token);
});
