import { Pressable } from 'react-native';
import { layout } from '../styles/theme';
import { tapProps } from './tapProps';

/** Anything that can be tapped, and shows that it was. */
export const Touchable = ({ style, ...props }) => (
  <Pressable
    role="button"
    style={({ pressed }) => [style, pressed && layout.pressed]}
    {...tapProps}
    {...props}
  />
);
