import type { Evidence, EvidencePicture } from '@turnabout/shared';
import { View } from 'react-native';
import { Column, Row, Text } from '@/components/atoms';
import { Sheet } from '@/components/molecules';
import { useSlotStyles } from '@/components/organisms/evidence';
import { PrivateShot } from '@/pictures';

const NARROWEST = 0.42;

const Side = ({ label, picture }: { label: string; picture: EvidencePicture }) => (
  <Column fill gap="sm">
    <Text variant="label">{label}</Text>
    <View style={{ aspectRatio: Math.max(picture.width / picture.height, NARROWEST) }}>
      <View style={useSlotStyles().picture}>
        <PrivateShot url={picture.url} alt={`Screenshot from ${label.toLowerCase()}`} />
      </View>
    </View>
  </Column>
);

type Props = { visible: boolean; evidence: Evidence; onClose: () => void };

export const CompareSheet = ({ visible, evidence: { screenshots, dayNumber }, onClose }: Props) => (
  <Sheet visible={visible} title="Compare screenshots" onClose={onClose}>
    <Text tone="secondary">
      These are the same image. It may be an honest slip, so you decide whether the day counts.
    </Text>
    {screenshots.map(({ sameAs, ...picture }) =>
      sameAs ? (
        <Row key={picture.id} gap="md" align="flex-end">
          <Side
            label={sameAs.dayNumber === dayNumber ? 'An earlier try' : `Day ${sameAs.dayNumber}`}
            picture={sameAs}
          />
          <Side label={`Day ${dayNumber}`} picture={picture} />
        </Row>
      ) : null,
    )}
  </Sheet>
);
