import type { Message, MessageTag } from '@turnabout/shared';
import { phoneOf } from '../cast/notes';
import { type Handle, HANDLES } from '../cast/people';
import { Chance, type Some } from '../chance';

const FEEDBACK: { tag: MessageTag; text: string }[] = [
  { tag: 'bug', text: 'When I rotate the phone, the form loses what I typed.' },
  { tag: 'idea', text: 'A home-screen widget would get me to open it more often.' },
  { tag: 'praise', text: 'It starts quickly, and I never had to look for a button.' },
  { tag: 'bug', text: 'With the largest font size, the bottom tabs overlap.' },
  { tag: 'idea', text: 'The first screen is empty. One example would show what the app is for.' },
  { tag: 'bug', text: 'Back closes the app from the settings, where I expected the main screen.' },
  { tag: 'praise', text: 'The dark theme is very easy on the eyes.' },
  { tag: 'idea', text: 'Could there be an undo? I deleted something by accident.' },
];

const TO_FEEDBACK: Record<MessageTag, Some<string>> = {
  bug: ['Good catch. What did you tap just before?', 'I can make it happen too. A fix is coming.'],
  idea: ['I had not thought of that. It is on my list now.', 'I like it. I will try it this week.'],
  praise: ['Thank you! That part took me ages.', 'That has made my day.'],
};

const TO_ANYTHING: Some<string> = [
  'Got it, thanks for telling me.',
  'Sounds good to me.',
  'Noted. I will look out for that tomorrow.',
  'Makes sense. Tell me if there is a screen that you want me to try.',
];

const topicsFor = (handle: Handle): [RegExp, string][] => [
  [/\b(bot|real|human|sample)\b/i, 'I am a sample developer, played by this development server.'],
  [
    /\b(can.?t|cannot|not found|promo)\b/i,
    'My app is only a sample, so Google Play will not find it. Any screenshot will do.',
  ],
  [/\b(phone|device|android)\b/i, `I am testing on a ${phoneOf(handle)}.`],
  [
    /\b(build|update|version|fixed)\b/i,
    'Updating now. Tomorrow’s screenshots will be from the new build.',
  ],
  [/\b(opted|installed|joined)\b/i, 'Great, thank you. I am in your test too.'],
  [/\b(sorry|late|missed)\b/i, 'No harm done. Thanks for letting me know.'],
  [/\b(thanks|thank you|cheers)\b/i, 'You are welcome!'],
  [
    /\b(try|focus|look at)\b.*\?/i,
    'Just use it as you would any app, and tell me where you hesitate.',
  ],
  [
    /^(hi|hello|hey|hola|good \w+)\b/i,
    'Hello! Good to be swapping with you. What should I try first?',
  ],
  [/[?？؟]$/, 'Good question. I will check the next time I open it.'],
];

export function replyTo({ text, tag, id }: Pick<Message, 'text' | 'tag' | 'id'>, handle: Handle) {
  const chance = new Chance(id);
  if (tag) return chance.pick(TO_FEEDBACK[tag]);
  return topicsFor(handle).find(([topic]) => topic.test(text))?.[1] ?? chance.pick(TO_ANYTHING);
}

/** Each sample gives one piece of tagged feedback in a swap, on one of days 2 to 8. */
export function feedbackOn(dayNumber: number, handle: Handle) {
  const place = HANDLES.indexOf(handle);
  return dayNumber === 2 + (place % 7) ? FEEDBACK[place % FEEDBACK.length] : undefined;
}
