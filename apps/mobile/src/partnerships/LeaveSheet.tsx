import { zodResolver } from '@hookform/resolvers/zod';
import {
  excuseForLeaving,
  leaveSchema,
  MAX_LENGTH,
  type LeaveExcuse,
  type Partnership,
} from '@turnabout/shared';
import { useForm } from 'react-hook-form';
import { api } from '@/api';
import { Callout, ConfirmSheet, ControlledField } from '@/components/molecules';
import { icons } from '@/theme';
import { useNow } from '@/time';
import { showPartnership } from './queries';

const EXCUSES: Record<LeaveExcuse, string> = {
  partner_missed: 'your partner has missed a day',
  rejection_stood: 'a day ended with your evidence rejected',
  cannot_install: 'you have been unable to install for 48 hours',
};

type Props = { swap: Partnership; visible: boolean; onClose: () => void };

export const LeaveSheet = ({ swap, visible, onClose }: Props) => {
  const excuse = excuseForLeaving(swap, useNow());
  const form = useForm({
    resolver: zodResolver(leaveSchema),
    defaultValues: { reason: '' },
    mode: 'onChange',
  });
  const leave = form.handleSubmit(async (body) => {
    showPartnership(await api.leavePartnership({ params: { id: swap.id }, body }));
    onClose();
  });
  return (
    <ConfirmSheet
      visible={visible}
      title="Leave this partnership?"
      message="The swap ends now for both of you, and the chat becomes read-only. The days so far stay on your records. This can’t be undone."
      cancelLabel="Stay"
      confirmLabel="Leave"
      danger
      onConfirm={leave}
      onClose={onClose}
    >
      <Callout
        tone={excuse ? 'good' : 'warning'}
        icon={excuse ? icons.shieldCheck : icons.triangleAlert}
      >
        {excuse
          ? `It won’t count as “left early”, because ${EXCUSES[excuse]}.`
          : 'Other developers will see this as “left early” on your record.'}
      </Callout>
      <ControlledField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        hint="Your partner will see it."
        limit={MAX_LENGTH.leaveReason}
        multiline
      />
    </ConfirmSheet>
  );
};
