import { wordingOf, type AppNotification } from '@turnabout/shared';
import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles, useLargeText, useTheme } from '@/theme';
import { clockTime } from '@/time';
import { Column, Icon, Row, Text, Touchable } from '../../atoms';
import { NOTIFICATION_LOOKS } from './notificationLooks';

const DISC = 40;

type Props = {
  notification: AppNotification;
  isNew: boolean;
  /** The day, above its first row. */
  heading?: string;
  onOpen: (notification: AppNotification) => void;
};

export const ActivityRow = memo(function ActivityRow({
  notification,
  isNew,
  heading,
  onOpen,
}: Props) {
  const styles = useStyles();
  const { tints } = useTheme();
  const largeText = useLargeText();
  const { icon, tone } = NOTIFICATION_LOOKS[notification.type];
  const { title, body } = wordingOf(notification);
  return (
    <View>
      {heading ? (
        <Text role="heading" aria-level={2} variant="label" tone="secondary" style={styles.heading}>
          {heading}
        </Text>
      ) : null}
      <Touchable role="link" onPress={() => onOpen(notification)} style={styles.row}>
        {largeText ? null : (
          <View style={[styles.disc, { backgroundColor: tints[tone] }]}>
            <Icon icon={icon} tone={tone} />
          </View>
        )}
        <Column fill gap="xxs" style={[styles.words, !heading && styles.ruled]}>
          <Text weight={isNew ? 'semibold' : 'medium'}>{title}</Text>
          <Text variant="small" tone="secondary">
            {body}
          </Text>
          <Row gap="xs">
            {isNew ? <View style={styles.dot} /> : null}
            <Text variant="caption" tone="tertiary">
              {isNew ? (
                <Text tone="accent" weight="semibold">
                  New ·{' '}
                </Text>
              ) : null}
              {clockTime(notification.createdAt)}
            </Text>
          </Row>
        </Column>
      </Touchable>
    </View>
  );
});

const useStyles = makeStyles(({ colors, radius, space }) => ({
  heading: { paddingTop: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  disc: {
    width: DISC,
    height: DISC,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: space.md,
    borderRadius: radius.round,
  },
  words: { paddingVertical: space.md },
  ruled: { borderTopWidth: 1, borderColor: colors.line },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
