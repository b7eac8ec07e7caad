import type { FlashListRef } from '@shopify/flash-list';
import type { OwnApp } from '@turnabout/shared';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';
import { create } from 'zustand';

/** The app whose owner has yet to read what is left to do in the Play Console. */
export const useConsoleReminder = create<{ appId?: string }>(() => ({}));

export const remindOfConsole = (appId: string) => useConsoleReminder.setState({ appId });

export const dismissConsoleReminder = () => useConsoleReminder.setState({ appId: undefined });

/** A ref for the list of my apps, which brings a new reminder into view once. */
export const useReminderInView = (apps: OwnApp[] = []) => {
  const list = useRef<FlashListRef<OwnApp>>(null);
  const shown = useRef<object>(null);
  const reminder = useConsoleReminder();
  const index = apps.findIndex(({ id }) => id === reminder.appId);

  useFocusEffect(
    useCallback(() => {
      if (index < 0 || shown.current === reminder) return;
      shown.current = reminder;
      void list.current?.scrollToIndex({ index });
    }, [index, reminder]),
  );
  return list;
};
