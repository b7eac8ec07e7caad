import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { fixedColors } from '@/theme';

type Props = { size?: number };

/** Two arrows, each turning into the other's place. The same drawing as `assets/mark.svg`. */
export const BrandMark = ({ size = 32 }: Props) => (
  <View aria-hidden>
    <Svg width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={25} fill={fixedColors.brand} />
      <Path
        d="M20 39l11-11 11 11M31 29v24a15 15 0 0 0 15 15h4M76 57L65 68 54 57M65 67V43a15 15 0 0 0-15-15h-4"
        fill="none"
        stroke={fixedColors.white}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);
