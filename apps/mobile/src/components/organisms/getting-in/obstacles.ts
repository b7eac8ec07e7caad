import type { Obstacle } from '@turnabout/shared';

type Wording = {
  /** Reads the same to the tester and to the owner. */
  cause: string;
  /** What the tester would notice. */
  sign: string;
  forTester: string;
  forOwner: string;
};

export const OBSTACLE_WORDING: Record<Obstacle, Wording> = {
  not_admitted: {
    cause: 'Not on the tester list',
    sign: 'The test link says the app isn’t available',
    forTester:
      'The link works only once your Google account is on the email list or in the group. Check that you have done step 1.',
    forOwner:
      'In the Play Console, check that they are on your list or in your group, that it is attached to the closed track, and that you saved the track.',
  },
  group_closed: {
    cause: 'The group can’t be joined',
    sign: 'It is hidden, or the request awaits approval',
    forTester:
      'Open the group while signed in to your Play account. If it stays closed, only its owner can let you in.',
    forOwner: 'In the group’s settings, let anyone find and join it, or approve their request.',
  },
  not_opted_in: {
    cause: 'Opting in didn’t work',
    sign: 'The store can’t find the app',
    forTester:
      'Open the test link and accept the invitation first. Then install from the link there: searching the store won’t find the app.',
    forOwner: 'Check that your test link is the opt-in link of the closed track.',
  },
  wrong_account: {
    cause: 'A different Google account',
    sign: 'The browser and the Play Store disagree',
    forTester:
      'Use the very same account in the browser, the group and the Play Store. Play can treat gmail.com and googlemail.com as different.',
    forOwner: 'Ask which address their Play Store uses, and admit exactly that one.',
  },
  release_not_live: {
    cause: 'The release isn’t live',
    sign: 'Opted in, but there is nothing to install',
    forTester: 'The release may be a draft or still in review. Only its owner can see which.',
    forOwner: 'Publish the release on the closed track, and wait for Google’s approval.',
  },
  test_too_new: {
    cause: 'The test is very new',
    sign: 'It started or changed in the last few hours',
    forTester:
      'A new test, or a change to one, can take several hours to reach everyone. Try the link again later.',
    forOwner:
      'A new test or a change can take several hours to arrive. Check that it has been published.',
  },
  country: {
    cause: 'Not offered in this country',
    sign: 'Play says so on the app’s page',
    forTester:
      'The test leaves out your Play country. Tell your partner in the chat which one it is.',
    forOwner: 'Add their Play country to the closed track, or all countries.',
  },
  internal_test: {
    cause: 'Already in the internal test',
    sign: 'Play shows an internal version',
    forTester: 'Opt out of the app’s internal test, then opt in to the closed one.',
    forOwner: 'They have to leave your internal test first. Send them its link in the chat.',
  },
  device: {
    cause: 'The device isn’t supported',
    sign: 'Play says it isn’t compatible',
    forTester:
      'Try another device if you have one. If not, tell your partner your model and Android version in the chat.',
    forOwner: 'Ask for their model and Android version, and widen the app’s support if you can.',
  },
  paid_app: {
    cause: 'The app costs money',
    sign: 'Play asks for payment',
    forTester:
      'Play charges closed testers for a paid app. You can buy it, or ask for a promo code.',
    forOwner: 'Play charges closed testers for a paid app. Send them a promo code in the chat.',
  },
  play_error: {
    cause: 'Play shows an error',
    sign: 'The page fails, or asks for an age check',
    forTester:
      'Finish any age check in the Play Store’s settings, then open the link again. It sometimes fails the first time.',
    forOwner: 'This is usually on Play’s side. Ask in the chat what the error says.',
  },
};
