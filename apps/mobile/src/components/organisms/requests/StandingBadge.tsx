import { icons } from '@/theme';
import { Badge } from '../../atoms';

/** Where I stand with someone's app: I asked, they asked, or we are swapping. */
export type Standing = 'requested' | 'incoming' | 'partners';

type Props = { standing: Exclude<Standing, 'incoming'>; isWaiting: boolean };

export const StandingBadge = ({ standing, isWaiting }: Props) => {
  if (isWaiting) return <Badge label="Waiting" icon={icons.clock} />;
  return standing === 'partners' ? (
    <Badge label="Partners" tone="good" icon={icons.check} />
  ) : (
    <Badge label="Requested" />
  );
};
