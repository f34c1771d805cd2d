const { COLORS } = require('../../src/constants/theme');

// WidgetTheme.swift loads these tokens by name.
const COLOR_TOKENS = [
  'surface',
  'gradient-start',
  'foreground',
  'foreground-muted',
  'primary-text',
  'lent',
  'borrowed',
  'warning',
];

function getColorSet(token) {
  return { light: COLORS.light[token], dark: COLORS.dark[token] };
}

module.exports = (config) => ({
  type: 'widget',
  name: 'LendkeepWidgets',
  displayName: config.name,
  deploymentTarget: '16.4',
  entitlements: {
    'com.apple.security.application-groups': config.ios.entitlements['com.apple.security.application-groups'],
  },
  colors: {
    $accent: getColorSet('primary-text'),
    $widgetBackground: getColorSet('surface'),
    // Xcode generates a Color property for each set; the prefix keeps those apart from SwiftUI's own.
    ...Object.fromEntries(COLOR_TOKENS.map((token) => [`theme-${token}`, getColorSet(token)])),
  },
});
