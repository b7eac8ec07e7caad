import { dayNumberAt, type Evidence, type Partnership } from '@turnabout/shared';
import { router } from 'expo-router';
import { dayActions } from './dayActions';
import { ShotLinks } from './ShotLinks';
import { AppIcon, Button, IconButton } from '@/components/atoms';
import { EmptyState, NameRow } from '@/components/molecules';
import { AttemptCard } from '@/components/organisms/evidence';
import { StackPage } from '@/components/templates';
import { goBack } from '@/navigation';
import { ConnectionBanner, refreshTopics, useOutboxEntries } from '@/offline';
import { queuedReview, replyToNote } from '@/review';
import { useSafety } from '@/safety';
import { type Glyph, icons } from '@/theme';
import { useNow } from '@/time';

const DayLink = ({ to, ...button }: { to?: Evidence; icon: Glyph; label: string }) => (
  <IconButton {...button} disabled={!to} onPress={() => router.setParams({ day: to?.dayNumber })} />
);

type Props = {
  partnership: Partnership;
  /** Both members', newest first. */
  evidence: readonly Evidence[];
  updatedAt: number;
  isMine: boolean;
  day: number;
};

/** Every attempt that one tester made on one day. */
export const DayRecord = ({ partnership, evidence, updatedAt, isMine, day }: Props) => {
  const { partner, status, startDate } = partnership;
  const now = useNow();
  const app = isMine ? partnership.partnerApp : partnership.myApp;
  const side = evidence.filter(({ testerId }) => (testerId !== partner.id) === isMine);
  const attempts = side.filter(({ dayNumber }) => dayNumber === day);
  const [latest] = attempts;
  const isOpen = status === 'active' && startDate !== null && dayNumberAt(startDate, now) === day;
  const safety = useSafety({
    person: partner,
    about: { partnershipId: partnership.id, evidenceId: latest?.id },
    isAboutRejection: isMine,
  });
  const isReviewQueued = useOutboxEntries(queuedReview, ({ id }) => id === latest?.id).length > 0;
  const canReport = isMine ? latest?.state === 'rejected' : latest !== undefined;

  return (
    <StackPage
      title={`Day ${day}`}
      onBack={goBack}
      actions={
        <>
          <DayLink
            to={side.find(({ dayNumber }) => dayNumber < day)}
            icon={icons.chevronLeft}
            label="Earlier day"
          />
          <DayLink
            to={side.filter(({ dayNumber }) => dayNumber > day).at(-1)}
            icon={icons.chevronRight}
            label="Later day"
          />
        </>
      }
      banner={<ConnectionBanner updatedAt={updatedAt} />}
      onRefresh={() => refreshTopics('evidence', 'partnerships')}
      footer={latest ? dayActions({ latest, isMine, isOpen, isReviewQueued, now }) : null}
    >
      <NameRow
        leading={<AppIcon name={app.name} uri={app.iconUrl} size={44} />}
        name={app.name}
        detail={`Tested by ${isMine ? 'you' : partner.displayName}`}
      />
      {attempts.map((attempt) => (
        <AttemptCard
          key={attempt.id}
          evidence={attempt}
          title={attempts.length > 1 ? `Try ${attempt.attempt}` : 'Evidence'}
          now={now}
          onReply={isMine || status === 'ended' ? undefined : () => replyToNote(attempt)}
        >
          <ShotLinks evidence={attempt} />
        </AttemptCard>
      ))}
      {canReport ? (
        <Button
          label={isMine ? 'Report this rejection' : 'Report this evidence'}
          icon={icons.flag}
          variant="text"
          onPress={safety.report}
        />
      ) : null}
      {safety.sheets}
      {latest ? null : (
        <EmptyState
          icon={icons.imageOff}
          title="No evidence for this day"
          action={{ label: 'Go back', onPress: goBack }}
        />
      )}
    </StackPage>
  );
};
