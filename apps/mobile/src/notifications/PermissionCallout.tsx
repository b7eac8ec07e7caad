import { Callout } from '@/components/molecules';
import { icons } from '@/theme';
import { useWayToAllow } from './permission';

/** Shows only while the phone keeps Turnabout's notifications off. */
export const PermissionCallout = () => {
  const wayToAllow = useWayToAllow();
  if (!wayToAllow) return null;
  return (
    <Callout tone="warning" icon={icons.bell} title="Notifications are off" action={wayToAllow}>
      This phone won’t show reminders, or news while you’re in another app.
    </Callout>
  );
};
