// Drives the whole app by what its user sees.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import App from '../App';
import { useFeedback } from '../src/stores/feedback';
import { useSession } from '../src/stores/session';
import { backend, openStockedShop } from './outside';

export const sees = async (text) => (await screen.findAllByText(text))[0];

/** As a screen reader presses: at no particular spot. */
export const press = (element) => fireEvent.press(element, { nativeEvent: {} });

/** Of several buttons with that name, the last is a dialog's. */
export async function tap(name) {
  press((await screen.findAllByRole('button', { name })).at(-1));
}

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** A cold start: the app knows only what is in the phone's storage. */
export function launch() {
  for (const store of [useSession, useFeedback]) store.setState(store.getInitialState());
  render(<App />);
}

export const kill = () => screen.unmount();

export async function launchAndSignIn(contact) {
  launch();
  await type('Mobile number or email', contact);
  await tap('Send code');
  await screen.findByLabelText('Code');
  await type('Code', backend.codes.get(contact));
  await tap('Sign in');
  await screen.findByLabelText(/Home|Catalogue/);
}

export async function signInToNewShop(fields) {
  const shop = await openStockedShop(backend, fields);
  await launchAndSignIn(shop.owner.contact);
  return shop;
}

/** An event that the phone's system sends to React Native. */
export const systemSends = (event, details) => act(() => DeviceEventEmitter.emit(event, details));

export async function billTwoBags() {
  await tap('New bill');
  await tap(/^Basmati Rice 5kg/);
  await type('Quantity of Basmati Rice 5kg', '2');
  await tap('Save');
}

export const SEARCH = 'Search name, SKU or barcode';
