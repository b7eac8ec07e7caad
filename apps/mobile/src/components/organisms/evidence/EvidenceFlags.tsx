import { type Evidence, reuseHint } from '@turnabout/shared';
import { icons } from '@/theme';
import { Badge, Button, Row } from '../../atoms';

type Props = { evidence: Evidence; onCompare?: () => void };

/** What the screenshots alone would not tell. */
export const EvidenceFlags = ({ evidence, onCompare }: Props) => {
  const { screenshots, dayNumber, showsObstacle } = evidence;
  const hints = new Set(
    screenshots.flatMap(({ sameAs }) => (sameAs ? reuseHint(sameAs.dayNumber, dayNumber) : [])),
  );
  if (hints.size === 0 && !showsObstacle) return null;
  return (
    <Row wrap>
      {showsObstacle ? <Badge label="Couldn’t install" tone="accent" icon={icons.wrench} /> : null}
      {[...hints].map((hint) => (
        <Badge key={hint} label={hint} tone="warning" icon={icons.copy} />
      ))}
      {onCompare && hints.size > 0 ? (
        <Button label="Compare" variant="text" size="pill" onPress={onCompare} />
      ) : null}
    </Row>
  );
};
