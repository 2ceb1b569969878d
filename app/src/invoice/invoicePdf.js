import { printAsync, printToFileAsync } from 'expo-print';
// With its extension, since these two exist only in the phone's twin.
import { moveToCache, sharePdf } from '../services/shareFile.js';
import { describeInvoice } from './describeInvoice.js';
import { invoiceHtml } from './invoiceHtml.js';
import { A4 } from './pageMetrics.js';

// How iOS reports that its print dialog was closed. Android resolves instead.
const DIALOG_CLOSED = 'ERR_PRINT_INCOMPLETE';

async function writePdf(invoice, options) {
  const doc = describeInvoice(invoice);
  // Without textZoom, Android applies the phone's text size to the page.
  const { uri } = await printToFileAsync({ html: invoiceHtml(doc, options), ...A4, textZoom: 100 });
  return moveToCache(uri, doc.fileName);
}

export async function shareInvoice(invoice) {
  await sharePdf(await writePdf(invoice));
}

export async function printInvoice(invoice, { allCopies = false } = {}) {
  const { uri } = await writePdf(invoice, { allCopies });
  try {
    await printAsync({ uri });
  } catch (error) {
    if (error.code !== DIALOG_CLOSED) throw error;
  }
}
