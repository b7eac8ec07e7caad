import { DAY_MS } from '@turnabout/shared';
import { button, expect, pngFile, type Phone } from '../support';

/** A button's name, or anything else that a user can do. */
type Step = string | RegExp | ((phone: Phone, world) => Promise<unknown>);

interface Page {
  /** One of the world's people, `busy` unless stated. Null is signed out. */
  who?: string | null;
  path: string | ((world) => string);
  /** The sheets and states that this page leads to, each with the steps there. */
  then?: Record<string, Step[]>;
}

const type = (label: string, text: string) => (phone: Phone) =>
  phone.getByLabel(label).visible().first().fill(text);
const search = (text: string) => (phone: Phone) => phone.getByPlaceholder(/^Search/).fill(text);
const pick = (name: string) => async (phone: Phone) =>
  phone.pickFiles(button(phone, name), [await pngFile()]);
const tapLast = (role: string) => (phone: Phone) => phone.getByRole(role).last().click();
const pickRejectedScreenshot = (phone: Phone, world) =>
  phone.pickFiles(button(phone, 'Add screenshots'), [world.rejectedSwap.screenshot]);
const checkSuggestion = (index: number) => (phone: Phone) =>
  phone.getByRole('checkbox').nth(index).click();
const copyText = (text: string) => (phone: Phone) =>
  phone.evaluate((value) => navigator.clipboard.writeText(value), text);
const waitForText = (text: string | RegExp) => (phone: Phone) =>
  phone.getByText(text).visible().first().waitFor();
const allowStatus = (status: number) => async (phone: Phone) =>
  phone.allowConsole(new RegExp(`status of ${status}`));

async function installClock(phone: Phone) {
  await phone.clock.install();
  await phone.reload();
}

/** A virtualized list mounts its last rows only once it has scrolled near them. */
const scrollToButton = (name: RegExp) => async (phone: Phone) => {
  await phone.getByRole('main').visible().hover();
  await expect
    .poll(async () => {
      await phone.mouse.wheel(0, 2000);
      return button(phone, name).count();
    })
    .toBe(1);
  await button(phone, name).evaluate((element) => element.scrollIntoView());
};

const swapOn =
  (appName: string, rest = '') =>
  (world) =>
    `/partnerships/${world.swap(appName).id}${rest}`;
const myApp =
  (page: string, name = 'Fernlog') =>
  (world) =>
    `${world.app(name)}/${page}`;
const bareApp = (page: string) => (world) => `/apps/${world.bareApp.id}/${page}`;
const createRejectedSwapPath = (suffix: string) => (world) =>
  `/partnerships/${world.rejectedSwap.id}${suffix}`;

