import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { describeInvoice } from '../../app/src/invoice/describeInvoice.js';
import { invoiceHtml } from '../../app/src/invoice/invoiceHtml.js';
import { launchChromium } from './browser.js';
import { pageTexts } from './pdf.js';

/** Runs in the page. As Android's text zoom does, it enlarges the type and leaves boxes alone. */
function zoomText(factor) {
  const elements = [...document.querySelectorAll('body, body *')];
  const sizes = elements.map((element) => parseFloat(getComputedStyle(element).fontSize));
  elements.forEach((element, index) => {
    element.style.fontSize = `${sizes[index] * factor}px`;
  });
}

/** Runs in the page. Lists each box that its content spills out of, and each page that grew. */
function findOverflows() {
  const boxes = [...document.querySelectorAll('p, td, th, dt, dd, .grid, .panel')];
  const spilling = boxes.filter((box) => box.scrollWidth > box.clientWidth + 1);
  const grown = [...document.querySelectorAll('.page')].filter(
    (page) => page.offsetHeight > parseFloat(getComputedStyle(page).minHeight) + 1,
  );
  return [
    ...spilling.map((box) => `Too wide: ${box.textContent.trim().slice(0, 80)}`),
    ...grown.map((page) => `${page.offsetHeight}px tall: ${page.lastElementChild.innerText}`),
  ];
}

/**
 * Gives a test file a function that prints an invoice to a real PDF. Every print is checked to fit
 * its boxes, to have exactly the pages that were planned, and to ask nothing of the network.
 */
export function invoicePrinter() {
  let browser;
  before(async () => {
    browser = await launchChromium();
  });
  after(() => browser?.close());

  return async function print(invoice, { textZoom, ...options } = {}) {
    const page = await browser.newPage({ offline: true });
    try {
      const requests = [];
      page.on('request', (request) => requests.push(request.url()));
      await page.setContent(invoiceHtml(describeInvoice(invoice), options));
      if (textZoom) await page.evaluate(zoomText, textZoom);
      const pdf = await page.pdf({ preferCSSPageSize: true });
      const pages = pageTexts(pdf);
      assert.deepEqual(await page.evaluate(findOverflows), []);
      assert.equal(pages.length, await page.locator('.page').count(), 'sheets printed');
      assert.deepEqual(requests, []);
      const tags = await page.$$eval('body *', (all) => [...new Set(all.map((e) => e.localName))]);
      return { pdf, pages, text: pages.join('\n'), tags };
    } finally {
      await page.close();
    }
  };
}
