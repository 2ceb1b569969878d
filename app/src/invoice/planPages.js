import {
  firstHeaderHeight,
  laterHeaderHeight,
  signOffHeight,
  TABLE_HEADING_HEIGHT,
  totalsHeight,
} from './blockHeights.js';
import { fitTable } from './fitTable.js';
import { FOOTER_HEIGHT, MARGIN, PAGE_HEIGHT } from './pageMetrics.js';
import { paginate } from './paginate.js';
import { qrCode } from './qrCode.js';

const ROOM = PAGE_HEIGHT - 2 * MARGIN - FOOTER_HEIGHT;

// So that neither end of the HSN summary is stranded, and a short one stays whole.
const SUMMARY_ROWS_KEPT = 5;

const rowBlocks = (section, table, rows, keepsWithNext) =>
  rows.map((row, index) => ({
    section,
    row,
    height: table.rowHeight(row),
    headingHeight: TABLE_HEADING_HEIGHT,
    keepWithNext: keepsWithNext(index, rows.length - 1 - index),
  }));

function sectionsOf(blocks) {
  const rowsOf = (section) => blocks.filter((b) => b.section === section).map(({ row }) => row);
  const has = (section) => blocks.some((block) => block.section === section);
  return {
    lines: rowsOf('lines'),
    hasTotals: has('totals'),
    summaryRows: rowsOf('summary'),
    hasSignOff: has('signOff'),
  };
}

/**
 * Decides what goes on each page of a described invoice, since phones break pages badly. The totals
 * stay with the last line, and the signature with what comes before it.
 */
export function planPages(doc) {
  const { columns, lines, hsnSummary, upi } = doc;
  const summaryRows = hsnSummary ? [...hsnSummary.rows, hsnSummary.total] : [];
  const lineTable = fitTable(columns, lines, 'name');
  const summaryTable = hsnSummary && fitTable(hsnSummary.columns, summaryRows, 'hsn');
  const qr = upi && qrCode(upi.link);
  const blocks = [
    ...rowBlocks('lines', lineTable, lines, (before, after) => after === 0),
    { section: 'totals', height: totalsHeight(doc), keepWithNext: !hsnSummary },
    ...rowBlocks(
      'summary',
      summaryTable,
      summaryRows,
      (before, after) => Math.min(before + 1, after) < SUMMARY_ROWS_KEPT,
    ),
    { section: 'signOff', height: signOffHeight(doc, qr) },
  ];
  const pages = paginate(blocks, {
    firstRoom: ROOM - firstHeaderHeight(doc),
    laterRoom: ROOM - laterHeaderHeight(doc),
  });
  return { lineTable, summaryTable, qr, pages: pages.map(sectionsOf) };
}
