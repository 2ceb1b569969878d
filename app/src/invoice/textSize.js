// Android prints with scripts off, so text cannot be measured and is estimated instead.
import { sumOf } from '@wholesale/rules';
import { LINE_HEIGHT, TEXT_ALLOWANCE } from './pageMetrics.js';

// Widths in ems, first match wins. Latin follows the wider of Helvetica and Roboto.
const CHARACTER_WIDTHS = [
  [/[ .,:;'!|Iijl]/, 0.28],
  [/[-()[\]/\\frt]/, 0.37],
  [/[W@—…]/, 1.02],
  [/[Mmw%]/, 0.89],
  [/[GOQ]/, 0.78],
  [/[A-Z&]/, 0.72],
  [/[!-~₹−]/, 0.57],
  // The widest letters and two-part vowel signs of Tamil and Malayalam.
  [/[ணஊஔஇஆஐഐഔഊ]|[\u0bca-\u0bcc]|[\u0d48-\u0d4c]/, 1.75],
  [/\p{Mn}/u, 0.1],
  // Devanagari to Gujarati: vowel signs, then letters.
  [/(?=\p{Mc})[\u0900-\u0aff]/u, 0.32],
  [/[\u0900-\u0aff]/, 0.78],
  // Odia, Tamil, Telugu, Kannada and Malayalam.
  [/[\u0b00-\u0d7f]/, 1],
];
const UNKNOWN_WIDTH = 1.3;
const BOLD_WIDENING = 1.08;

const emsByCharacter = new Map();

function emsOf(character) {
  if (!emsByCharacter.has(character)) {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    emsByCharacter.set(character, match?.[1] ?? UNKNOWN_WIDTH);
  }
  return emsByCharacter.get(character);
}

export const textWidth = (text, { size, bold }) =>
  sumOf([...text], emsOf) * size * TEXT_ALLOWANCE * (bold ? BOLD_WIDENING : 1);

/** Wraps as a browser does: between words, and inside a word only when it is wider than a line. */
function wrappedLineCount(paragraph, type, width) {
  let lines = 1;
  let used = 0;
  for (const word of paragraph.split(' ')) {
    if (used > 0 && used + textWidth(word, type) > width) [lines, used] = [lines + 1, 0];
    for (const character of word) {
      const advance = textWidth(character, type);
      if (used + advance > width) [lines, used] = [lines + 1, 0];
      used += advance;
    }
    used += textWidth(' ', type);
  }
  return lines;
}

export const lineHeight = ({ size }) => size * LINE_HEIGHT * TEXT_ALLOWANCE;

/** The height of text that wraps at `width`. Absent text takes none. */
export const textHeight = (text, type, width) =>
  text
    ? sumOf(text.split('\n'), (line) => wrappedLineCount(line, type, width)) * lineHeight(type)
    : 0;
