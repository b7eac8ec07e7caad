import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Text } from '@/components/atoms';
import { ErrorState, ListSkeleton, Sheet } from '@/components/molecules';
import { PartnerSummary } from '@/components/organisms/requests';
import { addAppRoute, useMyApps } from '@/listing';
import { icons } from '@/theme';
import type { Wanted } from './offers';
import { RequestSheet } from './RequestSheet';

type Props = { wanted: Wanted; onClose: () => void };

const Asking = ({ wanted, onClose }: Props) => {
  const { data: myApps, error, refetch } = useMyApps();
  if (!myApps) {
    return (
      <Sheet visible title="Request partnership" onClose={onClose}>
        {error ? (
          <ErrorState message={error.message} onRetry={refetch} />
        ) : (
          <ListSkeleton shape="rows" />
        )}
      </Sheet>
    );
  }
  if (myApps.length > 0) return <RequestSheet wanted={wanted} myApps={myApps} onClose={onClose} />;

  const addApp = () => {
    onClose();
    router.push(addAppRoute(`/apps/${wanted.partnerApp.id}`));
  };
  return (
    <Sheet
      visible
      title="Add your app first"
      onClose={onClose}
      footer={<Button label="Add your app" icon={icons.plus} onPress={addApp} />}
    >
      <PartnerSummary app={wanted.partnerApp} owner={wanted.partner} />
      <Text tone="secondary">
        You test their app and they test yours. Adding it takes about a minute, and brings you back
        here.
      </Text>
    </Sheet>
  );
};

/** `ask` opens the request sheet, which the screen places once as `sheet`. */
export const useRequestSheet = () => {
  // Fetched ahead, so that the sheet opens at once, and with no connection.
  useMyApps();
  const [wanted, setWanted] = useState<Wanted>();
  const ask: (wanted: Wanted) => void = setWanted;
  return {
    ask,
    sheet: wanted ? <Asking wanted={wanted} onClose={() => setWanted(undefined)} /> : null,
  };
};
