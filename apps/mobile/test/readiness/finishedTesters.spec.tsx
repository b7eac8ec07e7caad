import { screen } from '@testing-library/react-native';
import { FinishedTestersCallout } from '@/components/organisms/readiness';
import { render } from '../support';

const FINISHED_TESTER = {
  standing: 'finished',
  since: '2027-01-01T09:00:00.000Z',
  isPromised: false,
  isReachable: true,
  hasDeclinedToStay: false,
  releasedAt: null,
};

const renderCallout = (partners: object[], toFindCount = 1) =>
  render(<FinishedTestersCallout readiness={{ partners, toFindCount }} onOpenRoster={jest.fn()} />);

it('counts the testers who finished without a promise', () => {
  renderCallout([FINISHED_TESTER, FINISHED_TESTER]);

  expect(screen.getByText('2 testers could count again')).toBeOnTheScreen();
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
