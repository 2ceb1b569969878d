import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AboveKeyboard } from '../src/components/AboveKeyboard';
import {
  billTwoBags,
  signInToNewShop,
  SEARCH,
  sees,
  systemSends,
  tap,
  type,
} from '../testing/phone';

let shop;

beforeEach(async () => {
  shop = await signInToNewShop({ product: { openingStock: 1 } });
});

async function chooseCustomer() {
  await tap('Customer: Walk-in');
  await sees('Choose customer');
}

test('the back button answers a dialog with no, and keeps the bill', async () => {
  await billTwoBags();
  await sees('Go back');
  systemSends('hardwareBackPress');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Save' })).not.toBeBusy());
  expect(screen.queryByText('Go back')).toBeNull();
  expect(screen.getByRole('button', { name: /2 added/ })).toBeOnTheScreen();
  expect(await shop.owner.all('/invoices')).toEqual([]);
});

test('the back button asks before typed text is lost', async () => {
  await tap('New bill');
  await chooseCustomer();
  await tap('New customer');
  await type(/name$/i, 'Laxmi Stores');
  systemSends('hardwareBackPress');

  await tap('Keep editing');
  expect(screen.getByDisplayValue('Laxmi Stores')).toBeOnTheScreen();
});

test('a screen clears the keyboard, also one that was open before it', async () => {
  function layOutTopScreen() {
    const frame = screen.UNSAFE_getAllByType(AboveKeyboard).at(-1).findByType('View');
    fireEvent(frame, 'layout', { nativeEvent: { layout: { y: 80, height: 700 } } });
    return frame;
  }
  await tap('New bill');
  await screen.findByLabelText(SEARCH);
  const counter = layOutTopScreen();
  systemSends('keyboardDidShow', { endCoordinates: { screenY: 500, height: 280 } });
  expect(counter).toHaveStyle({ paddingBottom: 280 });

  await chooseCustomer();
  const customers = layOutTopScreen();
  expect(customers).toHaveStyle({ paddingBottom: 280 });

  systemSends('keyboardDidHide', { endCoordinates: { screenY: 804, height: 0 } });
  expect(customers).toHaveStyle({ paddingBottom: 0 });
});
