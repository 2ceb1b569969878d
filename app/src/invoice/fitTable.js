import { sumOf } from '@wholesale/rules';
import { CELL_PADDING, CONTENT_WIDTH, ROW_HEIGHT, RULE, TYPE } from './pageMetrics.js';
import { textHeight, textWidth } from './textSize.js';

const FONT_SIZES = [TYPE.body.size, 8, 7.5, 7, 6.5];
const COMFORTABLE_WRAP_WIDTH = 140;
const TABLE_WIDTH = CONTENT_WIDTH - 2 * RULE;
const CELL_EDGES = 2 * CELL_PADDING.x + RULE;

function naturalWidth({ key, label }, rows, size) {
  const widths = rows.map((row) => textWidth(row[key] ?? '', { size }));
  return Math.ceil(Math.max(textWidth(label, { size, bold: true }), ...widths) + CELL_EDGES);
}

function fitAtSize(columns, rows, wrapIndex, size) {
  const natural = columns.map((column) => naturalWidth(column, rows, size));
  const excess = sumOf(natural, (width) => width) - TABLE_WIDTH;
  const widths = natural.map((width, index) => {
    if (excess <= 0) return (width * TABLE_WIDTH) / (TABLE_WIDTH + excess);
    return index === wrapIndex ? width - excess : width;
  });
  const isComfortable = excess <= 0 || widths[wrapIndex] >= COMFORTABLE_WRAP_WIDTH;
  return { size, widths, isComfortable };
}

/**
 * Sizes columns to their contents, since a figure must never wrap or be cut. Only the `wrapKey`
 * column wraps, and the type shrinks when large figures would leave that column too narrow.
 */
export function fitTable(columns, rows, wrapKey) {
  const wrapIndex = columns.findIndex(({ key }) => key === wrapKey);
  let fit;
  for (const size of FONT_SIZES) {
    fit = fitAtSize(columns, rows, wrapIndex, size);
    if (fit.isComfortable) break;
  }
  const { size, widths } = fit;
  const wrappedHeight = (row) => textHeight(row[wrapKey], { size }, widths[wrapIndex] - CELL_EDGES);
  return {
    size,
    columns: columns.map((column, index) => ({ ...column, width: widths[index] })),
    rowHeight: (row) => Math.max(ROW_HEIGHT, wrappedHeight(row) + 2 * CELL_PADDING.y + RULE),
  };
}
