import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Evidence,
  MAX_LENGTH,
  newEvidenceSchema,
  type Partnership,
  storeLinkFor,
  todayEndsAt,
} from '@turnabout/shared';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import { changeDraft, evidenceDraft } from './drafts';
import { GalleryAccessSheet } from './GalleryAccessSheet';
import { SendBar } from './SendBar';
import { UploadQuestions } from './UploadQuestions';
import { useShots } from './useShots';
import type { SubmitRun } from './useSubmitRun';
import type { Upload } from './useUpload';
import { api, useConnection } from '@/api';
import { Badge } from '@/components/atoms';
import { Callout, ControlledField, Note, OfflineBanner } from '@/components/molecules';
import { ShotPicker, TestBrief } from '@/components/organisms/evidence';
import { FormPage } from '@/components/templates';
import { openLink } from '@/handoff';
import { goBack, useLeaveGuard } from '@/navigation';
import { clearDraft, useDraft } from '@/offline';
import { makeMove } from '@/partnerships/makeMove';
import { icons } from '@/theme';
import { endsAt, useNow } from '@/time';

const noteSchema = newEvidenceSchema.pick({ note: true });

type Props = {
  partnership: Partnership;
  today: number;
  rejected?: Evidence;
  showsObstacle: boolean;
  run: SubmitRun;
  upload: Upload;
};

export const EvidenceForm = ({
  partnership,
  today,
  rejected,
  showsObstacle,
  run,
  upload,
}: Props) => {
  const { id, partner, partnerApp: app, myProgress } = partnership;
  const now = useNow();
  const isOffline = useConnection() === 'offline';
  const draft = useDraft(evidenceDraft, id);
  const shots = useShots(id, today, run.href);
  const guard = useLeaveGuard(draft !== undefined, () => clearDraft(evidenceDraft, id));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(noteSchema),
    defaultValues: { note: draft?.note ?? '' },
    mode: 'onChange',
  });
  const isSending = upload.state.step === 'sending';

  return (
    <FormPage
      title={`Day ${today} evidence`}
      aside={run.place ? <Badge label={run.place} /> : null}
      onClose={goBack}
      banner={
        isOffline ? <OfflineBanner title="Offline." detail="Sending needs a connection." /> : null
      }
      footer={
        <SendBar
          upload={upload}
          shotCount={draft?.shots.length ?? 0}
          isLast={run.isLast}
          onSend={handleSubmit(upload.send)}
          onSkip={draft || run.isLast ? undefined : run.advance}
        />
      }
    >
      {draft && draft.dayNumber !== today && !isSending ? (
        <Callout tone="warning" icon={icons.clock} title={`Day ${draft.dayNumber} has ended`}>
          What you send now counts for day {today}.
        </Callout>
      ) : null}
      {rejected ? (
        <Callout tone="warning" icon={icons.rotateCcw} title="Your last try was rejected">
          {rejected.rejectReason}
        </Callout>
      ) : null}
      <TestBrief
        app={app}
        ownerName={partner.displayName}
        isBlocked={showsObstacle}
        onInstalled={() => makeMove(api.confirmInstall, partnership)}
        // Play's page for the app has an Open button, but only for those who have opted in.
        onOpen={() => openLink(myProgress.optedInAt ? storeLinkFor(app.packageName) : app.testLink)}
        onGetIn={
          myProgress.optedInAt || showsObstacle
            ? undefined
            : () => router.push(`/partnerships/${id}`)
        }
      />
      <ShotPicker
        shots={draft?.shots ?? []}
        problems={shots.problems}
        locked={isSending}
        onAdd={shots.add}
        onRemove={(uri) => {
          shots.remove(uri);
          upload.backToEditing();
        }}
        onUnreadable={(uri) => shots.remove(uri, ['A screenshot couldn’t be read. Add it again.'])}
      />
      <ControlledField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="What worked, what didn’t, what you’d change"
        limit={MAX_LENGTH.evidenceNote}
        multiline
        readOnly={isSending}
        onChangeText={(note) => void changeDraft(id, today, () => ({ note }))}
      />
      <Note icon={icons.clock}>
        Day {today} {endsAt(todayEndsAt(now), now)}.
      </Note>
      {draft ? <UploadQuestions upload={upload} draft={draft} today={today} /> : null}
      <GalleryAccessSheet
        visible={shots.isDenied}
        onChoose={shots.openPicker}
        onClose={shots.dismissDenial}
      />
      {guard.sheet}
    </FormPage>
  );
};
