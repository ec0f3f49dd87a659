/** The foreground and background of each status tone, as keys of the `colors` tokens. */
export const tones = {
  accent: { color: 'accent', tint: 'accentTint' },
  success: { color: 'success', tint: 'successTint' },
  info: { color: 'info', tint: 'infoTint' },
  danger: { color: 'danger', tint: 'dangerTint' },
  neutral: { color: 'textSecondary', tint: 'surfaceControl' },
};
