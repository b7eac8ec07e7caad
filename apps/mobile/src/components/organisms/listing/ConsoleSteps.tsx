import type { Admission } from '@turnabout/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { icons, makeStyles } from '@/theme';
import { Chip, Column, Row, Text } from '../../atoms';

type Props = { admission: Admission; groupAddress?: string; onCopy: (address: string) => unknown };

type StepProps = { number: number; words: string; children?: ReactNode };

const ADMITTING: Record<Admission, [string, string]> = {
  email_list: [
    'Under Testers in your closed test, create an email list and select it.',
    'Add each partner’s Play email when they share it, and save.',
  ],
  google_group: [
    'Under Testers in your closed test, add your group’s address.',
    'In the group’s own settings, let anyone find and join it.',
  ],
};

const Step = ({ number, words, children }: StepProps) => {
  const styles = useStyles();
  return (
    <Row gap="md" align="flex-start">
      <View style={styles.number}>
        <Text variant="caption" weight="bold" tone="onAccent" capped>
          {number}
        </Text>
      </View>
      <Column fill gap="xs" align="flex-start">
        <Text tone="secondary">{words}</Text>
        {children}
      </Column>
    </Row>
  );
};

/** A link alone admits nobody to a closed test. These steps do. */
export const ConsoleSteps = ({ admission, groupAddress, onCopy }: Props) => (
  <Column gap="md">
    <Step number={1} words={ADMITTING[admission][0]}>
      {groupAddress ? (
        <Chip label={groupAddress} icon={icons.copy} onPress={() => onCopy(groupAddress)} />
      ) : null}
    </Step>
    <Step number={2} words={ADMITTING[admission][1]} />
    <Step
      number={3}
      words="Select every country, and publish a release. Partners can install it once Google has approved it."
    />
  </Column>
);

const useStyles = makeStyles(({ colors, radius }) => ({
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
