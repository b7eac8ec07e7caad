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
        d="M19 38l10-10 10 10M29 29v24a15 15 0 0 0 15 15h5M77 58L67 68 57 58M67 67V43a15 15 0 0 0-15-15h-5"
        fill="none"
        stroke={fixedColors.white}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  </View>
);
