import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { EmptyState, SegmentedControl } from '@/components/molecules';
import { DayOneNotice } from '@/components/organisms/requests';
import { ListBody } from '@/components/templates';
import { useMyApps } from '@/listing';
import { TabScreen } from '@/navigation';
import { refreshTopics } from '@/offline';
import { EnoughPartners } from '@/requests/EnoughPartners';
import { pairKeyOf } from '@/requests/moves';
import { OpenRequest } from '@/requests/OpenRequest';
import { PastRequests } from '@/requests/PastRequests';
import { pendingQuery } from '@/requests/queries';
import { RefusedMoves } from '@/requests/RefusedMoves';
import { useTies } from '@/requests/useTies';
import { icons } from '@/theme';

const TABS = [
  {
    value: 'incoming',
    standing: 'incoming',
    name: 'Incoming',
    whenEmpty: 'Offers to test your apps arrive here. Asking first is quicker.',
  },
  {
    value: 'outgoing',
    standing: 'requested',
    name: 'Outgoing',
    whenEmpty: 'Requests that you send wait here for an answer, for up to 7 days.',
  },
] as const;

export default function RequestsScreen() {
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = TABS.find(({ value }) => value === params.tab) ?? TABS[0];
  const { data, error, dataUpdatedAt } = useQuery(pendingQuery);
  const myApps = useMyApps().data;
  const ties = useTies();

  const requests = ties.filter(
    ({ direction, standing, waiting }) =>
      direction === tab.value && (standing === tab.standing || waiting),
  );
  const options = TABS.map(({ value, name, standing }) => {
    const count = ties.filter((tie) => tie.standing === standing).length;
    return { value, label: count > 0 ? `${name} · ${count}` : name };
  });

  return (
    <TabScreen
      title="Requests"
      updatedAt={dataUpdatedAt}
      toolbar={
        <SegmentedControl
          label="Requests"
          options={options}
          value={tab.value}
          onChange={(value) => router.setParams({ tab: value })}
        />
      }
    >
      <ListBody
        key={tab.value}
        items={data || requests.length > 0 ? requests : undefined}
        error={error}
        onRefresh={() => refreshTopics('partnerships')}
        keyExtractor={pairKeyOf}
        renderItem={({ item }) => <OpenRequest request={item} />}
        header={
          <>
            <RefusedMoves />
            {myApps?.map((app) => (
              <EnoughPartners key={app.id} app={app} ties={ties} />
            ))}
            {requests.some(({ standing }) => standing === 'incoming') ? <DayOneNotice /> : null}
          </>
        }
        empty={
          <EmptyState
            icon={icons.arrowLeftRight}
            title={`No ${tab.value} requests`}
            message={tab.whenEmpty}
            action={{ label: 'Browse apps', onPress: () => router.navigate('/') }}
          />
        }
        footer={<PastRequests direction={tab.value} ties={ties} />}
      />
    </TabScreen>
  );
}