const PAGES: Record<string, Page> = {
  Welcome: { who: null, path: '/welcome' },
  'Sign in': {
    who: null,
    path: '/sign-in',
    then: {
      code: [
        (phone) => type('Email address', `${crypto.randomUUID().slice(0, 8)}@example.com`)(phone),
        'Send code',
      ],
    },
  },
  Terms: { who: null, path: '/legal/terms' },
  Privacy: { who: null, path: '/legal/privacy' },
  'Deleting, signed out': { who: null, path: '/delete-account' },
  'Profile setup': { who: 'unnamed', path: '/profile-setup' },
  'Not found': { path: '/nowhere' },

  Discover: {
    path: '/',
    then: {
      categories: ['More categories'],
      sort: [/^Sort/],
      search: [search('tide')],
      'no match': [search('zzzz')],
    },
  },
  'App detail': {
    path: (world) => `/apps/${world.stranger.id}`,
    then: {
      request: ['Request partnership'],
      record: [/Reliable/],
      menu: ['More'],
      report: ['More', 'Report listing'],
      block: ['More', 'Block developer'],
    },
  },
  'App detail, with no app': {
    who: 'newcomer',
    path: (world) => `/apps/${world.stranger.id}`,
    then: { request: ['Request partnership'] },
  },
  Requests: { path: '/requests' },
  'Requests, outgoing': { path: '/requests?tab=outgoing' },
  'Requests, empty': { who: 'newcomer', path: '/requests' },

  'My Tests': {
    path: '/tests',
    then: {
      'apps to keep': [scrollToButton(/^Apps to keep/)],
    },
  },
  'My Tests, asked to stay': { who: 'rejectedTester', path: '/tests' },
  'My Tests, empty': { who: 'newcomer', path: '/tests' },
  'My Tests, first day': {
    who: 'starter',
    path: '/tests',
    then: { 'add testers': ['Add 1 tester'] },
  },
  Partnership: {
    path: swapOn('Tide Clock'),
    then: { menu: ['More'], leave: ['More', 'Leave partnership'] },
  },
  'Partnership, gone quiet': {
    path: swapOn('Tiny Orbit'),
    then: {
      replacement: [scrollToButton(/^Find a replacement/)],
      promise: ['Take back my promise'],
    },
  },
  'Partnership, rejected': { who: 'rejectedTester', path: createRejectedSwapPath('') },
  'Partnership, completed': { path: swapOn('Cargo Ferry') },
  'Partnership, ended': { path: swapOn('Chore Wheel') },
  'Partnership, getting in': {
    who: 'starter',
    path: (world) => `/partnerships/${world.firstSwap.id}`,
    then: {
      'Play email': ['Share my Play email'],
      obstacles: ['I can’t install'],
      remedy: ['I can’t install', /^Not offered/],
    },
  },
  Day: { path: swapOn('Pocket Ledger', '/day?side=mine&day=3') },
  'Day, rejected': {
    who: 'rejectedTester',
    path: createRejectedSwapPath('/day?side=mine&day=1'),
    then: { 'another look': ['Ask for another look'] },
  },
  'Day, rejected by me': {
    who: 'rejectingOwner',
    path: createRejectedSwapPath('/day?side=partner&day=1'),
    then: { approve: ['Approve after all'] },
  },
  Screenshot: {
    path: ({ proof }) =>
      `/partnerships/${proof.partnershipId}/screenshot?imageId=${proof.imageRefs[0]}`,
  },
  Submit: {
    path: (world) => `/submit?ids=${world.swap('Tide Clock').id}`,
    then: {
      chosen: [pick('Add screenshots')],
      leaving: [type('Note', 'The widget works.'), 'Close'],
      'day changed': [
        installClock,
        pick('Add screenshots'),
        (phone) => button(phone, 'Remove screenshot 1').waitFor(),
        (phone) => phone.fastForwardOffline(DAY_MS),
        waitForText(/^Day \d+ has ended/),
        'Send evidence',
        waitForText('The day has changed'),
      ],
    },
  },
  'Submit, after a rejection': {
    who: 'rejectedTester',
    path: (world) => `/submit?ids=${world.rejectedSwap.id}`,
    then: {
      reused: [
        allowStatus(409),
        pickRejectedScreenshot,
        'Send evidence',
        waitForText('Send anyway'),
      ],
    },
  },
  Review: {
    path: ({ proof }) => `/review?partnershipId=${proof.partnershipId}`,
    then: { reject: ['Reject'], compare: ['Compare'] },
  },
  'Review, empty': { who: 'newcomer', path: '/review' },

  Inbox: { path: '/inbox', then: { search: [search('widget')] } },
  'Inbox, empty': { who: 'newcomer', path: '/inbox' },
  Chat: {
    path: (world) => `/chat/${world.swap('Tide Clock').id}`,
    then: {
      menu: ['More'],
      selecting: ['More', /^Select messages/, tapLast('checkbox')],
      tagging: ['More', /^Select messages/, tapLast('checkbox'), 'Tag'],
    },
  },
  'Chat, empty': { path: (world) => `/chat/${world.swap('Spoke & Chain').id}` },
  'Chat, read-only': { path: (world) => `/chat/${world.swap('Chore Wheel').id}` },
  'Chat, with a link': {
    who: 'starter',
    path: (world) => `/chat/${world.firstSwap.id}`,
    then: { opening: [(phone) => phone.getByRole('link', { name: /^https/ }).click()] },
  },

  'My Apps': {
    path: '/my-apps',
    then: {
      menu: [/^More for/],
      console: [/^More for/, 'Play Console steps'],
      delete: [
        (phone) =>
          button(phone, /^More for/)
            .last()
            .click(),
        'Delete',
      ],
    },
  },
  'My Apps, boosted': {
    who: 'boostedOwner',
    path: '/my-apps',
    then: { unlist: [/^More for/, /^Unlist/, waitForText(/^The Boost keeps running/)] },
  },
  'My Apps, empty': { who: 'newcomer', path: '/my-apps' },
  'Add app': {
    who: 'newcomer',
    path: '/apps/new',
    then: {
      mistake: [type('Package name', 'myapp')],
      category: [/^Category/],
      'tester needs': [/^What testers need/, scrollToButton(/^What testers need/)],
      'Android version': [/^What testers need/, /^Lowest Android/],
    },
  },
  'Edit app': {
    path: myApp('edit'),
    then: {
      preview: ['Preview'],
      icon: ['Change icon'],
      crop: ['Change icon', pick('Replace'), waitForText('Use this icon')],
      replace: [
        copyText('https://play.google.com/apps/testing/com.example.other'),
        'Paste',
        waitForText('Keep mine'),
      ],
      restart: [type('Package name', 'com.example.other'), 'Save'],
    },
  },
  Boost: { path: myApp('boost'), then: { apps: ['Change'], paying: [/^Boost for/] } },

  'Owner’s page': {
    path: myApp('testers'),
    then: {
      tester: [/, gone quiet/],
      menu: ['More'],
      'other ways': ['Other ways to find testers'],
      'outside tester': ['More', /^Add an outside/],
      'tell all': ['Tell all'],
      release: ['More', /^Release testers/],
    },
  },
  'Owner’s page, released': {
    path: myApp('testers', 'Seed Germination Calendar'),
    then: { 'another round': ['Another round'] },
  },
  'Owner’s page, time to apply': {
    who: 'finishedOwner',
    path: (world) => `/apps/${world.finishedApp.id}/testers`,
    then: { 'stop looking': ['Stop looking'] },
  },
  'Owner’s page, recruiting': {
    who: 'recruiter',
    path: (world) => `/apps/${world.recruitingApp.id}/testers`,
    then: {
      results: [
        checkSuggestion(0),
        checkSuggestion(1),
        'Send 2 requests',
        waitForText(/^2 requests sent/),
      ],
    },
  },
  'Owner’s page, empty': {
    who: 'starter',
    path: bareApp('testers'),
    then: { ticked: ['Select 12'] },
  },
  Testers: { path: myApp('roster'), then: { emails: ['Play emails'] } },
  'Testers, empty': { who: 'starter', path: bareApp('roster') },
  Feedback: { path: myApp('feedback'), then: { fix: ['Mark fixed'] } },
  'Feedback, empty': { who: 'starter', path: bareApp('feedback') },
  Record: { path: myApp('record') },

  Activity: { path: '/activity' },
  'Activity, empty': { who: 'newcomer', path: '/activity' },
  Settings: { path: '/settings', then: { reminder: [/^Reminder time/], 'sign out': ['Sign out'] } },
  'Edit profile': { path: '/settings/profile' },
  Blocked: { who: 'starter', path: '/settings/blocked', then: { unblock: [/^Unblock/] } },
  'Blocked, empty': { path: '/settings/blocked' },
  'How testing works': { path: '/settings/closed-testing' },
  Deleting: { path: '/delete-account', then: { confirm: ['Delete my account'] } },
};

/** Every screen and sheet of the app. */
export const SCREENS = Object.entries(PAGES).flatMap(
  ([name, { who = 'busy', path, then = {} }]) => [
    { name, who, path, steps: [] },
    ...Object.entries(then).map(([state, steps]) => ({
      name: `${name}: ${state}`,
      who,
      path,
      steps,
    })),
  ],
);
