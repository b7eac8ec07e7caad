import {
  DAY_MS,
  requestExpiresAt,
  type AppLabel,
  type Developer,
  type Instant,
  type Partnership,
} from '@turnabout/shared';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { icons, space, useLargeText } from '@/theme';
import { timeLeft, useNow } from '@/time';
import { AppIcon, Card, Icon, IconButton, Name, Row, Text, Touchable } from '../../atoms';
import { Callout } from '../../molecules';
import { PartnerSummary } from './PartnerSummary';

type Props = {
  request: Pick<Partnership, 'direction' | 'note'> & {
    myApp: AppLabel;
    partnerApp: ComponentProps<typeof PartnerSummary>['app'];
    partner: Developer;
    createdAt: Instant;
  };
  isOpen: boolean;
  onOpenApp: () => void;
  onExplainRecord: () => void;
  onMore?: () => void;
  /** What can be done about it. */
  children: ReactNode;
};

export const RequestCard = ({
  request,
  isOpen,
  onOpenApp,
  onExplainRecord,
  onMore,
  children,
}: Props) => {
  const { direction, myApp, partnerApp, partner, note, createdAt } = request;
  const now = useNow();
  const expiry = requestExpiresAt(createdAt);
  return (
    <Card testID="request">
      <Touchable role="link" onPress={onOpenApp}>
        <PartnerSummary
          app={partnerApp}
          owner={partner}
          onExplainRecord={onExplainRecord}
          trailing={
            onMore ? (
              <IconButton
                icon={icons.ellipsisVertical}
                label={`More about ${partnerApp.name}`}
                tone="secondary"
                onPress={onMore}
                style={styles.more}
              />
            ) : (
              <Icon icon={icons.chevronRight} size={16} tone="tertiary" />
            )
          }
        />
      </Touchable>
      {note ? <Callout>{note}</Callout> : null}
      <Row spread wrap>
        <Row gap="xs" wrap={useLargeText()} style={styles.mine}>
          <AppIcon name={myApp.name} uri={myApp.iconUrl} size={20} />
          <Text variant="small" tone="secondary" style={styles.whole}>
            {direction === 'incoming' ? 'Offers to test' : 'Asked to test'}
          </Text>
          <Name variant="label">{myApp.name}</Name>
        </Row>
        {isOpen ? (
          <Text
            variant="caption"
            tone={expiry.getTime() - now.getTime() < DAY_MS ? 'warning' : 'tertiary'}
          >
            {`Expires in ${timeLeft(expiry, now)}`}
          </Text>
        ) : null}
      </Row>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  more: { marginRight: -space.sm, marginLeft: -space.sm },
  mine: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  whole: { flexShrink: 0, marginLeft: space.xxs },
});
