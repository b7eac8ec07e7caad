import type { OwnApp } from '@turnabout/shared';
import { clearDraft, saveDraft, useDraft } from '@/offline';
import { iconDraft, NEW_APP } from '../form/drafts';

/** The icon that the app will have once the form is saved. */
export const useDraftIcon = (app: OwnApp | undefined) => {
  const id = app?.id ?? NEW_APP;
  const stored = app?.iconUrl ?? null;
  const drafted = useDraft(iconDraft, id);
  return {
    uri: drafted === undefined ? stored : drafted,
    set: (uri: string | null) =>
      uri === stored ? clearDraft(iconDraft, id) : saveDraft(iconDraft, id, uri),
  };
};
