import type { Partnership } from '@turnabout/shared';
import { useState } from 'react';
import { Collapsible } from '@/components/molecules';
import { SwapCard } from '@/components/organisms/partnerships';
import { ListBody } from '@/components/templates';
import { refreshTopics } from '@/offline';
import { NoTests } from './NoTests';
import { openSwap } from './routes';
import { Today } from './Today';
import { usePastPartnerships } from './usePastPartnerships';
import { useTodoCount } from './useTodoCount';

const FOLD = 'fold';

type Props = { active: Partnership[] | undefined; error: Error | null };

/** Today, the running swaps, and the past ones behind a fold. */
export const SwapList = ({ active, error }: Props) => {
  const history = usePastPartnerships();
  const past = history.items ?? [];
  const hasWork = useTodoCount() > 0;
  const isIdle = active?.length === 0;
  const [choice, setChoice] = useState<boolean>();
  const isUnfolded = choice ?? isIdle;

  const folded: (Partnership | typeof FOLD)[] =
    past.length > 0 ? [FOLD, ...(isUnfolded ? past : [])] : [];
  // "No tests yet" would be untrue of someone whose past ones are still on their way.
  const isKnown = active !== undefined && !(isIdle && history.items === undefined);
  const idleHeader = past.length > 0 ? <NoTests hasHistory /> : null;

  return (
    <ListBody
      items={isKnown ? [...active, ...folded] : undefined}
      error={error ?? history.error}
      onRefresh={() => refreshTopics('partnerships', 'evidence')}
      paging={isUnfolded ? history.paging : undefined}
      keyExtractor={(item) => (item === FOLD ? FOLD : `${item.status} ${item.id}`)}
      getItemType={(item) => (item === FOLD ? FOLD : 'swap')}
      renderItem={({ item }) =>
        item === FOLD ? (
          <Collapsible
            title={`Completed and ended (${past.length}${history.paging.hasNextPage ? '+' : ''})`}
            open={isUnfolded}
            onToggle={setChoice}
          />
        ) : (
          <SwapCard swap={item} onOpen={openSwap} />
        )
      }
      header={active && (hasWork || !isIdle) ? <Today swaps={active} /> : isIdle && idleHeader}
      empty={<NoTests hasHistory={false} />}
    />
  );
};
