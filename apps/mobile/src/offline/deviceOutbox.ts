import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { serverNow } from '@/time/serverClock';
import { durableStore } from './durableStore';
import { Outbox } from './Outbox';
import { entriesOfKind, type OutboxEntry, type OutboxKind } from './outboxEntry';

export const outbox = new Outbox({ storage: durableStore, now: serverNow, newId: randomUUID });

/** A kind's waiting and refused entries, oldest first. Other entries cause no render. */
export const useOutboxEntries = <Payload>(
  kind: OutboxKind<Payload>,
  isWanted: (payload: Payload) => boolean = () => true,
): OutboxEntry<Payload>[] =>
  useStore(
    outbox.entries,
    useShallow((entries) =>
      entriesOfKind(entries, kind).filter(({ payload }) => isWanted(payload)),
    ),
  );
