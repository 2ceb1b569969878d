import { formatQty, formatRupees } from '@wholesale/rules';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, layout, radius, space, tints } from '../../styles/theme';
import { AVAILABILITY } from '../Badge';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

/** The least room that a tile takes, with its margins. */
export const TILE = { width: 190, height: 84 };

/** A wholesaler sees the stock figure, and may bill past it. A retailer sees only the badge. */
export const ProductTile = memo(function ProductTile({ product, useBasket, onPick }) {
  const { id, name, unit, stock, wholesalePrice, availability } = product;
  const qty = useBasket(({ lines }) => lines.find((line) => line.productId === id)?.qty);
  const { label, tone } = AVAILABILITY[availability];
  const soldOut = stock === undefined && availability === 'out';
  const supply = stock === undefined ? label : formatQty(stock, unit);
  const price = formatRupees(wholesalePrice);
  const perUnit = stock === undefined ? `/${unit}` : '';
  return (
    <Touchable
      aria-label={`Add ${name}, ${price}${perUnit}, ${supply}${qty ? `, ${qty} added` : ''}`}
      disabled={soldOut}
      onPress={() => onPick(product)}
      style={[
        layout.card,
        styles.tile,
        qty !== undefined && layout.selected,
        soldOut && styles.soldOut,
      ]}
    >
      <Text kind="label" numberOfLines={3} style={styles.name}>
        {name}
      </Text>
      <View style={styles.foot}>
        <Text kind="strong" tone="accent" figures>
          {price}
          {perUnit !== '' && (
            <Text kind="caption" tone="neutral">
              {perUnit}
            </Text>
          )}
        </Text>
        <Text kind="label" tone={tone} figures style={[styles.pill, tints[tone]]}>
          {supply}
        </Text>
      </View>
      {Boolean(qty) && (
        <Text kind="label" figures numberOfLines={1} style={[styles.pill, styles.count]}>
          {qty}
        </Text>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    minHeight: TILE.height - 2 * space.xs,
    margin: space.xs,
    padding: space.sm + 2,
    gap: space.xs,
    justifyContent: 'space-between',
  },
  soldOut: { backgroundColor: colors.fill },
  name: { fontSize: 14, paddingRight: space.lg },
  foot: { ...layout.apart, columnGap: space.xs },
  pill: { fontSize: 12, paddingHorizontal: 6, borderRadius: radius.pill, overflow: 'hidden' },
  count: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    minWidth: 24,
    maxWidth: 80,
    paddingVertical: 3,
    textAlign: 'center',
    color: colors.onBar,
    backgroundColor: colors.accent,
  },
});
