import { color } from '../theme/color';
import { motion, opacity, size } from '../theme/metrics';
import { FONT_FILES } from '../theme/typography';

/* eslint-disable @typescript-eslint/no-require-imports -- how Metro takes assets */
/** A tenth of the size. A page fetches a whole font only for one of its other letters. */
const LATIN_FILES: typeof FONT_FILES = {
  Inter: require('../../assets/fonts/Inter_400Regular.latin.woff2'),
  InterSemiBold: require('../../assets/fonts/Inter_600SemiBold.latin.woff2'),
  SpaceGrotesk: require('../../assets/fonts/SpaceGrotesk_500Medium.latin.woff2'),
};
const LATIN = 'U+0-FF, U+152-153, U+2000-206F, U+20AC';
const THE_REST =
  'U+100-151, U+154-52F, U+1D00-1FFF, U+2070-20AB, U+20AD-2E7F, U+A640-A7FF';

const fontFaces = (files: typeof FONT_FILES, range: string) =>
  Object.entries(files)
    .map(
      ([name, url]) =>
        `@font-face { font-family: ${name}; src: url("${url}"); unicode-range: ${range}; font-display: swap }`,
    )
    .join('');

export function addPageStyles(): void {
  document.head.appendChild(document.createElement('style')).textContent = `
    ${fontFaces(FONT_FILES, THE_REST)}
    ${fontFaces(LATIN_FILES, LATIN)}
    :focus-visible:not(textarea) { outline: ${size.outline}px solid ${color.running}; outline-offset: ${size.outline}px }
    [data-pressable] { touch-action: manipulation; user-select: none; -webkit-user-select: none }
    [data-pressable]:not(:disabled) { cursor: pointer }
    [data-pressable]:not(:disabled):active { opacity: ${opacity.pressed}; transform: scale(${motion.pressedScale}) }
    @media (hover: hover) { [data-pressable]:not(:disabled):hover { filter: brightness(${motion.hoveredBrightness}) } }
    [data-landing]:focus-visible { outline: none }
    * { scrollbar-width: thin; scrollbar-color: ${color.track} ${color.clear} }
    ::placeholder { font-size: min(1em, 5.6vw); color: ${color.placeholder} }
    ::backdrop { background: none }
  `;
  // Before any text asks for them, so that it is laid out once.
  for (const name of Object.keys(LATIN_FILES))
    void Promise.allSettled([document.fonts.load(`1em ${name}`)]);
}
