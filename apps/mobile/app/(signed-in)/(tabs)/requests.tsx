import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { SegmentedControl } from '@/components/molecules';
import type { Standing } from '@/components/organisms/requests';
import { TabScreen } from '@/navigation';
import { pendingQuery } from '@/requests/queries';
import { RequestList } from '@/requests/RequestList';
import { countTies } from '@/requests/ties';
import { useRefetchPartnersAtLimit } from '@/requests/useRefetchPartnersAtLimit';
import { useTies } from '@/requests/useTies';

export default function RequestsScreen() {
  const tab = useLocalSearchParams().tab === 'outgoing' ? 'outgoing' : 'incoming';
  const { dataUpdatedAt } = useQuery(pendingQuery);
  const ties = useTies();
  useRefetchPartnersAtLimit();

  const withCount = (name: string, standing: Standing) => {
    const count = countTies(ties, standing);
    return count > 0 ? `${name} · ${count}` : name;
  };

  return (
    <TabScreen
      title="Requests"
      updatedAt={dataUpdatedAt}
      toolbar={
        <SegmentedControl
          label="Requests"
          options={[
            { value: 'incoming', label: withCount('Incoming', 'incoming') },
            { value: 'outgoing', label: withCount('Outgoing', 'requested') },
          ]}
          value={tab}
          onChange={(value) => router.setParams({ tab: value })}
        />
      }
    >
      <RequestList key={tab} direction={tab} ties={ties} />
    </TabScreen>
  );
}
