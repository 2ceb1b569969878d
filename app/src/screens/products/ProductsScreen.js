import { formatQty, formatRupees } from '@wholesale/rules';
import { useMemo, useState } from 'react';
import { AVAILABILITY } from '../../components/Badge';
import { Button } from '../../components/Button';
import { CategoryChips } from '../../components/CategoryChips';
import { Chip } from '../../components/Chips';
import { NoProducts } from '../../components/NoProducts';
import { dotted, Row } from '../../components/Row';
import { unknownCode, useScanner } from '../../components/scanner/useScanner';
import { Screen, Toolbar } from '../../components/Screen';
import { SearchBar } from '../../components/SearchBar';
import { SearchResults } from '../../components/SearchResults';
import { Loaded, NoMatch } from '../../components/States';
import { useBooks } from '../../hooks/books';
import { useLocalStore } from '../../hooks/useLocalStore';
import { useMember } from '../../hooks/useMember';
import { findByCode, searchProducts } from '../../services/search';

const isLow = (product) => product.active && product.availability !== 'in_stock';

const stockBadge = ({ active, stock, unit, availability }) =>
  active
    ? { label: formatQty(stock, unit), tone: AVAILABILITY[availability].tone }
    : { label: 'Archived' };

function Products({ products, lowAtFirst, open }) {
  const search = useLocalStore('');
  const [categoryId, setCategoryId] = useState(null);
  const [lowOnly, setLowOnly] = useState(lowAtFirst);
  const narrowed = useMemo(
    () =>
      products.filter(
        (product) =>
          (!categoryId || product.categoryId === categoryId) && (!lowOnly || isLow(product)),
      ),
    [products, categoryId, lowOnly],
  );
  /** Gives nothing, having opened the product, or the message for an unknown code. */
  function openCode(code) {
    const product = findByCode(products, code);
    return product ? void open(product) : unknownCode(code);
  }
  const scanner = useScanner(openCode);

  if (products.length === 0) return <NoProducts />;
  return (
    <>
      <Toolbar>
        <SearchBar
          label="Search name, SKU or barcode"
          search={search}
          onSubmitEditing={() => openCode(search.getState())}
        >
          {scanner.button}
        </SearchBar>
        <CategoryChips products={products} value={categoryId} onChange={setCategoryId}>
          <Chip
            role="checkbox"
            label="Low stock"
            selected={lowOnly}
            onPress={() => setLowOnly(!lowOnly)}
          />
        </CategoryChips>
      </Toolbar>
      {scanner.panel}
      <SearchResults
        search={search}
        find={(text, limit) => searchProducts(narrowed, text, limit)}
        viewKey={`${categoryId} ${lowOnly}`}
        renderItem={(product) => (
          <Row
            title={product.name}
            details={dotted(product.sku, `per ${product.unit}`)}
            value={formatRupees(product.wholesalePrice)}
            badge={stockBadge(product)}
            onPress={() => open(product)}
          />
        )}
        empty={<NoMatch />}
      />
    </>
  );
}

export function ProductsScreen({ navigation, route }) {
  const { lowOnly = false, picksForMovement } = route.params ?? {};
  const { query, books } = useBooks({ poll: true });
  const adds =
    useMember().can('manageCatalogue') && !picksForMovement && books?.products.length > 0;
  const open = ({ id }) =>
    navigation.navigate(picksForMovement ? 'StockMovement' : 'Product', { id });
  return (
    <Screen
      title={picksForMovement ? 'Pick a product' : 'Products'}
      actions={
        adds && (
          <Button
            kind="quiet"
            icon="add"
            label="Add product"
            onPress={() => navigation.navigate('ProductEdit')}
          />
        )
      }
    >
      <Loaded queries={[query]}>
        {() => <Products products={books.products} lowAtFirst={lowOnly} open={open} />}
      </Loaded>
    </Screen>
  );
}
