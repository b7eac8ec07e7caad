import { useLargeText } from '@/theme';
import { Button, Row, Text } from '../../atoms';

type Props = { note: string; onReply?: () => void };

export const EvidenceNote = ({ note, onReply }: Props) => (
  <Row spread gap="md" align="flex-start" wrap={useLargeText()}>
    <Text align="auto" selectable>
      {note}
    </Text>
    {onReply ? <Button label="Reply" variant="text" size="pill" onPress={onReply} /> : null}
  </Row>
);
