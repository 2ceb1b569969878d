import { allowsFractions } from '@wholesale/rules';
import { StyleSheet, Text, TextInput, View } from 'react-native';
import { colors, fonts, layout, radius, size, space } from '../../styles/theme';
import { IconButton } from '../Button';

/**
 * A small number on a line. Paper's input is too slow to have one on each of 100 lines. An unseen
 * copy of the number sets the width, so that no digit is ever cut off.
 *
 * Key it by its product: a list reuses its cards, and the cursor would move to another line.
 */
export const LineInput = ({ invalid, style, ...input }) => (
  <View style={[styles.frame, style]}>
    <Text aria-hidden numberOfLines={1} style={styles.copy}>
      {input.value || input.placeholder}
    </Text>
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      maxLength={16}
      selectTextOnFocus
      placeholderTextColor={colors.muted}
      style={[layout.input, styles.input, invalid && layout.invalid]}
      {...input}
    />
  </View>
);

export const QuantityStepper = ({ line: { productId, name, unit }, onStep, ...input }) => (
  <View style={styles.stepper}>
    <IconButton
      icon="remove"
      label={`One less ${name}`}
      onPress={() => onStep(-1)}
      style={styles.step}
    />
    <LineInput
      key={productId}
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
  frame: { minHeight: size.touch },
  copy: { opacity: 0, padding: 6, fontFamily: fonts.medium, fontSize: 16 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    paddingVertical: 0,
    textAlign: 'center',
    fontFamily: fonts.medium,
  },
  quantity: { minWidth: 64, maxWidth: 116 },
});
