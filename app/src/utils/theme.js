import { Appearance, Platform } from 'react-native';

const LIGHT = {
  sheet: '#ffffff',
  card: '#f4f5f8',
  line: '#d9dce3',
  outline: '#858b96',
  text: '#1b1d21',
  muted: '#565b64',
  good: '#226854',
  goodFill: '#dff2ea',
  warn: '#92400e',
  warnFill: '#fef3c7',
  danger: '#ae1d20',
  dangerFill: '#fde8e8',
  off: '#17558c',
  offFill: '#e1edf8',
  wall: '#e9e4d8',
  workwear: '#39424e',
  steel: '#74818f',
  rain: '#bcd2e6',
  umbrella: '#1d6fb8',
};

const DARK = {
  sheet: '#14171a',
  card: '#22262b',
  line: '#394048',
  outline: '#7d8692',
  text: '#f2f4f6',
  muted: '#b0b7c1',
  good: '#7fd6b8',
  goodFill: '#173a30',
  warn: '#fcd34d',
  warnFill: '#43300b',
  danger: '#ff9b9b',
  dangerFill: '#481a1b',
  off: '#a5cdf2',
  offFill: '#1b3044',
  wall: '#37352f',
  workwear: '#8793a3',
  steel: '#93a0ae',
  rain: '#34495e',
  umbrella: '#7db8ee',
};

const isDark = Appearance.getColorScheme() === 'dark';

/** Chosen once, when the app opens. */
export const colours = {
  brand: '#226854',
  brandDark: '#0d5b54',
  red: '#ae1d20',
  onBrand: '#ffffff',
  rust: '#92400e',
  amber: '#d97706',
  hiVis: '#f5c518',
  timber: '#c8973f',
  slate: '#5b6168',
  shade: 'rgba(12, 18, 16, 0.55)',
  ...(isDark ? DARK : LIGHT),
};

/** Text and fill for chips and banners. */
export const tones = {
  plain: { text: colours.muted, fill: colours.card },
  good: { text: colours.good, fill: colours.goodFill },
  warn: { text: colours.warn, fill: colours.warnFill },
  danger: { text: colours.danger, fill: colours.dangerFill },
};

// Each carries white text at 4.5:1 or better.
const GANG_COLOURS = [
  '#1d6fb8',
  '#7a3fb0',
  '#0e7f63',
  '#b45309',
  '#be185d',
  '#1e2a5a',
  '#5f7211',
  '#6b4a32',
  '#c62828',
  '#4d5f6b',
];

export const gangColour = (gang) => GANG_COLOURS[gang?.colour % GANG_COLOURS.length] ?? colours.slate;

const GANG_COLOURS_ON_DARK = [
  '#7db8ee',
  '#c39bea',
  '#5fd0b0',
  '#f5a95c',
  '#f58cb6',
  '#e2e6ff',
  '#b7cc5e',
  '#cdab8f',
  '#ff7b72',
  '#9db2bf',
];

/** The same colour for thin lines, which need it lighter on a dark ground. */
export const gangInk = (gang) =>
  isDark ? (GANG_COLOURS_ON_DARK[gang?.colour % GANG_COLOURS.length] ?? colours.steel) : gangColour(gang);

const face = (name, weight) =>
  Platform.OS === 'web' ? { fontFamily: 'Figtree, sans-serif', fontWeight: weight } : { fontFamily: `Figtree-${name}` };

export const fonts = { medium: face('Medium', '500'), bold: face('Bold', '700'), heavy: face('ExtraBold', '800') };

export const sizes = { target: 48, radius: 16, gutter: 12, column: 720, wideFrom: 900, sideBar: 184 };
