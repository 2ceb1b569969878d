import { FlashList } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../styles/theme';
import { LIST_BEHAVIOUR, PullToRefresh, useListRef } from '../List';
import { ProductTile } from './ProductTile';

const TILE_WIDTH = 190;
// Laying out all 10,000 results would slow each keystroke, so more are added on scrolling.
const TILES_PER_STEP = 40;

export const ProductGrid = memo(function ProductGrid({
  products,
  viewKey,
  useBasket,
  onPick,
  empty,
}) {
  const list = useListRef(viewKey);
  const columns = Math.max(2, Math.floor(useWindowDimensions().width / TILE_WIDTH));
  const [grown, setGrown] = useState({});
  const count = grown.viewKey === viewKey ? grown.count : TILES_PER_STEP;
  const shown = useMemo(() => products.slice(0, count), [products, count]);
  const renderItem = useCallback(
    ({ item }) => <ProductTile product={item} useBasket={useBasket} onPick={onPick} />,
    [useBasket, onPick],
  );

  return (
    <FlashList
      {...LIST_BEHAVIOUR}
      ref={list}
      data={shown}
      numColumns={columns}
      renderItem={renderItem}
      drawDistance={100}
      onEndReached={() =>
        count < products.length && setGrown({ viewKey, count: count + TILES_PER_STEP })
      }
      ListEmptyComponent={empty}
      refreshControl={<PullToRefresh />}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
