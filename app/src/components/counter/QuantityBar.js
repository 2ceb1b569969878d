import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readLine } from '../../stores/basketLines';
import { colors, layout, radius, size, space, tones } from '../../styles/theme';
import { IconButton } from '../Button';
import { Problem } from '../form/Labelled';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { QuantityStepper } from './QuantityStepper';

/**
 * The quantity of the product just picked. It stands as the placeholder, so typing replaces it with
 * nothing to select or delete first. `pick` is a new `{ productId, focus }` for every tap or scan.
 */
export function QuantityBar({ basket, pick, onNext }) {
  const { productId } = pick;
  const line = basket.useBasket(({ lines }) => lines.find((each) => each.productId === productId));
  const input = useRef(null);
  const [typing, setTyping] = useState(null);
  useLayoutEffect(() => {
    if (pick.focus) input.current?.focus();
  }, [pick]);
  if (!line) return null;

  const replaced = typing?.pick === pick ? typing.replaced : null;
  function type(text) {
    setTyping(text === '' ? null : { pick, replaced: replaced ?? line.qty });
    basket.changeLine(productId, { qty: text || (replaced ?? line.qty) });
  }
  function step(by) {
    setTyping(null);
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
          <Text kind="label" numberOfLines={1}>
            {line.name}
          </Text>
        )}
        <View style={styles.controls}>
          <QuantityStepper
            ref={input}
            line={line}
            value={replaced === null ? '' : line.qty}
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
  bar: {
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
