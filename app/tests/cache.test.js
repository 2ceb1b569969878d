import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { RefreshControl } from 'react-native';
import { cacheStorage } from '../src/services/cacheStorage';
import { fileHolding, keptFiles, untilCached } from '../testing/files';
import { device } from '../testing/nativeModules';
import { network, NO_NETWORK } from '../testing/network';
import { backend, generateSample } from '../testing/outside';
import { kill, launch, launchAndSignIn, press, SEARCH, sees, tap, type } from '../testing/phone';

const ANDROID_ROW_BYTES = 2_000_000;

describe('with 10,000 products and 2,000 parties', () => {
  let sample;
  let product;
  let customer;

  beforeAll(async () => {
    const size = { products: 10_000, customers: 2000, bills: 3 };
    sample = await generateSample(backend.db, { size });
    product = sample.products.at(-10);
    customer = sample.customers.at(-1);
  });

  beforeEach(async () => {
    await launchAndSignIn(sample.contacts.owner);
    await untilCached(product.barcode, customer.id, 'invoicePrefix');
    kill();
  });

  const pullDown = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  test('the app starts and bills with no network, with nothing large in AsyncStorage', async () => {
    network.changeTo(NO_NETWORK);
    launch();
    await tap('New bill');
    await tap('Customer: Walk-in');
    await type('Search name, phone or GSTIN', customer.name);
    press(await sees(customer.name));
    await type(SEARCH, product.barcode);
    press(await sees(product.name));
    await tap('Save');
    await sees('Draft bill');
    expect(await sees(customer.name)).toBeOnTheScreen();

    expect(fileHolding(product.barcode).size).toBeGreaterThan(ANDROID_ROW_BYTES);
    const everWritten = JSON.stringify(AsyncStorage.multiSet.mock.calls);
    expect(everWritten).toContain(product.id);
    expect(everWritten.length).toBeLessThan(ANDROID_ROW_BYTES / 100);
  });

  test('the catalogue is rewritten after a change, and not after an unchanged poll', async () => {
    const owner = await backend.signIn(sample.contacts.owner);
    const writtenAt = fileHolding(product.barcode).lastModified;
    launch();
    await sees('New bill');
    network.requests = [];
    // Categories are saved in another file. Once the second is there, the first poll has had its turn.
    for (const name of ['Stationery', 'Crockery']) {
      await owner.post('/categories', { name });
      await pullDown();
      await untilCached(name);
    }
    expect(network.requests).toContainEqual(expect.stringContaining('/products?since='));
    expect(fileHolding(product.barcode).lastModified).toBe(writtenAt);

    await owner.patch(`/products/${sample.products[0].id}`, { sku: 'CHANGED-SKU' });
    await pullDown();
    await untilCached('CHANGED-SKU');
    expect(fileHolding(product.barcode).lastModified).toBeGreaterThan(writtenAt);
  });

  test('signing out removes the cache and the token', async () => {
    launch();
    press(await screen.findByLabelText(/More/));
    press(await sees('Settings'));
    await tap('Sign out');
    await sees('Sign out?');
    await tap('Sign out');
    await sees('Send code');

    await waitFor(() => expect(keptFiles()).toEqual([]));
    expect(device.keychain.size).toBe(0);
  });
});

describe('a cache file that is being replaced', () => {
  beforeEach(() => cacheStorage.setItem('books', 'old'));

  test('stays whole when the disk is full, with no half-written file beside it', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
      throw new Error('No space left');
    });
    await expect(cacheStorage.setItem('books', 'new')).rejects.toThrow('No space left');
    expect(keptFiles().map((file) => file.textSync())).toEqual(['old']);
  });

  test('outlasts a kill between the two steps of a move', async () => {
    jest.spyOn(File.prototype, 'move').mockImplementationOnce(async (target) => target.delete());
    await cacheStorage.setItem('books', 'new');
    expect(await cacheStorage.getItem('books')).toBe('new');

    await cacheStorage.removeItem('books');
    expect(keptFiles()).toEqual([]);
  });
});
