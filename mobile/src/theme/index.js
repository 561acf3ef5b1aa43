export { makeStyles } from './makeStyles';
export { coverEquipmentColors, getAvatarColor, getCoverPalette } from './palettes';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { useNavigationTheme } from './useNavigationTheme';
