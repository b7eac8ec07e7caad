import { zodResolver } from '@hookform/resolvers/zod';
import { emailField, type Partnership } from '@turnabout/shared';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { api } from '@/api';
import { ConfirmSheet, ControlledField, Note } from '@/components/molecules';
import { showPartnership } from '@/partnerships/queries';
import { updateMe, useMe } from '@/profile';
import { icons } from '@/theme';

const schema = z.object({ playEmail: emailField });

type Props = { swap: Partnership; visible: boolean; onClose: () => void };

export const PlayEmailSheet = ({ swap, visible, onClose }: Props) => {
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { playEmail: useMe().playEmail ?? '' },
  });
  const saveAndShare = form.handleSubmit(async (changes) => {
    await updateMe(changes);
    const shared = await api.sharePlayEmail({ params: { id: swap.id } });
    onClose();
    showPartnership(shared);
  });
  return (
    <ConfirmSheet
      visible={visible}
      title="Your Play email"
      message="Open the Play Store and tap your picture. Enter the address exactly as it is shown there."
      confirmLabel="Save and share"
      onConfirm={saveAndShare}
      onClose={onClose}
    >
      <ControlledField
        control={form.control}
        name="playEmail"
        label="Play email"
        placeholder="name@gmail.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Note icon={icons.lock}>
        You enter it once. A partner sees it only when you share it with them, and no longer if that
        swap ends early.
      </Note>
    </ConfirmSheet>
  );
};
