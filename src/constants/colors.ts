import type { Light } from '../types/product.type';

export type Tone = 'danger' | 'caution' | 'success' | 'info' | 'neutral';

export interface ToneColors {
  text: string;
  fill: string;
  border: string;
}

export interface Palette {
  pageBackground: string;
  cardBackground: string;
  cardBorder: string;
  divider: string;
  inputFill: string;
  textPrimary: string;
  textSecondary: string;
  actionColor: string;
  actionTextColor: string;
  controlOutline: string;
  quality: Record<Light, string>;
  /** For bars, where orange may be brighter than text and so differs more from red. */
  qualityFill: Record<Light, string>;
  tones: Record<Tone, ToneColors>;
}

const LIGHT_QUALITY = {
  green: '#047857',
  orange: '#b45309',
  red: '#b91c1c',
  grey: '#64748b',
};

const DARK_QUALITY = {
  green: '#43b05c',
  orange: '#f59e0b',
  red: '#f87171',
  grey: '#94a3b8',
};

export const LIGHT_PALETTE: Palette = {
  pageBackground: '#f7faf8',
  cardBackground: '#ffffff',
  cardBorder: '#dcfce7',
  divider: '#e5efe8',
  inputFill: '#f9fffb',
  textPrimary: '#0f172a',
  textSecondary: '#6b7280',
  actionColor: '#047857',
  actionTextColor: '#ffffff',
  controlOutline: '#64748b',
  quality: LIGHT_QUALITY,
  qualityFill: { ...LIGHT_QUALITY, orange: '#d97706' },
  tones: {
    danger: { text: '#7f1d1d', fill: '#fee2e2', border: '#fca5a5' },
    caution: { text: '#78350f', fill: '#fef3c7', border: '#fcd34d' },
    success: { text: '#047857', fill: '#dcfce7', border: '#86efac' },
    info: { text: '#1e3a8a', fill: '#eff6ff', border: '#bfdbfe' },
    neutral: { text: '#334155', fill: '#f1f5f9', border: '#cbd5e1' },
  },
};

export const DARK_PALETTE: Palette = {
  pageBackground: '#0f172a',
  cardBackground: '#1e293b',
  cardBorder: '#334155',
  divider: '#334155',
  inputFill: '#0f172a',
  textPrimary: '#f5fef2',
  textSecondary: '#94a3b8',
  actionColor: '#86efac',
  actionTextColor: '#0f172a',
  controlOutline: '#94a3b8',
  quality: DARK_QUALITY,
  qualityFill: DARK_QUALITY,
  tones: {
    danger: { text: '#fecaca', fill: '#450a0a', border: '#991b1b' },
    caution: { text: '#fde68a', fill: '#451a03', border: '#92400e' },
    success: { text: '#bbf7d0', fill: '#064e3b', border: '#047857' },
    info: { text: '#bfdbfe', fill: '#172554', border: '#1e40af' },
    neutral: { text: '#e2e8f0', fill: '#334155', border: '#475569' },
  },
};

/** The score card, the camera and toasts are dark in both themes. */
export const DARK_SURFACE = {
  fill: '#1e293b',
  tileFill: '#334155',
  divider: '#475569',
  text: '#f5fef2',
  secondaryText: '#cbd5e1',
  actionColor: DARK_PALETTE.actionColor,
  quality: DARK_PALETTE.quality,
};

export const BRAND_COLOR = '#43b05c';
export const BACKDROP_COLOR = 'rgba(0, 0, 0, 0.5)';
export const PHOTO_BACKGROUND = '#ffffff';
