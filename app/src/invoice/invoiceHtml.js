import { firstHeader, laterHeader, signOff, table, totals } from './invoiceBlocks.js';
import { invoiceCss } from './invoiceCss.js';
import { markup } from './markup.js';
import { planPages } from './planPages.js';

// Rule 48 of the CGST Rules.
const COPIES = ['ORIGINAL FOR RECIPIENT', 'DUPLICATE FOR TRANSPORTER', 'TRIPLICATE FOR SUPPLIER'];

/** A draft is not yet the original of anything, so it prints once and unmarked. */
function copyLabels({ notice }, allCopies) {
  if (notice?.kind === 'draft') return [null];
  return allCopies ? COPIES : COPIES.slice(0, 1);
}

function page(doc, plan, copy, index) {
  const { lines, hasTotals, summaryRows, hasSignOff } = plan.pages[index];
  const count = plan.pages.length;
  const fillsPage = count === 1 || !hasTotals;
  const totalRow = doc.hsnSummary?.total;
  return markup`
    <article class="page">
      ${doc.notice && markup`<div class="watermark">${doc.notice.watermark}</div>`}
      ${index === 0 ? firstHeader(doc, copy) : laterHeader(doc, copy)}
      ${lines.length > 0 && table(plan.lineTable, lines, { fillsPage })}
      ${hasTotals && totals(doc)}
      ${summaryRows.length > 0 && table(plan.summaryTable, summaryRows, { totalRow })}
      ${hasSignOff && signOff(doc, plan.qr)}
      <footer>
        <span>${!hasSignOff && `Continued on page ${index + 2}`}</span>
        <span>Invoice no. ${doc.number} · Page ${index + 1} of ${count}</span>
      </footer>
    </article>`;
}

/** The A4 document for a described invoice. It holds no script and loads nothing. */
export function invoiceHtml(doc, { allCopies = false } = {}) {
  const plan = planPages(doc);
  const pages = copyLabels(doc, allCopies).map((copy) =>
    plan.pages.map((_, index) => page(doc, plan, copy, index)),
  );
  return markup`<!DOCTYPE html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'" />
        <meta name="format-detection" content="telephone=no, date=no, address=no, email=no" />
        <title>${doc.fileName.replace(/\.pdf$/, '')}</title>
        <style>${invoiceCss}</style>
      </head>
      <body>${pages}</body>
    </html>`.source;
}
