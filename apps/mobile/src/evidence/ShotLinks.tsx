import type { Evidence } from '@turnabout/shared';
import { router } from 'expo-router';
import { Touchable } from '@/components/atoms';
import { Note } from '@/components/molecules';
import { ShotSlots, useSlotStyles } from '@/components/organisms/evidence';
import { PrivateShot } from '@/pictures';
import { icons } from '@/theme';

type Props = { evidence: Evidence };

/** Thumbnails, each of which opens at full screen. */
export const ShotLinks = ({ evidence: { partnershipId, screenshots } }: Props) => {
  const slot = useSlotStyles();
  if (screenshots.length === 0) {
    return <Note icon={icons.imageOff}>The screenshots were deleted with their account.</Note>;
  }
  return (
    <ShotSlots>
      {screenshots.map(({ id, thumbnailUrl, width, height }, index) => (
        <Touchable
          key={id}
          aria-label={`Open screenshot ${index + 1}`}
          onPress={() => router.push(`/partnerships/${partnershipId}/screenshot?imageId=${id}`)}
          style={slot.picture}
        >
          <PrivateShot
            url={thumbnailUrl}
            alt=""
            contentFit={width > height ? 'contain' : 'cover'}
          />
        </Touchable>
      ))}
    </ShotSlots>
  );
};
