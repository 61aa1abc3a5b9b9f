import { DARK_THEME, LIGHT_THEME, TONES } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
])('the %s theme meets the WCAG AA contrast', (_name, { colors, gradients }) => {
  it.each(Object.values(TONES))('for $content on $container', ({ content, container }) => {
    expect(getContrast(colors[content], colors[container])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });

  it.each(Object.values(gradients).flat())('for secondary text on the gradient stop %s', (stop) => {
    expect(getContrast(colors.onGradientVariant, stop)).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});
