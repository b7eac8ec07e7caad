import { countOf } from '@turnabout/shared';
import { Button, ProgressBar, Row, Text } from '../../atoms';

type Props = { count: number; fraction: number; onCancel: () => void };

export const UploadProgress = ({ count, fraction, onCancel }: Props) => {
  const percent = Math.floor(fraction * 100);
  return (
    <>
      <Row spread>
        <Text variant="small" tone="secondary">
          {percent < 100 ? 'Uploading' : 'Saving'} {countOf(count, 'screenshot')}
        </Text>
        <Text variant="small" tone="secondary">
          {percent}%
        </Text>
      </Row>
      <ProgressBar label="Upload" value={percent} max={100} />
      <Button label="Cancel" variant="outline" onPress={onCancel} />
    </>
  );
};
