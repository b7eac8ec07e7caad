import { Avatar, Button, Card } from '../../atoms';
import { NameRow } from '../../molecules';

type Props = { account: { displayName: string; authSubject: string }; onEdit: () => void };

export const AccountCard = ({ account: { displayName, authSubject }, onEdit }: Props) => (
  <Card>
    <NameRow
      leading={<Avatar name={displayName} size={52} />}
      name={displayName}
      variant="heading"
      detail={authSubject}
      trailing={
        <Button
          label="Edit"
          aria-label="Edit profile"
          variant="tonal"
          size="pill"
          onPress={onEdit}
        />
      }
    />
  </Card>
);
