import { CATEGORY_LABELS, TESTERS_NEEDED, type Listing } from '@turnabout/shared';
import { icons, useLargeText } from '@/theme';
import { timeAgo, useNow } from '@/time';
import { AppIcon, Badge, Column, Row, Text } from '../../atoms';

type Props = { listing: Listing; testerCount?: number };

export const ListingIntro = ({ listing, testerCount }: Props) => {
  const { name, iconUrl, category, createdAt, boosted, status, description } = listing;
  const now = useNow();
  const largeText = useLargeText();
  const listed = status === 'listed' ? `listed ${timeAgo(createdAt, now)}` : 'unlisted';
  return (
    <Column gap="md">
      <Row gap="lg">
        <AppIcon name={name} uri={iconUrl} size={largeText ? 52 : 80} />
        <Column fill gap="xs">
          <Text role="heading" variant={largeText ? 'strong' : 'title'}>
            {name}
          </Text>
          <Text variant="small" tone="secondary">
            {`${CATEGORY_LABELS[category]} · ${listed}`}
          </Text>
          <Row wrap gap="xs">
            {testerCount === undefined ? null : (
              <Badge
                label={`${testerCount} of ${TESTERS_NEEDED} testers`}
                tone="accent"
                icon={icons.users}
              />
            )}
            {boosted ? <Badge label="Boosted" tone="warning" icon={icons.zap} /> : null}
          </Row>
        </Column>
      </Row>
      {description ? (
        <Text selectable tone="secondary" align="auto">
          {description}
        </Text>
      ) : null}
    </Column>
  );
};
