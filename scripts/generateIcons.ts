/** Renders the app icon, the adaptive icon layers and the splash image from assets/logo.svg. */
import { readFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { LIGHT_THEME } from '@/constants/theme';
import { findChromiumPath } from './findChromiumPath';

const SIZE_PIXELS = 1024;

/** Android's icon masks keep only the central two thirds of an adaptive icon. */
const ADAPTIVE_LOGO_SCALE = 2 / 3;

const [startColor, middleColor, endColor] = LIGHT_THEME.gradients.summary;
const GRADIENT_STYLE = `background: linear-gradient(135deg, ${startColor}, ${middleColor} 70%, ${endColor})`;

const IMAGES = [
  { name: 'icon', style: GRADIENT_STYLE, logoScale: 1 },
  { name: 'splash-icon', style: `${GRADIENT_STYLE}; border-radius: 28%`, logoScale: 1 },
  { name: 'adaptive-icon-background', style: GRADIENT_STYLE, logoScale: 0 },
  { name: 'adaptive-icon-foreground', style: '', logoScale: ADAPTIVE_LOGO_SCALE },
];

async function generateIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: SIZE_PIXELS, height: SIZE_PIXELS } });
  for (const { name, style, logoScale } of IMAGES) {
    await page.setContent(
      `<div style="position: fixed; inset: 0; ${style}"><div style="scale: ${logoScale}">${logo}</div></div>`,
    );
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void generateIcons();
