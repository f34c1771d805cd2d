// Renders the PNG files in assets/ with Chromium: `node scripts/renderAssets.js`.

const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { COLORS } = require('../src/constants/theme');

const ASSET_DIRECTORY = path.join(__dirname, '../assets');
const GOLD = `linear-gradient(145deg, #F3D675, ${COLORS.dark.primary} 55%, #BC921C)`;
const GLOW = `radial-gradient(circle at 30% 15%, #302709, ${COLORS.dark.background} 80%)`;

// markRatio is the mark's share of the width. Android guarantees only the central 61% of an adaptive icon.
const ICONS = [
  { fileName: 'icon.png', size: 1024, markRatio: 0.68, fill: GOLD, background: GLOW },
  { fileName: 'adaptive-icon.png', size: 1024, markRatio: 0.48, fill: GOLD },
  { fileName: 'monochrome-icon.png', size: 1024, markRatio: 0.44, fill: '#000' },
  { fileName: 'notification-icon.png', size: 96, markRatio: 0.88, fill: '#fff' },
  { fileName: 'splash-icon.png', size: 512, markRatio: 1, fill: GOLD, markBackground: COLORS.dark.background },
];

// The pictures in Android's widget picker.
const WIDGET_PREVIEWS = [
  { fileName: 'widget-counts.png', width: 480, height: 480 },
  { fileName: 'widget-next-due.png', width: 1020, height: 480 },
];

function readSource(fileName) {
  return fs.readFileSync(path.join(ASSET_DIRECTORY, 'source', fileName));
}

function buildIconHtml({ markRatio, fill, background = 'none', markBackground = 'none' }) {
  const mask = `url(data:image/svg+xml;base64,${readSource('mark.svg').toString('base64')}) center / contain`;
  return `<div style="height: 100vh; display: grid; place-items: center; background: ${background}">
    <div style="grid-area: 1 / 1; width: ${markRatio * 90}%; aspect-ratio: 1; border-radius: 50%; background: ${markBackground}"></div>
    <div style="grid-area: 1 / 1; width: ${markRatio * 100}%; aspect-ratio: 1; background: ${fill}; mask: ${mask}"></div>
  </div>`;
}

function buildFontFace(weight, variant) {
  const fontPath = require.resolve(`@expo-google-fonts/space-grotesk/${variant}/SpaceGrotesk_${variant}.ttf`);
  const source = `url(data:font/ttf;base64,${fs.readFileSync(fontPath, 'base64')})`;
  return `@font-face { font-family: 'Space Grotesk'; font-weight: ${weight}; src: ${source} }`;
}

async function renderPng(page, { fileName, width, height, html }) {
  const fontFaces = buildFontFace(400, '400Regular') + buildFontFace(700, '700Bold');
  await page.setViewportSize({ width, height });
  await page.setContent(`<style>${fontFaces} body { margin: 0 } svg { display: block }</style>${html}`);
  await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
}

async function renderAssets() {
  const executablePath = process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await renderPng(page, { ...icon, width: icon.size, height: icon.size, html: buildIconHtml(icon) });
  }
  for (const preview of WIDGET_PREVIEWS) {
    await renderPng(page, { ...preview, html: readSource(preview.fileName.replace('.png', '.svg')) });
  }
  await browser.close();
}

renderAssets();
