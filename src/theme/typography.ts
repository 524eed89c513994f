import { NotoSansBengali_400Regular } from '@expo-google-fonts/noto-sans-bengali/400Regular';
import { NotoSansBengali_500Medium } from '@expo-google-fonts/noto-sans-bengali/500Medium';
import { NotoSansBengali_600SemiBold } from '@expo-google-fonts/noto-sans-bengali/600SemiBold';
import { NotoSansGurmukhi_400Regular } from '@expo-google-fonts/noto-sans-gurmukhi/400Regular';
import { NotoSansGurmukhi_500Medium } from '@expo-google-fonts/noto-sans-gurmukhi/500Medium';
import { NotoSansGurmukhi_600SemiBold } from '@expo-google-fonts/noto-sans-gurmukhi/600SemiBold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';

/** One family per weight, because Android ignores `fontWeight` for a font loaded at run time. */
export const FONT_ASSETS = {
  'poppins-regular': Poppins_400Regular,
  'poppins-medium': Poppins_500Medium,
  'poppins-semibold': Poppins_600SemiBold,
  'bengali-regular': NotoSansBengali_400Regular,
  'bengali-medium': NotoSansBengali_500Medium,
  'bengali-semibold': NotoSansBengali_600SemiBold,
  'gurmukhi-regular': NotoSansGurmukhi_400Regular,
  'gurmukhi-medium': NotoSansGurmukhi_500Medium,
  'gurmukhi-semibold': NotoSansGurmukhi_600SemiBold,
};

const TEXT_VARIANTS = {
  display: { fontSize: 34, weight: 'semibold' },
  headline: { fontSize: 28, weight: 'semibold' },
  title: { fontSize: 22, weight: 'semibold' },
  heading: { fontSize: 17, weight: 'semibold' },
  body: { fontSize: 15, weight: 'regular' },
  label: { fontSize: 13, weight: 'medium' },
  detail: { fontSize: 13, weight: 'regular' },
  caption: { fontSize: 12, weight: 'medium' },
} as const;

export const MAX_FONT_SCALE = 1.5;

export type TextVariant = keyof typeof TEXT_VARIANTS;
export type FontWeight = 'regular' | 'medium' | 'semibold';

const INDIC_PATTERN = /[\u0900-\u0A7F]/;
const BENGALI_PATTERN = /[\u0980-\u09FF]/;
const GURMUKHI_PATTERN = /[\u0A00-\u0A7F]/;

function getTypeface(text: string) {
  if (BENGALI_PATTERN.test(text)) return 'bengali';
  return GURMUKHI_PATTERN.test(text) ? 'gurmukhi' : 'poppins';
}

/** Chooses the font by the script of `text`, since users' text may differ from the locale. */
export function getFontStyle(
  text: string,
  variant: TextVariant,
  weight: FontWeight = TEXT_VARIANTS[variant].weight,
) {
  const { fontSize } = TEXT_VARIANTS[variant];
  const fontFamily: keyof typeof FONT_ASSETS = `${getTypeface(text)}-${weight}`;
  const lineHeight = Math.ceil(fontSize * (INDIC_PATTERN.test(text) ? 1.55 : 1.4));
  return { fontFamily, fontSize, lineHeight };
}
