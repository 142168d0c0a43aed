export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'neutral';

export interface ToneColors {
  /** For icons, bars and fills; not legible as text. */
  base: string;
  tint: string;
  border: string;
  /** At least 4.5:1 on `tint`, and on the screen, card and input fills. */
  text: string;
}

export interface Colors extends Record<Tone, ToneColors> {
  screen: string;
  card: string;
  input: string;
  /** The background of a segmented control or progress bar. */
  track: string;
  /** The selected segment, which is lighter than its `track`. */
  thumb: string;
  border: string;
  inputBorder: string;
  text: string;
  secondaryText: string;
  tertiaryText: string;
  /** Text and icons on `accent.base`. */
  onAccent: string;
  backdrop: string;
}

export const LIGHT_COLORS: Colors = {
  screen: '#F5F4F0',
  card: '#FFFFFF',
  input: '#F2F1ED',
  track: '#E8E7E1',
  thumb: '#FFFFFF',
  border: '#E8E7E1',
  inputBorder: '#CFCEC6',
  text: '#111827',
  secondaryText: '#5B6270',
  tertiaryText: '#666D7A',
  onAccent: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.52)',
  accent: { base: '#4361EE', tint: '#EEF1FD', border: '#7089F4', text: '#2A45C2' },
  success: { base: '#1D9E75', tint: '#E8F5EF', border: '#5DCAA5', text: '#0F5233' },
  warning: { base: '#FFB703', tint: '#FFF8E0', border: '#FFD44D', text: '#5C3D00' },
  error: { base: '#EE6055', tint: '#FEF0EF', border: '#F8ACA8', text: '#9B2D24' },
  neutral: { base: '#666D7A', tint: '#F2F1ED', border: '#E8E7E1', text: '#5B6270' },
};

export const DARK_COLORS: Colors = {
  screen: '#0F0F17',
  card: '#1A1A26',
  input: '#252535',
  track: '#252535',
  thumb: '#454560',
  border: '#34344C',
  inputBorder: '#454560',
  text: '#F0F0F8',
  secondaryText: '#A9A9C0',
  tertiaryText: '#8C8CA4',
  onAccent: '#0F0F17',
  backdrop: 'rgba(0, 0, 0, 0.64)',
  accent: { base: '#7B74E8', tint: '#2A2760', border: '#9B96F0', text: '#9B96F0' },
  success: { base: '#2ED882', tint: '#0A2A1A', border: '#1A6B3A', text: '#5EFFA8' },
  warning: { base: '#FFB830', tint: '#3A2A00', border: '#8B6000', text: '#FFD080' },
  error: { base: '#FF6B6B', tint: '#3A1A1A', border: '#8B3333', text: '#FF9B9B' },
  neutral: { base: '#8C8CA4', tint: '#252535', border: '#2A2A40', text: '#A9A9C0' },
};

/** The camera and the page editor are dark in both themes. */
export const SCANNER_COLORS = {
  background: '#0A0A12',
  surface: '#1C1C28',
  accent: '#7C6EF8',
  good: '#22C55E',
  fair: '#EAB308',
  poor: '#F97316',
  torch: '#FFD60A',
  text: '#FFFFFF',
  hint: 'rgba(255, 255, 255, 0.7)',
  scrim: 'rgba(0, 0, 0, 0.6)',
} as const;

/** Pages and what is drawn on them look the same in both themes. */
export const PAPER_COLORS = {
  page: '#FFFFFF',
  ink: '#111827',
  mutedInk: '#5B6270',
  faintInk: '#C5C9D3',
  rule: '#D9DBE1',
  shade: '#EEF1F7',
  heading: '#2A45C2',
  highlight: 'rgba(255, 212, 77, 0.55)',
  activeHighlight: 'rgba(255, 140, 0, 0.55)',
  marker: '#FFE58F',
  activeMarker: '#FFB84D',
  selection: 'rgba(67, 97, 238, 0.16)',
} as const;

export const BRAND_COLORS = {
  gradientStart: '#4361EE',
  gradientEnd: '#2A45C2',
  onBrand: '#FFFFFF',
} as const;
