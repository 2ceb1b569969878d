import { createContext, use, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { lineIn, readLine } from '../../stores/basketLines';
import { colors, layout, radius, size, space, tones } from '../../styles/theme';
import { IconButton } from '../Button';
import { Problem } from '../form/Labelled';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Word, Words } from '../Words';
import { QuantityInput, QuantityStepper } from './QuantityStepper';

const Picked = createContext();
const NOTHING = { pick: {}, line: { name: '' } };

/** Its contents stay mounted between picks, so that a tap has little to draw. */
function WhilePicked({ basket, picks, children }) {
  const pick = useStore(picks);
  const line = basket.useBasket((typed) => lineIn(typed, pick?.productId));
  const picked = line ? { pick, line, problem: readLine(line).problem } : NOTHING;
  return (
    <View style={line ? styles.bar : layout.hidden}>
      <Picked value={picked}>
        <Words value={picked.line}>{children}</Words>
      </Picked>
    </View>
  );
}

function ProblemOr({ children }) {
  const { problem } = use(Picked);
  return problem ? <Problem>{problem}</Problem> : children;
}

/** The quantity stands as the placeholder, so typing replaces it with nothing to select or delete. */
function Quantity({ basket, picks, onNext }) {
  const { pick, line, problem } = use(Picked);
  const input = useRef(null);
  useLayoutEffect(() => {
    if (pick.focus) input.current.focus();
    else if (!pick.productId) input.current.blur();
  }, [pick]);

  const { productId, replaced = line.qty } = pick;
  function type(text) {
    picks.setState({ productId, ...(text && { replaced }) }, true);
    basket.changeLine(productId, { qty: text || replaced });
  }
  return (
    <QuantityInput
      ref={input}
      line={line}
      value={'replaced' in pick ? line.qty : ''}
      placeholder={line.qty}
      placeholderTextColor={tones.neutral.text}
      invalid={Boolean(problem)}
      onChangeText={type}
      selectTextOnFocus={false}
      returnKeyType="next"
      blurOnSubmit={false}
      onSubmitEditing={onNext}
    />
  );
}

/**
 * The quantity of the product just picked. `picks` is a store of `{ productId, focus? }`, or of null.
 * Once a quantity is typed, the pick also holds the one that it `replaced`.
 */
export function QuantityBar({ basket, picks, onNext }) {
  const pickedId = () => picks.getState().productId;
  function step(by) {
    picks.setState({ productId: pickedId() }, true);
    basket.step(pickedId(), by);
  }
  function remove() {
    basket.remove(pickedId());
    onNext();
  }
  const next = () => !readLine(lineIn(basket.getState(), pickedId())).problem && onNext();

  return (
    <WhilePicked basket={basket} picks={picks}>
      <View style={layout.readable}>
        <ProblemOr>
          <Text kind="label" numberOfLines={1}>
            <Word of="name" />
          </Text>
        </ProblemOr>
        <View style={styles.controls}>
          <QuantityStepper onStep={step}>
            <Quantity basket={basket} picks={picks} onNext={next} />
          </QuantityStepper>
          <Text kind="caption" numberOfLines={1} style={layout.grow}>
            <Word of="unit" />
          </Text>
          <IconButton
            icon="trash-outline"
            label="Remove this item"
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
    </WhilePicked>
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
