import { awaitsAdding, PLAY_CONSOLE_LINK, type Partnership } from '@turnabout/shared';
import { useEffect } from 'react';
import { InlineLink, Text } from '@/components/atoms';
import { Sheet } from '@/components/molecules';
import { openLink } from '@/handoff';
import { TestersOfApp } from './TestersOfApp';

type Props = { swaps: Partnership[]; onClose: () => void };

/** Each app has its own list in the Play Console, so its testers are copied apart. */
export const AddTestersSheet = ({ swaps, onClose }: Props) => {
  const apps = new Map(swaps.filter(awaitsAdding).map(({ myApp }) => [myApp.id, myApp]));
  const isFinished = apps.size === 0;
  useEffect(() => {
    if (isFinished) onClose();
  }, [isFinished, onClose]);

  return (
    <Sheet visible title="Add testers" onClose={onClose}>
      <Text tone="secondary">
        Paste these into your closed test’s email list in the{' '}
        <InlineLink onPress={() => openLink(PLAY_CONSOLE_LINK)}>Play Console</InlineLink>, and save.
        Then mark them as added, so that they know to opt in.
      </Text>
      {[...apps.values()].map((app) => (
        <TestersOfApp
          key={app.id}
          app={app}
          swaps={swaps.filter(({ myApp }) => myApp.id === app.id)}
        />
      ))}
    </Sheet>
  );
};
