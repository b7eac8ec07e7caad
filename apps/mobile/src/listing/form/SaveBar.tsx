import { cleanText, type OwnApp, runningBoostEnd } from '@turnabout/shared';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Button, IconButton, Text } from '@/components/atoms';
import { ButtonRow } from '@/components/molecules';
import { FormError } from '@/components/organisms/auth';
import { PreviewSheet } from '@/components/organisms/listing';
import { useMe } from '@/profile';
import { icons, useLargeText } from '@/theme';
import { useNow } from '@/time';
import { useDraftIcon } from '../icon/useDraftIcon';
import type { ListingForm, TypedValues } from './values';
import { whyNotReady } from './whyNotReady';

type Props = { form: ListingForm; app: OwnApp | undefined; onSave: () => unknown };

export const SaveBar = ({ form: { control }, app, onSave }: Props) => {
  const values = useWatch({ control, compute: (typed: TypedValues) => typed });
  const { errors } = useFormState({ control });
  const [isPreviewing, setPreviewing] = useState(false);
  const now = useNow();
  const reason = whyNotReady(values);
  const listing = {
    name: cleanText(values.name) || 'Your app',
    description: cleanText(values.description),
    iconUrl: useDraftIcon(app).uri,
    boosted: Boolean(app && runningBoostEnd(app, now)),
    owner: useMe(),
  };
  const preview = { label: 'Preview', onPress: () => setPreviewing(true) };

  return (
    <>
      <FormError message={errors.root?.message} />
      <ButtonRow favourLast>
        {useLargeText() ? (
          <IconButton {...preview} icon={icons.eye} />
        ) : (
          <Button {...preview} variant="outline" />
        )}
        <Button
          label={app ? 'Save' : 'Save and list'}
          disabled={Boolean(reason)}
          onPress={onSave}
        />
      </ButtonRow>
      {reason ? (
        <Text variant="caption" tone="tertiary" align="center">
          {reason}
        </Text>
      ) : null}
      <PreviewSheet visible={isPreviewing} listing={listing} onClose={() => setPreviewing(false)} />
    </>
  );
};
