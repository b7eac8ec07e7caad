import { at } from './scene';
import type { SwapScript } from './swap-script';

/** The nine swaps that the guest account is in the middle of. */
export const GUEST_SWAPS: SwapScript[] = [
  {
    asker: { app: 'fernlog', days: 'aaaaa-', isUnsure: true },
    asked: { app: 'tideclock', days: 'aaaaas' },
    startedDaysAgo: 5,
    sitting: at(22, 40),
    note: 'I live by an estuary, so I would really use this.',
    talk: [
      {
        day: 1,
        from: 'imani',
        text: 'Hello Noor! Join the group first, or Play will say that the app does not exist.',
      },
      { day: 1, from: 'noor', text: 'I have opted in and installed it. The tide chart is lovely.' },
      {
        day: 3,
        from: 'imani',
        tag: 'idea',
        text: 'Could I group plants by room? I water one windowsill at a time.',
      },
      {
        day: 3,
        from: 'noor',
        quotes: true,
        text: 'You are the second to ask. It is on the list for next week.',
      },
      {
        day: 5,
        from: 'noor',
        tag: 'bug',
        text: 'At its smallest size, the widget cuts off the time of high tide.',
      },
      { day: 5, from: 'imani', quotes: true, text: 'Good catch. Which launcher?' },
      { day: 5, from: 'noor', text: 'The one that came with the phone, on a 5 × 5 grid.' },
      {
        day: 6,
        from: 'imani',
        tag: 'bug',
        staysUnread: true,
        text: 'Fernlog closes when I rotate the phone on the reminder screen.',
      },
      { day: 6, from: 'imani', staysUnread: true, text: 'Build 14 is out with the widget fix.' },
    ],
  },
  {
    asker: { app: 'pocketledger', days: 'aaaaac', isUnsure: true },
    asked: { app: 'fernlog', days: 'aafaas' },
    startedDaysAgo: 5,
    sitting: at(9, 15),
    talk: [
      {
        day: 2,
        from: 'dewi',
        tag: 'praise',
        text: 'Adding a plant takes ten seconds. My mother could use this.',
      },
      {
        day: 4,
        from: 'dewi',
        tag: 'bug',
        text: 'Reminders come an hour late here. Is it the time zone? I am in Makassar.',
      },
      { day: 4, from: 'noor', text: 'Thanks, looking at it now' },
    ],
  },
  {
    asker: { app: 'stridenotes', days: 'a-ars', isUnsure: true },
    asked: { app: 'fernlog', days: 'aaaa-' },
    startedDaysAgo: 4,
    sitting: at(20, 30),
    talk: [
      { day: 1, from: 'tomas', text: 'I own one cactus. I hope that counts.' },
      { day: 3, from: 'noor', text: 'It counts! I saw nothing from you yesterday. Is all well?' },
      {
        day: 5,
        from: 'tomas',
        staysUnread: true,
        text: 'Sorry about the gap, I was travelling all day with the team. Back to normal now.',
      },
    ],
  },
  {
    asker: { app: 'fernlog', days: 'aaaas' },
    asked: { app: 'tinyorbit', days: 'aa---', isUnsure: true },
    startedDaysAgo: 4,
    sitting: at(9, 15),
    talk: [
      { day: 1, from: 'luka', text: 'added you to the list. exams this week but I should be fine' },
      { day: 1, from: 'noor', text: 'I have opted in and installed it. Good luck!' },
    ],
  },
  {
    asker: { app: 'nightskylog', days: 'aaa' },
    asked: { app: 'fernlog', days: 'aaa' },
    startedDaysAgo: 2,
    note: 'My classroom has nine plants and thirty helpers.',
    talk: [
      {
        day: 2,
        from: 'amara',
        tag: 'idea',
        text: 'A holiday mode would help: one page to print for whoever waters them.',
      },
      { day: 2, from: 'noor', text: 'Oh, I like that. Would a PDF do?' },
      { day: 2, from: 'amara', text: 'A PDF would be perfect.' },
    ],
  },
  {
    asker: { app: 'fernlog', days: 'aa' },
    asked: { app: 'crumb', days: 'aa' },
    startedDaysAgo: 1,
    sitting: at(9, 15),
    talk: [
      {
        day: 1,
        from: 'mateus',
        text: 'Bom dia! Can I add my starter as a plant? It needs feeding too.',
      },
    ],
  },
  {
    asker: { app: 'dosediary', days: 'aa' },
    asked: { app: 'fernlog', days: 'aa' },
    startedDaysAgo: 1,
    talk: [
      {
        day: 2,
        from: 'sana',
        tag: 'bug',
        text: 'TalkBack reads the watering can as “unlabelled button”.',
      },
      { day: 2, from: 'noor', quotes: true, text: 'Thank you. That is fixed in the next build.' },
    ],
  },
  {
    asker: { app: 'fernlog', days: 'a' },
    asked: { app: 'spokeandchain', days: 'a' },
    startedDaysAgo: 0,
    sitting: at(9, 15),
  },
  {
    asker: { app: 'littlenaps', days: 'a' },
    asked: { app: 'fernlog', days: 's' },
    startedDaysAgo: 0,
    sitting: at(13, 20),
    talk: [
      {
        day: 1,
        from: 'rosa',
        text: '¡Hola! My screenshots may come at odd hours. Blame the baby.',
      },
    ],
  },
];
