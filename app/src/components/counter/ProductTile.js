import { formatQty, formatRupees } from '@wholesale/rules';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { lineIn, readLine } from '../../stores/basketLines';
import { colors, layout, radius, space, tints, tones } from '../../styles/theme';
import { AVAILABILITY } from '../Badge';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Word, Words } from '../Words';

/** The least room that a tile takes, with its margins. */
export const TILE = { width: 190, height: 92 };

const Facts = memo(function Facts({ tone, showsUnit }) {
  return (
    <>
      <Text kind="label" style={styles.name}>
        <Word of="name" />
      </Text>
      <Text kind="strong" tone="accent" figures>
        <Word of="price" />
        {showsUnit && (
          <Text kind="caption" tone="neutral">
            <Word of="perUnit" />
          </Text>
        )}
      </Text>
      <Text kind="label" tone={tone} style={[styles.pill, tints[tone]]}>
        <Word of="supply" />
      </Text>
    </>
  );
});

// It is named by its contents. Android never clears a label, so a reused tile would keep an old one.
const Face = memo(function Face({ tone, showsUnit, qty, invalid, ...button }) {
  return (
    <Touchable
      testID="product-tile"
      accessibilityHint="Adds it"
      style={[
        layout.card,
        styles.tile,
        qty !== undefined && layout.selected,
        button.disabled && styles.soldOut,
      ]}
      {...button}
    >
      <Facts tone={tone} showsUnit={showsUnit} />
      {qty !== undefined && (
        <Text
          kind="label"
          aria-label={invalid ? 'Needs fixing' : `${qty} added`}
          numberOfLines={1}
          style={[styles.pill, styles.count, invalid && styles.invalid]}
        >
          {invalid ? 'Fix' : qty}
        </Text>
      )}
    </Touchable>
  );
});

/** A wholesaler sees the stock figure, and may bill past it. A retailer sees only the badge. */
export const ProductTile = memo(function ProductTile({ product, useBasket, onPick }) {
  const { id, name, unit, stock, wholesalePrice, availability } = product;
  const line = useBasket((typed) => lineIn(typed, id));
  const { label, tone } = AVAILABILITY[availability];
  const forRetailer = stock === undefined;
  const supply = forRetailer ? label : formatQty(stock, unit);
  const { value, problem } = line ? readLine(line) : {};
  const price = formatRupees(value?.unitPrice ?? wholesalePrice);
  const perUnit = forRetailer ? `/${unit}` : '';
  return (
    <Words value={{ name, price, perUnit, supply }}>
      <Face
        tone={tone}
        showsUnit={forRetailer}
        qty={line?.qty}
        invalid={Boolean(problem)}
        disabled={forRetailer && availability === 'out'}
        onPress={useLatestCallback(() => onPick(product))}
      />
    </Words>
  );
});

const styles = StyleSheet.create({
  tile: {
    ...layout.apart,
    alignContent: 'space-between',
    flex: 1,
    margin: space.xs,
    padding: space.sm + 2,
    rowGap: space.xs,
    columnGap: space.xs,
  },
  soldOut: { backgroundColor: colors.fill },
  name: { width: '100%', fontSize: 14 },
  pill: { fontSize: 12, paddingHorizontal: 6, borderRadius: radius.pill },
  count: {
    position: 'absolute',
    top: -space.sm,
    right: -space.xs,
    minWidth: 24,
    maxWidth: 80,
    paddingVertical: 1,
    textAlign: 'center',
    color: colors.onBar,
    backgroundColor: colors.accent,
  },
  invalid: { backgroundColor: tones.bad.text },
});
