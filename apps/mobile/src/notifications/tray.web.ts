import { serverNow } from '@/time';
import type { Tray } from './notice';
import { toastNotice } from './toastNotice';

const timersById = new Map<string, ReturnType<typeof setTimeout>>();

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
    const now = serverNow();
    for (const [id, timer] of timersById) {
      const isOverdue = notices.some((notice) => notice.id === id && notice.at <= now);
      if (isOverdue) continue;
      clearTimeout(timer);
      timersById.delete(id);
    }
    for (const notice of notices.filter(({ at }) => at > now)) {
      const timer = setTimeout(() => toastNotice(notice), notice.at - now);
      timersById.set(notice.id, timer);
    }
    return Promise.resolve();
  },

  // A toast goes by itself, and answers its own tap.
  withdraw: () => Promise.resolve(),
  followTaps: () => () => undefined,
};
