import { useIsFocused, type Stack } from 'expo-router';
import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactNode } from 'react';

const FILL = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 } as const;

const HiddenWhenCovered = ({ children }: { children: ReactNode }) => (
  <div style={{ ...FILL, visibility: useIsFocused() ? 'visible' : 'hidden' }}>{children}</div>
);

const screenLayout = ({ children }: { children: ReactNode }) => (
  <HiddenWhenCovered>{children}</HiddenWhenCovered>
);

/**
 * Left alone, the stack takes a covered screen out of the layout. Its list then measures as empty,
 * loses its place and loads every page. Under a transparent screen it keeps its size.
 */
export const stackProps: ComponentProps<typeof Stack> = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout,
};

/** Left alone, the other tabs stay within the keyboard's reach behind the open one. */
export const tabsProps: ComponentProps<typeof Tabs> = {
  screenOptions: { headerShown: false },
  screenLayout,
};
