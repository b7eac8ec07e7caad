import type { OwnApp, Readiness } from '@turnabout/shared';
import { useState } from 'react';
import { api } from '@/api';
import {
  Callout,
  ConfirmSheet,
  ControlledField,
  RowGroup,
  showToast,
  SwitchRow,
} from '@/components/molecules';
import { hasDayCome } from '@/components/organisms/readiness';
import { updateApp } from '@/listing';
import { icons } from '@/theme';
import { useNow } from '@/time';
import { showReadiness } from './queries';
import { useAnnouncement } from './useAnnouncement';

type Props = { app: OwnApp; readiness: Readiness; onClose: () => void };

export const ReleaseSheet = ({ app, readiness, onClose }: Props) => {
  const thanks = `Thank you for testing ${app.name}! It really helped.`;
  const { field, send } = useAnnouncement(app.id, 'thanks', thanks);
  const [alsoUnlist, setAlsoUnlist] = useState(false);
  const now = useNow();
  // Fixed on mount, because releasing resets `earliestApplyAt` while this sheet is still open.
  const [isEarly] = useState(() => !hasDayCome(readiness, now));

  const release = async () => {
    showReadiness(app.id, await api.releaseTesters({ params: { id: app.id } }));
    if (alsoUnlist) await updateApp(app.id, { status: 'unlisted' });
    onClose();
    showToast({ message: 'Your testers are released.', tone: 'good' });
  };

  return (
    <ConfirmSheet
      visible
      title="Release your testers?"
      message="Their promises end, and they are told that they may opt out. Running swaps go on to day 14."
      confirmLabel="Release"
      onConfirm={() => send(release)}
      onClose={onClose}
    >
      <Callout
        tone={isEarly ? 'warning' : 'neutral'}
        icon={isEarly ? icons.triangleAlert : icons.info}
      >
        {isEarly
          ? 'Your day to apply hasn’t come. Anyone who opts out now loses their days so far.'
          : 'Wait for Google’s answer first. A refusal means more days of testing.'}
      </Callout>
      <ControlledField {...field} label="Thank-you message" />
      {app.status === 'listed' ? (
        <RowGroup>
          <SwitchRow
            label="Unlist the app too"
            detail="It gets no new requests."
            value={alsoUnlist}
            onChange={setAlsoUnlist}
          />
        </RowGroup>
      ) : null}
    </ConfirmSheet>
  );
};
