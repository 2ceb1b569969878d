import { configureFonts, MD3LightTheme } from 'react-native-paper';
import { colors, fonts, tones } from './theme';

const regular = configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal' } });

export const paperTheme = {
  ...MD3LightTheme,
  roundness: 2,
  fonts: { ...regular, labelLarge: { ...regular.labelLarge, fontFamily: fonts.medium } },
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.accent,
    primaryContainer: colors.accentTint,
    onPrimaryContainer: tones.accent.text,
    background: colors.page,
    surface: colors.card,
    surfaceVariant: colors.fill,
    onSurface: colors.text,
    onSurfaceVariant: colors.muted,
    outline: colors.inputBorder,
    outlineVariant: colors.border,
    error: tones.bad.text,
    inverseSurface: colors.bar,
    inverseOnSurface: colors.onBar,
    inversePrimary: '#93C5FD',
    backdrop: colors.backdrop,
    elevation: { ...MD3LightTheme.colors.elevation, level3: colors.card },
  },
};
