import type { Partnership } from '@turnabout/shared';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/theme';
import { timeAgo, useNow } from '@/time';
import { AppIcon, Badge, Button, Row, Text } from '../../atoms';
import { NameRow, type Action } from '../../molecules';

type Props = { request: Partnership; action?: Action };

export const answeredAt = ({ acceptedAt, closedAt, updatedAt }: Partnership): number =>
  Date.parse(acceptedAt ?? closedAt ?? updatedAt);

const fateOf = ({ status, acceptedAt, closeCause }: Partnership): string => {
  if (acceptedAt) return 'Accepted';
  if (status === 'declined') return 'Declined';
  return closeCause === 'expired' ? 'Expired' : 'Cancelled';
};

const Fate = ({ request }: Props) => (
  <>
    <Badge label={fateOf(request)} tone={request.acceptedAt ? 'good' : 'neutral'} />
    <Text variant="caption" tone="tertiary">
      {timeAgo(answeredAt(request), useNow())}
    </Text>
  </>
);

const NextStep = ({ request, action }: Props) =>
  action ? (
    <Button
      {...action}
      aria-label={`${action.label}: ${request.partnerApp.name}`}
      variant="tonal"
      size="pill"
    />
  ) : null;

export const PastRequestRow = ({ request, action }: Props) => {
  const { partnerApp, partner, myApp } = request;
  return (
    <View testID="past-request" style={styles.row}>
      <NameRow
        leading={<AppIcon name={partnerApp.name} uri={partnerApp.iconUrl} size={40} />}
        name={partnerApp.name}
        detail={`${partner.displayName} · for ${myApp.name}`}
        trailing={<NextStep request={request} action={action} />}
      >
        <Fate request={request} />
      </NameRow>
    </View>
  );
};

/** The same news on a request's own card, where its buttons were. */
export const RequestFate = ({ request, action }: Props) => (
  <Row spread wrap aria-live="polite" style={styles.foot}>
    <Row wrap>
      <Fate request={request} />
    </Row>
    <NextStep request={request} action={action} />
  </Row>
);

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
  foot: { minHeight: sizes.touch },
});
