// What a clerk does in several journeys.
export const SEARCH = 'Search name, SKU or barcode';
export const RICE = 'Basmati Rice 5kg';
export const BARCODE = '8901234567890';
export const TEAS = Array.from({ length: 60 }, (_, index) => `Tea ${index + 10}`);

export const starting = (words) => new RegExp(`^${words}`);

/** The test shop's nth invoice number, in whichever year the test runs. */
export const numbered = (sequence) => new RegExp(`BB/\\d\\d-\\d\\d/000${sequence}`);

export async function chooseCustomer(phone, name) {
  await phone.tap(/^Customer: /);
  await phone.tap(starting(name));
}

export async function addLine(phone, name, qty) {
  await phone.tap(starting(name));
  await phone.fill(`Quantity of ${name}`, String(qty));
}

/** From any screen with a New bill button to a bill of one line, not yet saved. */
export async function typeBill(phone, qty, { customer, product = RICE } = {}) {
  await phone.tap('New bill');
  if (customer) await chooseCustomer(phone, customer);
  await addLine(phone, product, qty);
}

/** Ends on the invoice, or on the draft. */
export async function saveBill(phone, qty, options) {
  await typeBill(phone, qty, options);
  await phone.tap('Save');
  await phone.control('Share PDF').waitFor();
}

export const seesTotal = (phone, total) =>
  phone.text(total).and(phone.page.getByTestId('running-total')).waitFor();

/** Fills Business setup, which must be open, and ends on the Dashboard. */
export async function setUpBusiness(phone) {
  await phone.fill('Business name', 'Bharat Bulk');
  await phone.fill('GSTIN', '27abcde 1234f1z0');
  await phone.fill('Address', 'Market Yard, Pune');
  await phone.fill('Invoice prefix', 'bb');
  await phone.tap('Start billing');
  await phone.sees("Today's sales");
}

/** Lets the backend carry out the next POST to this path, and loses its reply. */
export async function loseNextReply(phone, path) {
  let lost = false;
  await phone.page.route(`**${path}`, async (route) => {
    if (lost || route.request().method() !== 'POST') return route.fallback();
    lost = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}
