import { Callout } from '@/components/molecules';
import { icons } from '@/theme';
import { shareInvitation } from './shareInvitation';

export const Invitation = () => (
  <Callout
    tone="accent"
    icon={icons.userPlus}
    title="That’s everyone for now"
    action={{ label: 'Invite', onPress: shareInvitation }}
  >
    Know other Android developers?
  </Callout>
);
