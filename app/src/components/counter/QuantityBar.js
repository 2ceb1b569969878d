import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { lineIn, readLine } from '../../stores/basketLines';
import { colors, layout, radius, size, space, tones } from '../../styles/theme';
import { IconButton } from '../Button';
import { Problem } from '../form/Labelled';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { QuantityStepper } from './QuantityStepper';

/**
 * The quantity of the product just picked. It stands as the placeholder, so typing replaces it with
 * nothing to select or delete first.
 *
 * `picks` is a store of `{ productId, focus? }`, or of null. Once a quantity is typed, the pick also
 * holds the one that it `replaced`.
 */
export function QuantityBar({ basket, picks, onNext }) {
  const pick = useStore(picks);
  const line = basket.useBasket((typed) => lineIn(typed, pick?.productId));
  const input = useRef(null);
  useLayoutEffect(() => {
    if (pick?.focus) input.current?.focus();
  }, [pick]);
  // Hiding it would be faster, but Android drops the cursor of an input that is being unhidden.
  if (!line) return null;

  const { productId, replaced = line.qty } = pick;
  function type(text) {
    picks.setState({ productId, ...(text && { replaced }) }, true);
    basket.changeLine(productId, { qty: text || replaced });
  }
  function step(by) {
    picks.setState({ productId }, true);
    basket.step(productId, by);
  }
  function remove() {
    basket.remove(productId);
    onNext();
  }
  const { problem } = readLine(line);
  const next = () => !problem && onNext();

  return (
    <View style={styles.bar}>
      <View style={layout.readable}>
        {problem ? (
          <Problem>{problem}</Problem>
        ) : (
          <Text kind="label" numberOfLines={2}>
            {line.name}
          </Text>
        )}
        <View style={styles.controls}>
          <QuantityStepper
            ref={input}
            line={line}
            autoFocus={pick.focus}
            value={'replaced' in pick ? line.qty : ''}
            placeholder={line.qty}
            placeholderTextColor={tones.neutral.text}
            invalid={Boolean(problem)}
            onChangeText={type}
            onStep={step}
            selectTextOnFocus={false}
            returnKeyType="next"
            blurOnSubmit={false}
            onSubmitEditing={next}
          />
          <Text kind="caption" numberOfLines={1} style={layout.grow}>
            {line.unit}
          </Text>
          <IconButton
            icon="trash-outline"
            label={`Remove ${line.name}`}
            color={tones.bad.text}
            onPress={remove}
          />
          <Touchable onPress={next} style={[layout.centred, styles.next]}>
            <Text kind="strong" tone="accent">
              Next
            </Text>
          </Touchable>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // It floats, so that the tiles are not laid out again each time that it opens.
  bar: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: 2 },
  next: {
    minHeight: size.touch,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.accentTint,
  },
});
