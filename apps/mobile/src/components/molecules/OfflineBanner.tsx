import { icons, makeStyles } from '@/theme';
import { Icon, Row, Text } from '../atoms';

type Props = { title: string; detail?: string };

/** Goes in a page's `banner` slot. */
export const OfflineBanner = ({ title, detail }: Props) => (
  <Row role="status" aria-live="polite" style={useStyles().banner}>
    <Icon icon={icons.wifiOff} size={16} tone="warning" />
    <Text variant="small" tone="warning">
      <Text weight="semibold">{title}</Text>
      {detail ? ` ${detail}` : null}
    </Text>
  </Row>
);

const useStyles = makeStyles(({ colors, radius, sizes, space }) => ({
  banner: {
    minHeight: sizes.pill,
    marginTop: space.xs,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.warningTint,
  },
}));
