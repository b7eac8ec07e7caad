import type { EvidenceDraft } from './drafts';
import type { Upload } from './useUpload';
import { Callout, ConfirmSheet } from '@/components/molecules';
import { icons } from '@/theme';

type Props = { upload: Upload; draft: EvidenceDraft; today: number };

/** What the tester must know before an upload goes ahead. */
export const UploadQuestions = ({ upload, draft, today }: Props) => {
  const about = upload.state.step === 'asking' ? upload.state.about : undefined;
  return (
    <>
      <ConfirmSheet
        visible={about === 'day'}
        title="The day has changed"
        message={`Day ${draft.dayNumber} ended before this was sent. It can only count for today, day ${today}.`}
        confirmLabel={`Send for day ${today}`}
        onConfirm={upload.sendForToday}
        onClose={upload.backToEditing}
      />
      <ConfirmSheet
        visible={about === 'reuse'}
        title="You’ve sent this before"
        message="Your partner will see that too, and may reject the day. A new screenshot is safer."
        cancelLabel="Change it"
        confirmLabel="Send anyway"
        onConfirm={upload.sendDespiteReuse}
        onClose={upload.backToEditing}
      >
        {draft.shots.map(({ uri, reuse }, index) =>
          reuse ? (
            <Callout key={uri} tone="warning" icon={icons.copy} title={`Screenshot ${index + 1}`}>
              {reuse}
            </Callout>
          ) : null,
        )}
      </ConfirmSheet>
    </>
  );
};
