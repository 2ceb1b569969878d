/** Greys only, and dark text throughout: most invoices come off a mono printer or a photocopier. */
export const printColors = {
  ink: '#111111',
  muted: '#4A4A4A',
  rule: '#BDBDBD',
  band: '#EFEFEF',
  watermark: '#E0E0E0',
  paper: '#FFFFFF',
};
