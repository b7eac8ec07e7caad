import { render, screen } from '@testing-library/react-native';
import { Text } from '@/components/atoms';
import { AlwaysDark, fixedColors, fontFiles, typography, weights } from '@/theme';
import { identityColors } from '@/theme/identity';
import { palettes } from '@/theme/palettes';
import { inksOf, tintsOf } from '@/theme/tones';

const luminance = (hex) => {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const tooFaint = (pairs) =>
  pairs.filter((pair) => {
    const levels = pair.map((color) => luminance(color) + 0.05);
    return Math.max(...levels) / Math.min(...levels) < 4.5;
  });

describe.each(Object.entries(palettes))('the %s palette', (_name, colors) => {
  const inks = inksOf(colors);
  const tints = tintsOf(colors);

  it('keeps every ink readable on the page, a card and a muted fill', () => {
    const { onAccent, ...others } = inks;
    const pairs = Object.values(others).flatMap((ink) =>
      [colors.page, colors.card, colors.muted].map((ground) => [ink, ground]),
    );
    expect(tooFaint([...pairs, [onAccent, colors.accent]])).toEqual([]);
  });

  it('keeps a tone and the three greys readable on its tint', () => {
    const pairs = Object.entries(tints).flatMap(([tone, tint]) =>
      [inks[tone], inks.primary, inks.secondary, inks.tertiary].map((ink) => [ink, tint]),
    );
    expect(tooFaint(pairs)).toEqual([]);
  });
});

it('keeps initials readable on every identity colour', () => {
  expect(tooFaint(identityColors.map((ground) => [fixedColors.white, ground]))).toEqual([]);
});

it('has a font file for every text style, and never asks Android for a weight', () => {
  for (const style of [...Object.values(typography), ...Object.values(weights)]) {
    expect(fontFiles[style.fontFamily]).toBeDefined();
    expect(style).not.toHaveProperty('fontWeight');
  }
});

it('draws only the forced part of a light screen in the dark theme', () => {
  render(
    <>
      <Text>Outside</Text>
      <AlwaysDark>
        <Text>Inside</Text>
      </AlwaysDark>
    </>,
  );
  expect(screen.getByText('Outside')).toHaveStyle({ color: palettes.light.text });
  expect(screen.getByText('Inside')).toHaveStyle({ color: palettes.dark.text });
});
