// Trades at random over HTTP, and keeps its own books with decimal.js. It uses nothing from the
// rules, and takes only ids from the backend's replies.
import Decimal from 'decimal.js';
import { seededRandom } from '../sample/random.js';
import { openShop } from './shop.js';

const ZERO = new Decimal(0);
export const toPlaces = (value, places) => value.toDecimalPlaces(places, Decimal.ROUND_HALF_UP);
export const total = (items, field) => Decimal.sum(ZERO, ...items.map((item) => item[field]));

const CONFIRM = ['negative_stock', 'credit_limit'];
const ORDER_STEPS = { accept: 'accepted', pack: 'packed', dispatch: 'dispatched' };
const JANUARY = Array.from({ length: 31 }, (_, day) => `2027-01-${`0${day + 1}`.slice(-2)}`);

function workOut(goods, customer) {
  const lines = goods.map(({ product, qty, discountPct = 0 }) => {
    const gross = new Decimal(product.price).times(qty);
    return { product, qty, taxable: toPlaces(gross.minus(gross.times(discountPct).div(100)), 2) };
  });
  const rates = [...new Set(lines.map((line) => line.product.gstRate))].map((gstRate) => {
    const atRate = lines.filter((line) => line.product.gstRate === gstRate);
    const taxable = total(atRate, 'taxable');
    const tax = taxable.times(gstRate).div(100);
    const [half, igst] =
      customer?.stateCode === '29' ? [ZERO, toPlaces(tax, 2)] : [toPlaces(tax.div(2), 2), ZERO];
    return { gstRate, taxable, cgst: half, sgst: half, igst };
  });
  const heads = ['taxable', 'cgst', 'sgst', 'igst'].map((head) => [head, total(rates, head)]);
  const exact = Decimal.sum(...heads.map(([, amount]) => amount));
  const rounded = { total: toPlaces(exact, 0), roundOff: toPlaces(exact, 0).minus(exact) };
  return { lines, rates, ...Object.fromEntries(heads), ...rounded };
}

async function setUp(backend, random) {
  const shop = await openShop(backend);
  const books = { products: [], customers: [], suppliers: [], bills: [], orders: [] };
  for (const [index, gstRate] of [0, 5, 5, 12, 18, 18, 28, 40].entries()) {
    const [unit, price] = [index % 2 ? 'kg' : 'pcs', random.int(100, 60_000) / 100];
    const fields = { unit, gstRate, wholesalePrice: price, openingStock: 2000 };
    const { id } = await shop.addProduct(fields);
    const moves = [{ date: JANUARY[0], qty: 2000 }];
    books.products.push({ id, unit, gstRate, price, moves });
  }
  async function addParty(add, fields) {
    const openingBalance = random.int(-50_000, 200_000) / 100;
    const { id } = await add({ ...fields, openingBalance, address: 'Main Bazaar' });
    return { ...fields, id, entries: [{ amount: openingBalance }] };
  }
  for (const stateCode of ['27', '27', '29', '29']) {
    const customer = await addParty(shop.addCustomer, { stateCode });
    customer.retailer = await shop.admit('retailer', { partyId: customer.id });
    books.customers.push(customer);
  }
  for (const gstin of [null, '27MUMA12345B1D5']) {
    books.suppliers.push(await addParty(shop.addSupplier, { gstin }));
  }
  return { owner: shop.owner, books };
}

