import type { ReactNode } from 'react';

import { color } from '../theme/color';
import { size as sizes } from '../theme/metrics';
import type { IconProps } from './Icon';
import { ICON_PATHS } from './iconPaths';

const UNSHRINKING = { flexShrink: 0 };

/** A list has dozens, and the page's own elements cost far less to draw than the library's. */
export function Icon({
  name,
  tone = 'textSecondary',
  size = sizes.icon,
}: IconProps): ReactNode {
  return (
    <svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      style={UNSHRINKING}
      aria-hidden
    >
      <path d={ICON_PATHS[name]} fill={color[tone]} />
    </svg>
  );
}
