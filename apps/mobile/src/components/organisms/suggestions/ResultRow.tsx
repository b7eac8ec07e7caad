import type { Listing } from '@turnabout/shared';
import { StyleSheet } from 'react-native';
import { icons, space } from '@/theme';
import { AppIcon, Badge, Column } from '../../atoms';
import { NameRow, Note } from '../../molecules';

type Props = { listing: Listing; isWaiting: boolean; refusal?: string };

const Outcome = ({ isWaiting, refusal }: Omit<Props, 'listing'>) => {
  if (refusal) return <Badge label="Not sent" tone="danger" icon={icons.x} />;
  if (isWaiting) return <Badge label="Waiting" icon={icons.clock} />;
  return <Badge label="Sent" tone="good" icon={icons.check} />;
};

export const ResultRow = ({ listing: { name, iconUrl, owner }, ...result }: Props) => (
  <Column testID="result" gap="sm" style={styles.row}>
    <NameRow
      leading={<AppIcon name={name} uri={iconUrl} size={36} />}
      name={name}
      detail={owner.displayName}
      trailing={<Outcome {...result} />}
    />
    {result.refusal ? (
      <Note role="alert" icon={icons.circleAlert} tone="danger">
        {result.refusal}
      </Note>
    ) : null}
  </Column>
);

const styles = StyleSheet.create({
  row: { paddingVertical: space.sm },
});
