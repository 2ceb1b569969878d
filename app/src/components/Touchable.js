import { Pressable } from 'react-native';
import { useDeliberatePress } from '../hooks/useDeliberatePress';
import { layout } from '../styles/theme';
import { tapProps } from './tapProps';

/** Anything that can be tapped, and shows that it was. */
export const Touchable = ({ style, onPress, ...props }) => (
  <Pressable
    role="button"
    onPress={useDeliberatePress(onPress)}
    style={({ pressed }) => [style, pressed && layout.pressed]}
    {...tapProps}
    {...props}
  />
);
