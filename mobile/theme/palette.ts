export type Tone = 'neutral' | 'action' | 'gold' | 'good' | 'watch' | 'bad';
export type Scheme = 'light' | 'dark';

const light = {
  page: '#f8fafc',
  card: '#ffffff',
  inset: '#f3f4f6',
  text: '#121212',
  textSecond: '#374151',
  textFaint: '#5b6472',
  border: '#e5e7eb',
  chipBorder: '#cfd5de',
  fieldBorder: '#7c8594',
  action: '#182d49',
  onAction: '#ffffff',
  gold: '#e9ad14',
  scrim: 'rgba(11, 18, 30, 0.55)',
  toast: '#182d49',
  onToast: '#ffffff',
  toastAction: '#f6cb5b',
  /** Each text color passes 4.5:1 on its tint, on cards and on the page. */
  tones: {
    neutral: { text: '#374151', tint: '#eef0f3' },
    action: { text: '#182d49', tint: '#e8edf3' },
    gold: { text: '#8a6100', tint: '#fef3c7' },
    good: { text: '#065f46', tint: '#d1fae5' },
    watch: { text: '#92400e', tint: '#fef3c7' },
    bad: { text: '#b91c1c', tint: '#fee2e2' },
  } satisfies Record<Tone, { text: string; tint: string }>,
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#0b121e',
  card: '#111925',
  inset: '#1b2738',
  text: '#f1f5f9',
  textSecond: '#c8d8e8',
  textFaint: '#abbfcd',
  border: '#3a5270',
  chipBorder: '#3a5270',
  fieldBorder: '#6a8299',
  action: '#4a9eda',
  onAction: '#0b121e',
  gold: '#e9ad14',
  scrim: 'rgba(0, 0, 0, 0.7)',
  toast: '#2a405e',
  onToast: '#ffffff',
  toastAction: '#f6cb5b',
  tones: {
    neutral: { text: '#c8d8e8', tint: '#1b2738' },
    action: { text: '#7cbcea', tint: '#1a3352' },
    gold: { text: '#e9ad14', tint: '#2d2200' },
    good: { text: '#34d399', tint: '#062a1a' },
    watch: { text: '#fbbf24', tint: '#2d2600' },
    bad: { text: '#fca5a5', tint: '#3b1214' },
  },
};

export const palettes: Record<Scheme, Palette> = { light, dark };

/** A color for text or an icon, named by its job. */
export type Ink = Tone | 'main' | 'second' | 'faint' | 'onAction';

export function inkColor(palette: Palette, ink: Ink): string {
  switch (ink) {
    case 'main':
      return palette.text;
    case 'second':
      return palette.textSecond;
    case 'faint':
      return palette.textFaint;
    case 'onAction':
      return palette.onAction;
    default:
      return palette.tones[ink].text;
  }
}
