import { router, useLocalSearchParams } from 'expo-router';
import { hasStatus } from '@/api';
import { Button, Column, IconButton } from '@/components/atoms';
import { ListingIntro, OtherApps, OwnerSection, TestFacts } from '@/components/organisms/discover';
import { StackPage } from '@/components/templates';
import { AbsentApp } from '@/discover/AbsentApp';
import { findCard, listingQuery } from '@/discover/queries';
import { useSafetyMenu } from '@/discover/useSafetyMenu';
import { goBack } from '@/navigation';
import { ConnectionBanner, useDetailQuery } from '@/offline';
import { useMe } from '@/profile';
import { explainRecord } from '@/record';
import { RequestBar } from '@/requests/RequestBar';
import { icons } from '@/theme';

export default function AppDetailScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: detail, error, refetch, dataUpdatedAt } = useDetailQuery(listingQuery(id));
  const listing = detail ?? findCard(id);
  const isMine = listing?.ownerId === useMe().id;
  const menu = useSafetyMenu();

  const isGone = hasStatus(error, 404);
  if (!listing || isGone) return <AbsentApp isGone={isGone} error={error} onRetry={refetch} />;

  const openMenu = () =>
    menu.open({ person: listing.owner, about: { appId: id }, onBlocked: goBack });
  return (
    <StackPage
      onBack={goBack}
      actions={
        isMine ? null : <IconButton icon={icons.ellipsisVertical} label="More" onPress={openMenu} />
      }
      banner={<ConnectionBanner updatedAt={dataUpdatedAt} />}
      onRefresh={refetch}
      footer={
        isMine ? (
          <Button
            label="Find partners"
            icon={icons.users}
            onPress={() => router.navigate(`/apps/${id}/testers`)}
          />
        ) : (
          <RequestBar listing={listing} />
        )
      }
    >
      <Column gap="xl">
        <ListingIntro listing={listing} testerCount={detail?.testerCount} />
        <OwnerSection owner={listing.owner} onExplainRecord={() => explainRecord(listing.owner)} />
        <TestFacts app={listing} />
        <OtherApps
          apps={detail?.otherApps ?? []}
          onOpen={(otherId) => router.push(`/apps/${otherId}`)}
        />
      </Column>
      {menu.sheets}
    </StackPage>
  );
}
