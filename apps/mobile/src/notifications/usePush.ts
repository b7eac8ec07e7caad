import type { AppNotification } from '@turnabout/shared';
import { useEffect, useEffectEvent } from 'react';
import { pushGateway } from '@/adapters/push';
import { api } from '@/api';
import { isInForeground } from '@/platform/foreground';
import { useMe } from '@/profile';
import { socket } from '@/socket';
import { noticeOfAll } from './notice';
import { isShownAt } from './places';
import { noteArrival } from './queries';
import { tray } from './tray';

/** Saves this device's token on the account, once the server can be reached. */
export const usePushToken = (): void => {
  const { pushToken: saved } = useMe();
  const save = useEffectEvent(async () => {
    const pushToken = await pushGateway?.register();
    if (pushToken && pushToken !== saved) await api.updateMe({ body: { pushToken } });
  });

  useEffect(() => {
    const attempt = () => void save().then(stopTrying, () => undefined);
    const stopTrying = socket.onOpen(attempt);
    attempt();
    return stopTrying;
  }, []);
};

/** Shows what the gateway brings, unless the screen at `link` is showing it already. */
export const usePushNotices = (link: string): void => {
  const announce = useEffectEvent((arrived: AppNotification[]) => {
    const news = arrived.filter((one) => !(isInForeground() && isShownAt(link, one)));
    const latest = news.at(-1);
    if (latest) void tray.show(noticeOfAll(latest, news.length));
  });

  useEffect(() => {
    const arrived: AppNotification[] = [];
    return pushGateway?.onNotification((notification) => {
      if (arrived.length === 0) queueMicrotask(() => announce(arrived.splice(0)));
      arrived.push(notification);
      noteArrival(notification);
    });
  }, []);
};
