/** The only definition of the interface's colours. Tailwind names are the kebab-case of these. */

/** Colours that are the same in both themes. */
const fixedColors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  ink: '#0F172A',
  hero: '#1E293B',
  photoBackdrop: '#07090E',
  scrim: 'rgba(7, 9, 14, 0.64)',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#CBD5E1',
  onHeaderCredit: '#6EE7B7',
  onHeaderDebit: '#FECACA',
  headerInset: 'rgba(255, 255, 255, 0.11)',
};

const lightColors = {
  ...fixedColors,
  background: '#F1F4F8',
  surface: '#FFFFFF',
  surfaceInset: '#F1F4F8',
  divider: '#E2E8F0',
  border: '#CBD5E1',
  foreground: '#0F172A',
  foregroundMuted: '#56657A',
  primary: '#0F172A',
  onPrimary: '#FFFFFF',
  headerStart: '#1E293B',
  headerEnd: '#334155',
  accent: '#0369A1',
  accentTint: '#E0F2FE',
  credit: '#047857',
  creditTint: '#D1FAE5',
  debit: '#B91C1C',
  debitTint: '#FEE2E2',
  error: '#B91C1C',
  errorTint: '#FEE2E2',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  transport: '#1D4ED8',
  transportTint: '#DBEAFE',
  stay: '#6D28D9',
  stayTint: '#F3E8FF',
  food: '#B45309',
  foodTint: '#FEF3C7',
  sight: '#0F766E',
  sightTint: '#CCFBF1',
  other: '#475569',
  otherTint: '#E2E8F0',
};

const darkColors: typeof lightColors = {
  ...fixedColors,
  background: '#07090E',
  surface: '#0F172A',
  surfaceInset: '#1E293B',
  divider: '#1E293B',
  border: '#334155',
  foreground: '#F8FAFC',
  foregroundMuted: '#94A3B8',
  primary: '#F8FAFC',
  onPrimary: '#0F172A',
  headerStart: '#0F172A',
  headerEnd: '#1E293B',
  accent: '#7DD3FC',
  accentTint: '#0C4A6E',
  credit: '#34D399',
  creditTint: '#064E3B',
  debit: '#F87171',
  debitTint: '#450A0A',
  error: '#F87171',
  errorTint: '#450A0A',
  warning: '#FBBF24',
  warningTint: '#463214',
  transport: '#60A5FA',
  transportTint: '#193255',
  stay: '#A78BFA',
  stayTint: '#352350',
  food: '#FBBF24',
  foodTint: '#463214',
  sight: '#2DD4BF',
  sightTint: '#123F3C',
  other: '#CBD5E1',
  otherTint: '#334155',
};

export const COLORS_BY_SCHEME = { light: lightColors, dark: darkColors };

/** Avatar backgrounds for white initials, assigned by join index. */
export const AVATAR_COLORS = [
  '#4F46E5',
  '#0F766E',
  '#BE185D',
  '#B45309',
  '#0369A1',
  '#7E22CE',
  '#4D7C0F',
  '#B91C1C',
];
export const GUEST_AVATAR_COLOR = '#475569';

export const FLOATING_SHADOW = { boxShadow: '0 8px 20px rgba(15, 23, 42, 0.2)' };

export type ColorScheme = keyof typeof COLORS_BY_SCHEME;
export type Colors = typeof lightColors;
export type ColorToken = keyof Colors;
/** A colour that has a `<tone>Tint` background. */
export type Tone = { [T in ColorToken]: `${T}Tint` extends ColorToken ? T : never }[ColorToken];
