import { StyleSheet } from 'react-native';

export const colors = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  fill: '#F3F4F6',
  border: '#E5E7EB',
  inputBorder: '#9CA3AF',
  text: '#1C1C1E',
  muted: '#6B7280',
  accent: '#2563EB',
  accentTint: '#EFF6FF',
  bar: '#1F2937',
  barButton: '#374151',
  onBar: '#FFFFFF',
  mutedOnBar: '#D1D5DB',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  clear: 'transparent',
};

/** `text` is the darker shade that keeps 4.5:1 contrast on `tint` and on a card. */
export const tones = {
  neutral: { text: '#4B5563', tint: colors.fill, solid: colors.muted },
  accent: { text: '#1D4ED8', tint: colors.accentTint, solid: colors.accent },
  good: { text: '#047857', tint: '#ECFDF5', solid: '#10B981' },
  warn: { text: '#92400E', tint: '#FFFBEB', solid: '#F59E0B' },
  bad: { text: '#B91C1C', tint: '#FEF2F2', solid: '#EF4444' },
};

const forEachTone = (styleOf) =>
  StyleSheet.create(
    Object.fromEntries(Object.entries(tones).map(([name, tone]) => [name, styleOf(tone)])),
  );

export const inks = forEachTone(({ text }) => ({ color: text }));
export const tints = forEachTone(({ tint }) => ({ backgroundColor: tint }));

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const radius = { input: 8, card: 12, pill: 999 };
export const size = { touch: 44, input: 48, readableWidth: 680 };

export const fonts = { regular: 'Inter-Regular', medium: 'Inter-SemiBold', bold: 'Inter-Bold' };

const face = (fontFamily, fontSize, lineHeight, color = colors.text) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
  // Otherwise a browser paints each text as a layer of its own.
  position: 'static',
});

export const type = StyleSheet.create({
  title: face(fonts.bold, 22, 28),
  heading: face(fonts.medium, 17, 24),
  strong: face(fonts.medium, 15, 21),
  body: face(fonts.regular, 15, 21),
  label: face(fonts.medium, 13, 18),
  caption: face(fonts.regular, 13, 18, colors.muted),
  figures: { fontVariant: ['tabular-nums'] },
});

export const layout = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rowTop: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  // Two things at the ends of a line, or on two lines if they do not fit.
  apart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  stack: { gap: space.md },
  end: { alignItems: 'flex-end', gap: 2 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  readable: { width: '100%', maxWidth: size.readableWidth, alignSelf: 'center' },
  pressed: { opacity: 0.6 },
  hidden: { display: 'none' },
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: '0 1px 3px rgba(17, 24, 39, 0.06)',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  input: {
    minHeight: size.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
    backgroundColor: colors.card,
    paddingHorizontal: space.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  invalid: { borderColor: tones.bad.text },
});
