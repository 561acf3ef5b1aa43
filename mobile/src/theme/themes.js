import { darkColors, lightColors } from './colors';
import { fonts, typography } from './typography';

const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, gutter: 16 };

const radii = { badge: 7, input: 12, button: 14, card: 16, hero: 24, sheet: 28, pill: 999 };

const sizes = { touchTarget: 44, button: 52, priceBar: 72 };

const shadows = {
  card: { boxShadow: '0 4px 16px rgba(0, 0, 0, 0.1)' },
  floating: { boxShadow: '0 8px 24px rgba(0, 0, 0, 0.22)' },
};

const sharedTokens = { fonts, typography, spacing, radii, sizes, shadows };

export const darkTheme = { ...sharedTokens, isDark: true, colors: darkColors };

export const lightTheme = { ...sharedTokens, isDark: false, colors: lightColors };
