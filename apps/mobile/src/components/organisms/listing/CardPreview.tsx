import type { ComponentProps } from 'react';
import { Column, Text } from '../../atoms';
import { ListingCard } from '../discover/ListingCard';

export type PreviewedListing = ComponentProps<typeof ListingCard>['listing'];

type Props = { listing: PreviewedListing };

export const CardPreview = ({ listing }: Props) => (
  <Column gap="sm">
    <Text variant="label" tone="secondary">
      How it looks in Discover
    </Text>
    <ListingCard listing={listing} />
  </Column>
);
