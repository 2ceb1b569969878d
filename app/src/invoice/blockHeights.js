// How tall each part of invoiceBlocks.js can get. A change to one file needs its match in the other.
import { sumOf } from '@wholesale/rules';
import {
  CONTENT_WIDTH,
  FACT_LABEL_WIDTH,
  FACT_SPACING,
  GAP,
  PANEL_PADDING,
  QR_CAPTION_WIDTH,
  qrSide,
  ROW_HEIGHT,
  RULE,
  SIDE_WIDTH,
  SIGNATURE_SPACE,
  TITLE_WIDTH,
  TYPE,
} from './pageMetrics.js';
import { lineHeight, textHeight } from './textSize.js';

const inside = (width) => width - 2 * (PANEL_PADDING.x + RULE);
const panel = (...columnHeights) => Math.max(...columnHeights) + 2 * (PANEL_PADDING.y + RULE);

const SELLER_WIDTH = CONTENT_WIDTH - TITLE_WIDTH - GAP;
const MAIN_WIDTH = inside(CONTENT_WIDTH - SIDE_WIDTH);

const labelled = (text, type, width) =>
  text ? lineHeight(TYPE.label) + textHeight(text, type, width) : 0;

const party = ({ name, address, gstin, state }, nameType, width) =>
  textHeight(name, nameType, width) +
  textHeight(address, TYPE.body, width) +
  [gstin, state].filter(Boolean).length * lineHeight(TYPE.body);

const notice = (heading, detail) =>
  heading
    ? GAP + panel(lineHeight(TYPE.name) + textHeight(detail, TYPE.body, inside(CONTENT_WIDTH)))
    : 0;

export function firstHeaderHeight(doc) {
  const title = textHeight(doc.title, TYPE.title, TITLE_WIDTH) + lineHeight(TYPE.label);
  const buyer = lineHeight(TYPE.label) + party(doc.buyer, TYPE.name, MAIN_WIDTH);
  const facts = sumOf(
    doc.facts,
    ({ value }) =>
      FACT_SPACING + textHeight(value, TYPE.strong, inside(SIDE_WIDTH) - FACT_LABEL_WIDTH),
  );
  return (
    Math.max(party(doc.seller, TYPE.seller, SELLER_WIDTH), title) +
    notice(doc.notice?.heading, doc.notice?.detail) +
    GAP +
    panel(buyer, facts)
  );
}

export const laterHeaderHeight = (doc) =>
  Math.max(
    textHeight(doc.seller.name, TYPE.name, SELLER_WIDTH),
    textHeight(doc.title, TYPE.name, TITLE_WIDTH),
  ) +
  lineHeight(TYPE.body) +
  notice(doc.notice?.heading);

export const TABLE_HEADING_HEIGHT = GAP + ROW_HEIGHT + 2 * RULE;

export function totalsHeight({ totals, payment, words, bankDetails }) {
  const figures =
    (totals.length + payment.length) * lineHeight(TYPE.body) + lineHeight(TYPE.name) + 1.5 * GAP;
  const bank = bankDetails ? GAP + labelled(bankDetails, TYPE.body, MAIN_WIDTH) : 0;
  return panel(figures, labelled(words, TYPE.strong, MAIN_WIDTH) + bank);
}

export function signOffHeight({ terms, upi, signatory }, qr) {
  const qrWidth = qr ? Math.max(qrSide(qr), QR_CAPTION_WIDTH) : 0;
  const termsWidth = qr ? MAIN_WIDTH - qrWidth - GAP : MAIN_WIDTH;
  const scan = qr
    ? qrSide(qr) + sumOf([upi.caption, upi.id], (text) => textHeight(text, TYPE.small, qrWidth))
    : 0;
  const signature =
    textHeight(signatory.heading, TYPE.strong, inside(SIDE_WIDTH)) +
    SIGNATURE_SPACE +
    lineHeight(TYPE.small);
  return GAP + panel(labelled(terms, TYPE.small, termsWidth), scan, signature);
}
