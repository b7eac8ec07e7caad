import {
  nextStepOf,
  openObstacle,
  type Admission,
  type TesterProgress,
  type TesterStep,
} from '@turnabout/shared';
import { StyleSheet } from 'react-native';
import { icons } from '@/theme';
import { calendarDate, serverNow } from '@/time';
import { Icon, Row, Text } from '../../atoms';

const STEP_WORDING: Record<TesterStep, string> = {
  join_group: 'Hasn’t joined your group yet',
  share_email: 'Hasn’t shared a Play email yet',
  be_added: 'Waiting to be added',
  opt_in: 'Admitted, but hasn’t opted in yet',
  install: 'Opted in',
  done: 'Opted in and installed',
};

/** Where a tester has got to, in the words that the app's owner sees. */
export const describeProgress = (progress: TesterProgress, admission: Admission): string =>
  openObstacle(progress) ? 'Can’t install' : STEP_WORDING[nextStepOf(progress, admission)];

type Props = { progress: TesterProgress; admission: Admission };

export const TesterStatus = ({ progress, admission }: Props) => {
  const { optedInAt } = progress;
  return (
    <Row style={styles.status}>
      <Icon
        icon={optedInAt ? icons.circleCheck : icons.clock}
        size={16}
        tone={optedInAt ? 'good' : 'tertiary'}
      />
      <Text variant="small" tone="secondary">
        {optedInAt
          ? `Opted in since ${calendarDate(optedInAt, serverNow())}`
          : STEP_WORDING[nextStepOf(progress, admission)]}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  status: { maxWidth: '100%' },
});
