import { isHiddenFromAccessibility, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { queryClient } from '@/offline';
import { askForCode } from '../auth/steps';
import { nativeViews } from '../design/nativeViews';
import { picture } from '../evidence/gallery';
import { createDeveloper, currentRoute, renderApp, startSwap } from '../support';

const INSET = 48;

// Under Jest the router brings a provider of its own, which has no insets.
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  useSafeAreaInsets: () => ({ top: 48, bottom: 48, left: 0, right: 0 }),
}));

let me, fillIn;

beforeAll(async () => {
  me = await createDeveloper();
  const partner = await createDeveloper('Imani Okoro');
  const { id, requesterAppId, recipientAppId } = await startSwap(me, partner);
  const proof = await partner.api.submitEvidence({ params: { id }, body: {}, files: [picture()] });
  const ids = { swap: id, mine: recipientAppId, theirs: requesterAppId, image: proof.imageRefs[0] };
  fillIn = (route) => route.replace(/:(\w+)/g, (_, name) => ids[name]);
});

const shownViews = (test) =>
  nativeViews().filter((view) => test(view) && !isHiddenFromAccessibility(view));

const paddedBy = (edge) =>
  shownViews((view) => StyleSheet.flatten(view.props.style)?.[edge] === INSET).length;

/** The library's mock draws plain views, so its three containers are known by their props. */
const movesWithKeyboard = (view) =>
  view !== null &&
  (['bottomOffset', 'offset', 'behavior'].some((prop) => prop in view.props) ||
    movesWithKeyboard(view.parent));

/** A search box is at the top of its screen, where no keyboard reaches. */
const fields = () =>
  shownViews(({ type, props }) => type === 'TextInput' && props.role !== 'searchbox');

const expectClearOfBarsAndKeyboard = (route: string, hasFields: boolean) =>
  waitFor(() => {
    expect(currentRoute().split('?')[0]).toBe(route.split('?')[0]);
    expect(queryClient.isFetching()).toBe(0);
    expect([paddedBy('paddingTop'), paddedBy('paddingBottom')]).toEqual([1, 1]);
    expect(new Set(fields().map(movesWithKeyboard))).toEqual(new Set(hasFields ? [true] : []));
  });

const FORMS = [
  '/apps/new',
  '/apps/:mine/edit',
  '/chat/:swap',
  '/settings/profile',
  '/submit?ids=:swap',
];

it.each([
  ...FORMS,
  ...['/', '/requests', '/tests', '/inbox', '/my-apps', '/activity', '/review', '/apps/:theirs'],
  ...['boost', 'feedback', 'record', 'roster', 'testers'].map((page) => `/apps/:mine/${page}`),
  '/partnerships/:swap',
  '/partnerships/:swap/day?side=partner&day=1',
  '/partnerships/:swap/screenshot?imageId=:image',
  ...['/settings', '/settings/blocked', '/settings/closed-testing'],
  ...['/delete-account', '/legal/terms'],
])('%s keeps clear of the system bars and the keyboard', async (route) => {
  renderApp(fillIn(route), { as: me });
  await expectClearOfBarsAndKeyboard(fillIn(route), FORMS.includes(route));
});

it('so do Welcome and the code screen', async () => {
  renderApp('/welcome');
  await expectClearOfBarsAndKeyboard('/welcome', false);
  await askForCode(me.email);
  await expectClearOfBarsAndKeyboard('/code', true);
});

it('so does Sign in', async () => {
  renderApp('/sign-in');
  await expectClearOfBarsAndKeyboard('/sign-in', true);
});

it('so does Profile setup', async () => {
  renderApp('/', { as: await createDeveloper(null) });
  await expectClearOfBarsAndKeyboard('/profile-setup', true);
});

it('a chat is drawn from its newest message, and loads history at the top', async () => {
  renderApp(fillIn('/chat/:swap'), { as: me });
  await screen.findByText('The swap started');
  expect(screen.UNSAFE_root.findByProps({ testID: 'thread' }).props).toMatchObject({
    maintainVisibleContentPosition: {
      startRenderingFromBottom: true,
      autoscrollToBottomThreshold: expect.any(Number),
    },
    onStartReached: expect.any(Function),
  });
});
