import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { searchProducts } from '../../services/search';
import { space } from '../../styles/theme';
import { SearchResults } from '../SearchResults';
import { NoMatch } from '../States';
import { ProductTile, TILE } from './ProductTile';

export const ProductGrid = memo(function ProductGrid({ products, search, categoryId, ...tile }) {
  const inCategory = categoryId
    ? products.filter((product) => product.categoryId === categoryId)
    : products;
  const shape = {
    columns: Math.max(2, Math.floor(useWindowDimensions().width / TILE.width)),
    rowHeight: TILE.height,
    rowStyle: styles.row,
    // Blanks keep a short last row's tiles at their width.
    blank: <View style={styles.blank} />,
  };
  return (
    <SearchResults
      search={search}
      // A search looks through every category.
      find={(text, limit) => searchProducts(text.trim() ? products : inCategory, text, limit)}
      viewKey={categoryId}
      shape={shape}
      renderItem={(product) => <ProductTile product={product} {...tile} />}
      footer={<View style={styles.underQuantityBar} />}
      empty={<NoMatch message="No product has this name, SKU or barcode." />}
    />
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: space.md },
  underQuantityBar: { height: TILE.height },
  blank: { flex: 1, margin: space.xs, padding: space.md - 1 },
});
