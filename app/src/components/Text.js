import { Text as NativeText } from 'react-native';
import { inks, type } from '../styles/theme';

/** `kind` names a style of the theme's `type`. `figures` aligns digits, for money. */
export function Text({ kind = 'body', tone, figures, style, ...props }) {
  return <NativeText style={[type[kind], figures && type.figures, inks[tone], style]} {...props} />;
}

export const Heading = (props) => <Text kind="heading" role="heading" aria-level={2} {...props} />;

export const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export const capitalised = (word) => word[0].toUpperCase() + word.slice(1);
