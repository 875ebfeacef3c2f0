import type { TextStyle } from 'react-native';

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  css: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag);
  made.style.cssText = `box-sizing: border-box; ${css}`;
  made.append(...children);
  return made;
}

export const fontOf = ({
  fontSize,
  lineHeight,
  fontFamily,
}: TextStyle): string => `font: ${fontSize}/${lineHeight} ${fontFamily};`;
