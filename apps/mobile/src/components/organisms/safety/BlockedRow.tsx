import type { BlockedDeveloper } from '@turnabout/shared';
import { calendarDate, useNow } from '@/time';
import { Avatar, Button, Card } from '../../atoms';
import { NameRow } from '../../molecules';

type Props = { developer: BlockedDeveloper; onUnblock: () => void };

export const BlockedRow = ({ developer: { displayName, blockedAt }, onUnblock }: Props) => (
  <Card>
    <NameRow
      leading={<Avatar name={displayName} size={44} />}
      name={displayName}
      detail={`Since ${calendarDate(blockedAt, useNow())}`}
      trailing={
        <Button
          label="Unblock"
          aria-label={`Unblock ${displayName}`}
          variant="tonal"
          size="pill"
          onPress={onUnblock}
        />
      }
    />
  </Card>
);
