import type { SwapScript } from './swap-script';

const EVERY_DAY = 'aaaaaaaaaaaaaa';

const GUESTS_PAST: SwapScript[] = [
  {
    asker: { app: 'seedcalendar', days: 'aaaaaaaa-aaaaa' },
    asked: { app: 'cargoferry', days: 'aaaaaasaaaaaaa' },
    startedDaysAgo: 29,
    talk: [
      {
        day: 4,
        from: 'zofia',
        tag: 'bug',
        text: 'On a small phone, the Save button hides under the keyboard.',
      },
      { day: 6, from: 'noor', quotes: true, text: 'Build 3 should fix this. Could you check?' },
      { day: 6, from: 'zofia', text: 'It does.' },
      { day: 14, from: 'noor', text: 'That is day 14. Thank you, Zofia!' },
    ],
  },
  {
    asker: { app: 'lantern', days: EVERY_DAY },
    asked: { app: 'seedcalendar', days: EVERY_DAY },
    startedDaysAgo: 28,
    talk: [
      {
        day: 7,
        from: 'bao',
        tag: 'praise',
        text: 'The tray view makes good use of a tablet. Few apps bother.',
      },
      { day: 14, from: 'bao', text: 'Ask me again when you have another app.' },
    ],
  },
  {
    asker: { app: 'chorewheel', days: 'aa-' },
    asked: { app: 'seedcalendar', days: 'aaa' },
    startedDaysAgo: 19,
    leaving: { day: 4, who: 'greta', reason: 'Sorry, my phone broke and the repair takes a week.' },
  },
];

const FINISHED: SwapScript[] = [
  {
    asker: { app: 'anchorwatch', days: EVERY_DAY },
    asked: { app: 'warung', days: 'aaaaa-aaaaaaaa' },
    startedDaysAgo: 30,
  },
  {
    asker: { app: 'cargoferry', days: 'aaa-aaaaaa-aaa' },
    asked: { app: 'anchorwatch', days: 'aaaaaaaaaaa-aa' },
    startedDaysAgo: 29,
  },
  {
    asker: { app: 'stridenotes', days: 'aa-aaaa-aaaa-a' },
    asked: { app: 'nightskylog', days: 'aaasaaasaaaaas' },
    startedDaysAgo: 27,
  },
  {
    asker: { app: 'tinyorbit', days: 'aa---aaa-ar-aa' },
    asked: { app: 'trotro', days: 'aasssaaasaasaa' },
    startedDaysAgo: 18,
  },
];

const UNDER_WAY: SwapScript[] = [
  {
    asker: { app: 'chorewheel', days: 'aaaa-aa' },
    asked: { app: 'dosediary', days: 'aaaaaaa' },
    startedDaysAgo: 6,
  },
  {
    asker: { app: 'sitti', days: 'aaa-aaa' },
    asked: { app: 'kanjicho', days: 'aaaaaaa' },
    startedDaysAgo: 6,
  },
  {
    asker: { app: 'crumb', days: 'aaaa' },
    asked: { app: 'tideclock', days: 'aaaa' },
    startedDaysAgo: 3,
  },
  {
    asker: { app: 'goldenhour', days: 'aaa' },
    asked: { app: 'tideclock', days: 'aaa' },
    startedDaysAgo: 2,
  },
  {
    asker: { app: 'tideclock', days: 'aa' },
    asked: { app: 'trotro', days: 'aa' },
    startedDaysAgo: 1,
  },
  {
    asker: { app: 'hexfall', days: 'a' },
    asked: { app: 'pocketledger', days: 'a' },
    startedDaysAgo: 0,
  },
];

export const OTHER_SWAPS = [...GUESTS_PAST, ...FINISHED, ...UNDER_WAY];
