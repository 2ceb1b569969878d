import { useMemo } from 'react';
import { useCategories } from '../hooks/categories';
import { Chips } from './Chips';

/** Only the categories that some of `products` are in. */
export function CategoryChips({ products, ...props }) {
  const { data: categories } = useCategories();
  const options = useMemo(() => {
    const used = new Set(products.map((product) => product.categoryId));
    const chips = (categories ?? []).filter(({ id }) => used.has(id));
    return [
      { value: null, label: 'All' },
      ...chips.map(({ id, name }) => ({ value: id, label: name })),
    ];
  }, [categories, products]);
  return <Chips options={options} {...props} />;
}
