import { screen } from '@testing-library/react-native';
import { FinishedTestersCallout } from '@/components/organisms/readiness';
import { render } from '../support';

const NOW = new Date('2027-01-17T09:00:00.000Z');

const FINISHED_TESTER = {
  displayName: 'Ada',
  askedToStayAt: null,
  standing: 'finished',
  since: '2027-01-01T09:00:00.000Z',
  isPromised: false,
  isReachable: true,
  hasDeclinedToStay: false,
  releasedAt: null,
};

const renderCallout = (partners: object[], toFindCount = 1) =>
  render(
    <FinishedTestersCallout readiness={{ partners, toFindCount }} now={NOW} onAsk={jest.fn()} />,
  );

it('counts the testers who finished without a promise', () => {
  renderCallout([FINISHED_TESTER, FINISHED_TESTER]);

  expect(screen.getByText('2 testers could count again')).toBeOnTheScreen();
});

it('offers to ask a tester who was last asked yesterday', () => {
  renderCallout([{ ...FINISHED_TESTER, askedToStayAt: '2027-01-16T23:00:00.000Z' }]);

  expect(screen.getByRole('button', { name: 'Ask them' })).toBeOnTheScreen();
});

it('has no button once every tester was asked today', () => {
  renderCallout([{ ...FINISHED_TESTER, askedToStayAt: '2027-01-17T08:00:00.000Z' }]);

  expect(screen.getByText(/^You have asked .?Ada.? to stay/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

it.each([
  ['still counts', { standing: 'counting' }],
  ['never opted in', { since: null }],
  ['declined to stay', { hasDeclinedToStay: true }],
  ['was released', { releasedAt: '2027-01-16T09:00:00.000Z' }],
  ['is unreachable', { isReachable: false }],
])('excludes a tester who %s', (_description, overrides) => {
  renderCallout([{ ...FINISHED_TESTER, ...overrides }]);

  expect(screen.queryByText(/could count again/)).toBeNull();
});

it('renders nothing when the app has enough testers', () => {
  renderCallout([FINISHED_TESTER], 0);

  expect(screen.queryByText(/could count again/)).toBeNull();
});
