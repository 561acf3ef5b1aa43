export { makeStyles } from './makeStyles';
export { mapColors, mapStyles } from './mapColors';
export { coverEquipmentColors, getAvatarColor, getCoverPalette } from './palettes';
export { ThemeProvider, useTheme } from './ThemeProvider';
export { useNavigationTheme } from './useNavigationTheme';
