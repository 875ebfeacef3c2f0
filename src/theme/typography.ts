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

/** Text that must share a line with other text grows only so far, or it would not fit. */
export const MOST_SCALE = {
  screenName: 1.2,
  tab: 1.2,
  chip: 1.2,
  caption: 1.3,
  answer: 1.3,
};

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
    ...face(font.display, 20, 28, MOST_SCALE.screenName),
    letterSpacing: 2,
    textTransform: 'uppercase',
  },
  tab: {
    ...face(font.strong, 11, 14, MOST_SCALE.tab),
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  chip: {
    ...face(font.strong, 12, 16, MOST_SCALE.chip),
    fontVariant: ['tabular-nums'],
  },
  caption: face(font.regular, 13, 18, MOST_SCALE.caption),
  answer: face(font.strong, 14, 20, MOST_SCALE.answer),
  label: {
    ...face(font.strong, 12, 16),
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  title: face(font.strong, 24, 30),
  prompt: face(font.regular, 20, 28),
  large: face(font.strong, 18, 24),
  strong: face(font.strong, 16, 22),
  body: face(font.regular, 16, 22),
  smallStrong: face(font.strong, 14, 20),
  small: face(font.regular, 14, 20),
  figure: { ...face(font.display, 28, 36), fontVariant: ['tabular-nums'] },
  digits: { fontFamily: font.display, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
