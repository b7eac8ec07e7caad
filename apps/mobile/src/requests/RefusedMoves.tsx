import { Callout } from '@/components/molecules';
import { outbox, useOutboxEntries } from '@/offline';
import { icons } from '@/theme';
import { failureOf } from './moves';
import { queuedMove } from './queuedMove';

/** Why each undone move no longer applied. It stays until read, as it may come days after the tap. */
export const RefusedMoves = () =>
  useOutboxEntries(queuedMove).map(({ id, payload, refusal }) =>
    refusal ? (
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
