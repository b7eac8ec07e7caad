import type { NotifyPrefs } from '@turnabout/shared';
import { RowGroup } from '@/components/molecules';
import { PermissionCallout } from '@/notifications';
import { useMe } from '@/profile';
import { ReminderSettings } from '@/reminders';
import { PreferenceSwitch } from './PreferenceSwitch';

const TOGGLES: { kind: keyof NotifyPrefs; label: string }[] = [
  { kind: 'requests', label: 'Requests' },
  { kind: 'evidence', label: 'Evidence' },
  { kind: 'chat', label: 'Chat' },
];

export const NotificationSettings = () => {
  const { notifyPrefs, mailDigest, authSubject } = useMe();
  return (
    <>
      <PermissionCallout />
      <RowGroup title="Notifications">
        {TOGGLES.map(({ kind, label }) => (
          <PreferenceSwitch
            key={kind}
            label={label}
            saved={notifyPrefs[kind]}
            toChanges={(isOn) => ({ notifyPrefs: { [kind]: isOn } })}
          />
        ))}
        {authSubject.includes('@') ? (
          <PreferenceSwitch
            label="Email me what I miss"
            detail="One email an hour at most"
            saved={mailDigest}
            toChanges={(isOn) => ({ mailDigest: isOn })}
          />
        ) : null}
      </RowGroup>
      <ReminderSettings />
    </>
  );
};
