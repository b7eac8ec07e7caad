import type { Partnership } from '@turnabout/shared';
import { icons } from '@/theme';
import { AppIcon, Button, Card, Text } from '../../atoms';
import { Callout, NameRow } from '../../molecules';

type Props = {
  app: Partnership['partnerApp'];
  ownerName: string;
  /** The tester cannot install it. */
  isBlocked: boolean;
  /** Offered while `isBlocked`. */
  onInstalled: () => unknown;
  onOpen: () => void;
  /** Given while the tester has yet to opt in. */
  onGetIn?: () => void;
};

/** The app to test today, and what its owner would like tried. */
export const TestBrief = ({ app, ownerName, isBlocked, onInstalled, onOpen, onGetIn }: Props) => (
  <Card>
    <NameRow
      leading={<AppIcon name={app.name} uri={app.iconUrl} size={44} />}
      name={app.name}
      detail={ownerName}
      trailing={
        <Button
          label="Open"
          aria-label={`Open ${app.name}`}
          icon={icons.externalLink}
          variant="tonal"
          size="pill"
          onPress={onOpen}
        />
      }
    />
    {isBlocked ? (
      <Callout tone="accent" icon={icons.wrench} title="Show what stops you">
        A screenshot of the error or the closed page is fair evidence for today.
      </Callout>
    ) : (
      <Callout>
        <Text weight="semibold" tone="primary">
          What to try:{' '}
        </Text>
        {app.instructions ?? 'Use it for a few minutes, and take a screenshot of what you did.'}
      </Callout>
    )}
    {isBlocked ? (
      <Button label="It’s installed now" variant="text" size="pill" onPress={onInstalled} />
    ) : null}
    {onGetIn ? (
      <Button
        label="Not in the test yet? See the steps"
        variant="text"
        size="pill"
        onPress={onGetIn}
      />
    ) : null}
  </Card>
);
