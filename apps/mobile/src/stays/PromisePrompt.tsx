import { api } from '@/api';
import { Button } from '@/components/atoms';
import { Prompt } from '@/components/organisms/partnerships';
import { makeMove } from '@/partnerships/makeMove';
import { icons } from '@/theme';
import { promiseToStay } from './queries';

type Props = { partnershipId: string; appName: string; isInSwap: boolean; askedBy?: string };

/** Asks a tester for their word to stay opted in. */
export const PromisePrompt = ({ partnershipId: id, appName, isInSwap, askedBy }: Props) => {
  const promise = (neverOptedOut?: boolean) => () =>
    makeMove(
      (request) => promiseToStay(request, neverOptedOut),
      { id },
      'Thank you. You’ll be told when you can opt out.',
    );
  const reason = askedBy
    ? `${askedBy} needs you beyond your swap.`
    : 'Google needs 12 testers at the same time, for longer than one swap.';

  return (
    <Prompt
      tone="accent"
      icon={icons.handshake}
      title={`Stay opted in to ${appName}?`}
      message={`${reason} Just keep the app until you’re released: you owe no extra screenshots.`}
    >
      {isInSwap ? (
        <Button label="I’ll stay" size="pill" onPress={promise()} />
      ) : (
        <>
          <Button label="Yes, I never opted out" size="pill" onPress={promise(true)} />
          <Button
            label="Yes, I’ve opted in again"
            size="pill"
            variant="onTint"
            onPress={promise(false)}
          />
        </>
      )}
      {askedBy ? (
        <Button
          label="Not this time"
          size="pill"
          variant="onTint"
          onPress={() => makeMove(api.takeBackPromise, { id })}
        />
      ) : null}
    </Prompt>
  );
};
