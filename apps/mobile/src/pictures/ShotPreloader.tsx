import type { EvidencePicture } from '@turnabout/shared';
import { StyleSheet, View } from 'react-native';
import { PrivateShot } from './PrivateShot';

type Props = { pictures: readonly EvidencePicture[] };

/** Draws pictures unseen, so that they are in the cache when their turn comes. */
export const ShotPreloader = ({ pictures }: Props) => (
  <View aria-hidden style={styles.unseen}>
    {pictures
      .flatMap(({ thumbnailUrl, url }) => [thumbnailUrl, url])
      .map((url) => (
        <PrivateShot key={url} url={url} alt="" />
      ))}
  </View>
);

const styles = StyleSheet.create({
  unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
