import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_LENGTH, type ProofToReview, rejectReasonField } from '@turnabout/shared';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Chip } from '@/components/atoms';
import { Callout, ConfirmSheet, ControlledField } from '@/components/molecules';
import { icons, space } from '@/theme';
import { clockTime, useNow } from '@/time';

const COMMON_REASONS = {
  'Not my app': 'These screenshots don’t show my app.',
  'Not in use': 'Please show the app in use, not just its store page or first screen.',
  'Sent before': 'You have sent this screenshot before. Please take a new one.',
  'Can’t read it': 'I can’t make this out. Please send a clear screenshot of the whole screen.',
};

const rejectionSchema = z.object({ reason: rejectReasonField });

type Props = {
  visible: boolean;
  proof: ProofToReview;
  onReject: (reason: string) => Promise<void>;
  onClose: () => void;
};

export const RejectSheet = ({ visible, proof, onReject, onClose }: Props) => {
  const canResubmit = useNow() < new Date(proof.resubmitUntil);
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(rejectionSchema),
    defaultValues: { reason: '' },
    mode: 'onChange',
  });
  const chance = `They see your reason, and can send new evidence until ${clockTime(proof.resubmitUntil)}.`;

  return (
    <ConfirmSheet
      visible={visible}
      title={`Reject day ${proof.dayNumber}?`}
      message={canResubmit ? chance : undefined}
      confirmLabel="Reject evidence"
      danger
      onConfirm={handleSubmit(({ reason }) => onReject(reason))}
      onClose={onClose}
    >
      {canResubmit ? null : (
        <Callout tone="warning" icon={icons.clock} title="They can’t resubmit this day">
          It is over, so a rejection stays on their record and lowers their reliability.
        </Callout>
      )}
      {proof.showsObstacle ? (
        <Callout tone="accent" icon={icons.wrench} title="They couldn’t install your app">
          A screenshot of what stopped them is fair evidence for the day.
        </Callout>
      ) : null}
      <View role="group" aria-label="Common reasons" style={styles.reasons}>
        {Object.entries(COMMON_REASONS).map(([label, reason]) => (
          <Chip
            key={label}
            label={label}
            onPress={() => setValue('reason', reason, { shouldValidate: true })}
          />
        ))}
      </View>
      <ControlledField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Pick one above, or write your own"
        limit={MAX_LENGTH.rejectReason}
        multiline
      />
    </ConfirmSheet>
  );
};

const styles = StyleSheet.create({
  reasons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    marginVertical: -space.xs,
  },
});
