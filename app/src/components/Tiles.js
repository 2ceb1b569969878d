import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, size, space, tones } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among `{ value, label, icon?, hint? }`: side by side, or `stacked` for long labels. */
export const Tiles = ({ label, options, value, onChange, stacked }) => (
  <View role="radiogroup" aria-label={label} style={stacked ? styles.stacked : styles.sideBySide}>
    {options.map((option) => {
      const selected = option.value === value;
      const icon = stacked ? `radio-button-${selected ? 'on' : 'off'}` : option.icon;
      return (
        <Touchable
          key={String(option.value)}
          role="radio"
          aria-checked={selected}
          onPress={() => onChange(option.value)}
          style={[styles.tile, stacked ? styles.wide : styles.narrow, selected && layout.selected]}
        >
          {icon && <Icon name={icon} color={selected ? tones.accent.text : colors.muted} />}
          <View style={stacked && layout.grow}>
            <Text kind={stacked ? 'strong' : 'label'} tone={selected ? 'accent' : undefined}>
              {option.label}
            </Text>
            {option.hint && (
              <Text kind="caption" tone="neutral">
                {option.hint}
              </Text>
            )}
          </View>
        </Touchable>
      );
    })}
  </View>
);

const styles = StyleSheet.create({
  stacked: { gap: space.sm },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: {
    minHeight: size.input,
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  wide: { flexDirection: 'row', gap: space.md, padding: space.md },
  narrow: {
    flexGrow: 1,
    minWidth: 52,
    justifyContent: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
  },
});
