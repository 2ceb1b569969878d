export const MAX_LINES = 500;
export const MAX_QTY_MILLI = 10_00_000 * 1000;
export const MAX_PRICE_PAISE = 1_00_00_000 * 100;
export const MAX_TOTAL_PAISE = 99_00_00_000 * 100;
