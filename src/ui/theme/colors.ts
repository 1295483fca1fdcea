export type ToneName = 'blue' | 'violet' | 'amber' | 'teal' | 'gray' | 'red';

interface Tone {
  text: string;
  soft: string;
  chart: string;
}

const LIGHT_COLORS = {
  background: '#F4F6F6',
  surface: '#FFFFFF',
  surfaceMuted: '#E9EEEE',
  border: '#E0E6E6',
  text: '#10201F',
  textMuted: '#566766',
  primary: '#0B6E69',
  onPrimary: '#FFFFFF',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  hero: '#0A3F3D',
  heroMuted: '#275654',
  onHero: '#FFFFFF',
  onHeroMuted: '#A9D3CF',
  heroAccent: '#9FF0E2',
  onHeroAccent: '#04211F',
  toast: '#10201F',
};

export type ColorName = keyof typeof LIGHT_COLORS;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<ToneName, Tone>;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: {
    blue: { text: '#2456C4', soft: '#E4ECFD', chart: '#4F84EC' },
    violet: { text: '#6B3FC4', soft: '#EEE7FC', chart: '#9B75EA' },
    amber: { text: '#8A5300', soft: '#FFF0D3', chart: '#EFA52B' },
    teal: { text: '#0B6E69', soft: '#DDF1EE', chart: '#17A398' },
    gray: { text: '#566766', soft: '#E9EEEE', chart: '#AAB7B6' },
    red: { text: '#B3261E', soft: '#FCE6E4', chart: '#E5645B' },
  },
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...LIGHT_COLORS,
    background: '#0C1414',
    surface: '#162121',
    surfaceMuted: '#212F2F',
    border: '#273636',
    text: '#EAF2F1',
    textMuted: '#9AADAB',
    primary: '#5AD6C8',
    onPrimary: '#04211F',
    danger: '#FFA39B',
    onDanger: '#3B0906',
    hero: '#0F4543',
    heroMuted: '#2C5B5A',
    toast: '#2E4040',
  },
  tones: {
    blue: { text: '#9DBCFF', soft: '#1A2A4A', chart: '#4F84EC' },
    violet: { text: '#C6ADFF', soft: '#2B2148', chart: '#9B75EA' },
    amber: { text: '#F7C46C', soft: '#3A2B10', chart: '#EFA52B' },
    teal: { text: '#5AD6C8', soft: '#123634', chart: '#17A398' },
    gray: { text: '#A9B9B8', soft: '#263434', chart: '#637372' },
    red: { text: '#FFA39B', soft: '#43201D', chart: '#E5645B' },
  },
};
