import { act, renderHook } from '@testing-library/react-native';
import { DAY_MS, HOUR_MS } from '@turnabout/shared';
import { serverNow, useNow } from '@/time';
import { noteServerTime, restoreServerClock } from '@/time/serverClock';
import { setAppState } from '../support/appState';

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-07T23:59:40Z') });
  await restoreServerClock();
});

it('follows a server that is days ahead, at once and after a restart', async () => {
  const { result } = renderHook(() => useNow());

  await act(async () => noteServerTime(Date.now() + 3 * DAY_MS, Date.now()));
  expect(result.current.toISOString()).toBe('2027-01-10T23:59:40.000Z');

  await restoreServerClock();
  expect(serverNow()).toBe(Date.now() + 3 * DAY_MS);
});

it('corrects a phone whose clock runs ahead', () => {
  noteServerTime(Date.now() - HOUR_MS, Date.now());

  expect(serverNow()).toBe(Date.now() - HOUR_MS);
});

it('is not set back by a reply that waited while the phone slept', () => {
  const askedAt = Date.now();
  jest.setSystemTime(askedAt + HOUR_MS);

  noteServerTime(askedAt + 50, askedAt);

  expect(serverNow()).toBe(Date.now());
});

it('turns the day exactly at midnight, and goes on ticking', () => {
  const { result } = renderHook(() => useNow());

  act(() => jest.advanceTimersByTime(20_000));
  expect(result.current.toISOString()).toBe('2027-01-08T00:00:00.000Z');

  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current.toISOString()).toBe('2027-01-08T00:01:00.000Z');
});

it('catches up on return to the foreground, though no timer has run', () => {
  const { result } = renderHook(() => useNow());
  jest.setSystemTime(new Date('2027-01-08T06:00:00Z'));

  setAppState('active');

  expect(result.current.toISOString()).toBe('2027-01-08T06:00:00.000Z');
});
