import { Callout } from '@/components/molecules';
import { icons } from '@/theme';
import { shareInvitation } from './shareInvitation';

/** Ends a list that holds too few people to fill a test. */
export const Invitation = () => (
  <Callout
    tone="accent"
    icon={icons.userPlus}
    title="That’s everyone for now"
    action={{ label: 'Invite', onPress: shareInvitation }}
  >
    Know a developer who needs testers too?
  </Callout>
);
