import { execFileSync } from 'node:child_process';

const PACKAGES = {
  pdftotext: 'poppler-utils',
  pdftoppm: 'poppler-utils',
  pdffonts: 'poppler-utils',
  pdfinfo: 'poppler-utils',
  zbarimg: 'zbar-tools',
};

function run(program, args, input) {
  try {
    return execFileSync(program, args, { input, maxBuffer: 2 ** 27, stdio: 'pipe' });
  } catch (error) {
    if (error.code !== 'ENOENT') throw error;
    throw new Error(`${program} was not found. Install ${PACKAGES[program]}.`);
  }
}

/** The text of each page, row by row with single spaces. The slanted watermark is left out. */
export const pageTexts = (pdf) =>
  String(run('pdftotext', ['-layout', '-nodiag', '-', '-'], pdf))
    .split('\f')
    .slice(0, -1)
    .map((page) => page.replace(/ +/g, ' ').replace(/^ | $/gm, ''));

/** All text in the order that it was drawn and with no white space, so that wrapped text is whole. */
export const unwrappedText = (pdf) =>
  String(run('pdftotext', ['-raw', '-', '-'], pdf)).replace(/\s/g, '');

export const paperSize = (pdf) => /Page size:.*\((\w+)\)/.exec(run('pdfinfo', ['-'], pdf))?.[1];

export const embeddedFonts = (pdf) => String(run('pdffonts', ['-'], pdf));

/** What a scanner reads from a page printed in grey at an office printer's modest resolution. */
export function scanQr(pdf, pageNumber) {
  const page = String(pageNumber);
  const image = run('pdftoppm', ['-gray', '-r', '200', '-f', page, '-l', page, '-'], pdf);
  try {
    return String(
      run(
        'zbarimg',
        ['--quiet', '--raw', '--nodbus', '-Sdisable', '-Sqrcode.enable', 'pgm:-'],
        image,
      ),
    ).trim();
  } catch (error) {
    const foundNoCode = error.status === 4;
    if (foundNoCode) return null;
    throw error;
  }
}
