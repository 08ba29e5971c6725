import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { colors, fonts } from './tokens';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  roundness: 2,
  fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    background: colors.page,
    surface: colors.card,
    onSurface: colors.title,
    outline: colors.fieldBorder,
    error: colors.danger,
    backdrop: colors.backdrop,
  },
};
