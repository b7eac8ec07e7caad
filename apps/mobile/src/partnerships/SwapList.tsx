import { useQuery } from '@tanstack/react-query';
import type { Partnership } from '@turnabout/shared';
import { useState } from 'react';
import { Collapsible } from '@/components/molecules';
import { SwapCard } from '@/components/organisms/partnerships';
import { ListBody } from '@/components/templates';
import { refreshTopics } from '@/offline';
import { AppsUnderTest } from '@/readiness/AppsUnderTest';
import { staysQuery } from '@/stays/queries';
import { AppsToKeep, StayRequests } from '@/stays/StaysOverview';
import { NoTests } from './NoTests';
import { openSwap } from './routes';
import { Today } from './Today';
import { usePastPartnerships } from './usePastPartnerships';
import { useTodoCount } from './useTodoCount';

type Row = Partnership | 'kept' | 'fold';

type Props = { active: Partnership[] | undefined; error: Error | null };

/** Today, the running swaps, the apps to keep, and past swaps behind a fold. */
export const SwapList = ({ active, error }: Props) => {
  const history = usePastPartnerships();
  const past = history.items ?? [];
  const hasWork = useTodoCount() > 0;
  const isIdle = active?.length === 0;
  const [choice, setChoice] = useState<boolean>();
  const isUnfolded = choice ?? isIdle;

  const folded: Row[] = past.length > 0 ? ['fold', ...(isUnfolded ? past : [])] : [];
  const { data: stays = [] } = useQuery(staysQuery);
  const promised = stays.filter(({ state }) => state === 'promised');
  const kept: Row[] = promised.length > 0 ? ['kept'] : [];
  // "No tests yet" would be untrue of someone whose past ones are still on their way.
  const isKnown = active !== undefined && !(isIdle && history.items === undefined);
  const idleHeader = past.length > 0 ? <NoTests hasHistory /> : null;

  return (
    <ListBody
      items={isKnown ? [...active, ...kept, ...folded] : undefined}
      error={error ?? history.error}
      onRefresh={() => refreshTopics('partnerships', 'evidence')}
      paging={isUnfolded ? history.paging : undefined}
      keyExtractor={(item) => (typeof item === 'string' ? item : `${item.status} ${item.id}`)}
      getItemType={(item) => (typeof item === 'string' ? item : 'swap')}
      renderItem={({ item }) => {
        if (item === 'kept') return <AppsToKeep kept={promised} />;
        return item === 'fold' ? (
          <Collapsible
            title={`Completed and ended (${past.length}${history.paging.hasNextPage ? '+' : ''})`}
            open={isUnfolded}
            onToggle={setChoice}
          />
        ) : (
          <SwapCard swap={item} onOpen={openSwap} />
        );
      }}
      header={
        <>
          {active && (hasWork || !isIdle) ? <Today swaps={active} /> : isIdle && idleHeader}
          <AppsUnderTest />
          <StayRequests stays={stays} />
        </>
      }
      empty={<NoTests hasHistory={false} />}
    />
  );
};
