import { todayEndsAt, type Partnership } from '@turnabout/shared';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { api, isRefusal } from '@/api';
import { showToast } from '@/components/molecules';
import { fetchAllPages, outbox, refreshTopics, type OutboxKind } from '@/offline';
import { entriesOfKind } from '@/offline/outboxEntry';
import { offerNotifications } from '@/reminders';
import { endsAt, serverNow } from '@/time';
import { failureOf, moveSchema, pairKeyOf, type Move, type Pair } from './moves';
import { showRequest } from './queries';
import type { Tie } from './ties';

/** An earlier try may have reached the server although its reply was lost. */
const findSent = async (move: Move) => {
  const pending = await fetchAllPages((cursor) =>
    api.listPartnerships({ query: { status: 'pending', cursor } }),
  );
  return pending.find(
    (each) => each.direction === 'outgoing' && pairKeyOf(each) === pairKeyOf(move),
  );
};

const play = async (move: Move): Promise<Partnership | undefined> => {
  if (move.type === 'send') {
    const { myApp, partnerApp, note, clientId } = move;
    const body = { requesterAppId: myApp.id, recipientAppId: partnerApp.id, note, clientId };
    return api.sendRequest({ body });
  }
  const id = move.id ?? (await findSent(move))?.id;
  return id ? api[`${move.type}Request`]({ params: { id } }) : undefined;
};

const announceStart = ({ id, partner }: Partnership) =>
  showToast({
    tone: 'good',
    title: `You and ${partner.displayName} are partners`,
    message: `Day 1 ${endsAt(todayEndsAt(serverNow()), serverNow())}.`,
    action: { label: 'Open', onPress: () => router.push(`/partnerships/${id}`) },
  });

export const queuedMove: OutboxKind<Move> = {
  name: 'request move',
  payload: moveSchema,
  // One lane, since a cancel may free the place that a later request needs.
  lane: () => 'requests',
  send: async (move) => {
    try {
      const request = await play(move);
      if (request) await showRequest(request);
      if (move.type === 'accept' && request?.dayNumber === 1) announceStart(request);
    } catch (error) {
      if (isRefusal(error)) {
        await refreshTopics('partnerships');
        void refreshTopics('listings');
        showToast({ tone: 'danger', title: failureOf(move), message: error.message });
      }
      throw error;
    }
  },
};

/** A new move on a pair replaces whatever was refused for it before. */
const queue = async (move: Move): Promise<string> => {
  for (const { id, payload, refusal } of entriesOfKind(outbox.entries.getState(), queuedMove)) {
    if (refusal && pairKeyOf(payload) === pairKeyOf(move)) await outbox.discard(id);
  }
  if (move.type === 'send' || move.type === 'accept') offerNotifications();
  return outbox.add(queuedMove, move);
};

/** Resolves with the id of the outbox entry. */
export const sendRequest = (pair: Pair, note: string | null = null): Promise<string> =>
  queue({ ...pair, type: 'send', note, clientId: randomUUID() });

export const answerRequest = (request: Tie, type: 'accept' | 'decline'): Promise<string> =>
  queue({ ...request, type });

export const cancelRequest = async (request: Tie): Promise<void> => {
  if (request.waiting) await outbox.discard(request.waiting.entryId);
  await queue({ ...request, type: 'cancel' });
};
