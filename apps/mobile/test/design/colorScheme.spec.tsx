import { act, renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Appearance } from 'react-native';

const mediaQueryList = new EventTarget();
// The module calls `matchMedia` when it loads.
window.matchMedia = () => mediaQueryList;
const { useColorScheme } = jest.requireActual('@/theme/useColorScheme.web');

let systemScheme: string;

beforeEach(() => {
  systemScheme = 'light';
  jest.spyOn(Appearance, 'getColorScheme').mockImplementation(() => systemScheme);
});

it('returns a color scheme that changed before the subscription', () => {
  const { result } = renderHook(() => {
    useLayoutEffect(() => {
      systemScheme = 'dark';
    }, []);
    return useColorScheme();
  });

  expect(result.current).toBe('dark');
});

it('returns a changed color scheme when Appearance emits no event', () => {
  const { result } = renderHook(useColorScheme);

  act(() => {
    systemScheme = 'dark';
    mediaQueryList.dispatchEvent(new Event('change'));
  });

  expect(result.current).toBe('dark');
});
