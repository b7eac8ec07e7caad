import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useTheme, type Glyph, type Tone } from '@/theme';
import { Icon } from '../atoms';

const WIDTH = 176;
const HEIGHT = 128;

type Props = { icon: Glyph; tone?: Tone };

/** The drawing for a state with no content: an icon on the front one of three app tiles. */
export const Emblem = ({ icon, tone = 'accent' }: Props) => {
  const { colors, inks, tints } = useTheme();
  const ink = inks[tone];
  const backTile = { width: 52, height: 52, rx: 14, fill: ink, opacity: 0.22 };
  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Circle cx={88} cy={64} r={62} fill={tints[tone]} />
        <Rect {...backTile} transform="translate(14 44) rotate(-14 26 26)" />
        <Rect {...backTile} transform="translate(110 44) rotate(14 26 26)" />
        <Rect
          transform="translate(54 30)"
          width={68}
          height={68}
          rx={18}
          fill={colors.card}
          stroke={ink}
          strokeOpacity={0.3}
        />
        <Path
          d="M156 14v10M151 19h10"
          stroke={ink}
          strokeWidth={2}
          strokeLinecap="round"
          opacity={0.6}
        />
        <Circle cx={18} cy={108} r={3} fill={ink} opacity={0.4} />
      </Svg>
      <View style={styles.centre}>
        <Icon icon={icon} size={30} tone={tone} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  centre: {
    position: 'absolute',
    width: WIDTH,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
