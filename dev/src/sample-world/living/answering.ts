import { setTimeout as sleep } from 'node:timers/promises';
import type { Conversation } from '@turnabout/shared';
import type { Actor } from '../client/actor';
import { unlessOvertaken } from '../client/transport';
import type { Facts } from './facts';
import { replyTo } from './small-talk';

const TYPING_MS = 1500;

async function answer({ api, line, handle }: Actor, { partnershipId, partner }: Conversation) {
  await line.signal('read', partnershipId);
  await line.signal('typing', partnershipId);
  await sleep(TYPING_MS);
  // Whatever came meanwhile shares this answer.
  await line.signal('read', partnershipId);

  const { items } = await api.listMessages({ params: { id: partnershipId }, query: {} });
  const theirs = items.find(({ senderId }) => senderId === partner.id);
  if (!theirs) return;
  await line.say({
    partnershipId,
    // With this id, a second answer to the same message is a repeat of the first.
    clientId: theirs.id,
    text: replyTo(theirs, handle),
    replyTo: theirs.tag && { kind: 'message', id: theirs.id },
  });
}

/** Samples answer only visitors, so two of them never keep each other talking. */
export async function answerMessages(actor: Actor, { isNew, isPlayed }: Facts): Promise<void> {
  const awaitsAnswer = ({ partner, readOnly, lastMessage, unreadCount }: Conversation) =>
    !isPlayed(partner.id) &&
    !readOnly &&
    lastMessage !== null &&
    isNew(lastMessage.sentAt) &&
    (unreadCount > 0 || lastMessage.senderId === partner.id);

  const { items } = await actor.api.getInbox({ query: {} });
  await Promise.all(
    items.filter(awaitsAnswer).map((chat) => answer(actor, chat).catch(unlessOvertaken)),
  );
}
