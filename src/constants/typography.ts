import type { TextStyle } from 'react-native';

import type { Language } from '@/domain/settings';

const TYPE_SCALE = {
  display: { fontSize: 32, weight: 900 },
  title: { fontSize: 24, weight: 800 },
  headline: { fontSize: 19, weight: 800 },
  subtitle: { fontSize: 16, weight: 700 },
  bodyStrong: { fontSize: 15, weight: 700 },
  body: { fontSize: 15, weight: 500 },
  bodySmall: { fontSize: 13, weight: 500 },
  label: { fontSize: 13, weight: 600 },
  caption: { fontSize: 12, weight: 600 },
  sectionLabel: { fontSize: 11, weight: 700 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
export type Typography = Record<TextVariant, TextStyle>;

function createTextStyle(variant: TextVariant, language: Language): TextStyle {
  const { fontSize, weight } = TYPE_SCALE[variant];
  // Devanagari and Han glyphs are not legible below 12 px.
  const denseScriptSize = Math.max(fontSize, 12);
  switch (language) {
    case 'hi':
      return {
        fontFamily: `NotoSansDevanagari-${weight === 500 ? 500 : 700}`,
        fontSize: denseScriptSize,
        lineHeight: Math.round(denseScriptSize * 1.55),
      };
    case 'zh':
      return { fontWeight: weight, fontSize: denseScriptSize, lineHeight: Math.round(denseScriptSize * 1.4) };
    default:
      return {
        fontFamily: `Archivo-${weight}`,
        fontSize,
        lineHeight: Math.round(fontSize * 1.32),
        ...(variant === 'sectionLabel' && { letterSpacing: 0.6, textTransform: 'uppercase' }),
      };
  }
}

export function createTypography(language: Language): Typography {
  const variants = Object.keys(TYPE_SCALE) as TextVariant[];
  return Object.fromEntries(
    variants.map((variant) => [variant, createTextStyle(variant, language)]),
  ) as Typography;
}
