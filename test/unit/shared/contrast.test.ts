import {COLORS, GRADIENTS} from '../../../src/shared/theme/colors';

const parseChannels = color => color.match(/\w\w/g).map(channel => parseInt(channel, 16) / 255);

const getLuminance = channels => {
  const [red, green, blue] = channels.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

/** The WCAG contrast ratio of `foreground` on `background` under a translucent `overlay`. */
const getContrast = (foreground, background, overlay = '#00000000') => {
  const overlayChannels = parseChannels(overlay);
  const alpha = overlayChannels[3];
  const blended = parseChannels(background).map(
    (value, index) => value * (1 - alpha) + overlayChannels[index] * alpha,
  );
  const luminances = [getLuminance(parseChannels(foreground)), getLuminance(blended)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

const combineTokens = (foregrounds, backgrounds) =>
  foregrounds.flatMap(foreground => backgrounds.map(background => [foreground, background]));

const SURFACES = ['surface', 'background', 'surfaceMuted'];
const TONES = ['accent', 'success', 'warning', 'danger'];
const TEXT_PAIRS = [
  ...combineTokens(['textPrimary', 'textSecondary', ...TONES], [...SURFACES, 'surfaceStrong']),
  ...TONES.flatMap(tone => combineTokens([tone, 'textPrimary'], [`${tone}Tint`])),
  ...combineTokens(['textOnFill'], TONES),
  ...combineTokens(['textOnDuty'], ['standby', 'onCall']),
];
const GRAPHIC_PAIRS = combineTokens(['controlBorder', 'accentGraphic', 'chartSecondary'], SURFACES);

describe.each(['light', 'dark'])('%s theme', scheme => {
  const colors = COLORS[scheme];
  const findPairsBelow = (pairs, minimum) =>
    pairs.filter(
      ([foreground, background]) => getContrast(colors[foreground], colors[background]) < minimum,
    );

  it('gives text a contrast of at least 4.5', () => {
    expect(findPairsBelow(TEXT_PAIRS, 4.5)).toEqual([]);
  });

  it('gives control outlines and chart lines a contrast of at least 3', () => {
    expect(findPairsBelow(GRAPHIC_PAIRS, 3)).toEqual([]);
  });

  it('gives text on the button gradient a contrast of at least 4.5', () => {
    const ratios = GRADIENTS[scheme].button.map(stop => getContrast(colors.textOnGradient, stop));

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });

  it('gives text on the scrim of the header gradient a contrast of at least 4.5', () => {
    const ratios = GRADIENTS[scheme].header.map(stop =>
      getContrast(colors.textOnGradient, stop, colors.gradientScrim),
    );

    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
  });
});
