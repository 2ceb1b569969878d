import { allowsFractions } from '@wholesale/rules';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, layout, radius, size, space } from '../../styles/theme';
import { IconButton } from '../Button';

/** A small number on a line. Paper's input is too slow to have one on each of 100 lines. */
export const LineInput = ({ invalid, style, ...input }) => (
  <TextInput
    inputMode="decimal"
    maxLength={16}
    selectTextOnFocus
    placeholderTextColor={colors.muted}
    style={[layout.input, styles.input, invalid && layout.invalid, style]}
    {...input}
  />
);

export const QuantityStepper = ({ line: { name, unit }, onStep, ...input }) => (
  <View style={styles.stepper}>
    <IconButton
      icon="remove"
      label={`One less ${name}`}
      onPress={() => onStep(-1)}
      style={styles.step}
    />
    <LineInput
      aria-label={`Quantity of ${name}`}
      inputMode={allowsFractions(unit) ? 'decimal' : 'numeric'}
      style={styles.quantity}
      {...input}
    />
    <IconButton
      icon="add"
      label={`One more ${name}`}
      onPress={() => onStep(1)}
      style={styles.step}
    />
  </View>
);

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  step: { borderRadius: radius.pill, backgroundColor: colors.fill },
  input: {
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    paddingVertical: 0,
    textAlign: 'center',
    fontFamily: fonts.medium,
  },
  quantity: { width: 64 },
});
