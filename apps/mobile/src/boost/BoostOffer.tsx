import type { OwnApp } from '@turnabout/shared';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button, Column } from '@/components/atoms';
import { EmptyState } from '@/components/molecules';
import { BoostedAppSheet, BoostPitch, BoostSummary } from '@/components/organisms/boost';
import { CardPreview } from '@/components/organisms/listing';
import { StackPage } from '@/components/templates';
import { MY_APPS_ROUTE, useMyApps } from '@/listing';
import { goBack } from '@/navigation';
import { ConnectionBanner } from '@/offline';
import { useMe } from '@/profile';
import { icons } from '@/theme';
import { calendarDate, clockTime, useNow } from '@/time';
import type { Billing } from './Billing';
import { PayBar } from './PayBar';
import { usePurchase } from './usePurchase';

type Props = { app: OwnApp; billing: Billing };

export const BoostOffer = ({ app, billing }: Props) => {
  const { data: apps = [], dataUpdatedAt } = useMyApps();
  const [isChoosing, setChoosing] = useState(false);
  const purchase = usePurchase(billing, app.id);
  const now = useNow();
  const preview = <CardPreview listing={{ ...app, boosted: true, owner: useMe() }} />;

  if (purchase.isCredited && app.boostUntil) {
    return (
      <StackPage
        title="Boost"
        onClose={goBack}
        footer={<Button label="Done" onPress={() => router.dismissTo(MY_APPS_ROUTE)} />}
      >
        {preview}
        <Column role="alert">
          <EmptyState
            icon={icons.zap}
            tone="good"
            title={`Boosted until ${calendarDate(app.boostUntil, now)}`}
            message={`It is shown above unboosted apps in Discover until ${clockTime(app.boostUntil)} that day.`}
          />
        </Column>
      </StackPage>
    );
  }
  return (
    <StackPage
      title="Boost"
      onClose={goBack}
      banner={<ConnectionBanner updatedAt={dataUpdatedAt} />}
      footer={<PayBar app={app} billing={billing} purchase={purchase} />}
    >
      {preview}
      <BoostPitch />
      <BoostSummary
        app={app}
        now={now}
        onChange={apps.length > 1 ? () => setChoosing(true) : undefined}
      />
      <BoostedAppSheet
        visible={isChoosing}
        apps={apps}
        chosenId={app.id}
        now={now}
        onChoose={(id) => router.setParams({ id })}
        onClose={() => setChoosing(false)}
      />
      {billing.Checkout ? <billing.Checkout /> : null}
    </StackPage>
  );
};
