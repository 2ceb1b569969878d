import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { haptics } from '../../services/haptics';
import { createScanGate } from '../../services/scanGate';
import { colors } from '../../styles/theme';
import { IconButton } from '../Button';
import { Strip } from '../Notice';
import { BarcodeCamera, useCameraAccess } from './BarcodeCamera';

const NO_CAMERA = { tone: 'bad', message: 'The camera did not start. Type the code instead.' };

function ScanPanel({ onScan, close }) {
  const [gate] = useState(createScanGate);
  useEffect(() => gate.start(), [gate]);
  const [outcome, setOutcome] = useState({ message: 'Point the camera at a barcode.' });
  function onCode(code) {
    if (!gate.isDeliberate(code)) return;
    const result = onScan(code);
    (result?.tone === 'bad' ? haptics.warning : haptics.success)();
    if (result) setOutcome(result);
    else close();
  }
  // Only one camera view may be live, and a covered screen stays mounted.
  const inView = useIsFocused();
  return (
    <View aria-live="polite">
      <View style={styles.camera}>
        {inView && (
          <BarcodeCamera onCode={onCode} onFailure={() => setOutcome(NO_CAMERA)} onBack={close} />
        )}
      </View>
      <Strip tone={outcome.tone}>{outcome.message}</Strip>
    </View>
  );
}

export const unknownCode = (code) => ({ tone: 'bad', message: `No product has the code ${code}.` });

/**
 * Gives a scan `button` and its camera `panel`, both absent when the camera is denied. `onScan(code)`
 * gives `{ tone, message }` to go on scanning, or nothing to close the camera.
 */
export function useScanner(onScan) {
  const { available, request } = useCameraAccess();
  const [open, setOpen] = useState(false);
  async function toggle() {
    Keyboard.dismiss();
    setOpen(!open && (await request()));
  }
  return {
    button: available && (
      <IconButton
        icon={open ? 'close' : 'barcode-outline'}
        label={open ? 'Stop scanning' : 'Scan barcode'}
        color={colors.accent}
        onPress={toggle}
      />
    ),
    panel: available && open && <ScanPanel onScan={onScan} close={() => setOpen(false)} />,
  };
}

const styles = StyleSheet.create({
  camera: { height: 160, backgroundColor: colors.bar, overflow: 'hidden' },
});
