import { BOOST_DAYS, TEST_DAYS } from '@turnabout/shared';
import type { ArticleText } from '@/components/organisms/legal';
import { icons } from '@/theme';

export const TERMS: ArticleText = {
  inShort: [
    { icon: icons.arrowLeftRight, text: 'Swaps are free, and one for one.' },
    { icon: icons.handshake, text: 'Test for real, review fairly and be civil.' },
    { icon: icons.scale, text: 'Only Google decides on production access.' },
  ],
  sections: [
    {
      title: 'The agreement',
      passages: [
        'Turnabout introduces Android developers who will test each other’s apps. These terms are between you and its operator, named at the end. You accept them when you set up your profile, and you must be 18 or older.',
      ],
    },
    {
      title: 'Your part in a swap',
      passages: [
        [
          `Opt in to your partner’s test, use their app on each of the ${TEST_DAYS} days, and send screenshots that you took that day.`,
          'Let your partner into your own test, and reject their evidence only for a real reason.',
          'You may leave at any time. Missed days and leaving early show in your record.',
        ],
      ],
    },
    {
      title: 'What is not allowed',
      passages: [
        [
          'Apps or links that harm a device, steal data or deceive people, or that you have no right to offer.',
          'Harassment, threats, hate, sexual or violent content, anything that endangers a child, and anything unlawful.',
          'Spam, scams, fake evidence, posing as someone else, or extra accounts to lift a record or get round a block.',
          'Offering or asking for money, ratings or store reviews in return for a test.',
          'Passing on a partner’s email, messages or unreleased app, or using them for anything but the test.',
        ],
      ],
    },
    {
      title: 'Reports and blocking',
      passages: [
        'You can report a listing or a partner, and block any developer. They are not told. The operator reads reports, and may unlist an app or suspend an account that breaks these terms. If you think that was a mistake, write to the operator.',
      ],
    },
    {
      title: 'What you post',
      passages: [
        'Your listings, screenshots and messages stay yours. You let the operator store them and show them to the people they are meant for.',
      ],
    },
    {
      title: 'Boosts',
      passages: [
        `Where it is on sale, a Boost is one payment through the app store, under the store’s refund rules. It shows a listed app above unboosted ones for ${BOOST_DAYS} days and does not renew. It buys no testers, and its days run on while the app is unlisted.`,
      ],
    },
    {
      title: 'No guarantees',
      passages: [
        'Turnabout is not part of Google. Evidence and progress here do not guarantee production access or replace Google Play’s requirements or review.',
        'Nobody checks an app before it is listed, so install with care. The service comes as it is. As far as the law allows, the operator is not liable for what other developers or their apps do.',
      ],
    },
    {
      title: 'Leaving',
      passages: ['You can delete your account at any time, in Settings. That ends this agreement.'],
    },
  ],
};
