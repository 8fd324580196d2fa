import { createTheme } from '@rneui/themed';
import { colors } from './tokens';

export const elementsTheme = createTheme({
  mode: 'light',
  lightColors: {
    primary: colors.brand,
    background: colors.white,
    black: colors.ink,
    divider: colors.hairline,
    disabled: colors.hairline,
    success: colors.success,
    warning: colors.warning,
    error: colors.danger,
  },
});
