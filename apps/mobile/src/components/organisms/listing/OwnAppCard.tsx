import { countOf, type OwnApp, runningBoostEnd, TESTERS_NEEDED } from '@turnabout/shared';
import { StyleSheet } from 'react-native';
import { icons, space } from '@/theme';
import { calendarDate } from '@/time';
import {
  AppIcon,
  Badge,
  Button,
  Card,
  Divider,
  IconButton,
  Row,
  SegmentedProgress,
  Text,
} from '../../atoms';
import { NameRow } from '../../molecules';

/** Where a paid Boost stands while the server has not credited it. */
export type ReceiptState = 'waiting' | 'refused';

type Facts = { app: OwnApp; now: Date; receipt: ReceiptState | undefined };

type Props = Facts & {
  onFindPartners: () => void;
  onList: () => unknown;
  onEdit: () => void;
  onShare: () => unknown;
  onBoost: () => void;
  onMore: () => void;
};

const standingOf = ({ status, pendingCount }: OwnApp) => {
  if (status === 'unlisted') return 'Hidden from Discover.';
  return pendingCount > 0 ? `${countOf(pendingCount, 'request')} pending.` : 'Shown in Discover.';
};

const Standing = ({ app, now, receipt }: Facts) => {
  const boostEnd = runningBoostEnd(app, now);
  if (receipt === 'waiting') return <Badge label="Confirming your Boost" icon={icons.clock} />;
  if (receipt) return <Badge label="Boost not added" tone="danger" icon={icons.circleAlert} />;
  return boostEnd ? (
    <Badge label={`Boosted until ${calendarDate(boostEnd, now)}`} tone="warning" icon={icons.zap} />
  ) : (
    <Text variant="small" tone="secondary">
      {standingOf(app)}
    </Text>
  );
};

export const OwnAppCard = ({ app, now, receipt, ...on }: Props) => {
  const isListed = app.status === 'listed';
  const testers = `${app.testerCount} of ${TESTERS_NEEDED} testers`;
  const tools = [
    { label: 'Edit', icon: icons.pencil, onPress: on.onEdit },
    { label: 'Share', icon: icons.share, onPress: on.onShare },
    { label: 'Boost', icon: icons.zap, onPress: on.onBoost },
  ];
  const ownerPageLabel = app.testerCount < TESTERS_NEEDED ? 'Find partners' : 'See progress';
  const main = isListed
    ? { label: ownerPageLabel, onPress: on.onFindPartners }
    : { label: 'List it', onPress: on.onList };

  return (
    <Card testID="own-app" onPress={on.onFindPartners}>
      <NameRow
        leading={<AppIcon name={app.name} uri={app.iconUrl} />}
        name={app.name}
        variant="heading"
        detail={app.packageName}
        trailing={isListed ? <Badge label="Listed" tone="good" /> : <Badge label="Unlisted" />}
      />
      {isListed || app.testerCount > 0 ? (
        <Row wrap gap="md">
          <SegmentedProgress
            label={testers}
            value={Math.min(app.testerCount, TESTERS_NEEDED)}
            max={TESTERS_NEEDED}
          />
          <Text variant="small" tone="secondary">
            {testers}
          </Text>
        </Row>
      ) : null}
      <Row spread wrap>
        <Standing app={app} now={now} receipt={receipt} />
        <Button
          {...main}
          aria-label={`${main.label}: ${app.name}`}
          variant="tonal"
          size="pill"
          style={styles.main}
        />
      </Row>
      <Divider />
      <Row spread>
        <Row wrap gap="xl" style={styles.tools}>
          {tools.map((tool) => (
            <Button
              key={tool.label}
              {...tool}
              aria-label={`${tool.label} ${app.name}`}
              variant="text"
              size="pill"
            />
          ))}
        </Row>
        <IconButton
          icon={icons.ellipsisVertical}
          label={`More for ${app.name}`}
          tone="secondary"
          onPress={on.onMore}
          style={styles.more}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  main: { marginLeft: 'auto' },
  tools: { flex: 1, paddingLeft: space.xs },
  more: { margin: -space.md },
});
