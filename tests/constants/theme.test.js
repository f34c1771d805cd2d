import { COLORS } from '../../src/constants/theme';

const SURFACES = ['background', 'surface', 'surface-raised', 'gradient-start'];
const BACKGROUNDS_BY_TEXT_COLOR = {
  foreground: [...SURFACES, 'primary-subtle', 'warning-subtle'],
  'foreground-muted': SURFACES,
  'primary-foreground': ['primary'],
  'primary-text': [...SURFACES, 'primary-subtle'],
  lent: [...SURFACES, 'lent-subtle'],
  borrowed: [...SURFACES, 'borrowed-subtle'],
  warning: [...SURFACES, 'warning-subtle'],
};

// The relative luminance and contrast ratio of WCAG 2.
function getLuminance(hexColor) {
  const channels = hexColor.match(/\w\w/g).map((hex) => parseInt(hex, 16) / 255);
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(['dark', 'light'])('%s theme', (scheme) => {
  test.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    '%s has a contrast of 5 on its backgrounds',
    (token, backgrounds) => {
      const ratios = backgrounds.map((background) =>
        getContrastRatio(COLORS[scheme][token], COLORS[scheme][background]),
      );

      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(5);
    },
  );
});
