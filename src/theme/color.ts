export const color = {
  ground: '#070712',
  groundMid: '#0B1022',
  groundRaised: '#111A33',
  groundFocus: '#1A0F38',

  text: '#EEF2FF',
  textSecondary: '#B9C2D9',
  placeholder: '#8E98B5',

  accent: '#8B5CF6',
  accentText: '#A78BFA',
  onAccent: '#070712',
  running: '#2DD4BF',
  passed: '#F6C177',
  danger: '#FB7185',

  card: 'rgba(18, 26, 52, 0.86)',
  sunken: 'rgba(10, 14, 30, 0.82)',
  toast: '#212438',
  accentWash: 'rgba(139, 92, 246, 0.16)',
  dangerWash: 'rgba(251, 113, 133, 0.1)',
  scrim: 'rgba(7, 7, 18, 0.72)',
  clear: 'transparent',

  border: 'rgba(185, 194, 217, 0.12)',
  borderStrong: '#6B7A9C',
  borderRunning: 'rgba(45, 212, 191, 0.45)',
  track: 'rgba(185, 194, 217, 0.16)',
} as const;

export type Tone =
  | 'text'
  | 'textSecondary'
  | 'accentText'
  | 'onAccent'
  | 'running'
  | 'passed'
  | 'danger';

export const glow = {
  accent: '0 0 24px rgba(139, 92, 246, 0.45)',
  running: '0 0 20px rgba(45, 212, 191, 0.14)',
  lifted: '0 8px 24px rgba(7, 7, 18, 0.55)',
} as const;

const haze = (place: string, strength: number) =>
  `radial-gradient(ellipse 80% 45% at ${place}, rgba(139, 92, 246, ${strength}), rgba(139, 92, 246, 0))`;
const ground = (end: string) =>
  `linear-gradient(180deg, ${color.ground}, ${color.groundMid} 52%, ${end})`;

export const backdrop = {
  focus: `${haze('50% 34%', 0.17)}, ${ground(color.groundFocus)}`,
  plain: `${haze('50% 0%', 0.1)}, ${ground(color.groundRaised)}`,
} as const;
