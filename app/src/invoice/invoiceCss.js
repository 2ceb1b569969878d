import { printColors as color } from '../styles/print.js';
import { markup } from './markup.js';
import {
  A4,
  CELL_PADDING,
  FACT_LABEL_WIDTH,
  FACT_SPACING,
  FOOTER_HEIGHT,
  GAP,
  LINE_HEIGHT,
  MARGIN,
  PAGE_HEIGHT,
  PANEL_PADDING,
  ROW_HEIGHT,
  RULE,
  SIDE_WIDTH,
  SIGNATURE_SPACE,
  TITLE_WIDTH,
  TYPE,
} from './pageMetrics.js';

const FRAME = `${RULE}pt solid ${color.ink}`;
const HAIRLINE = `${RULE}pt solid ${color.rule}`;
const PADDING = `${PANEL_PADDING.y}pt ${PANEL_PADDING.x}pt`;

const font = ({ size, bold }) => `font-size: ${size}pt; font-weight: ${bold ? 700 : 400};`;

// Tamil's font is named because Chromium's own fallback can be Grantha, which lacks most letters.
// A page has a least height and hides nothing: text far wider than planned costs a sheet, never a
// figure. Margins are padding, since phones ignore those of @page.
export const invoiceCss = markup`
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html {
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
body {
  width: ${A4.width}pt;
  font-family: Helvetica, Roboto, Arial, 'Noto Sans Devanagari', 'Noto Sans Tamil', sans-serif;
  ${font(TYPE.body)}
  line-height: ${LINE_HEIGHT};
  color: ${color.ink};
  background: ${color.paper};
}
p, dd, .name-cell { overflow-wrap: break-word; }
p { white-space: pre-line; }
${Object.entries(TYPE).map(([name, type]) => `.${name} { ${font(type)} }`)}
.label { color: ${color.muted}; letter-spacing: 0.3pt; }

.page {
  position: relative;
  z-index: 0;
  display: flex;
  flex-direction: column;
  min-height: ${PAGE_HEIGHT}pt;
  padding: ${MARGIN}pt;
}
.page + .page { page-break-before: always; break-before: page; }
.watermark {
  position: absolute;
  z-index: -1;
  top: 360pt;
  left: ${MARGIN}pt;
  right: ${MARGIN}pt;
  font-size: 72pt;
  font-weight: 700;
  text-align: center;
  color: ${color.watermark};
  transform: rotate(-30deg);
}

header, .panel, dl, .rules, footer { display: flex; }
.main { flex: 1; min-width: 0; }
.heading { width: ${TITLE_WIDTH}pt; margin-left: ${GAP}pt; text-align: right; }
.notice, .panel, .grid { margin-top: ${GAP}pt; border: ${FRAME}; }
.notice { padding: ${PADDING}; border-style: dashed; text-align: center; }
.panel > div { padding: ${PADDING}; }
.side { width: ${SIDE_WIDTH}pt; border-left: ${HAIRLINE}; }
dd { flex: 1; min-width: 0; }
.fact { padding: ${FACT_SPACING / 2}pt 0; }
.fact dt { width: ${FACT_LABEL_WIDTH}pt; color: ${color.muted}; }
.fact dd { font-weight: 700; }

.grid { display: flex; flex-direction: column; }
.fills, .rules { flex-grow: 1; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th, td {
  height: ${ROW_HEIGHT}pt;
  padding: ${CELL_PADDING.y}pt ${CELL_PADDING.x}pt;
  text-align: left;
  white-space: nowrap;
}
th { background: ${color.band}; border-bottom: ${FRAME}; }
tr + tr td { border-top: ${HAIRLINE}; }
th + th, td + td, .rules i + i { border-left: ${HAIRLINE}; }
.rules i { flex: none; }
.name-cell { white-space: normal; }
.serial-cell { color: ${color.muted}; }
.figure { text-align: right; }
.sum td { font-weight: 700; }

.totals { margin-top: 0; border-top: 0; }
.totals .main > div + div { margin-top: ${GAP}pt; }
.amount dd { text-align: right; white-space: nowrap; }
.grand {
  ${font(TYPE.name)}
  margin: ${GAP / 4}pt -${PANEL_PADDING.x}pt;
  padding: ${GAP / 2 - RULE}pt ${PANEL_PADDING.x}pt;
  border: solid ${color.ink};
  border-width: ${RULE}pt 0;
  background: ${color.band};
}

.sign-off .main { display: flex; }
.sign-off .main > div { flex: 1; min-width: 0; }
.sign-off .side { display: flex; flex-direction: column; text-align: right; }
.signature-only { align-self: flex-end; }
.signature-only .main { display: none; }
.signature-only .side { border-left: 0; }
.caption { margin-top: auto; padding-top: ${SIGNATURE_SPACE}pt; }
figure { flex: none; text-align: center; }
div + figure { margin-left: ${GAP}pt; }
svg { display: block; margin: 0 auto; shape-rendering: crispEdges; }

footer {
  height: ${FOOTER_HEIGHT}pt;
  margin-top: auto;
  align-items: flex-end;
  justify-content: space-between;
  ${font(TYPE.small)}
  color: ${color.muted};
}
`;
