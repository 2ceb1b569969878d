import { StyleSheet, View } from 'react-native';
import { colors, layout, size, space } from '../styles/theme';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A list's card: a title over details, and at the right a value over a badge or a note. */
export function Row({ icon, title, details, value, valueTone, note, badge, onPress, children }) {
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={[layout.card, styles.card]}>
      <View style={[layout.row, styles.content]}>
        {icon && <Icon name={icon} color={colors.accent} />}
        <View style={layout.grow}>
          <Text kind="strong">{title}</Text>
          {[details]
            .flat()
            .filter(Boolean)
            .map((detail, index) => (
              <Text key={index} kind="caption" figures>
                {detail}
              </Text>
            ))}
        </View>
        <View style={[layout.end, styles.right]}>
          {value && (
            <Text kind="strong" tone={valueTone} figures>
              {value}
            </Text>
          )}
          {note && (
            <Text kind="caption" figures style={styles.note}>
              {note}
            </Text>
          )}
          {badge && <Badge {...badge} />}
        </View>
        {onPress && !value && <Icon name="chevron-forward" size={18} color={colors.muted} />}
      </View>
      {children}
    </Frame>
  );
}

export const dotted = (...parts) => parts.filter(Boolean).join(' · ');

const styles = StyleSheet.create({
  card: {
    minHeight: size.input + space.xs,
    padding: space.md,
    gap: space.sm,
    justifyContent: 'center',
  },
  content: { gap: space.md },
  right: { maxWidth: '55%' },
  note: { textAlign: 'right' },
});
