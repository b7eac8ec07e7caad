import { act, render, screen } from '@testing-library/react-native';
import { AppIcon, Avatar, Picture } from '@/components/atoms';

const image = () => screen.UNSAFE_root.findByProps({ cachePolicy: 'memory-disk' }).props;
const hidden = { includeHiddenElements: true };
const proof = (authorization) => (
  <Picture uri="https://example.test/images/1" alt="Day 1" authorization={authorization} />
);

it('keeps a picture’s source across renders, so that it is not fetched again', () => {
  render(proof('Bearer first'));
  const { source } = image();
  screen.rerender(proof('Bearer first'));
  expect(image().source).toBe(source);
});

it('sends a new token under the same cache key', () => {
  render(proof('Bearer first'));
  const { cacheKey } = image().source;
  screen.rerender(proof('Bearer second'));
  expect(cacheKey).toBeTruthy();
  expect(image().source).toMatchObject({ cacheKey, headers: { Authorization: 'Bearer second' } });
});

it('falls back to initials for a broken icon, but not for the next app in a recycled row', () => {
  render(<AppIcon name="Tide Clock" uri="https://example.test/icons/1" />);
  act(() => image().onError());
  expect(screen.getByText('TC', hidden)).toBeOnTheScreen();

  screen.rerender(<AppIcon name="Fernlog" uri="https://example.test/icons/2" />);
  expect(image().recyclingKey).toBe('https://example.test/icons/2');
});

it.each([
  ['imani okoro jr', 'IO'],
  ['E\u0301lodie (Zed)', 'ÉZ'],
  ['🎉 Party', 'P'],
  ['🎉', '🎉'],
  ['山田 太郎', '山'],
  ['نور الرحمن', 'ن'],
])('draws %s as %s', (name, letters) => {
  render(<Avatar name={name} />);
  expect(screen.getByText(letters, hidden)).toBeOnTheScreen();
});
