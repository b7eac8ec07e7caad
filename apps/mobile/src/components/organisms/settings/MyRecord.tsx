import { reliabilityOf, type TrackRecord } from '@turnabout/shared';
import { Figures } from '../../molecules';

type Props = { record: TrackRecord; onExplain: () => void };

export const MyRecord = ({ record, onExplain }: Props) => {
  const { percent, label } = reliabilityOf(record);
  return (
    <Figures
      figures={[
        { label: 'Reliable', value: percent === null ? label : `${percent}%`, onPress: onExplain },
        { label: 'Completed', value: record.completedCount },
        { label: 'Active', value: record.activeCount },
        { label: 'Left early', value: record.leftEarlyCount },
      ]}
    />
  );
};
