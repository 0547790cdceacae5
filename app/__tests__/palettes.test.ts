import { palettes } from '@assets/palettes';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const share = parseInt(pair, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(ink, ground) {
  const [darker, lighter] = [luminance(ink), luminance(ground)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

test.each(Object.entries(palettes))(
  'all text in the %s palette stands out from its ground',
  (name, { colors, tones }) => {
    const grounds = [
      colors.ground,
      colors.panel,
      colors.band,
      colors.bar,
      colors.selected,
      colors.input,
    ];
    const inks = [colors.text, colors.secondary, colors.title, colors.accent];
    const pairs = [
      [colors.onPrimary, colors.primary],
      ...grounds.flatMap((ground) => inks.map((ink) => [ink, ground])),
      ...Object.values(tones).flatMap(({ fill, onFill, tint, text }) => [
        [onFill, fill],
        ...[tint, ...grounds].map((ground) => [text, ground]),
        ...inks.map((ink) => [ink, tint]),
      ]),
    ];
    const least = name.endsWith('HighContrast') ? 7 : 4.5;
    expect(pairs.filter(([ink, ground]) => contrast(ink, ground) < least)).toEqual([]);
  }
);
