import {avatarColors, darkColors, lightColors} from '../../src/theme/colors';
import {tones} from '../../src/theme/tones';

const WCAG_AA_RATIO = 4.5;

const TEXT_PAIRS = [
  ...['text', 'secondary', 'accent', 'success', 'warning', 'error'].flatMap(
    foreground => [
      [foreground, 'page'],
      [foreground, 'surface'],
    ],
  ),
  ...Object.values(tones).map(tone => [tone.foreground, tone.background]),
  // A banner's action.
  ...['neutral', 'accent', 'success', 'warning', 'error'].map(tone => [
    'accent',
    tones[tone].background,
  ]),
  ['secondary', 'input'],
  ['onAccent', 'error'],
  ['onToast', 'toast'],
  ['toastAction', 'toast'],
];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_, colors) => {
  test.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (foreground, background) => {
    const actual = getContrastRatio(colors[foreground], colors[background]);

    expect(actual).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});

test.each(avatarColors)(
  'an initial on avatar colour %s meets WCAG AA',
  color => {
    expect(
      getContrastRatio(lightColors.onAvatar, color),
    ).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  },
);
