import AsyncStorage from '@react-native-async-storage/async-storage';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { BackHandler } from 'react-native';
import { layout } from '../../styles/theme';

// No QR codes: those on a pack are links, and would be reported as unknown products.
const SETTINGS = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14'],
};

// Android also says "denied" once an "Only this time" has lapsed. The last answer tells them apart.
const LAST_ANSWER_KEY = 'camera-answer';

const mayOffer = async ({ status, canAskAgain }) =>
  status !== 'denied' ||
  (canAskAgain && (await AsyncStorage.getItem(LAST_ANSWER_KEY)) === 'granted');

/** `request` resolves with whether the camera may be used. */
export function useCameraAccess() {
  const [permission, requestPermission, readPermission] = useCameraPermissions({ get: false });
  const [available, setAvailable] = useState(false);
  useEffect(() => {
    readPermission().then(mayOffer).then(setAvailable);
  }, [readPermission]);
  async function request() {
    if (permission.granted) return true;
    const { status, granted } = await requestPermission();
    // A full phone must still scan.
    AsyncStorage.setItem(LAST_ANSWER_KEY, status).catch(() => {});
    setAvailable(granted);
    return granted;
  }
  return { available, request };
}

/** Calls `onCode` for every frame that shows a barcode, and `onBack` for Android's back button. */
export function BarcodeCamera({ onCode, onFailure, onBack }) {
  const goBack = useEffectEvent(onBack);
  useEffect(() => {
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      goBack();
      return true;
    });
    return () => listener.remove();
  }, []);
  return (
    <CameraView
      style={layout.grow}
      barcodeScannerSettings={SETTINGS}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={onFailure}
    />
  );
}
