import { View, type DimensionValue } from 'react-native';
import { radius, useTheme } from '@/theme';

type Props = { width?: DimensionValue; height?: number; corner?: keyof typeof radius };

/** One grey shape. A `SkeletonGroup` around several makes them pulse and gives them a label. */
export const Skeleton = ({ width = '100%', height = 12, corner = 'sm' }: Props) => (
  <View
    style={{ width, height, borderRadius: radius[corner], backgroundColor: useTheme().colors.line }}
  />
);
