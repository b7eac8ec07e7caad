import { serverNow } from '@/time';
import { isCurrentAlarm, type Tray } from './notice';
import { toastNotice } from './toastNotice';

const alarmsById = new Map<string, { at: number; timer: ReturnType<typeof setTimeout> }>();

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
    for (const notice of notices.filter(({ at }) => at > now)) {
      clearTimeout(alarmsById.get(notice.id)?.timer);
      const timer = setTimeout(() => toastNotice(notice), notice.at - now);
      alarmsById.set(notice.id, { at: notice.at, timer });
    }
    for (const [id, { at, timer }] of alarmsById) {
      if (isCurrentAlarm({ id, at }, notices)) continue;
      clearTimeout(timer);
      alarmsById.delete(id);
    }
    return Promise.resolve();
  },

  // A toast goes by itself, and answers its own tap.
  withdraw: () => Promise.resolve(),
  followTaps: () => () => undefined,
};
