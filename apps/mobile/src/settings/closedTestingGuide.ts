import { HOUR_MS, REVIEW_WINDOW_MS, TEST_DAYS, TESTERS_NEEDED } from '@turnabout/shared';
import type { ArticleText } from '@/components/organisms/legal';
import { StaggerChart } from '@/components/organisms/settings';
import { icons } from '@/theme';

export const PLAY_RULE_LINK =
  'https://support.google.com/googleplay/android-developer/answer/14151465';

export const CLOSED_TESTING_GUIDE: ArticleText = {
  inShort: [
    { icon: icons.users, text: `At least ${TESTERS_NEEDED} people opt in to your test.` },
    { icon: icons.calendarCheck, text: `Each stays opted in for ${TEST_DAYS} days in a row.` },
    { icon: icons.send, text: 'Then you apply for production, and Google decides.' },
  ],
  sections: [
    {
      title: 'Who needs one',
      passages: [
        'Google Play asks this of personal developer accounts opened after 13 November 2023. An internal test does not count.',
      ],
    },
    {
      title: 'How a tester gets in',
      passages: [
        'A link alone admits nobody. There are three steps, all with the same Google account:',
        [
          'Be admitted: join the owner’s Google Group, or have the owner add you to their email list.',
          'Opt in, on the page that the test link opens.',
          'Install from the link on that page. Searching the store won’t find the app.',
        ],
      ],
    },
    {
      title: 'How a swap helps',
      passages: [
        `You test a partner’s app and they test yours. Each day you both send screenshots and review the other’s. Evidence that nobody reviews in ${REVIEW_WINDOW_MS / HOUR_MS} hours counts as approved.`,
        'Google counts people, so two swaps with one developer give you one tester.',
      ],
    },
    {
      title: 'When you can apply',
      Figure: StaggerChart,
      passages: [
        `Each tester’s days start when they opt in, and start again if they opt out. So the earliest day is ${TEST_DAYS} days after your ${TESTERS_NEEDED}th tester joins.`,
        'Your first swaps will finish before then. Ask those partners to stay opted in, do the same for them, and find a few spare testers.',
      ],
    },
    {
      title: 'What Google asks next',
      passages: [
        'The form asks how testers used the app, what they said and what you changed, so act on feedback as it comes. The review usually takes up to seven days, and Google may ask for more testing.',
      ],
    },
  ],
};
