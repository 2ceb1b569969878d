import { memo, useCallback, useMemo, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../styles/theme';
import { PullToRefresh, useListRef } from '../List';
import { ProductTile, TILE } from './ProductTile';

const byPlace = (product, place) => String(place);

/**
 * Every keystroke redraws the grid, so it holds one screenful until it is scrolled. It is a FlatList
 * because FlashList would measure each tile and then draw again.
 */
export const ProductGrid = memo(function ProductGrid({
  products,
  viewKey,
  useBasket,
  onPick,
  empty,
}) {
  const list = useListRef(viewKey);
  const { width, height } = useWindowDimensions();
  const columns = Math.max(2, Math.floor(width / TILE.width));
  const [scrolledKey, setScrolledKey] = useState(null);
  // The header takes over a row's height, so these always overflow, and can be scrolled.
  const screenful = columns * Math.floor(height / TILE.height - 0.25);
  const count = scrolledKey === viewKey ? Infinity : screenful;
  const shown = useMemo(() => {
    const tiles = products.slice(0, count);
    // Blanks keep a short last row's tiles at their width.
    while (tiles.length % columns > 0) tiles.push(null);
    return tiles;
  }, [products, count, columns]);
  const renderItem = useCallback(
    ({ item }) =>
      item ? (
        <ProductTile product={item} useBasket={useBasket} onPick={onPick} />
      ) : (
        <View style={styles.blank} />
      ),
    [useBasket, onPick],
  );

  return (
    <FlatList
      key={columns}
      ref={list}
      data={shown}
      numColumns={columns}
      keyExtractor={byPlace}
      renderItem={renderItem}
      windowSize={5}
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolledKey(viewKey)}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={empty}
      refreshControl={<PullToRefresh />}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  blank: { flex: 1, margin: space.xs, padding: space.md - 1 },
  content: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
