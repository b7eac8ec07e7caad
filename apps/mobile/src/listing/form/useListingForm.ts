import { zodResolver } from '@hookform/resolvers/zod';
import type { OwnApp } from '@turnabout/shared';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { clearDraft, readDraft, saveDraft } from '@/offline';
import { fieldsDraft, NEW_APP } from './drafts';
import { changedFields, listingFormSchema, onlyFields, typedValuesOf } from './values';

/** The form for a new or a saved app. It starts from the draft, and keeps the draft up to date. */
export const useListingForm = (app: OwnApp | undefined) => {
  const draftId = app?.id ?? NEW_APP;
  const [{ stored, clientId, changes }] = useState(() => ({
    stored: typedValuesOf(app),
    clientId: randomUUID(),
    ...readDraft(fieldsDraft, draftId),
  }));
  const form = useForm({
    resolver: zodResolver(listingFormSchema),
    defaultValues: { ...stored, ...changes },
    mode: 'onChange',
  });
  const { getValues, subscribe, trigger } = form;

  useEffect(() => {
    const restored = changedFields(stored, getValues());
    if (restored.length > 0) void trigger(restored);

    let lastSeen = JSON.stringify(getValues());
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        // The form reports more than typing, and a late blur must not bring back a cleared draft.
        if (JSON.stringify(values) === lastSeen) return;
        lastSeen = JSON.stringify(values);

        const changed = changedFields(stored, values);
        void (changed.length > 0
          ? saveDraft(fieldsDraft, draftId, { clientId, changes: onlyFields(values, changed) })
          : clearDraft(fieldsDraft, draftId));
      },
    });
  }, [getValues, subscribe, trigger, stored, clientId, draftId]);

  return { form, draftId, clientId, stored, isRestored: changes !== undefined };
};
