/** Tailwind classes for each semantic color. */
export const TONES = {
  accent: { text: 'text-accent', background: 'bg-accentTint' },
  success: { text: 'text-success', background: 'bg-successTint' },
  info: { text: 'text-info', background: 'bg-infoTint' },
  danger: { text: 'text-danger', background: 'bg-dangerTint' },
  neutral: { text: 'text-textSecondary', background: 'bg-surfaceControl' },
};
