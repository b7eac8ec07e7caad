import type { Listing } from '@turnabout/shared';
import type { ReactNode } from 'react';
import { icons } from '@/theme';
import { AppIcon, Badge, Card, Row, Text } from '../../atoms';
import { NameRow } from '../../molecules';
import { OwnerRecord } from '../requests';

type Props = {
  listing: Pick<Listing, 'name' | 'iconUrl' | 'description' | 'boosted' | 'owner'>;
  /** Where the viewer stands with this app: a button, or a badge. */
  action?: ReactNode;
  onPress?: () => void;
};

/** An app in Discover. A boosted one is tinted, labelled and given room for its description. */
export const ListingCard = ({ listing, action, onPress }: Props) => {
  const { name, iconUrl, description, boosted, owner } = listing;
  const names = { name, detail: owner.displayName, leading: <AppIcon name={name} uri={iconUrl} /> };

  if (!boosted) {
    return (
      <Card testID="listing" onPress={onPress}>
        <NameRow {...names} trailing={action}>
          <OwnerRecord owner={owner} />
        </NameRow>
      </Card>
    );
  }
  return (
    <Card testID="listing" tone="accent" onPress={onPress}>
      <NameRow
        {...names}
        variant="heading"
        trailing={<Badge label="Boosted" tone="warning" icon={icons.zap} />}
      />
      {description ? (
        <Text variant="small" tone="secondary" align="auto" numberOfLines={2}>
          {description}
        </Text>
      ) : null}
      <Row spread wrap>
        <Row wrap>
          <OwnerRecord owner={owner} />
        </Row>
        {action}
      </Row>
    </Card>
  );
};
