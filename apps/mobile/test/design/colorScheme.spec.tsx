import { renderHook } from '@testing-library/react-native';
import { useLayoutEffect } from 'react';
import { Appearance } from 'react-native';
import { useColorScheme } from '@/theme/useColorScheme.web';

it('returns a color scheme that changed before the subscription', () => {
  let systemScheme = 'light';
  jest.spyOn(Appearance, 'getColorScheme').mockImplementation(() => systemScheme);

  const { result } = renderHook(() => {
    useLayoutEffect(() => {
      systemScheme = 'dark';
    }, []);
    return useColorScheme();
  });

  expect(result.current).toBe('dark');
});
