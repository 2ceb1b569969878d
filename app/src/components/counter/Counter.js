import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { haptics } from '../../services/haptics';
import { findByCode, searchProducts } from '../../services/search';
import { layout } from '../../styles/theme';
import { CategoryChips } from '../CategoryChips';
import { unknownCode, useScanner } from '../scanner/useScanner';
import { Toolbar } from '../Screen';
import { SearchBar } from '../SearchBar';
import { NoMatch } from '../States';
import { ProductGrid } from './ProductGrid';
import { QuantityBar } from './QuantityBar';

const NO_MATCH = <NoMatch message="No product has this name, SKU or barcode." />;

/**
 * Search, tiles and a quantity, filling a basket. A `clerk` arrives with the cursor in search, can
 * scan, and can pick what is out of stock.
 */
export function Counter({ basket, products: all, clerk, empty }) {
  const searchInput = useRef(null);
  const [search, setSearch] = useState('');
  const [categoryId, setCategoryId] = useState(null);
  const [pick, setPick] = useState(null);

  useFocusEffect(
    useCallback(() => {
      // A screen that is being returned to cannot take the cursor until it is drawn.
      const frame = requestAnimationFrame(() => clerk && searchInput.current?.focus());
      return () => cancelAnimationFrame(frame);
    }, [clerk]),
  );

  const products = useMemo(() => all.filter((product) => product.active), [all]);
  // A search looks through every category.
  const results = useMemo(() => {
    if (search.trim() || !categoryId) return searchProducts(products, search);
    return products.filter((product) => product.categoryId === categoryId);
  }, [products, search, categoryId]);

  const pickProduct = useCallback(
    (product) => {
      haptics.tick();
      basket.add(product);
      setPick({ productId: product.id, focus: true });
    },
    [basket],
  );

  /** A code counts one more and leaves the cursor, so that a hand scanner can go on typing. */
  function countProduct(product) {
    basket.addOne(product);
    setSearch('');
    setPick({ productId: product.id });
  }

  function submitSearch() {
    const [first] = results;
    if (!search.trim() || !first || (!clerk && first.availability === 'out')) return;
    if (findByCode([first], search)) countProduct(first);
    else pickProduct(first);
  }

  function type(text) {
    setSearch(text);
    setPick(null);
  }

  function next() {
    if (clerk) searchInput.current.focus();
    type(clerk ? '' : search);
  }

  const scanner = useScanner((code) => {
    const product = findByCode(products, code);
    if (!product) return unknownCode(code);
    countProduct(product);
    return { tone: 'good', message: `Added ${product.name}.` };
  });

  if (products.length === 0) return empty;
  return (
    <>
      <Toolbar>
        <SearchBar
          ref={searchInput}
          label="Search name, SKU or barcode"
          value={search}
          onChangeText={type}
          onSubmitEditing={submitSearch}
          blurOnSubmit={false}
        >
          {clerk && scanner.button}
        </SearchBar>
        <View style={search !== '' && layout.hidden}>
          <CategoryChips products={products} value={categoryId} onChange={setCategoryId} />
        </View>
      </Toolbar>
      {scanner.panel}
      <ProductGrid
        products={results}
        viewKey={`${categoryId} ${search}`}
        useBasket={basket.useBasket}
        onPick={pickProduct}
        empty={NO_MATCH}
      />
      {pick && <QuantityBar basket={basket} pick={pick} onNext={next} />}
    </>
  );
}
