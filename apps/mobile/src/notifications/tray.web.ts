import { serverNow } from '@/time';
import type { Tray } from './notice';
import { toastNotice } from './toastNotice';

let timers: ReturnType<typeof setTimeout>[] = [];

/** A page can only speak for itself while it is open, and needs no permission to. */
export const tray: Tray = {
  worksWhenClosed: false,
  permission: () => Promise.resolve('granted'),
  askPermission: () => Promise.resolve('granted'),

  show: (notice) => {
    toastNotice(notice);
    return Promise.resolve();
  },

  schedule: (notices) => {
    timers.forEach(clearTimeout);
    timers = notices.map((notice) =>
      setTimeout(() => toastNotice(notice), notice.at - serverNow()),
    );
    return Promise.resolve();
  },

  // A toast goes by itself, and answers its own tap.
  withdraw: () => Promise.resolve(),
  followTaps: () => () => undefined,
};
