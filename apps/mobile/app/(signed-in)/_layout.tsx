import { Redirect, Stack } from 'expo-router';
import { AccountPending } from '@/auth/AccountPending';
import { useDestination } from '@/auth/destination';
import { usePendingCode } from '@/auth/pendingCode';
import { useEntry } from '@/auth/useEntry';
import { useInterruptedSubmit } from '@/evidence/useInterruptedSubmit';
import { stackProps } from '@/navigation/navigatorProps';
import { Notices } from '@/notifications';
import { MeContext } from '@/profile';
import { RecordSheet } from '@/record';
import { useForgetDeletedPartners } from '@/safety';

/** A screen that a link opens has the tabs beneath it, so Back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  const entry = useEntry();
  const awaitsCode = usePendingCode() !== null;
  useDestination(entry.stage);
  useInterruptedSubmit(entry.stage === 'inside');
  useForgetDeletedPartners(entry.stage === 'inside');

  switch (entry.stage) {
    case 'signedOut':
      return <Redirect href={awaitsCode ? '/code' : '/welcome'} />;
    case 'checking':
      return <AccountPending error={entry.error} onRetry={entry.retry} />;
    case 'unnamed':
      return <Redirect href="/profile-setup" />;
    case 'inside':
      return (
        <MeContext value={entry.me}>
          <Stack {...stackProps} />
          <RecordSheet />
          <Notices />
        </MeContext>
      );
  }
}
