import { ConfirmSheet, showToast } from '@/components/molecules';
import { setBlocked } from './queries';
import type { Person } from './target';

type Props = { person: Person; onClose: () => void };

export const UnblockSheet = ({ person, onClose }: Props) => (
  <ConfirmSheet
    visible
    title={`Unblock ${person.displayName}?`}
    message="They will be able to find your apps and send you requests again. Swaps that ended stay ended."
    confirmLabel="Unblock"
    onClose={onClose}
    onConfirm={async () => {
      await setBlocked(person.id, false);
      onClose();
      showToast({ message: 'Unblocked.', tone: 'good' });
    }}
  />
);
