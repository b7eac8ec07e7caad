import { useLocalSearchParams } from 'expo-router';
import { ReviewSitting } from '@/review/ReviewSitting';
import { AlwaysDark } from '@/theme';

export default function ReviewEvidenceScreen() {
  const params = useLocalSearchParams<{ partnershipId?: string; first?: string }>();
  return (
    <AlwaysDark>
      <ReviewSitting partnershipId={params.partnershipId} firstId={params.first} />
    </AlwaysDark>
  );
}
