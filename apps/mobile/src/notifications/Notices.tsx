import { useEffect } from 'react';
import { useCurrentLink } from '@/navigation/useCurrentLink';
import { tray } from './tray';
import { usePushNotices, usePushToken } from './usePush';
import { useSeenTracking } from './useSeenTracking';

/** Tells the signed-in user what happens. It draws nothing, so a change of route costs little. */
export const Notices = () => {
  const link = useCurrentLink();
  usePushToken();
  usePushNotices(link);
  useSeenTracking(link);
  useEffect(() => tray.followTaps(), []);
  return null;
};
