import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '@/theme';
import { Checkbox, Column, Touchable } from '../atoms';
import { RowLabel } from './RowLabel';
import { rowStyles } from './rowStyles';

type Props = {
  kind: 'checkbox' | 'radio';
  label: string;
  detail?: string;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
  leading?: ReactNode;
  /** Drawn in place of the label, which is then only spoken. */
  children?: ReactNode;
};

export const ChoiceRow = ({
  kind,
  label,
  detail,
  checked,
  disabled,
  onPress,
  leading,
  children,
}: Props) => {
  const styles = useStyles();
  return (
    <Touchable
      role={kind}
      aria-label={children ? label : undefined}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={rowStyles.row}
    >
      {leading}
      {children ? (
        <Column fill>{children}</Column>
      ) : (
        <RowLabel label={label} detail={detail} tone={disabled ? 'tertiary' : undefined} />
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
