import { MINUTE_MS, SIGN_IN_CODE_LIFETIME_MS } from '@turnabout/shared';
import { Button, Row, Text } from '@/components/atoms';
import { Callout, Field } from '@/components/molecules';
import { CodeInput, StepIntro } from '@/components/organisms/auth';
import { FormPage } from '@/components/templates';
import { icons } from '@/theme';
import { addressText, type PendingCode } from './pendingCode';
import { ResendButton } from './ResendButton';
import { useCodeForm } from './useCodeForm';

const LABEL = 'Sign-in code';

const BY_EMAIL = {
  title: 'Check your email',
  help: 'It can take a minute. Look in spam too.',
  change: 'Change email address',
};

const BY_PHONE = {
  title: 'Check your messages',
  help: 'It can take a minute. Make sure that your phone has a signal.',
  change: 'Change phone number',
};

type Props = PendingCode & { onFixAddress: () => void };

export const CodeStep = ({ address, sentAt, onFixAddress }: Props) => {
  const { code, error, isChecking, edit, submit, paste, resend } = useCodeForm(address);
  const { title, help, change } = address.phone ? BY_PHONE : BY_EMAIL;
  return (
    <FormPage
      onBack={onFixAddress}
      footer={<Button label="Sign in" busy={isChecking} onPress={submit} />}
    >
      <StepIntro icon={icons.keyRound} title={title}>
        We sent a code to{' '}
        <Text tone="primary" weight="semibold">
          {addressText(address)}
        </Text>
        . It works for {SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes.
      </StepIntro>
      <Field label={LABEL} error={error}>
        <CodeInput
          label={LABEL}
          value={code}
          invalid={error !== undefined}
          onChangeText={edit}
          onSubmit={submit}
        />
      </Field>
      <Row spread wrap gap="lg">
        <Button
          label="Paste"
          icon={icons.clipboardPaste}
          variant="tonal"
          size="pill"
          onPress={paste}
        />
        <ResendButton sentAt={sentAt} onPress={resend} />
      </Row>
      <Callout icon={icons.inbox} title="No code yet?">
        {help}
      </Callout>
      <Button label={change} variant="text" onPress={onFixAddress} />
    </FormPage>
  );
};