function trader(owner, books, random, date) {
  const qtyOf = ({ unit }) => (unit === 'kg' ? random.int(1000, 9000) / 1000 : random.int(1, 9));
  const pickGoods = () =>
    [...new Set([1, 2, 3, 4].map(() => random.pick(books.products)))].map((product) => ({
      product,
      qty: qtyOf(product),
    }));
  const asLines = (goods) =>
    goods.map(({ product, ...line }) => ({ productId: product.id, ...line }));
  const post = (party, amount) => party?.entries.push({ amount });
  const move = (product, qty, more) => product.moves.push({ date, qty, ...more });

  function enterBill(id, bill, customer, paid = ZERO) {
    books.bills.push({ ...bill, id, date, customer, paid });
    for (const { product, qty } of bill.lines) move(product, -qty);
    post(customer, bill.total.minus(paid));
  }

  async function bill() {
    const customer = random.chance(20) ? null : random.pick(books.customers);
    const goods = pickGoods().map((line) => ({
      ...line,
      discountPct: random.pick([0, 2.5, 33.33]),
    }));
    const figures = workOut(goods, customer);
    const paid = customer && random.chance(40) ? toPlaces(figures.total.div(3), 2) : undefined;
    const payment = paid && { mode: 'upi', amount: paid.toFixed(2) };
    const request = { partyId: customer?.id, lines: asLines(goods), payment, confirm: CONFIRM };
    enterBill((await owner.post('/invoices', request)).id, figures, customer, paid);
  }

  async function cancel() {
    const chosen = books.bills.length > 0 && random.pick(books.bills);
    if (!chosen) return;
    const keepPayment = random.chance(50);
    await owner.post(`/invoices/${chosen.id}/cancel`, { keepPayment });
    if (chosen.cancelled) return;
    chosen.cancelled = true;
    for (const { product, qty } of chosen.lines) move(product, qty);
    post(chosen.customer, (keepPayment ? ZERO : chosen.paid).minus(chosen.total));
  }

  async function pay() {
    const party = random.pick([...books.customers, ...books.suppliers]);
    const amount = random.int(1, 900_000) / 100;
    const { id } = await owner.post('/payments', { partyId: party.id, amount, mode: 'bank' });
    if (random.chance(20)) await owner.post(`/payments/${id}/reverse`);
    else post(party, -amount);
  }

  async function purchase() {
    const [supplier, product] = [random.pick(books.suppliers), random.pick(books.products)];
    const [qty, costPrice] = [qtyOf(product), random.int(100, 50_000) / 100];
    const bought = { productId: product.id, supplierId: supplier.id, qty, costPrice };
    const { id } = await owner.post('/stock-movements', { ...bought, type: 'purchase' });
    if (random.chance(20)) return void (await owner.post(`/stock-movements/${id}/reverse`));
    const cost = toPlaces(new Decimal(costPrice).times(qty), 2);
    post(
      supplier,
      cost.plus(toPlaces(cost.times(supplier.gstin ? product.gstRate : 0).div(100), 2)),
    );
    move(product, qty, { costPrice });
  }

  async function order() {
    const [customer, goods] = [random.pick(books.customers), pickGoods()];
    const { id } = await customer.retailer.post('/orders', { lines: asLines(goods) });
    const actions = Object.keys(ORDER_STEPS).slice(0, random.int(0, 3));
    for (const action of actions) await owner.post(`/orders/${id}/${action}`);
    books.orders.push(ORDER_STEPS[actions.at(-1)] ?? 'placed');
    if (actions.length === 0 || random.chance(30)) return;
    const invoice = await owner.post(`/orders/${id}/invoice`, { confirm: CONFIRM });
    enterBill(invoice.id, workOut(goods, customer), customer);
  }

  return () => random.pick([bill, bill, bill, bill, cancel, pay, pay, purchase, order])();
}

/** Trades through January 2027, and leaves the clock on its last day. */
export async function tradeRandomMonth(backend, seed) {
  const random = seededRandom(seed);
  const startDay = (date) => backend.setTime(`${date}T06:00:00Z`);
  startDay(JANUARY[0]);
  const { owner, books } = await setUp(backend, random);
  for (const date of JANUARY) {
    startDay(date);
    // Keeps every retailer's session from lapsing.
    if (date === JANUARY[15])
      for (const { retailer } of books.customers) await retailer.get('/account');
    const trade = trader(owner, books, random, date);
    for (let turn = 0; turn < 10; turn += 1) await trade();
  }
  return { owner, books };
}
