import { MINUTE_MS, SIGN_IN_CODE_LIFETIME_MS } from '@turnabout/shared';
import { router } from 'expo-router';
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
  form: '/sign-in',
};

const BY_PHONE = {
  title: 'Check your messages',
  help: 'It can take a minute. Make sure that your phone has a signal.',
  change: 'Change phone number',
  form: '/sign-in?by=phone',
};

export const CodeStep = ({ address, sentAt }: PendingCode) => {
  const { code, error, isChecking, edit, submit, paste, resend } = useCodeForm(address);
  const { title, help, change, form } = address.phone ? BY_PHONE : BY_EMAIL;
  const fixAddress = () => router.dismissTo(form);
  return (
    <FormPage
      onBack={fixAddress}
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
      <Button label={change} variant="text" onPress={fixAddress} />
    </FormPage>
  );
};
