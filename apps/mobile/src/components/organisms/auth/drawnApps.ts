import Sprout from 'lucide-react-native/icons/sprout';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import { identityColors } from '@/theme/identity';

/** The two imaginary apps that the welcome slides follow. */
export const drawnApps = {
  mine: { icon: Sprout, color: identityColors[5] },
  yours: { icon: Waves, color: identityColors[0] },
};
