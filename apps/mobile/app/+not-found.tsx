import { router } from 'expo-router';
import { EmptyState } from '@/components/molecules';
import { StackPage } from '@/components/templates';
import { goBack } from '@/navigation';
import { icons } from '@/theme';

export default function NotFoundScreen() {
  return (
    <StackPage title="Not found" onBack={goBack}>
      <EmptyState
        icon={icons.compass}
        title="There’s nothing here"
        message="The link may be cut short, or out of date."
        action={{ label: 'Go to Turnabout', onPress: () => router.dismissTo('/') }}
      />
    </StackPage>
  );
}
