import type { TesterNeeds } from '@turnabout/shared';
import { icons } from '@/theme';
import { Note } from '../../molecules';

type Props = { needs: TesterNeeds };

export const NeedsNote = ({ needs }: Props) => {
  const phrases = [
    needs.minAndroid && `Android ${needs.minAndroid}+`,
    needs.languages,
    needs.countries,
    needs.costsMoney && 'Costs money',
    needs.needsLogin && 'Needs a login',
  ].filter(Boolean);
  if (phrases.length === 0) return null;
  return (
    <Note icon={icons.smartphone} tone={needs.costsMoney ? 'warning' : 'secondary'}>
      {phrases.join(' · ')}
    </Note>
  );
};
