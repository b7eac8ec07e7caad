import { BrandMark } from './BrandMark';
import { Row } from './Row';
import { Text } from './Text';

export const Wordmark = () => (
  <Row>
    <BrandMark />
    <Text variant="title">Turnabout</Text>
  </Row>
);
