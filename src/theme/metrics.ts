export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 20,
  xl: 24,
  xxl: 32,
} as const;

export const radius = { sm: 8, md: 12, lg: 16, card: 24, pill: 999 } as const;

export const size = {
  hairline: 1,
  outline: 2,
  target: 44,
  control: 48,
  controlLarge: 56,

  bar: 64,
  iconSmall: 16,
  icon: 20,
  iconLarge: 24,
  ringStroke: 8,
  ringSmallest: 136,
  ringLargest: 300,
  /** The top of Focus, where the window has the room: alone, and beside the parked column. */
  stage: 424,
  stageWide: 500,
  chart: 184,
  /** The least room that a row's text keeps before its buttons drop below it. */
  rowText: 120,
  crampedWindow: 360,
  shortWindow: 460,
  smallPhone: 568,
  dialog: 480,
  content: 680,
  wideWindow: 768,
  twoColumnWindow: 900,
  twoColumns: 1000,
} as const;

export const opacity = {
  disabled: 0.4,
  paused: 0.45,
  pressed: 0.85,
  lap: 0.06,
  mostLaps: 0.5,
} as const;

export const motion = {
  enterMs: 280,
  exitMs: 240,
  pressedScale: 0.98,
  hoveredBrightness: 1.12,
  riseDistance: 48,
  spring: 'cubic-bezier(0.3, 1.4, 0.6, 1)',
} as const;
