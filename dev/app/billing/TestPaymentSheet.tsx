import { BOOST_DAYS } from '@turnabout/shared';
import { useEffect } from 'react';
import { Button } from '@/components/atoms';
import { ButtonRow, Callout, FactRow, RowGroup, Sheet } from '@/components/molecules';
import { icons } from '@/theme';
import { cancelCheckout, TEST_PRICE, useCheckout } from './checkout';

export const TestPaymentSheet = () => {
  const { answer } = useCheckout();
  useEffect(() => cancelCheckout, []);
  if (!answer) return null;
  return (
    <Sheet
      visible
      title="Test payment"
      onClose={cancelCheckout}
      footer={
        <>
          <Button label="Pay" onPress={() => answer('paid')} />
          <ButtonRow>
            <Button label="Cancel" variant="outline" onPress={cancelCheckout} />
            <Button label="Decline" variant="danger" onPress={() => answer('declined')} />
          </ButtonRow>
        </>
      }
    >
      <Callout tone="warning" icon={icons.wrench} title="No money moves">
        This sheet stands in for the store during development. Choose how the payment ends.
      </Callout>
      <RowGroup>
        <FactRow label={`Boost, ${BOOST_DAYS} days`} value={TEST_PRICE} strong />
      </RowGroup>
    </Sheet>
  );
};
