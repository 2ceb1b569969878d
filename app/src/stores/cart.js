import { createBasket } from './basket';
import { lineFor } from './basketLines';

export const cart = createBasket('cart', { note: '' });

export function repriceCart(products) {
  const byId = new Map(products.map((product) => [product.id, product]));
  const current = (line) =>
    byId.has(line.productId) ? lineFor(byId.get(line.productId), { qty: line.qty }) : line;
  cart.change({ lines: cart.getState().lines.map(current) });
}
