import { ActivityIndicator, StyleSheet } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { useDeliberatePress } from '../hooks/useDeliberatePress';
import { colors, layout, radius, size, space, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MODES = { primary: 'contained', secondary: 'outlined', quiet: 'text' };

// Paper's own spinner has no name for a screen reader.
const Spinner = ({ color }) => <ActivityIndicator color={color} aria-label="Working" />;

export function Button({ label, kind = 'primary', icon, danger, busy, disabled, grow, onPress }) {
  const colour = danger && { [kind === 'primary' ? 'buttonColor' : 'textColor']: tones.bad.text };
  return (
    <PaperButton
      mode={MODES[kind]}
      icon={busy ? Spinner : icon && (({ color }) => <Icon name={icon} size={18} color={color} />)}
      disabled={disabled}
      accessibilityLabel={label}
      onPress={useDeliberatePress(onPress)}
      style={[styles.button, kind === 'secondary' && styles.secondary, grow && styles.grow]}
      contentStyle={styles.content}
      labelStyle={styles.label}
      compact
      {...colour}
    >
      {label}
    </PaperButton>
  );
}

export const IconButton = ({ icon, label, color = colors.text, style, ...props }) => (
  <Touchable aria-label={label} style={[styles.icon, layout.centred, style]} {...props}>
    <Icon name={icon} color={color} />
  </Touchable>
);

const styles = StyleSheet.create({
  button: { borderRadius: radius.card },
  secondary: { borderColor: colors.inputBorder, backgroundColor: colors.card },
  // Buttons in a wrapping row share it, and move to the next before a label is cut.
  grow: { flexGrow: 1 },
  content: { minHeight: size.input - 2, paddingHorizontal: space.xs },
  label: { fontSize: 15 },
  icon: { width: size.touch, height: size.touch },
});
