import { useState } from 'react';
import { signOut, signOutEverywhere, useUnsentCount } from '@/auth';
import { Callout, ChoiceRow, ConfirmSheet, RowGroup } from '@/components/molecules';
import { icons } from '@/theme';

type Props = { onClose: () => void };

export const SignOutSheet = ({ onClose }: Props) => {
  const unsent = useUnsentCount();
  const [everywhere, setEverywhere] = useState(false);
  return (
    <ConfirmSheet
      visible
      title="Sign out?"
      message="Your swaps keep running, and evidence is still due each day. Sign back in with a new code."
      confirmLabel="Sign out"
      danger={unsent > 0}
      onConfirm={everywhere ? signOutEverywhere : signOut}
      onClose={onClose}
    >
      {unsent > 0 ? (
        <Callout
          tone="warning"
          icon={icons.triangleAlert}
          title={unsent === 1 ? '1 thing hasn’t been sent' : `${unsent} things haven’t been sent`}
        >
          Signing out discards the drafts, messages and answers that are waiting on this device.
        </Callout>
      ) : null}
      <RowGroup>
        <ChoiceRow
          kind="checkbox"
          label="Sign out everywhere"
          detail="On every other phone and browser too"
          checked={everywhere}
          onPress={() => setEverywhere(!everywhere)}
        />
      </RowGroup>
    </ConfirmSheet>
  );
};
