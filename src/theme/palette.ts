export const THEME_NAMES = ['cobalt', 'moss', 'ember', 'plum', 'graphite'] as const;
export const COLOR_MODES = ['system', 'light', 'dark'] as const;

export type ThemeName = (typeof THEME_NAMES)[number];
export type ColorMode = (typeof COLOR_MODES)[number];
export type Scheme = 'light' | 'dark';

const LIGHT = {
  page: '#F4F4F1',
  rail: '#E9E9E4',
  card: '#FFFFFF',
  edge: '#E1E1DA',
  divider: '#EDEDE7',
  chip: '#EEEEE8',
  text: '#1A1A18',
  second: '#55554F',
  quiet: '#66665F',
  /** Text and icons on a solid fill of any other colour here. */
  onFill: '#FFFFFF',
  ring: '#8A8A82',
  danger: '#B92820',
  dangerTint: '#FBE3E1',
  warning: '#8F5600',
  warningTint: '#FBEFD5',
  warningRing: '#C47A00',
  info: '#2A58C6',
  infoTint: '#E4EAFE',
  done: '#1B7037',
  doneTint: '#E0F1E5',
};

const DARK: typeof LIGHT = {
  page: '#141413',
  rail: '#0E0E0D',
  card: '#1F1F1D',
  edge: '#33332F',
  divider: '#2A2A27',
  chip: '#2C2C29',
  text: '#F1F1EC',
  second: '#C2C2BA',
  quiet: '#A0A098',
  onFill: '#141413',
  ring: '#7C7C74',
  danger: '#FF8A80',
  dangerTint: '#3D1F1C',
  warning: '#F2B84B',
  warningTint: '#382B12',
  warningRing: '#F2B84B',
  info: '#93AEFF',
  infoTint: '#1F2847',
  done: '#6FCF8E',
  doneTint: '#17301F',
};

const ACCENTS: Record<ThemeName, Record<Scheme, [accent: string, tint: string]>> = {
  cobalt: { light: ['#2E52E0', '#E4EAFE'], dark: ['#93AEFF', '#1F2847'] },
  moss: { light: ['#1B7037', '#E0F1E5'], dark: ['#6FCF8E', '#17301F'] },
  ember: { light: ['#A84A06', '#FCE9DA'], dark: ['#FFA866', '#3A2514'] },
  plum: { light: ['#6B21A8', '#F0E4FA'], dark: ['#CFA6F7', '#2F1F40'] },
  graphite: { light: ['#33332F', '#E6E6E0'], dark: ['#DADAD3', '#33332F'] },
};

export type Palette = typeof LIGHT & { accent: string; accentTint: string; railTint: string };
export type Tone = keyof Palette;

export function paletteOf(theme: ThemeName, scheme: Scheme): Palette {
  const [accent, accentTint] = ACCENTS[theme][scheme];
  // Graphite's light tint is all but the rail's own colour.
  const railTint = theme === 'graphite' && scheme === 'light' ? LIGHT.card : accentTint;
  return { ...(scheme === 'dark' ? DARK : LIGHT), accent, accentTint, railTint };
}

type PriorityTones = Record<'text' | 'tint' | 'ring', Tone>;

const PRIORITY_TONES: Record<string, PriorityTones> = {
  A: { text: 'danger', tint: 'dangerTint', ring: 'danger' },
  B: { text: 'warning', tint: 'warningTint', ring: 'warningRing' },
  C: { text: 'info', tint: 'infoTint', ring: 'info' },
};
const PLAIN_TONES: PriorityTones = { text: 'second', tint: 'chip', ring: 'ring' };

export const priorityTones = (priority: string | null) => PRIORITY_TONES[priority ?? ''] ?? PLAIN_TONES;

/** For text that takes room and does not show. Android takes 'transparent' for no colour, and draws black. */
export const UNSEEN = '#FFFFFF00';

/** Undefined from D on, which have no colour of their own. */
export const topPriorityTones = (priority: string | null) => PRIORITY_TONES[priority ?? ''];
