import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Button, Text } from '@/components/atoms';
import { ButtonRow } from '@/components/molecules';
import { FormError } from '@/components/organisms/auth';
import type { ListingForm, TypedValues } from './values';
import { whyNotReady } from './whyNotReady';

type Props = { form: ListingForm; label: string; onSave: () => unknown; beside: ReactNode };

export const SaveBar = ({ form: { control }, label, onSave, beside }: Props) => {
  const reason = whyNotReady(useWatch({ control, compute: (typed: TypedValues) => typed }));
  const { errors } = useFormState({ control });
  return (
    <>
      <FormError message={errors.root?.message} />
      <ButtonRow favourLast>
        {beside}
        <Button label={label} disabled={Boolean(reason)} onPress={onSave} />
      </ButtonRow>
      {reason ? (
        <Text variant="caption" tone="tertiary" align="center">
          {reason}
        </Text>
      ) : null}
    </>
  );
};
