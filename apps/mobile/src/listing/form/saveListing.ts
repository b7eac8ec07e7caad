import type { OwnApp } from '@turnabout/shared';
import { messageOf } from '@/api';
import { showToast } from '@/components/molecules';
import { clearDraft, readDraft, saveDraft } from '@/offline';
import { createApp, removeAppIcon, setAppIcon, updateApp } from '../queries';
import { fieldsDraft, iconDraft, NEW_APP } from './drafts';
import {
  changedFields,
  type CheckedValues,
  onlyFields,
  type TypedValues,
  typedValuesOf,
} from './values';

export const saveChanges = (id: string, stored: TypedValues, values: CheckedValues) =>
  updateApp(id, onlyFields(values, changedFields(stored, typedValuesOf(values))));

const handOverIcon = async (app: OwnApp) => {
  const icon = readDraft(iconDraft, NEW_APP);
  await Promise.all([icon && saveDraft(iconDraft, app.id, icon), clearDraft(iconDraft, NEW_APP)]);
};

/** After a lost reply the server answers with the first try's app, so later typing is sent on. */
export const saveNewApp = async (clientId: string, values: CheckedValues): Promise<OwnApp> => {
  const created = await createApp({ ...values, clientId });
  const stored = typedValuesOf(created);
  const isCurrent = changedFields(stored, typedValuesOf(values)).length === 0;
  const app = isCurrent ? created : await saveChanges(created.id, stored, values);
  await handOverIcon(app);
  return app;
};

/** A draft whose save went through unseen belongs to that app now, and must not start another. */
export const handOverSavedDraft = (apps: OwnApp[]): void => {
  const draft = readDraft(fieldsDraft, NEW_APP);
  const app = apps.find(({ clientId }) => clientId === draft?.clientId);
  if (!draft || !app) return;

  const typed = { ...typedValuesOf(), ...draft.changes };
  const unsent = changedFields(typedValuesOf(app), typed);
  if (unsent.length > 0) {
    void saveDraft(fieldsDraft, app.id, { ...draft, changes: onlyFields(typed, unsent) });
  }
  void clearDraft(fieldsDraft, NEW_APP);
  void handOverIcon(app);
};

/** Resolves with false if it failed. The icon then stays a draft, for Retry or the next edit. */
export const sendDraftIcon = async (app: OwnApp): Promise<boolean> => {
  const uri = readDraft(iconDraft, app.id);
  if (uri === undefined) return true;
  try {
    await (uri
      ? setAppIcon(app.id, { uri, name: 'icon', type: 'image/png' })
      : removeAppIcon(app.id));
    await clearDraft(iconDraft, app.id);
    return true;
  } catch (error) {
    showToast({
      title: 'The app is saved, but not its icon',
      message: messageOf(error),
      tone: 'warning',
      durationMs: 12_000,
      action: { label: 'Retry', onPress: () => sendDraftIcon(app) },
    });
    return false;
  }
};
