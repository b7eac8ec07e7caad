import {
  awaitsAdding,
  countDays,
  isDue,
  type Partnership,
  wasNudgedToday,
} from '@turnabout/shared';
import { PEOPLE, type Persona } from '../cast/people';
import type { Actor } from '../client/actor';
import { itemsOf, unlessOvertaken } from '../client/transport';
import type { Facts } from './facts';
import { feedbackOn } from './small-talk';

const ASKS_FOR_REJECTION = /\breject\b/i;
const REJECTION = 'Your note asked me to reject this one. Send another, or ask for a second look.';

async function sendTodaysProof(actor: Actor, swap: Partnership, { clock, isPlayed }: Facts) {
  const { myDays, dayNumber, myProgress } = swap;
  if (dayNumber === null || !isDue(myDays, dayNumber)) return;
  const { skips = [] }: Persona = PEOPLE[actor.handle];
  if (skips.includes(dayNumber) && !wasNudgedToday(myProgress, clock.now())) return;

  const isSecondTry = myDays[dayNumber - 1]?.state === 'rejected';
  const proof = await actor.sendProof(swap, dayNumber, { isSecondTry });
  const feedback = feedbackOn(dayNumber, actor.handle);
  if (feedback && !isSecondTry && !isPlayed(swap.partner.id)) {
    await actor.line.say({ partnershipId: swap.id, clientId: proof.id, ...feedback });
  }
}

async function lookAgain(actor: Actor, { id, partner }: Partnership): Promise<void> {
  const { items } = await actor.api.listEvidence({ params: { id }, query: {} });
  for (const proof of items) {
    if (proof.testerId === partner.id && proof.state === 'rejected' && proof.secondLookAskedAt) {
      await actor.review(proof.id).catch(unlessOvertaken);
    }
  }
}

async function keepUp(actor: Actor, swap: Partnership, facts: Facts): Promise<void> {
  if (awaitsAdding(swap)) await actor.addTester(swap);
  if (!swap.myProgress.installedAt) {
    await actor.askToBeLetIn(swap);
    await actor.install(swap);
    // Whoever skips days has to be asked, so that a visitor can try asking.
    if (!('skips' in PEOPLE[actor.handle])) await actor.promiseToStay(swap.id);
  }
  await sendTodaysProof(actor, swap, facts);
  if (countDays(swap.partnerDays, 'rejected') > 0) await lookAgain(actor, swap);
}

/**
 * Does whatever is waiting for one sample. It works from what the server says, and remembers
 * nothing, so it is safe to repeat. Resolves to whether they are in a swap.
 */
export async function doChores(actor: Actor, facts: Facts): Promise<boolean> {
  const { api } = actor;
  const accept = async ({ id, direction, createdAt }: Partnership) =>
    direction === 'incoming' && facts.isNew(createdAt)
      ? api.acceptRequest({ params: { id } }).catch(unlessOvertaken)
      : undefined;

  let isInSwap = false;
  const open = itemsOf((cursor) =>
    api.listPartnerships({ query: { status: 'pending,active', cursor } }),
  );
  for await (const partnership of open) {
    const swap = partnership.status === 'pending' ? await accept(partnership) : partnership;
    if (!swap) continue;
    isInSwap = true;
    await keepUp(actor, swap, facts).catch(unlessOvertaken);
  }

  for await (const proof of itemsOf((cursor) => api.listProofsToReview({ query: { cursor } }))) {
    // Another sample's proof is left to approve itself, so that the clock moves sooner.
    if (!facts.isNew(proof.submittedAt) || facts.isPlayed(proof.testerId)) continue;
    const reason = ASKS_FOR_REJECTION.test(proof.note ?? '') ? REJECTION : undefined;
    await actor.review(proof.id, reason).catch(unlessOvertaken);
  }
  for (const { state, partnershipId } of (await api.listStays()).items) {
    if (state === 'asked') await actor.promiseToStay(partnershipId).catch(unlessOvertaken);
  }
  return isInSwap;
}
