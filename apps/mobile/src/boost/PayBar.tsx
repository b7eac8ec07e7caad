import { useQuery } from '@tanstack/react-query';
import type { OwnApp } from '@turnabout/shared';
import { Button, Text } from '@/components/atoms';
import { ButtonRow, Note } from '@/components/molecules';
import { setListed } from '@/listing';
import { outbox } from '@/offline';
import { icons } from '@/theme';
import type { Billing } from './Billing';
import type { Purchase, Setback } from './usePurchase';

type Props = { app: OwnApp; billing: Billing; purchase: Purchase };

const SETBACKS: Record<Setback, string> = {
  declined: 'The payment was declined, and nothing changed. Try another way to pay.',
  cancelled: 'You cancelled the payment. Nothing was charged.',
  unreachable: 'The store can’t be reached. Check your connection and try again.',
};

export const PayBar = ({ app, billing, purchase }: Props) => {
  const { uncredited } = purchase;
  const price = useQuery({
    queryKey: ['boostPrice'],
    queryFn: () => billing.price(),
    meta: { persist: false },
  });

  if (uncredited?.refusal) {
    return (
      <>
        <Note role="alert" icon={icons.circleAlert} tone="danger">
          The Boost was not added. {uncredited.refusal.message}
        </Note>
        <ButtonRow>
          <Button label="Dismiss" variant="outline" onPress={purchase.dropReceipt} />
          <Button label="Try again" onPress={() => outbox.retry(uncredited.id)} />
        </ButtonRow>
      </>
    );
  }
  if (uncredited) {
    return (
      <>
        <Note role="alert" icon={icons.clock} tone="secondary">
          Your receipt is kept on this device. The Boost starts as soon as it is confirmed.
        </Note>
        <Button label="Confirming your payment" disabled onPress={purchase.buy} />
      </>
    );
  }
  if (app.status === 'unlisted') {
    return (
      <>
        <Note icon={icons.eyeOff} tone="warning">
          This app is hidden from Discover, so nobody would see its Boost.
        </Note>
        <Button label="List it first" icon={icons.eye} onPress={() => setListed(app, true)} />
      </>
    );
  }

  const setback = price.isLoadingError ? 'unreachable' : purchase.setback;
  return (
    <>
      {setback ? (
        <Note
          role="alert"
          icon={setback === 'cancelled' ? icons.info : icons.circleAlert}
          tone={setback === 'cancelled' ? 'secondary' : 'danger'}
        >
          {SETBACKS[setback]}
        </Note>
      ) : null}
      {price.data ? (
        <Button label={`Boost for ${price.data}`} icon={icons.zap} onPress={purchase.buy} />
      ) : (
        <Button label="Get the price" busy={price.isFetching} onPress={price.refetch} />
      )}
      <Text variant="caption" tone="tertiary" align="center">
        One payment. It does not renew.
      </Text>
    </>
  );
};
