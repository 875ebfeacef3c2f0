import { Platform, type TextStyle } from 'react-native';

const isWeb = Platform.OS === 'web';

export const FONT_FILES = {
  Inter: require('../../assets/fonts/Inter_400Regular.ttf'),
  InterSemiBold: require('../../assets/fonts/Inter_600SemiBold.ttf'),
  SpaceGrotesk: require('../../assets/fonts/SpaceGrotesk_500Medium.ttf'),
};

const family = (name: keyof typeof FONT_FILES) =>
  isWeb ? `${name}, system-ui, sans-serif` : name;

export const font = {
  regular: family('Inter'),
  strong: family('InterSemiBold'),
  display: family('SpaceGrotesk'),
};

export const AXIS_TEXT_SIZE = 11;

export const lineHeight = { body: 22, small: 20 } as const;

/** A generous mean for one character of body text. */
const CHARACTER_WIDTH = 9;

/** For laying out without measuring. Ideographs and emoji take two characters' room. */
export function textWidth(text: string): number {
  return (
    (text.length + (text.match(/[\u2e80-\ud7ff]/g)?.length ?? 0)) *
    CHARACTER_WIDTH
  );
}

/** Tab labels and screen names grow only so far, or they would not fit side by side. */
export const CHROME_MOST_SCALE = 1.2;

/** Phones scale text by themselves. A browser does so only for sizes in rem. */
function scalable(px: number, mostScale?: number): number {
  if (!isWeb) return px;
  const rem = `${px / 16}rem`;
  return (mostScale
    ? `min(${rem}, ${px * mostScale}px)`
    : rem) as unknown as number;
}

function face(
  fontFamily: string,
  px: number,
  linePx: number,
  mostScale?: number,
): TextStyle {
  return {
    fontFamily,
    fontSize: scalable(px, mostScale),
    lineHeight: scalable(linePx, mostScale),
  };
}

export const typography = {
  screenName: {
    ...face(font.display, 20, 28, CHROME_MOST_SCALE),
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
  tab: {
    ...face(font.strong, 11, 14, CHROME_MOST_SCALE),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  chip: {
    ...face(font.strong, 12, 16, CHROME_MOST_SCALE),
    fontVariant: ['tabular-nums'],
  },
  caption: face(font.regular, 13, 18, CHROME_MOST_SCALE),
  label: {
    ...face(font.strong, 12, 16),
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  title: face(font.strong, 24, 30),
  prompt: face(font.regular, 20, 28),
  large: face(font.strong, 18, 24),
  strong: face(font.strong, 16, lineHeight.body),
  body: face(font.regular, 16, lineHeight.body),
  smallStrong: face(font.strong, 14, lineHeight.small),
  small: face(font.regular, 14, lineHeight.small),
  figure: { ...face(font.display, 28, 36), fontVariant: ['tabular-nums'] },
  digits: { fontFamily: font.display, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
