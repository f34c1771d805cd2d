// CommonJS, because Tailwind and the config plugins load this file in Node.

const COLORS = {
  dark: {
    background: '#000000',
    surface: '#0F0E0B',
    'surface-raised': '#1B1913',
    border: '#2E2916',
    foreground: '#F8F5EC',
    'foreground-muted': '#A9A18D',
    primary: '#D8B13A',
    'primary-foreground': '#141003',
    'primary-text': '#E6C558',
    'primary-subtle': '#2A2309',
    'primary-border': '#6B5718',
    'gradient-start': '#231D08',
    lent: '#62D194',
    'lent-subtle': '#0C2417',
    borrowed: '#74C7EC',
    'borrowed-subtle': '#0B212C',
    warning: '#FF9280',
    'warning-subtle': '#30130E',
  },
  light: {
    background: '#FAF7EF',
    surface: '#FFFFFF',
    'surface-raised': '#F2EDDF',
    border: '#E6DDC4',
    foreground: '#1B180F',
    'foreground-muted': '#69624F',
    primary: '#D8B13A',
    'primary-foreground': '#141003',
    'primary-text': '#775A00',
    'primary-subtle': '#F8EDC6',
    'primary-border': '#E8D391',
    'gradient-start': '#FBF0C9',
    lent: '#14703F',
    'lent-subtle': '#E0F4E8',
    borrowed: '#0C628B',
    'borrowed-subtle': '#E0F0F9',
    warning: '#AE3523',
    'warning-subtle': '#FCE7E2',
  },
};

const FONT_FAMILIES = {
  regular: 'SpaceGrotesk_400Regular',
  medium: 'SpaceGrotesk_500Medium',
  bold: 'SpaceGrotesk_700Bold',
};

const RADII = { tile: 12, field: 14, row: 16, card: 24, sheet: 28 };

const MAX_CONTENT_WIDTH = 640;

const MOTION_DURATION_MS = 220;

module.exports = { COLORS, FONT_FAMILIES, RADII, MAX_CONTENT_WIDTH, MOTION_DURATION_MS };
