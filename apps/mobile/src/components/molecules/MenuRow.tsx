import { icons, useLargeText, type Glyph } from '@/theme';
import { Icon, Spinner, Text, Touchable, useSinglePress } from '../atoms';
import type { Action } from './action';
import { RowLabel } from './RowLabel';
import { rowStyles } from './rowStyles';

export type MenuItem = Action & {
  /** A second line. A disabled item gives its reason here. */
  detail?: string;
  danger?: boolean;
  disabled?: boolean;
};

type Props = MenuItem & {
  value?: string;
  /** A chevron unless set; null for a row that acts instead of leading somewhere. */
  trailingIcon?: Glyph | null;
};

export const MenuRow = ({
  label,
  detail,
  icon,
  value,
  danger,
  disabled,
  onPress,
  trailingIcon = danger ? null : icons.chevronRight,
}: Props) => {
  const { press, running } = useSinglePress(onPress);
  const usualTone = danger ? 'danger' : undefined;
  const tone = disabled ? 'tertiary' : usualTone;
  // With large text, a value beside the label would force the label to break inside a word.
  const isValueBelow = useLargeText() && detail === undefined;
  return (
    <Touchable disabled={disabled} aria-busy={running} onPress={press} style={rowStyles.row}>
      {icon ? <Icon icon={icon} tone={tone ?? 'secondary'} /> : null}
      <RowLabel label={label} detail={isValueBelow ? value : detail} tone={tone} />
      {value && !isValueBelow ? (
        <Text variant="small" tone="secondary" align="right">
          {value}
        </Text>
      ) : null}
      {running ? <Spinner /> : null}
      {trailingIcon && !running ? <Icon icon={trailingIcon} size={16} tone="tertiary" /> : null}
    </Touchable>
  );
};
