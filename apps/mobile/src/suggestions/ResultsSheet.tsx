import { countOf } from '@turnabout/shared';
import { Button, Text } from '@/components/atoms';
import { RowGroup, Sheet } from '@/components/molecules';
import { ResultRow } from '@/components/organisms/suggestions';
import { outbox, useOutboxEntries } from '@/offline';
import { queuedMove } from '@/requests/queuedMove';
import type { Asked } from './askAll';

type Props = { asked: Asked[]; onClose: () => void };

/** How each of several requests fared. It follows the outbox, so closing it stops nothing. */
export const ResultsSheet = ({ asked, onClose }: Props) => {
  const entries = useOutboxEntries(queuedMove);
  const results = asked.map((each) => ({
    ...each,
    entry: entries.find(({ id }) => id === each.entryId),
  }));
  const refused = results.filter(({ entry }) => entry?.refusal);
  const sentCount = results.filter(({ entry }) => !entry).length;
  const total = countOf(asked.length, 'request');

  const close = () => {
    for (const { entryId } of refused) void outbox.discard(entryId);
    onClose();
  };

  return (
    <Sheet
      visible
      title={sentCount === asked.length ? `${total} sent` : `${sentCount} of ${total} sent`}
      onClose={close}
      footer={<Button label="Done" onPress={close} />}
    >
      <Text tone="secondary">
        {sentCount + refused.length < asked.length
          ? 'The rest go out as soon as they can, even if you close this.'
          : 'They have 7 days to answer. Each swap starts on the day it is accepted.'}
      </Text>
      <RowGroup>
        {[...new Set([...refused, ...results])].map(({ listing, entry }) => (
          <ResultRow
            key={listing.id}
            listing={listing}
            isWaiting={entry !== undefined}
            refusal={entry?.refusal?.message}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
};
