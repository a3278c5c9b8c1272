import { colors, getTint } from './theme';

const MIN_TEXT_CONTRAST = 4.5;

/** Parses `#RRGGBB`, `#RRGGBBAA` or `rgba(r, g, b, a)`. */
function parseColor(color) {
  if (color.startsWith('rgba')) {
    const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
    return { rgb: [red, green, blue], alpha };
  }
  const [red, green, blue, alpha = 255] = color.match(/\w\w/g).map((hex) => parseInt(hex, 16));
  return { rgb: [red, green, blue], alpha: alpha / 255 };
}

function blendColor(backgroundRgb, color) {
  const { rgb, alpha } = parseColor(color);
  return rgb.map((value, index) => value * alpha + backgroundRgb[index] * (1 - alpha));
}

/** Returns the WCAG relative luminance of `layers`, listed from bottom to top. */
function getLuminance(layers) {
  const [red, green, blue] = layers
    .reduce(blendColor, [0, 0, 0])
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, backgroundLayers) {
  const luminances = [backgroundLayers, [...backgroundLayers, textColor]].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each([
  ['#000000', ['#FFFFFF'], 21],
  ['#777777', ['#FFFFFF'], 4.48],
  ['#FFFFFF', ['#000000', '#FFFFFF77'], 4.48],
  ['#FFFFFF', ['#FFFFFF', 'rgba(0, 0, 0, 0.6)'], 5.74],
])('the contrast formula rates %s on %j as %d', (textColor, backgroundLayers, expected) => {
  expect(getContrast(textColor, backgroundLayers)).toBeCloseTo(expected);
});

describe.each(['background', 'surface', 'raised'])('on the %s colour', (backgroundName) => {
  const background = colors[backgroundName];
  const tones = ['accent', 'success', 'warning', 'danger'] as const;
  const textColorNames = ['text', 'secondaryText', ...tones];

  test.each(textColorNames)('%s has 4.5:1 contrast', (name) => {
    expect(getContrast(colors[name], [background])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(textColorNames)('%s has 4.5:1 contrast in a pressed row', (name) => {
    const contrast = getContrast(colors[name], [background, colors.pressed]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(tones)('%s has 4.5:1 contrast on its own tint', (tone) => {
    const contrast = getContrast(colors[tone], [background, getTint(tone)]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

test.each([
  ['text', 'floating'],
  ['secondaryText', 'floating'],
  ['text', 'track'],
  ['secondaryText', 'track'],
  ['onAccent', 'accent'],
])('%s has 4.5:1 contrast on %s', (name, backgroundName) => {
  const contrast = getContrast(colors[name], [colors[backgroundName]]);

  expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});

test('pads the alpha of a tint to two hexadecimal digits', () => {
  expect(getTint('accent', 0.04)).toBe(`${colors.accent}0a`);
});
