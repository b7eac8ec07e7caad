import { TabScreen } from '@/navigation';
import { useActivePartnerships } from '@/partnerships';
import { SwapList } from '@/partnerships/SwapList';

export default function MyTestsScreen() {
  const { data, error, dataUpdatedAt } = useActivePartnerships();
  return (
    <TabScreen title="My Tests" updatedAt={dataUpdatedAt}>
      <SwapList active={data} error={error} />
    </TabScreen>
  );
}
