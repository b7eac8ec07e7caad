import {
  canBeAskedToStay,
  wasAskedToStayToday,
  type PartnerTester,
  type Readiness,
} from '@turnabout/shared';
import { router } from 'expo-router';
import { api } from '@/api';
import { Card } from '@/components/atoms';
import { type MenuItem, MenuSheet, PointList } from '@/components/molecules';
import { describeTester, testersOf, type Tester } from '@/components/organisms/readiness';
import { openSwap } from '@/partnerships/routes';
import { icons } from '@/theme';
import { calendarDate, useNow } from '@/time';
import { askToStay, reportMove } from './queries';

type Props = {
  appId: string;
  readiness: Readiness;
  testerId: string | undefined;
  onClose: () => void;
};

const TAKE_OFF = { label: 'Take off the count', icon: icons.userMinus, danger: true };
const TAKEN_OFF = 'Taken off the count.';

const promiseOf = ({ isPromised, isInSwap, until, standing }: PartnerTester, now: Date) => {
  if (standing === 'left') return undefined;
  if (isPromised) return 'Has promised to stay opted in until you release them';
  const runsUntil = standing === 'counting' && isInSwap && until;
  // `until` is exclusive: a swap that runs until midnight ends on the date before.
  return runsUntil
    ? `No promise to stay after the swap ends on ${calendarDate(Date.parse(runsUntil) - 1, now)}`
    : undefined;
};

const factsOf = (tester: Tester, now: Date) => {
  const { partner } = tester;
  return [
    { icon: icons.calendar, text: describeTester(tester, now) },
    { icon: icons.user, text: partner ? undefined : 'An outside tester, whom you added' },
    { icon: icons.handshake, text: partner && promiseOf(partner, now) },
    {
      icon: icons.hourglass,
      text: partner?.isQuiet ? 'Gone quiet, so plan as if they had left' : undefined,
    },
    { icon: icons.mail, text: partner?.playEmail },
  ].flatMap(({ icon, text }) => (text ? { icon, text } : []));
};

const movesOn = (id: string, { id: testerId, partner }: Tester, now: Date): MenuItem[] => {
  const params = { id, testerId };
  if (!partner) {
    return [
      {
        ...TAKE_OFF,
        onPress: () => reportMove(id, api.removeOutsideTester({ params }), TAKEN_OFF),
      },
    ];
  }
  const setCounted = (isCounted: boolean, doneMessage: string) => () =>
    reportMove(id, api.setTesterCounted({ params, body: { isCounted } }), doneMessage);
  const isAsked = wasAskedToStayToday(partner, now);
  const ask = {
    label: 'Ask to stay',
    detail: isAsked ? 'You asked today' : undefined,
    icon: icons.handshake,
    disabled: isAsked,
    onPress: () => askToStay(id, { testerId }),
  };
  return [
    ...(canBeAskedToStay(partner) ? [ask] : []),
    {
      label: 'Open the swap',
      icon: icons.calendarCheck,
      onPress: () => openSwap(partner.partnershipId),
    },
    {
      label: 'Open chat',
      icon: icons.messageCircle,
      onPress: () => router.navigate(`/chat/${partner.partnershipId}`),
    },
    ...(partner.standing === 'uncounted'
      ? [
          {
            label: 'Count them again',
            icon: icons.userCheck,
            onPress: setCounted(true, 'Back on the count.'),
          },
        ]
      : []),
    ...(partner.standing === 'counting' || partner.standing === 'joining'
      ? [
          {
            ...TAKE_OFF,
            detail: 'If Play doesn’t count them. They aren’t told',
            onPress: setCounted(false, TAKEN_OFF),
          },
        ]
      : []),
  ];
};

export const TesterSheet = ({ appId, readiness, testerId, onClose }: Props) => {
  const now = useNow();
  const tester = testersOf(readiness).find(({ id }) => id === testerId);
  if (!tester) return null;
  return (
    <MenuSheet visible title={tester.name} items={movesOn(appId, tester, now)} onClose={onClose}>
      <Card tone="neutral">
        <PointList points={factsOf(tester, now)} tone="secondary" />
      </Card>
    </MenuSheet>
  );
};
