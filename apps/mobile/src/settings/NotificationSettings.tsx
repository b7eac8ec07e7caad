import type { NotifyPrefs } from '@turnabout/shared';
import { RowGroup } from '@/components/molecules';
import { useMe } from '@/profile';
import { PreferenceSwitch } from './PreferenceSwitch';

const TOGGLES: { kind: keyof NotifyPrefs; label: string }[] = [
  { kind: 'requests', label: 'Requests' },
  { kind: 'evidence', label: 'Evidence' },
  { kind: 'chat', label: 'Chat' },
];

export const NotificationSettings = () => {
  const { notifyPrefs } = useMe();
  return (
    <RowGroup title="Notifications">
      {TOGGLES.map(({ kind, label }) => (
        <PreferenceSwitch
          key={kind}
          label={label}
          saved={notifyPrefs[kind]}
          toChanges={(isOn) => ({ notifyPrefs: { [kind]: isOn } })}
        />
      ))}
    </RowGroup>
  );
};
