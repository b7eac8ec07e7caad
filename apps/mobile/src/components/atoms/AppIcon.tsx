import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { imageUrl } from '@/platform/serverAddress';
import { useTheme } from '@/theme';
import { Initials } from './Initials';
import { Picture } from './Picture';

type Props = {
  name: string;
  /** Without one, or if it fails to load, the name's initials stand in. */
  uri?: string | null;
  size?: number;
};

export const AppIcon = ({ name, uri, size = 52 }: Props) => {
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState<string>();
  const borderRadius = Math.round(size * 0.26);
  if (!uri || uri === failedUri)
    return <Initials name={name} size={size} cornerRadius={borderRadius} />;
  return (
    <View aria-hidden>
      <Picture
        uri={imageUrl(uri)}
        alt=""
        onError={() => setFailedUri(uri)}
        style={{ width: size, height: size, borderRadius, backgroundColor: colors.muted }}
      />
      {/* A white icon would otherwise melt into the page. */}
      <View
        style={[
          StyleSheet.absoluteFill,
          { borderRadius, borderWidth: 1, borderColor: colors.pictureEdge },
        ]}
      />
    </View>
  );
};
