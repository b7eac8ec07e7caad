import { Badge, Row } from '../atoms';
import { DAY_LOOKS, DAY_OUTCOMES } from './dayLooks';

export const DayLegend = () => (
  <Row wrap gap="xs">
    {DAY_OUTCOMES.map((state) => (
      <Badge key={state} {...DAY_LOOKS[state]} />
    ))}
  </Row>
);
