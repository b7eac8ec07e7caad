import type { Partnership } from '@turnabout/shared';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme';
import { timeAgo } from '@/time';
import { AppIcon, Badge, Button, Text } from '../../atoms';
import { NameRow, type Action } from '../../molecules';

type Props = { request: Partnership; now: Date; action?: Action };

export const answeredAt = ({ acceptedAt, closedAt, updatedAt }: Partnership): number =>
  Date.parse(acceptedAt ?? closedAt ?? updatedAt);

const fateOf = ({ status, acceptedAt, closeCause }: Partnership): string => {
  if (acceptedAt) return 'Accepted';
  if (status === 'declined') return 'Declined';
  return closeCause === 'expired' ? 'Expired' : 'Cancelled';
};

export const PastRequestRow = ({ request, now, action }: Props) => {
  const { partnerApp, partner, myApp, acceptedAt } = request;
  return (
    <View testID="past-request" style={styles.row}>
      <NameRow
        leading={<AppIcon name={partnerApp.name} uri={partnerApp.iconUrl} size={40} />}
        name={partnerApp.name}
        detail={`${partner.displayName} · for ${myApp.name}`}
        trailing={
          action ? (
            <Button
              {...action}
              aria-label={`${action.label}: ${partnerApp.name}`}
              variant="tonal"
              size="pill"
            />
          ) : null
        }
      >
        <Badge label={fateOf(request)} tone={acceptedAt ? 'good' : 'neutral'} />
        <Text variant="caption" tone="tertiary">
          {timeAgo(answeredAt(request), now)}
        </Text>
      </NameRow>
    </View>
  );
};

const styles = StyleSheet.create({
  row: { paddingVertical: space.md },
});
