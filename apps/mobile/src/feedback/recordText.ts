import {
  CATEGORY_LABELS,
  countOf,
  FEEDBACK_KINDS,
  fullDaysSince,
  type Instant,
  type OwnApp,
  TEST_DAYS,
  TESTERS_NEEDED,
  type TestRecord,
} from '@turnabout/shared';
import dayjs from 'dayjs';
import { FEEDBACK_LOOKS } from '@/components/organisms/feedback';

type Tester = TestRecord['testers'][number];
type Entry = TestRecord['feedback'][number];

/** The three parts of Google's form, each with the questions that recorded facts bear on. */
export type RecordPart = { title: string; topics: { heading: string; lines: string[] }[] };

const dateOf = (at: Instant) => dayjs(at).format('D MMM YYYY');
const oneLine = (text: string) => text.replace(/\s+/g, ' ');
const orElse = (lines: string[], none: string) => (lines.length > 0 ? lines : [none]);

const recruitingOf = (testers: Tester[]) => {
  const partnerCount = testers.filter(({ isPartner }) => isPartner).length;
  const outsideCount = testers.length - partnerCount;
  return [
    partnerCount > 0 &&
      `${countOf(partnerCount, 'swap partner')} from Turnabout: other Android developers, who tested this app in return for my testing theirs.`,
    outsideCount > 0 &&
      `${countOf(outsideCount, 'outside tester')}, with opt-in dates that I entered myself.`,
  ].filter((line) => line !== false);
};

const datesOf = ({ testers, earliestApplyAt }: TestRecord, now: Date) => {
  const first = testers[0]?.runs[0]?.from;
  const reaches = earliestApplyAt && new Date(earliestApplyAt) > now ? 'will reach' : 'reached';
  return [
    ...(first ? [`The first tester opted in on ${dateOf(first)}.`] : []),
    `Still opted in as of ${dateOf(now)}: ${countOf(testers.filter(({ isCounting }) => isCounting).length, 'tester')}.`,
    ...(earliestApplyAt
      ? [`${TESTERS_NEEDED} of them ${reaches} ${TEST_DAYS} days on ${dateOf(earliestApplyAt)}.`]
      : []),
    'These are estimates from what testers confirmed. The Play Console has the real count.',
  ];
};

const engagementOf = ({ number, isPartner, isCounting, runs, daysTested }: Tester, now: Date) => {
  const stays = runs.map(({ from, until }) =>
    until
      ? `${dateOf(from)} to ${dateOf(until)}`
      : `since ${dateOf(from)} (${countOf(fullDaysSince(from, now), 'full day')})`,
  );
  const isTakenOff = !isCounting && runs.some(({ until }) => until === null);
  const proof = isPartner
    ? `approved screenshots on ${countOf(daysTested, 'day')}`
    : 'outside tester, use not recorded';
  return `Tester ${number}: ${stays.join(' and ')}; ${proof}${isTakenOff ? '; taken off the count' : ''}.`;
};

const sayingOf = ({ givenAt, testerNumber, kind, text }: Entry) =>
  `${dateOf(givenAt)}, ${testerNumber ? `Tester ${testerNumber}` : 'a partner who never opted in'}, ${FEEDBACK_LOOKS[kind].label.toLowerCase()}: “${oneLine(text)}”`;

const changeOf = ({ fixedIn, fixedAt, text }: Entry) =>
  fixedIn && fixedAt
    ? [`Version ${fixedIn}, marked fixed on ${dateOf(fixedAt)}: “${oneLine(text)}”`]
    : [];

const collectingOf = (feedback: Entry[]) => {
  const counts = FEEDBACK_KINDS.map(
    (kind) =>
      `${FEEDBACK_LOOKS[kind].label}: ${feedback.filter((entry) => entry.kind === kind).length}`,
  );
  return [
    'Tagged messages in a private chat with each partner, and notes sent with their daily screenshots.',
    `${counts.join('. ')}.`,
  ];
};

export const recordPartsOf = (app: OwnApp, record: TestRecord, now: Date): RecordPart[] => {
  const { testers, feedback } = record;
  return [
    {
      title: 'About your closed test',
      topics: [
        {
          heading: 'How testers were recruited',
          lines: orElse(recruitingOf(testers), 'Nobody has opted in yet.'),
        },
        { heading: 'Dates', lines: datesOf(record, now) },
        {
          heading: 'Engagement',
          lines: orElse(
            testers.map((tester) => engagementOf(tester, now)),
            'None recorded.',
          ),
        },
        { heading: 'How feedback was collected', lines: collectingOf(feedback) },
        { heading: 'Feedback received', lines: orElse(feedback.map(sayingOf), 'None recorded.') },
      ],
    },
    {
      title: 'About your app',
      topics: [
        {
          heading: 'As it was listed for testers',
          lines: [
            `Category: ${CATEGORY_LABELS[app.category]}.`,
            ...(app.description ? [`“${oneLine(app.description)}”`] : []),
          ],
        },
      ],
    },
    {
      title: 'Your production readiness',
      topics: [
        {
          heading: 'What changed because of the test',
          lines: orElse(feedback.flatMap(changeOf), 'No feedback is marked as fixed.'),
        },
      ],
    },
  ];
};

export const recordTextOf = ({ name, packageName }: OwnApp, parts: RecordPart[]): string =>
  [
    `Closed test record: ${name} (${packageName})`,
    ...parts.flatMap(({ title, topics }) => [
      title.toUpperCase(),
      ...topics.map(({ heading, lines }) =>
        [heading, ...lines.map((line) => `- ${line}`)].join('\n'),
      ),
    ]),
  ].join('\n\n');
