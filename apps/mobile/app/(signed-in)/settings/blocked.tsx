import { useQuery } from '@tanstack/react-query';
import type { BlockedDeveloper } from '@turnabout/shared';
import { useState } from 'react';
import { EmptyState, Note } from '@/components/molecules';
import { BlockedRow } from '@/components/organisms/safety';
import { ListBody, StackPage } from '@/components/templates';
import { goBack } from '@/navigation';
import { ConnectionBanner, listState } from '@/offline';
import { blockedQuery, UnblockSheet } from '@/safety';
import { icons } from '@/theme';

export default function BlockedDevelopersScreen() {
  const blocked = useQuery(blockedQuery);
  const [chosen, setChosen] = useState<BlockedDeveloper>();
  return (
    <StackPage
      title="Blocked developers"
      onBack={goBack}
      banner={<ConnectionBanner updatedAt={blocked.dataUpdatedAt} />}
      scroll={false}
    >
      <ListBody
        {...listState(blocked)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <BlockedRow developer={item} onUnblock={() => setChosen(item)} />}
        footer={
          blocked.data?.length ? (
            <Note icon={icons.eyeOff}>You are hidden from each other. They haven’t been told.</Note>
          ) : null
        }
        empty={
          <EmptyState
            icon={icons.shieldCheck}
            title="You haven’t blocked anyone"
            message="To block a developer, open the menu on their app, your swap or your chat."
          />
        }
      />
      {chosen ? <UnblockSheet person={chosen} onClose={() => setChosen(undefined)} /> : null}
    </StackPage>
  );
}
