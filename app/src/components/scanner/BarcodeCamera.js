import { CameraView, useCameraPermissions } from 'expo-camera';
import { layout } from '../../styles/theme';

// No QR codes: those on a pack are links, and would be reported as unknown products.
const SETTINGS = {
  barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'itf14'],
};

/** `request` resolves with whether the camera may be used. */
export function useCameraAccess() {
  const [permission, requestPermission] = useCameraPermissions();
  return {
    available: permission !== null && permission.status !== 'denied',
    request: async () => permission.granted || (await requestPermission()).granted,
  };
}

/** Calls `onCode` for every frame that shows a barcode. */
export const BarcodeCamera = ({ onCode }) => (
  <CameraView
    style={layout.grow}
    barcodeScannerSettings={SETTINGS}
    onBarcodeScanned={({ data }) => onCode(data)}
  />
);
