import { useEffect } from 'react';
import { Callout } from '@/components/molecules';
import { outbox, useOutboxEntries } from '@/offline';
import { icons } from '@/theme';
import { failureOf, pairKeyOf, type Move } from './moves';
import { queuedMove } from './queuedMove';
import type { Tie } from './ties';

type Props = { ties: Tie[] };

/** Above a newer request for the same two apps, the refusal would seem to be about that request. */
const isSuperseded = (move: Move, ties: Tie[]): boolean =>
  (move.type === 'accept' || move.type === 'decline') &&
  ties.some(
    (tie) =>
      tie.standing === 'incoming' && tie.id !== move.id && pairKeyOf(tie) === pairKeyOf(move),
  );

/** Why each undone move no longer applied. It stays until read, as it may come days after the tap. */
export const RefusedMoves = ({ ties }: Props) => {
  const entries = useOutboxEntries(queuedMove);
  useEffect(() => {
    for (const { id, payload, refusal } of entries) {
      if (refusal && isSuperseded(payload, ties)) void outbox.discard(id);
    }
  }, [entries, ties]);

  return entries.map(({ id, payload, refusal }) =>
    refusal && !isSuperseded(payload, ties) ? (
      <Callout
        key={id}
        tone="danger"
        icon={icons.circleAlert}
        title={failureOf(payload)}
        action={{ label: 'OK', onPress: () => outbox.discard(id) }}
      >
        {refusal.message}
      </Callout>
    ) : null,
  );
};
