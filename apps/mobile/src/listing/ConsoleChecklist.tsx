import { groupAddressFor, type OwnApp, PLAY_CONSOLE_LINK } from '@turnabout/shared';
import { Button } from '@/components/atoms';
import { ButtonRow } from '@/components/molecules';
import { ConsoleSteps } from '@/components/organisms/listing';
import { copyText, openLink } from '@/handoff';
import { icons } from '@/theme';

type Props = { app: OwnApp; onDone: () => void };

export const ConsoleChecklist = ({ app, onDone }: Props) => (
  <>
    <ConsoleSteps
      admission={app.admission}
      groupAddress={app.groupLink ? groupAddressFor(app.groupLink) : undefined}
      onCopy={(address) => copyText(address, 'Address copied.')}
    />
    <ButtonRow favourLast>
      <Button label="Got it" variant="outline" onPress={onDone} />
      <Button
        label="Open Play Console"
        variant="outline"
        trailingIcon={icons.externalLink}
        onPress={() => openLink(PLAY_CONSOLE_LINK)}
      />
    </ButtonRow>
  </>
);
