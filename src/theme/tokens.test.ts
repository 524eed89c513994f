import { AVATAR_COLORS, COLORS_BY_SCHEME, type Tone } from './tokens';

const MIN_CONTRAST = 4.5;
const TONES: Tone[] = [
  'accent',
  'credit',
  'debit',
  'error',
  'warning',
  'transport',
  'stay',
  'food',
  'sight',
  'other',
];

/** Computes the WCAG relative luminance of a `#RRGGBB` colour. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((total, weight, index) => {
    const channel = parseInt(color.slice(1 + index * 2, 3 + index * 2), 16) / 255;
    return (
      total + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

function getContrast(...colors: [string, string]): number {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['light', 'dark'] as const)('%s colours', (scheme) => {
  const colors = COLORS_BY_SCHEME[scheme];

  it.each(['foreground', 'foregroundMuted', ...TONES] as const)(
    '%s has 4.5:1 contrast on every surface',
    (token) => {
      const contrasts = [colors.background, colors.surface, colors.surfaceInset].map((surface) =>
        getContrast(colors[token], surface),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_CONTRAST);
    },
  );

  it.each(TONES)('%s has 4.5:1 contrast on its tint', (tone) => {
    expect(getContrast(colors[tone], colors[`${tone}Tint`])).toBeGreaterThanOrEqual(MIN_CONTRAST);
  });
});

it.each(AVATAR_COLORS)('avatar colour %s has 4.5:1 contrast with white', (color) => {
  expect(getContrast(color, COLORS_BY_SCHEME.light.white)).toBeGreaterThanOrEqual(MIN_CONTRAST);
});
