import { zodResolver } from '@hookform/resolvers/zod';
import { type Feedback, fixSchema, MAX_LENGTH } from '@turnabout/shared';
import { useForm } from 'react-hook-form';
import { api, messageOf } from '@/api';
import { Button, Card, Text } from '@/components/atoms';
import { ConfirmSheet, ControlledField, showToast } from '@/components/molecules';
import { isolated } from '@/components/organisms/partnerships';
import { refreshTopics } from '@/offline';
import { icons } from '@/theme';

type Props = {
  appId: string;
  feedback: Feedback;
  latestVersion?: string | null;
  onClose: () => void;
};

export const FixSheet = ({ appId, feedback, latestVersion, onClose }: Props) => {
  const params = { id: appId, feedbackId: feedback.id };
  const form = useForm({
    resolver: zodResolver(fixSchema),
    defaultValues: { version: feedback.fixedIn ?? latestVersion ?? '' },
    mode: 'onChange',
  });
  const finish = () => refreshTopics('evidence').then(onClose);
  const save = form.handleSubmit((body) => api.markFixed({ params, body }).then(finish));
  const reopen = () =>
    api
      .unmarkFixed({ params })
      .then(finish, (error: unknown) => showToast({ message: messageOf(error), tone: 'danger' }));

  return (
    <ConfirmSheet
      visible
      title={feedback.fixedIn ? 'Change the fix' : 'Mark as fixed'}
      confirmLabel="Save"
      onConfirm={save}
      onClose={onClose}
    >
      <Card tone="neutral">
        <Text variant="small" tone="secondary" align="auto" numberOfLines={4}>
          {feedback.text}
        </Text>
      </Card>
      <ControlledField
        control={form.control}
        name="version"
        label="Fixed in version"
        placeholder="1.4"
        hint={
          feedback.fixedIn ? undefined : `${isolated(feedback.author.displayName)} will be told.`
        }
        limit={MAX_LENGTH.version}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {feedback.fixedIn ? (
        <Button label="It isn’t fixed" icon={icons.rotateCcw} variant="tonal" onPress={reopen} />
      ) : null}
    </ConfirmSheet>
  );
};
