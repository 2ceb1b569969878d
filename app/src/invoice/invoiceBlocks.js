// The parts of the printed invoice. blockHeights.js predicts how tall each one is.
import { markup } from './markup.js';
import { QR_CAPTION_WIDTH, qrSide } from './pageMetrics.js';

const text = (style, value) => value && markup`<p class="${style}">${value}</p>`;

const labelled = (label, style, value) =>
  value && markup`<div>${text('label', label)}${text(style, value)}</div>`;

const pairs = (entries, style) =>
  entries.map(
    ({ label, value }) => markup`<dl class="${style}"><dt>${label}</dt><dd>${value}</dd></dl>`,
  );

const party = ({ name, address, gstin, state }, nameStyle) => [
  text(nameStyle, name),
  text('body', address),
  gstin && markup`<p class="body">GSTIN: <b>${gstin}</b></p>`,
  state && text('body', `State: ${state}`),
];

const notice = (heading, detail) =>
  heading && markup`<div class="notice">${text('name', heading)}${text('body', detail)}</div>`;

const masthead = (left, right) =>
  markup`<header><div class="main">${left}</div><div class="heading">${right}</div></header>`;

const panel = (style, main, side) => markup`
  <section class="panel ${style}">
    <div class="main">${main}</div>
    <div class="side">${side}</div>
  </section>`;

export const firstHeader = (doc, copy) => [
  masthead(party(doc.seller, 'seller'), [text('title', doc.title), text('label', copy)]),
  notice(doc.notice?.heading, doc.notice?.detail),
  panel('parties', [text('label', 'BILL TO'), party(doc.buyer, 'name')], pairs(doc.facts, 'fact')),
];

export const laterHeader = (doc, copy) => [
  masthead(
    [
      text('name', doc.seller.name),
      markup`<p class="body">Invoice no. <b>${doc.number}</b> · ${doc.date}</p>`,
    ],
    [text('name', doc.title), text('label', copy)],
  ),
  notice(doc.notice?.heading),
];

const cellStyle = ({ key, numeric }) => `${key}-cell${numeric ? ' figure' : ''}`;

/** Column rules run on below the last row, so that the totals of a short bill sit at the foot. */
export function table({ columns, size }, rows, { totalRow, fillsPage }) {
  const sized = (column) => markup`style="width:${column.width.toFixed(2)}pt"`;
  const headings = columns.map(
    (column) => markup`<th class="${cellStyle(column)}" ${sized(column)}>${column.label}</th>`,
  );
  const body = rows.map((row) => {
    const isTotal = row === totalRow;
    const cells = columns.map(
      (column) =>
        markup`<td class="${cellStyle(column)}">${row[column.key] ?? (!isTotal && '–')}</td>`,
    );
    return markup`<tr class="${isTotal && 'sum'}">${cells}</tr>`;
  });
  const rules = columns.map((column) => markup`<i ${sized(column)}></i>`);
  return markup`
    <section class="grid ${fillsPage && 'fills'}">
      <table style="font-size:${size}pt">
        <thead><tr>${headings}</tr></thead>
        <tbody>${body}</tbody>
      </table>
      <div class="rules">${rules}</div>
    </section>`;
}

export const totals = (doc) =>
  panel(
    'totals',
    [
      labelled('TOTAL IN WORDS', 'strong', doc.words),
      labelled('BANK DETAILS', 'body', doc.bankDetails),
    ],
    [pairs(doc.totals, 'amount'), pairs([doc.total], 'amount grand'), pairs(doc.payment, 'amount')],
  );

function scanToPay({ caption, id }, qr) {
  const side = qrSide(qr);
  return markup`
    <figure style="width:${Math.max(side, QR_CAPTION_WIDTH)}pt">
      <svg width="${side}pt" height="${side}pt" viewBox="0 0 ${qr.size} ${qr.size}"
        role="img" aria-label="UPI QR code"><path d="${qr.path}" /></svg>
      ${text('small', caption)}${text('small', id)}
    </figure>`;
}

export const signOff = ({ terms, upi, signatory }, qr) =>
  panel(
    `sign-off${terms || qr ? '' : ' signature-only'}`,
    [labelled('TERMS', 'small', terms), qr && scanToPay(upi, qr)],
    [text('strong', signatory.heading), text('small caption', signatory.caption)],
  );
