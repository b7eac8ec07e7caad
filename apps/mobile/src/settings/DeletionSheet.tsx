import { countOf, toPlainToken, type User } from '@turnabout/shared';
import { useState } from 'react';
import { Avatar, Card } from '@/components/atoms';
import { Callout, ConfirmSheet, FormField, NameRow } from '@/components/molecules';
import { icons } from '@/theme';
import { deleteAccount } from './deleteAccount';

const WORD = 'DELETE';

type Props = { account: User; onDeleted: () => void; onClose: () => void };

export const DeletionSheet = ({ account, onDeleted, onClose }: Props) => {
  const [typed, setTyped] = useState('');
  const name = account.displayName ?? account.authSubject;
  return (
    <ConfirmSheet
      visible
      title="Delete your account?"
      message="This can’t be undone."
      cancelLabel="Keep it"
      confirmLabel="Delete forever"
      danger
      confirmDisabled={toPlainToken(typed).toUpperCase() !== WORD}
      onConfirm={() => deleteAccount(account.id).then(onDeleted)}
      onClose={onClose}
    >
      <Card>
        <NameRow
          leading={<Avatar name={name} />}
          name={name}
          detail={account.displayName ? account.authSubject : undefined}
        />
      </Card>
      {account.activeCount > 0 ? (
        <Callout
          tone="warning"
          icon={icons.triangleAlert}
          title={`This ends ${countOf(account.activeCount, 'active swap')}`}
        />
      ) : null}
      <FormField
        label={`Type ${WORD} to confirm`}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
    </ConfirmSheet>
  );
};
