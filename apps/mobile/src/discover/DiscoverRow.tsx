import type { Listing } from '@turnabout/shared';
import { router } from 'expo-router';
import { memo } from 'react';
import { Button } from '@/components/atoms';
import { ListingCard } from '@/components/organisms/discover';
import { StandingBadge, type Standing } from '@/components/organisms/requests';
import type { Wanted } from '@/requests/offers';

type Props = {
  listing: Listing;
  standing?: Standing | null;
  isWaiting: boolean;
  onAsk: (wanted: Wanted) => void;
};

export const DiscoverRow = memo(function DiscoverRow({
  listing,
  standing,
  isWaiting,
  onAsk,
}: Props) {
  const label = standing === 'incoming' ? 'Accept' : 'Request';
  const action =
    standing && standing !== 'incoming' ? (
      <StandingBadge standing={standing} isWaiting={isWaiting} />
    ) : (
      <Button
        label={label}
        aria-label={`${label} ${listing.name}`}
        size="pill"
        variant={listing.boosted || standing ? 'primary' : 'tonal'}
        onPress={() => onAsk({ partnerApp: listing, partner: listing.owner })}
      />
    );
  return (
    <ListingCard
      listing={listing}
      action={action}
      onPress={() => router.push(`/apps/${listing.id}`)}
    />
  );
});
