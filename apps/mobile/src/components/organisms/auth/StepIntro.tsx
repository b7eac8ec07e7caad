import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles, type Glyph } from '@/theme';
import { Column, Icon, Text } from '../../atoms';

type Props = { icon?: Glyph; title: string; children: ReactNode };

/** Opens one step of signing in. */
export const StepIntro = ({ icon, title, children }: Props) => {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.intro}>
      {icon ? (
        <View style={styles.tile}>
          <Icon icon={icon} size={26} tone="accent" />
        </View>
      ) : null}
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text tone="secondary">{children}</Text>
    </Column>
  );
};

const useStyles = makeStyles(({ colors, radius, space }) => ({
  intro: { marginBottom: space.xs },
  tile: {
    alignSelf: 'flex-start',
    marginBottom: space.sm,
    padding: space.md + space.xxs,
    borderRadius: radius.lg,
    backgroundColor: colors.accentTint,
  },
}));
