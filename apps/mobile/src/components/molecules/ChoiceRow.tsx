import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Checkbox, Column, Touchable } from '../atoms';
import { RowLabel } from './RowLabel';
import { rowStyles } from './rowStyles';

type Props = {
  kind: 'checkbox' | 'radio';
  /** Words, or a part with no buttons of its own, such as a `NameRow`. */
  label: string | ReactElement;
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
  leading?: ReactNode;
};

export const ChoiceRow = ({ kind, label, detail, checked, disabled, onPress, leading }: Props) => {
  const styles = useStyles();
  return (
    <Touchable
      role={kind}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={rowStyles.row}
    >
      {leading}
      {typeof label === 'string' ? (
        <RowLabel label={label} detail={detail} tone={disabled ? 'tertiary' : undefined} />
      ) : (
        <Column fill>{label}</Column>
      )}
      <View style={disabled ? styles.disabled : null}>
        {kind === 'checkbox' ? (
          <Checkbox checked={checked} />
        ) : (
          <View style={[styles.radio, checked && styles.chosen]} />
        )}
      </View>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, radius }) => ({
  radio: {
    width: 22,
    height: 22,
    borderWidth: 2,
    borderRadius: radius.round,
    borderColor: colors.textTertiary,
  },
  chosen: { borderWidth: 7, borderColor: colors.accent },
  disabled: { opacity: 0.4 },
}));
