import { useIsFocused, type Stack } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';

const FILL = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0 } as const;

const HiddenWhenCovered = ({ children }: { children: ReactNode }) => (
  <div style={{ ...FILL, visibility: useIsFocused() ? 'visible' : 'hidden' }}>{children}</div>
);

/**
 * Left alone, the stack takes a covered screen out of the layout. Its list then measures as empty,
 * loses its place and loads every page. Under a transparent screen it keeps its size.
 */
export const stackProps: ComponentProps<typeof Stack> = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>,
};
