import { countOf, type OwnApp, storeLinkFor, TEST_DAYS, TESTERS_NEEDED } from '@turnabout/shared';
import { shareText } from '@/handoff';

const conditionsOf = ({ needs }: OwnApp) => [
  needs.minAndroid && `Needs Android ${needs.minAndroid} or later.`,
  needs.languages && `Languages: ${needs.languages}`,
  needs.countries && `Countries: ${needs.countries}`,
  needs.costsMoney && 'The app costs money.',
  needs.needsLogin && 'The app needs a login.',
];

const joinFilled = (parts: unknown[], separator: string) => parts.filter(Boolean).join(separator);

/** Ready for a forum. It holds nothing that only partners may see. */
const recruitingPost = (app: OwnApp): string => {
  const missing = TESTERS_NEEDED - app.testerCount;
  const noun = app.testerCount > 0 ? 'more tester' : 'tester';
  const wanted = missing > 0 ? countOf(missing, noun) : 'a few spare testers';
  const steps = [
    app.groupLink
      ? `Join the group: ${app.groupLink}`
      : 'Message me the email address of your Google Play account, and I will add it.',
    `Opt in: ${app.testLink}`,
    `Install: ${storeLinkFor(app.packageName)}`,
  ];
  return joinFilled(
    [
      `${app.name} needs ${wanted} for its ${TEST_DAYS}-day closed test. I will test your app in return.`,
      app.description,
      steps.map((step, index) => `${index + 1}. ${step}`).join('\n'),
      joinFilled(conditionsOf(app), '\n'),
      `To swap tests with daily proof, find ${app.name} on Turnabout.`,
    ],
    '\n\n',
  );
};

export const shareRecruitingPost = (app: OwnApp) => shareText(recruitingPost(app));
