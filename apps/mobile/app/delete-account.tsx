import type { User } from '@turnabout/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { useServiceInfo } from '@/auth';
import { AccountPending } from '@/auth/AccountPending';
import type { Channel } from '@/auth/useAddressForm';
import { useEntry } from '@/auth/useEntry';
import { Button, Text } from '@/components/atoms';
import { EmptyState, Note } from '@/components/molecules';
import { DeletionFacts } from '@/components/organisms/settings';
import { StackPage } from '@/components/templates';
import { OperatorContact } from '@/legal';
import { goBack } from '@/navigation';
import { DeletionSheet, SignInHere } from '@/settings';
import { icons } from '@/theme';

type Step =
  | { name: 'reading' }
  | { name: 'signingIn'; channel: Channel }
  | { name: 'confirming'; account: User }
  | { name: 'deleted' };

/** Open to anyone, since Google Play asks for a deletion page that works without the app. */
export default function DeleteAccountScreen() {
  const entry = useEntry();
  const offersPhone = useServiceInfo().data?.phoneSignIn;
  const [step, setStep] = useState<Step>({ name: 'reading' });
  const read = () => setStep({ name: 'reading' });
  const signInBy = (channel: Channel) => () => setStep({ name: 'signingIn', channel });

  if (step.name === 'deleted') {
    return (
      <StackPage>
        <EmptyState
          icon={icons.circleCheck}
          tone="good"
          title="Your account is deleted"
          message="Thank you for testing with us. The same address can start afresh at any time."
          action={{ label: 'Done', onPress: () => router.dismissTo('/') }}
        />
      </StackPage>
    );
  }
  if (entry.stage === 'checking') {
    return <AccountPending error={entry.error} onRetry={entry.retry} />;
  }
  if (entry.stage === 'signedOut' && step.name === 'signingIn') {
    return <SignInHere channel={step.channel} onBack={read} />;
  }

  const footer =
    entry.stage === 'signedOut' ? (
      <>
        <Note icon={icons.lock}>First sign in, to show that the account is yours.</Note>
        <Button label="Sign in with email" icon={icons.mail} onPress={signInBy('email')} />
        {offersPhone ? (
          <Button label="Sign in with phone" variant="text" onPress={signInBy('phone')} />
        ) : null}
      </>
    ) : (
      <Button
        label="Delete my account"
        icon={icons.trash}
        variant="danger"
        onPress={() => setStep({ name: 'confirming', account: entry.me })}
      />
    );

  return (
    <StackPage title="Delete account" onBack={goBack} footer={footer}>
      <Text tone="secondary">
        Deleting your Turnabout account takes effect at once, on every device, and can’t be undone.
        It changes nothing in Google Play.
      </Text>
      <DeletionFacts />
      <OperatorContact />
      {step.name === 'confirming' ? (
        <DeletionSheet
          account={step.account}
          onDeleted={() => setStep({ name: 'deleted' })}
          onClose={read}
        />
      ) : null}
    </StackPage>
  );
}
