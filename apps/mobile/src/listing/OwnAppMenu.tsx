import { countOf, type OwnApp, runningBoostEnd } from '@turnabout/shared';
import { useState } from 'react';
import { Callout, ConfirmSheet, MenuSheet, Sheet } from '@/components/molecules';
import { icons } from '@/theme';
import { calendarDate, useNow } from '@/time';
import { ConsoleChecklist } from './ConsoleChecklist';
import { deleteApp, updateApp } from './queries';
import { setListed } from './setListed';

type Props = { app: OwnApp; awaitsBoost: boolean; visible: boolean; onClose: () => void };

const deletionEffects = ({ pendingCount }: OwnApp) =>
  [
    'Its listing and icon go for good, and past partnerships will show “Deleted app”.',
    ...(pendingCount > 0 ? [`This cancels ${countOf(pendingCount, 'pending request')}.`] : []),
  ].join(' ');

const whyNotDeletable = ({ activeCount }: OwnApp, awaitsBoost: boolean) => {
  if (activeCount > 0) return `Not while it is in ${countOf(activeCount, 'active partnership')}.`;
  return awaitsBoost ? 'Not while its Boost is being confirmed.' : undefined;
};

export const OwnAppMenu = ({ app, awaitsBoost, visible, onClose }: Props) => {
  const [open, setOpen] = useState<'console' | 'unlist' | 'delete'>();
  const close = () => setOpen(undefined);
  const now = useNow();
  const boostEnd = runningBoostEnd(app, now);
  const whyKept = whyNotDeletable(app, awaitsBoost);
  const boostWarning = (effect: string) =>
    boostEnd ? (
      <Callout
        tone="warning"
        icon={icons.zap}
        title={`Boosted until ${calendarDate(boostEnd, now)}`}
      >
        {effect}
      </Callout>
    ) : null;

  return (
    <>
      <MenuSheet
        visible={visible}
        title={app.name}
        onClose={onClose}
        items={[
          {
            label: 'Play Console steps',
            icon: icons.listChecks,
            onPress: () => setOpen('console'),
          },
          app.status === 'listed'
            ? {
                label: 'Unlist',
                detail: 'Hides it from Discover. Partnerships go on.',
                icon: icons.eyeOff,
                onPress: () => (boostEnd ? setOpen('unlist') : setListed(app, false)),
              }
            : { label: 'List in Discover', icon: icons.eye, onPress: () => setListed(app, true) },
          {
            label: 'Delete',
            detail: whyKept,
            icon: icons.trash,
            danger: true,
            disabled: whyKept !== undefined,
            onPress: () => setOpen('delete'),
          },
        ]}
      />
      <Sheet visible={open === 'console'} title="In the Play Console" onClose={close}>
        <ConsoleChecklist app={app} onDone={close} />
      </Sheet>
      <ConfirmSheet
        visible={open === 'unlist'}
        title={`Unlist ${app.name}?`}
        message="It leaves Discover and gets no new requests. Partnerships go on."
        confirmLabel="Unlist"
        onConfirm={() => updateApp(app.id, { status: 'unlisted' }).then(close)}
        onClose={close}
      >
        {boostWarning('The Boost keeps running while nobody can see the app.')}
      </ConfirmSheet>
      <ConfirmSheet
        visible={open === 'delete'}
        title={`Delete ${app.name}?`}
        message={deletionEffects(app)}
        confirmLabel="Delete"
        danger
        onConfirm={() => deleteApp(app.id)}
        onClose={close}
      >
        {boostWarning('The rest of the Boost is lost, and is not refunded.')}
      </ConfirmSheet>
    </>
  );
};
