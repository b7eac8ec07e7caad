import { DELETED_APP_NAME } from '../contracts/apps';
import type { AppNotification, NotificationType } from '../contracts/notifications';
import { DELETED_USER_NAME } from '../contracts/users';
import { countOf } from '../count-of';
import { TEST_DAYS, TESTERS_NEEDED } from '../limits';
import { containsRightToLeft } from '../text-direction';

export type Wording = { title: string; body: string };

export type NotificationFacts = Omit<AppNotification, 'actor' | 'createdAt' | 'seenAt'> & {
  actor: { displayName: string | null } | null;
};

type Words = {
  who: string;
  myApp: string;
  theirApp: string;
  proof: string;
  count: number;
  excerpt?: string;
};

const WORDING: Record<NotificationType, (words: Words) => Wording> = {
  request_received: ({ who, myApp, theirApp }) => ({
    title: `${who} wants to swap tests`,
    body: `They test ${myApp}, and you test ${theirApp}.`,
  }),
  request_accepted: ({ who, theirApp }) => ({
    title: `${who} accepted your request`,
    body: `Your ${TEST_DAYS} days of testing ${theirApp} have started.`,
  }),
  request_declined: ({ who, myApp }) => ({
    title: `${who} declined your request`,
    body: `You can offer ${myApp} to someone else.`,
  }),
  request_expired: ({ who, myApp }) => ({
    title: `Your request to ${who} expired`,
    body: `Ask again, or offer ${myApp} to someone else.`,
  }),
  partner_left: ({ who, myApp }) => ({
    title: `${who} left your partnership`,
    body: `They no longer test ${myApp}.`,
  }),
  partnership_completed: ({ who, theirApp }) => ({
    title: `Your test with ${who} is complete`,
    body: `No more screenshots are due. Stay opted in to ${theirApp} until they release you.`,
  }),
  stay_asked: ({ who, theirApp }) => ({
    title: `${who} asks you to stay opted in`,
    body: `${theirApp} needs you beyond your swap. You would owe no more screenshots.`,
  }),
  released: ({ who, theirApp }) => ({
    title: `${who} has released you, with thanks`,
    body: `You needn’t stay opted in to ${theirApp} beyond your swap.`,
  }),
  testers_dropped: ({ myApp, count }) => ({
    title: `${myApp} is down to ${countOf(count, 'tester')}`,
    body:
      count < TESTERS_NEEDED
        ? `Google Play asks for ${TESTERS_NEEDED} at the same time. See who to ask.`
        : 'That is still enough, but check your day to apply.',
  }),
  ready_to_apply: ({ myApp }) => ({
    title: `${myApp} may be ready to apply`,
    body: `By our estimate, ${TESTERS_NEEDED} testers have done ${TEST_DAYS} days. The Play Console decides.`,
  }),
  evidence_submitted: ({ who, myApp, proof }) => ({
    title: `${who} sent ${proof}`,
    body: `Review their screenshots of ${myApp}.`,
  }),
  evidence_approved: ({ who, theirApp, proof }) => ({
    title: `${who} approved your ${proof}`,
    body: `That day of testing ${theirApp} counts.`,
  }),
  evidence_rejected: ({ who, theirApp, proof, excerpt }) => ({
    title: `${who} rejected your ${proof}`,
    body: excerpt ? `${theirApp}: “${excerpt}”` : `It was for ${theirApp}.`,
  }),
  second_look_asked: ({ who, myApp, proof }) => ({
    title: `${who} asked for another look`,
    body: `You rejected their ${proof} for ${myApp}.`,
  }),
  nudge: ({ who, theirApp }) => ({
    title: `${who} nudged you`,
    body: `They’re waiting for your evidence for ${theirApp}.`,
  }),
  cannot_install: ({ who, myApp }) => ({
    title: `${who} can’t install ${myApp}`,
    body: 'See what is in the way, and how to fix it.',
  }),
  link_changed: ({ who, theirApp }) => ({
    title: `${who} changed how to get ${theirApp}`,
    body: 'Open the test link to check that you’re still in.',
  }),
  day_ending: () => ({
    title: 'Evidence is still due',
    body: 'Send it before the testing day ends, or the day counts as missed.',
  }),
  message: ({ who, myApp, theirApp, count, excerpt }) => ({
    title: `${who} sent ${count === 1 ? 'a message' : countOf(count, 'message')}`,
    body: excerpt ?? `About ${theirApp} and ${myApp}.`,
  }),
  feedback_fixed: ({ who, theirApp, excerpt }) => ({
    title: `${who} acted on your feedback`,
    body: excerpt ? `Fixed in ${theirApp} ${excerpt}` : `It was about ${theirApp}.`,
  }),
};

const EXCERPT_LENGTH = 120;

/** On one line, and without the marks that could reverse the words after it. */
const plain = (text: string) =>
  text.replace(/\s+/g, ' ').replace(/[\u202a-\u202e\u2066-\u2069]/g, '');

/** Left-to-right marks keep a name in Arabic or Hebrew from reversing the sentence around it. */
const name = (text: string) =>
  containsRightToLeft(text) ? `\u200e${plain(text)}\u200e` : plain(text);

const shortened = (text: string) => {
  const letters = Array.from(text);
  return letters.length > EXCERPT_LENGTH ? `${letters.slice(0, EXCERPT_LENGTH).join('')}…` : text;
};

/** What a notification says: on screen, in Activity and in mail. */
export const wordingOf = (notification: NotificationFacts): Wording => {
  const { type, actor, myAppName, partnerAppName, dayNumber, count, excerpt } = notification;
  return WORDING[type]({
    who: name(actor?.displayName ?? DELETED_USER_NAME),
    myApp: name(myAppName ?? DELETED_APP_NAME),
    theirApp: name(partnerAppName ?? DELETED_APP_NAME),
    proof: dayNumber === null ? 'evidence' : `day ${dayNumber} evidence`,
    count,
    excerpt: excerpt ? shortened(plain(excerpt)) : undefined,
  });
};
