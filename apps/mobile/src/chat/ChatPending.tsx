import { router } from 'expo-router';
import { hasStatus } from '@/api';
import { EmptyState, ErrorState } from '@/components/molecules';
import { ThreadSkeleton } from '@/components/organisms/chat';
import { StackPage } from '@/components/templates';
import { goBack } from '@/navigation';
import { icons } from '@/theme';

type Props = { error: Error | null; onRetry: () => unknown };

const Failure = ({ error, onRetry }: Props & { error: Error }) =>
  hasStatus(error, 404) ? (
    <EmptyState
      icon={icons.messageCircle}
      title="There is no chat here"
      message="A chat opens when a request is accepted, and only its two partners can see it."
      action={{ label: 'Go to Inbox', onPress: () => router.dismissTo('/inbox') }}
    />
  ) : (
    <ErrorState message={error.message} onRetry={onRetry} />
  );

/** The chat screen until there is a conversation to show. */
export const ChatPending = ({ error, onRetry }: Props) => (
  <StackPage title="Chat" onBack={goBack} scroll={error !== null}>
    {error ? <Failure error={error} onRetry={onRetry} /> : <ThreadSkeleton />}
  </StackPage>
);
