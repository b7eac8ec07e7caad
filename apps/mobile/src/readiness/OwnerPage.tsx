import { useQuery } from '@tanstack/react-query';
import type { OwnApp } from '@turnabout/shared';
import { useState } from 'react';
import { IconButton, Skeleton, SkeletonGroup } from '@/components/atoms';
import { ErrorState } from '@/components/molecules';
import { openAppPage } from '@/listing';
import { SuggestionsPage } from '@/suggestions/SuggestionsPage';
import { icons } from '@/theme';
import { OwnerSheets, type OwnerSheet } from './OwnerSheets';
import { Progress } from './Progress';
import { readinessQuery } from './queries';

/** Close to the loaded card's height, so that the content below it barely shifts. */
const READINESS_SKELETON_HEIGHT = 280;

type Props = { app: OwnApp };

/** One of my apps on its way to twelve testers, above the people who could fill its places. */
export const OwnerPage = ({ app }: Props) => {
  const { data: readiness, error, refetch } = useQuery(readinessQuery(app.id));
  const [sheet, setSheet] = useState<OwnerSheet>();
  const unanswered = error ? (
    <ErrorState title="Your testers didn’t load" message={error.message} onRetry={refetch} />
  ) : (
    <SkeletonGroup>
      <Skeleton height={READINESS_SKELETON_HEIGHT} corner="lg" />
    </SkeletonGroup>
  );

  return (
    <>
      <SuggestionsPage
        app={app}
        toFindCount={readiness?.toFindCount ?? 0}
        header={
          readiness ? <Progress app={app} readiness={readiness} onOpen={setSheet} /> : unanswered
        }
        actions={
          <>
            <IconButton
              icon={icons.pencil}
              label="Edit"
              onPress={() => openAppPage(app.id, 'edit')}
            />
            {readiness ? (
              <IconButton
                icon={icons.ellipsisVertical}
                label="More"
                onPress={() => setSheet('menu')}
              />
            ) : null}
          </>
        }
      />
      {readiness ? (
        <OwnerSheets app={app} readiness={readiness} open={sheet} onChange={setSheet} />
      ) : null}
    </>
  );
};
