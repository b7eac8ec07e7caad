import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';

const KEY_FOR: Partial<Record<Role, string>> = {
  link: 'Enter',
  checkbox: ' ',
  radio: ' ',
  switch: ' ',
  tab: ' ',
};

/** The keys that these roles promise and react-native-web leaves unhandled. */
export const pressKeys = (role: Role, press?: () => void) => ({
  onKeyDown: (event: KeyboardEvent) => {
    if (event.key !== KEY_FOR[role] || event.target !== event.currentTarget) return;
    event.preventDefault();
    if (!event.repeat) press?.();
  },
});
