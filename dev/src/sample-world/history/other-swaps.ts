import type { SwapScript } from './swap-script';

const GUESTS_PAST: SwapScript[] = [
  {
    asker: { app: 'seedcalendar', days: 'aassssss-ssssa' },
    asked: { app: 'cargoferry', days: 'aassss-ssssssa' },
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
    asker: { app: 'lantern', days: 'aasssssssssssa' },
    asked: { app: 'seedcalendar', days: 'aasssssssssssa' },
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
    asker: { app: 'anchorwatch', days: 'aaasssssssssss' },
    asked: { app: 'warung', days: 'aaass-ssssssss' },
    startedDaysAgo: 30,
  },
  {
    asker: { app: 'stridenotes', days: 'aa-ssss-ssss-s' },
    asked: { app: 'nightskylog', days: 'asssssssssssss' },
    startedDaysAgo: 28,
  },
  {
    asker: { app: 'tinyorbit', days: 'aa---sss-sr--s' },
    asked: { app: 'trotro', days: 'asssssssssssss' },
    startedDaysAgo: 18,
  },
];

const UNDER_WAY: SwapScript[] = [
  {
    asker: { app: 'chorewheel', days: 'ass-ss' },
    asked: { app: 'dosediary', days: 'asssss' },
    startedDaysAgo: 5,
  },
  {
    asker: { app: 'sitti', days: 'ass-sas' },
    asked: { app: 'kanjicho', days: 'assssas' },
    startedDaysAgo: 6,
  },
  {
    asker: { app: 'crumb', days: 'aaa' },
    asked: { app: 'tideclock', days: 'ass' },
    startedDaysAgo: 2,
  },
  {
    asker: { app: 'goldenhour', days: 'aa' },
    asked: { app: 'tideclock', days: 'as' },
    startedDaysAgo: 1,
  },
  {
    asker: { app: 'tideclock', days: 's' },
    asked: { app: 'trotro', days: 's' },
    startedDaysAgo: 0,
  },
];

/** Most of these proofs are left to approve themselves, which halves the time they take to play. */
export const OTHER_SWAPS = [...GUESTS_PAST, ...FINISHED, ...UNDER_WAY];
