const CODES_BY_STATUS = {
  401: ['not_signed_in'],
  403: ['not_allowed', 'no_membership'],
  404: ['not_found'],
  409: [
    'already_decided',
    'already_invoiced',
    'already_member',
    'awaiting_owner',
    'bill_retired',
    'category_in_use',
    'conflict',
    'credit_limit',
    'duplicate_barcode',
    'duplicate_category',
    'duplicate_sku',
    'id_reused',
    'invalid_transition',
    'negative_stock',
    'out_of_stock',
    'price_changed',
    'product_in_use',
    'rate_in_use',
  ],
  413: ['too_large'],
  422: [
    'buyer_details_required',
    'date_out_of_range',
    'invalid_input',
    'number_too_long',
    'wrong_code',
  ],
  429: ['too_many_requests'],
};

const STATUS_BY_CODE = new Map(
  Object.entries(CODES_BY_STATUS).flatMap(([status, codes]) =>
    codes.map((code) => [code, Number(status)]),
  ),
);

export const isRefusalCode = (code) => STATUS_BY_CODE.has(code);

/** A definite "no", whose message is fit to show a shopkeeper. Nothing was saved. */
export class Refusal extends Error {
  constructor(code, message, details) {
    super(message);
    if (!isRefusalCode(code)) throw new TypeError(`Unknown refusal code: ${code}`);
    this.name = 'Refusal';
    this.code = code;
    this.status = STATUS_BY_CODE.get(code);
    this.details = details;
  }
}

/** `field` lets a form show the message beside the input that caused it. */
export const invalidInput = (message, field) =>
  new Refusal('invalid_input', message, field && { field });

function refusalOf(error) {
  if (error instanceof Refusal) return { refusal: error };
  throw error;
}

/** Runs a rule and gives `{ value }` or `{ refusal }`, for callers that go on after a "no". */
export function attempt(rule) {
  try {
    return { value: rule() };
  } catch (error) {
    return refusalOf(error);
  }
}

/** `attempt` for work that is under way. */
export const outcomeOf = (promise) => promise.then((value) => ({ value }), refusalOf);
