import type { TextStyle } from 'react-native';

export type Tone = 'neutral' | 'action' | 'success' | 'warning' | 'danger';

export const LIGHT_THEME = {
  isDark: false,
  background: '#ffffff',
  surface: '#f1f5f9',
  border: '#e2e8f0',
  borderStrong: '#cbd5e1',
  text: '#0f172a',
  textSecondary: '#526077',
  actionFill: '#4f46e5',
  actionFillDeep: '#3730a3',
  dangerFill: '#dc2626',
  successFill: '#16a34a',
  onFill: '#ffffff',
  backdrop: 'rgba(15, 23, 42, 0.5)',
  tones: {
    neutral: { background: '#e2e8f0', text: '#334155' },
    action: { background: '#e0e7ff', text: '#4338ca' },
    success: { background: '#dcfce7', text: '#166534' },
    warning: { background: '#fef3c7', text: '#92400e' },
    danger: { background: '#fee2e2', text: '#b91c1c' },
  },
};

export type Theme = typeof LIGHT_THEME;

export const DARK_THEME: Theme = {
  isDark: true,
  background: '#0b1120',
  surface: '#172033',
  border: '#2a3650',
  borderStrong: '#43516f',
  text: '#f1f5f9',
  textSecondary: '#a3b0c4',
  actionFill: '#5b54ec',
  actionFillDeep: '#3730a3',
  dangerFill: '#dc2626',
  successFill: '#16a34a',
  onFill: '#ffffff',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  tones: {
    neutral: { background: '#2a3650', text: '#d5dde9' },
    action: { background: '#282a66', text: '#a5b4fc' },
    success: { background: '#123824', text: '#86efac' },
    warning: { background: '#42300c', text: '#fcd34d' },
    danger: { background: '#4a1a1f', text: '#fca5a5' },
  },
};

export const PLATE = {
  background: '#fcd116',
  text: '#0f172a',
  placeholder: '#6b5a0c',
  fontFamily: 'BarlowSemiCondensed_700Bold',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Spacing = keyof typeof SPACING;

export const RADIUS = { control: 12, card: 16, sheet: 24, pill: 999 };

/** Minimum heights for a gloved thumb. */
export const TARGET_SIZE = { standard: 48, primary: 56 };

export const MAX_CONTENT_WIDTH = 720;

export const DURATION_MS = { enter: 200, exit: 150, pulse: 500 };

export const MAX_FONT_SCALE = 2;

/** For text outside the scrolling content, which would otherwise leave that content no room. */
export const MAX_PINNED_FONT_SCALE = 1.5;

export const TYPOGRAPHY = {
  display: { fontSize: 48, lineHeight: 56, fontWeight: '900', letterSpacing: -1 },
  title: { fontSize: 30, lineHeight: 36, fontWeight: '900', letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '900', letterSpacing: -0.2 },
  subheading: { fontSize: 17, lineHeight: 22, fontWeight: '700' },
  bodyStrong: { fontSize: 16, lineHeight: 21, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 18, fontWeight: '700' },
  captionStrong: { fontSize: 13, lineHeight: 17, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  micro: { fontSize: 12, lineHeight: 15, fontWeight: '600' },
} satisfies Record<string, TextStyle>;
