import { test } from 'node:test';
import { billOf, openStockedShop } from '../testing/shop.js';
import { assertHas, backendForFile } from '../testing/suite.js';

const backend = await backendForFile();

test("a retailer's poll brings a product when its badge or price changes, not at every sale", async () => {
  const { owner, product, admit } = await openStockedShop(backend, {
    product: { openingStock: 10, reorderLevel: 5 },
  });
  const retailer = await admit('retailer');
  async function polledAfter(change) {
    const { version } = await retailer.get('/products');
    await change();
    return (await retailer.get(`/products?since=${version}`)).items;
  }
  const sell = (qty) => () => owner.post('/invoices', billOf(product, qty));
  const restock = () =>
    owner.post('/stock-movements', { productId: product.id, type: 'adjust', qty: 20 });
  const reprice = () => owner.patch(`/products/${product.id}`, { wholesalePrice: 90 });

  assertHas(await polledAfter(sell(4)), []);
  assertHas(await polledAfter(sell(1)), [{ availability: 'low' }]);
  assertHas(await polledAfter(sell(4)), []);
  assertHas(await polledAfter(sell(1)), [{ availability: 'out' }]);
  assertHas(await polledAfter(restock), [{ availability: 'in_stock' }]);
  assertHas(await polledAfter(reprice), [{ wholesalePrice: '90.00' }]);
});
