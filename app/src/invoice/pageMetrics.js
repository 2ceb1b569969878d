// The measurements, in points, that the stylesheet and the page planner both work from.

export const A4 = { width: 595, height: 842 };
export const MARGIN = 28;
export const CONTENT_WIDTH = A4.width - 2 * MARGIN;

// Short of the sheet, so that a phone's rounding never spills a blank page.
export const PAGE_HEIGHT = A4.height - 6;
export const FOOTER_HEIGHT = 18;

/** Phones set text in their own fonts, so all text is planned as if it were this much larger. */
export const TEXT_ALLOWANCE = 1.1;
export const LINE_HEIGHT = 1.3;

export const TYPE = {
  seller: { size: 15, bold: true },
  title: { size: 14, bold: true },
  name: { size: 10.5, bold: true },
  strong: { size: 8.5, bold: true },
  body: { size: 8.5 },
  small: { size: 7.5 },
  label: { size: 7, bold: true },
};

export const GAP = 8;
export const RULE = 0.75;
export const PANEL_PADDING = { x: 8, y: 6 };
export const CELL_PADDING = { x: 4, y: 1.5 };
export const ROW_HEIGHT = 16;
export const FACT_SPACING = 4;

export const TITLE_WIDTH = 210;
export const SIDE_WIDTH = 210;
export const FACT_LABEL_WIDTH = 76;
export const SIGNATURE_SPACE = 30;

/** A long link makes a finer code, which is drawn larger so that it still scans from paper. */
export const qrSide = (qr) => Math.max(80, Math.ceil(qr.size * 1.3));
export const QR_CAPTION_WIDTH = 110;
