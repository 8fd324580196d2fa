import { createTheme } from '@rneui/themed';
import { colors } from './tokens';

export const elementsTheme = createTheme({
  mode: 'light',
  lightColors: {
    primary: colors.brand,
    background: colors.white,
    black: colors.ink,
    grey4: colors.track,
    divider: colors.hairline,
    disabled: colors.hairline,
    success: colors.success,
    warning: colors.warning,
    error: colors.danger,
  },
});
