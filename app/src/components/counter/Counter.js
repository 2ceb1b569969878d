import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { useLocalStore } from '../../hooks/useLocalStore';
import { haptics } from '../../services/haptics';
import { findByCode, searchProducts } from '../../services/search';
import { toast } from '../../stores/feedback';
import { layout } from '../../styles/theme';
import { CategoryChips } from '../CategoryChips';
import { unknownCode, useScanner } from '../scanner/useScanner';
import { Toolbar } from '../Screen';
import { SearchBar, WhileSearch } from '../SearchBar';
import { ProductGrid } from './ProductGrid';
import { QuantityBar } from './QuantityBar';

/**
 * Search, tiles and a quantity, filling a basket. A `clerk` arrives with the cursor in search, can
 * scan, and can pick what is out of stock.
 */
export function Counter({ basket, products: all, clerk, empty }) {
  const searchInput = useRef(null);
  const search = useLocalStore('');
  const [categoryId, setCategoryId] = useState(null);
  const picks = useLocalStore(null);
  useEffect(() => search.subscribe(() => picks.setState(null)), [search, picks]);

  useFocusEffect(
    useCallback(() => {
      // A screen that is being returned to cannot take the cursor until it is drawn.
      const frame = requestAnimationFrame(() => clerk && searchInput.current?.focus());
      return () => cancelAnimationFrame(frame);
    }, [clerk]),
  );

  const products = useMemo(() => all.filter((product) => product.active), [all]);

  const pickProduct = useCallback(
    (product) => {
      haptics.tick();
      basket.add(product);
      picks.setState({ productId: product.id, focus: true }, true);
    },
    [basket, picks],
  );

  /** A code counts one more and leaves the cursor, so that a hand scanner can go on typing. */
  function countProduct(product) {
    basket.addOne(product);
    search.setState('');
    picks.setState({ productId: product.id }, true);
  }

  /** Left in place, the text would spoil a hand scanner's next code. */
  function refuseSearch(text) {
    haptics.warning();
    toast(`Nothing was added for "${text}".`);
    search.setState('');
  }

  function submitSearch() {
    const text = search.getState().trim();
    if (!text) return;
    const [first] = searchProducts(products, text, 1);
    const isCode = Boolean(findByCode(products, text));
    // Bare digits are a code or a stray quantity, and must not pick "Rice 5kg".
    if (!first || (!isCode && /^[\d.]+$/.test(text))) return refuseSearch(text);
    if (!clerk && first.availability === 'out') return;
    if (isCode) countProduct(first);
    else pickProduct(first);
  }

  function next() {
    if (clerk) {
      searchInput.current.focus();
      search.setState('');
    }
    picks.setState(null);
  }

  const scanner = useScanner((code) => {
    const product = findByCode(products, code);
    if (!product) return unknownCode(code);
    countProduct(product);
    return { tone: 'good', message: `Added ${product.name}.` };
  });

  if (products.length === 0) return empty;
  return (
    <View style={layout.grow}>
      <Toolbar>
        <SearchBar
          ref={searchInput}
          label="Search name, SKU or barcode"
          search={search}
          onSubmitEditing={submitSearch}
          blurOnSubmit={false}
        >
          {clerk && scanner.button}
        </SearchBar>
        <WhileSearch search={search} blank>
          <CategoryChips products={products} value={categoryId} onChange={setCategoryId} />
        </WhileSearch>
      </Toolbar>
      {scanner.panel}
      <ProductGrid
        products={products}
        search={search}
        categoryId={categoryId}
        useBasket={basket.useBasket}
        onPick={pickProduct}
      />
      <QuantityBar basket={basket} picks={picks} onNext={next} />
    </View>
  );
}
