import { countOf, excuseForLeaving } from '@turnabout/shared';
import { Callout, ConfirmSheet, PointList, showToast } from '@/components/molecules';
import { useActivePartnerships } from '@/partnerships/useActivePartnerships';
import { icons } from '@/theme';
import { useNow } from '@/time';
import { setBlocked } from './queries';
import type { SafetyTarget } from './target';

const EFFECTS = [
  { icon: icons.eyeOff, text: 'You won’t see each other’s apps.' },
  { icon: icons.doorOpen, text: 'Your requests and swaps with them end.' },
  { icon: icons.lock, text: 'Your chats become read-only.' },
  { icon: icons.shieldCheck, text: 'They aren’t told that you blocked them.' },
];

type Props = { target: SafetyTarget; followsReport: boolean; onClose: () => void };

export const BlockSheet = ({ target: { person, onBlocked }, followsReport, onClose }: Props) => {
  const now = useNow();
  const { data: swaps = [] } = useActivePartnerships();
  const ours = swaps.filter(({ partner }) => partner.id === person.id);
  const isLeavingEarly = ours.some((swap) => excuseForLeaving(swap, now) === null);

  const block = async () => {
    await setBlocked(person.id, true);
    onClose();
    onBlocked?.();
    showToast({ message: 'Blocked. You can unblock them in Settings.', tone: 'good' });
  };

  return (
    <ConfirmSheet
      visible
      title={`Block ${person.displayName}${followsReport ? ' too' : ''}?`}
      cancelLabel={followsReport ? 'Not now' : undefined}
      confirmLabel="Block"
      danger
      onConfirm={block}
      onClose={onClose}
    >
      {followsReport ? (
        <Callout tone="good" icon={icons.circleCheck} title="Report sent. Thank you." />
      ) : null}
      {ours.length > 0 ? (
        <Callout
          tone="warning"
          icon={icons.triangleAlert}
          title={`This ends ${countOf(ours.length, 'active swap')}`}
        >
          {isLeavingEarly
            ? 'That can’t be undone, and counts as leaving early in your record.'
            : 'That can’t be undone. It won’t count as leaving early.'}
        </Callout>
      ) : null}
      <PointList points={EFFECTS} tone="secondary" />
    </ConfirmSheet>
  );
};
