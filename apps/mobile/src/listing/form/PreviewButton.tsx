import { cleanText, type OwnApp, runningBoostEnd } from '@turnabout/shared';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/atoms';
import { PreviewSheet } from '@/components/organisms/listing';
import { useMe } from '@/profile';
import { useNow } from '@/time';
import { useDraftIcon } from '../icon/useDraftIcon';
import type { ListingForm } from './values';

type Props = { form: ListingForm; app: OwnApp | undefined };

export const PreviewButton = ({ form: { control }, app }: Props) => {
  const [name, description] = useWatch({ control, name: ['name', 'description'] });
  const [isOpen, setOpen] = useState(false);
  const now = useNow();
  const listing = {
    name: cleanText(name) || 'Your app',
    description: cleanText(description),
    iconUrl: useDraftIcon(app).uri,
    boosted: Boolean(app && runningBoostEnd(app, now)),
    owner: useMe(),
  };
  return (
    <>
      <Button label="Preview" variant="outline" onPress={() => setOpen(true)} />
      <PreviewSheet visible={isOpen} listing={listing} onClose={() => setOpen(false)} />
    </>
  );
};
