// On the web, expo-print ignores its HTML and prints the app, so the preview prints from a frame.
import { describeInvoice } from './describeInvoice.js';
import { invoiceHtml } from './invoiceHtml.js';

const FRAME_TITLE = 'Invoice PDF';

/** The frame stays until the next print, since removing it would close the browser's dialog. */
export async function printInvoice(invoice, { allCopies = false } = {}) {
  const frame = document.createElement('iframe');
  frame.title = FRAME_TITLE;
  frame.srcdoc = invoiceHtml(describeInvoice(invoice), { allCopies });
  // Some browsers print a frame with `display: none` as a blank page.
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.tabIndex = -1;
  frame.setAttribute('aria-hidden', 'true');
  document.querySelector(`iframe[title="${FRAME_TITLE}"]`)?.remove();
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}

export const shareInvoice = (invoice) => printInvoice(invoice);
