import { Column, Row, Skeleton, SkeletonGroup } from '../atoms';

export const DetailSkeleton = () => (
  <SkeletonGroup>
    <Column gap="xl">
      <Row gap="lg">
        <Skeleton width={80} height={80} corner="xl" />
        <Column fill gap="md">
          <Skeleton width="65%" height={20} />
          <Skeleton width="45%" />
        </Column>
      </Row>
      <Column gap="md">
        <Skeleton />
        <Skeleton />
        <Skeleton width="60%" />
      </Column>
      <Skeleton height={64} corner="lg" />
      <Skeleton height={160} corner="lg" />
    </Column>
  </SkeletonGroup>
);
