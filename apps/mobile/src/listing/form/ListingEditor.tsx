import { type OwnApp, TEST_DAYS } from '@turnabout/shared';
import { router, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { showErrorOnForm } from '@/api';
import { ConfirmSheet, showToast } from '@/components/molecules';
import { FormPage } from '@/components/templates';
import { goBack, useLeaveGuard } from '@/navigation';
import { clearDraft, useHasDraft } from '@/offline';
import { useLargeText } from '@/theme';
import { remindOfConsole } from '../consoleReminder';
import { MY_APPS_ROUTE } from '../routes';
import { clearListingDrafts, fieldsDraft, iconDraft } from './drafts';
import { ListingFields } from './ListingFields';
import { PreviewButton } from './PreviewButton';
import { SaveBar } from './SaveBar';
import { saveChanges, saveNewApp, sendDraftIcon } from './saveListing';
import { useListingForm } from './useListingForm';
import type { CheckedValues } from './values';

type Props = {
  title: string;
  /** Left out for a new one. */
  app?: OwnApp;
  /** Where saving leads. */
  next?: string;
  aside?: ReactNode;
};

const needsConsoleWork = (saved: OwnApp, before?: OwnApp) =>
  saved.packageName !== before?.packageName || saved.groupLink !== before.groupLink;

export const ListingEditor = ({ title, app, next = MY_APPS_ROUTE, aside }: Props) => {
  const { form, draftId, clientId, stored, isRestored } = useListingForm(app);
  const [isAskingToRestart, setAskingToRestart] = useState(false);
  const navigation = useNavigation();
  const hasTyped = useHasDraft(fieldsDraft, draftId);
  const hasNewIcon = useHasDraft(iconDraft, draftId);
  const guard = useLeaveGuard(hasTyped || hasNewIcon, () => clearListingDrafts(draftId));

  const finish = async (saved: OwnApp) => {
    await clearDraft(fieldsDraft, draftId);
    if (await sendDraftIcon(saved)) {
      showToast({ message: app ? 'Changes saved.' : 'Your app is listed.', tone: 'good' });
    }
    if (needsConsoleWork(saved, app)) remindOfConsole(saved.id);
    guard.allowLeaving();
    // The user may have left during a slow save.
    if (navigation.isFocused()) router.dismissTo(next);
  };

  const send = (values: CheckedValues) =>
    (app ? saveChanges(app.id, stored, values) : saveNewApp(clientId, values)).then(
      finish,
      (error: unknown) => showErrorOnForm(form, error),
    );

  const save = form.handleSubmit((values) =>
    app && values.packageName !== stored.packageName ? setAskingToRestart(true) : send(values),
  );

  const preview = <PreviewButton form={form} app={app} />;
  const isBarTight = useLargeText();
  return (
    <FormPage
      title={title}
      subtitle={isRestored && hasTyped ? 'Draft restored' : undefined}
      aside={aside}
      onClose={goBack}
      footer={
        <SaveBar
          form={form}
          label={app ? 'Save' : 'Save and list'}
          onSave={save}
          beside={isBarTight ? null : preview}
        />
      }
    >
      <ListingFields form={form} app={app} />
      {isBarTight ? preview : null}
      <ConfirmSheet
        visible={isAskingToRestart}
        title="Start the test again?"
        message={`To Google Play, a new package name is a new app. Your testers must opt in again, and their ${TEST_DAYS} days start over. Promises to stay and outside testers are cleared. Active partners will be told.`}
        confirmLabel="Start again"
        danger
        onConfirm={() =>
          form
            .handleSubmit(send)()
            .finally(() => setAskingToRestart(false))
        }
        onClose={() => setAskingToRestart(false)}
      />
      {guard.sheet}
    </FormPage>
  );
};
