/** Keys of the theme's colors for each `tone` prop. */
export const TONES = {
  accent: { foreground: 'accentText', background: 'accentTint' },
  neutral: { foreground: 'textSecondary', background: 'neutralTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  error: { foreground: 'error', background: 'errorTint' },
  info: { foreground: 'info', background: 'infoTint' },
};
