import type { Stack } from 'expo-router';
import type { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps } from 'react';

export const stackProps: ComponentProps<typeof Stack> = { screenOptions: { headerShown: false } };

export const tabsProps: ComponentProps<typeof Tabs> = { screenOptions: { headerShown: false } };
