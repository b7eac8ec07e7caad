import { BOOST_DAYS } from '@turnabout/shared';
import { icons, useLargeText } from '@/theme';
import { Column, Icon, Row, Text } from '../../atoms';

const PROMISES = [
  { icon: icons.trendingUp, words: 'Shown above unboosted apps in Discover.' },
  { icon: icons.calendarPlus, words: `Buying again adds ${BOOST_DAYS} days to the end.` },
  { icon: icons.scale, words: 'Matching stays free and one for one. A Boost buys no testers.' },
];

export const BoostPitch = () => (
  <Column gap="md">
    <Text role="heading" aria-level={2} variant={useLargeText() ? 'title' : 'display'}>
      {`Be seen sooner\nfor ${BOOST_DAYS} days`}
    </Text>
    {PROMISES.map(({ icon, words }) => (
      <Row key={words} gap="md">
        <Icon icon={icon} tone="accent" />
        <Text tone="secondary">{words}</Text>
      </Row>
    ))}
  </Column>
);
