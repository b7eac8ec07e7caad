import { Redirect, useLocalSearchParams } from 'expo-router';
import { StackPage } from '@/components/templates';
import { evidenceQuery } from '@/evidence/queries';
import { Unanswered } from '@/evidence/Unanswered';
import { goBack } from '@/navigation';
import { useDetailQuery } from '@/offline';
import { ShotViewer } from '@/pictures';
import { AlwaysDark } from '@/theme';
import { useNow, whenItWas } from '@/time';

export default function ScreenshotScreen() {
  const { id, imageId } = useLocalSearchParams<{ id: string; imageId: string }>();
  const query = useDetailQuery(evidenceQuery(id));
  const now = useNow();
  const evidence = query.data?.find(({ imageRefs }) => imageRefs.includes(imageId));

  if (query.data && !evidence) return <Redirect href={`/partnerships/${id}`} />;
  return (
    <AlwaysDark>
      {evidence ? (
        <StackPage
          title={`Day ${evidence.dayNumber} screenshots`}
          subtitle={`Sent ${whenItWas(evidence.submittedAt, now)}`}
          onClose={goBack}
          scroll={false}
        >
          <ShotViewer
            pictures={evidence.screenshots}
            startAt={evidence.imageRefs.indexOf(imageId)}
          />
        </StackPage>
      ) : (
        <Unanswered title="Screenshots" query={query} />
      )}
    </AlwaysDark>
  );
}
