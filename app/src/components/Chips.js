import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, size, space, tones } from '../styles/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const Chip = ({ label, selected, onPress, role = 'radio' }) => (
  <Touchable role={role} aria-checked={selected} onPress={onPress} style={styles.target}>
    <View style={[styles.chip, selected && styles.selected]}>
      <Text kind="label" style={selected ? styles.selectedText : styles.text}>
        {label}
      </Text>
    </View>
  </Touchable>
);

/** One choice among pills of `{ value, label }`. `children` are further chips, shown first. */
export const Chips = memo(function Chips({ options, value, onChange, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {children}
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: space.sm, paddingHorizontal: space.lg },
  target: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  chip: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  selected: { backgroundColor: colors.accent },
  text: { color: tones.neutral.text },
  selectedText: { color: colors.onBar },
});
