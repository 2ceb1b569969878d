// An edge-to-edge window is not resized for the keyboard. KeyboardAvoidingView hears only of changes,
// and Android reports none when the keyboard stays open from one screen to the next.
import { useState, useSyncExternalStore } from 'react';
import { Keyboard, View } from 'react-native';

function onKeyboardChange(hear) {
  const listeners = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
    Keyboard.addListener(event, hear),
  );
  return () => listeners.forEach((listener) => listener.remove());
}

const keyboardTop = () => Keyboard.metrics()?.screenY ?? Infinity;

export function AboveKeyboard({ style, ...props }) {
  const [bottom, setBottom] = useState(0);
  const covered = bottom - useSyncExternalStore(onKeyboardChange, keyboardTop);
  return (
    <View
      {...props}
      onLayout={({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height)}
      style={[style, { paddingBottom: Math.max(0, covered) }]}
    />
  );
}
