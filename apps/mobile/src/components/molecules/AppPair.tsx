import { icons } from '@/theme';
import { AppIcon, Icon, Row } from '../atoms';

type Side = { name: string; uri?: string | null };

type Props = { mine: Side; theirs: Side; size?: number };

/** The two apps of a swap. */
export const AppPair = ({ mine, theirs, size = 36 }: Props) => (
  <Row gap="xs">
    <AppIcon name={mine.name} uri={mine.uri} size={size} />
    <Icon icon={icons.arrowLeftRight} size={Math.round(size * 0.4)} tone="tertiary" />
    <AppIcon name={theirs.name} uri={theirs.uri} size={size} />
  </Row>
);
