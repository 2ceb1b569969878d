import { formatPaise, fromPaise, unpaidPaise } from '@wholesale/rules';

// UPI caps most payments at ₹1 lakh, so from there the payer types the amount and pays in parts.
const OPEN_AMOUNT_FROM_PAISE = 1_00_000 * 100;

// "@" is legal in a query, and keeps the UPI id readable to a scanner that decodes nothing.
const encode = (value) => encodeURIComponent(value).replace(/%40/g, '@');

/** `{ id, link, caption }` for an issued invoice that left something to pay, otherwise null. */
export function describeUpi(invoice) {
  const { upiId, status, seller, number } = invoice;
  const unpaid = unpaidPaise(invoice);
  if (!upiId || status !== 'active' || unpaid <= 0) return null;
  const namesAmount = unpaid < OPEN_AMOUNT_FROM_PAISE;
  const query = Object.entries({
    pa: upiId,
    pn: seller.name,
    ...(namesAmount && { am: fromPaise(unpaid) }),
    cu: 'INR',
    tn: number,
  });
  return {
    id: upiId,
    link: `upi://pay?${query.map(([key, value]) => `${key}=${encode(value)}`).join('&')}`,
    caption: namesAmount ? `Scan to pay ${formatPaise(unpaid)}` : 'Scan to pay by UPI',
  };
}
