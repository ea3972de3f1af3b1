import { expect, test } from 'vitest';
import { PALETTES, TINTS } from './tokens';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => ((parseInt(pair, 16) / 255 + 0.055) / 1.055) ** 2.4);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const PAIRS = [
  ...['text', 'muted', 'primary', 'accent', 'danger'].flatMap((tone) =>
    ['background', 'surface', 'surfaceMuted'].map((ground) => [tone, ground]),
  ),
  ...Object.entries(TINTS),
  ['onPrimary', 'primary'],
  ['onHeader', 'header'],
];

test.each(Object.keys(PALETTES))('%s text has a contrast of 4.5 on each of its grounds', (scheme) => {
  const contrast = (pair) => {
    const [darker, lighter] = pair.map((name) => luminance(PALETTES[scheme][name])).sort((a, b) => a - b);
    return (lighter + 0.05) / (darker + 0.05);
  };
  expect(PAIRS.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
});
