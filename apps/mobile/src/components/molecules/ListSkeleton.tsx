import { Card, Column, Row, Skeleton, SkeletonGroup } from '../atoms';

type Props = {
  /** Cards with an app's icon, or bare rows with a person's avatar. */
  shape?: 'cards' | 'rows';
  count?: number;
};

export const ListSkeleton = ({ shape = 'cards', count = 5 }: Props) => {
  const Frame = shape === 'cards' ? Card : Column;
  return (
    <SkeletonGroup>
      <Column gap={shape === 'cards' ? 'md' : 'xl'}>
        {Array.from({ length: count }, (_, index) => (
          <Frame key={index}>
            <Row gap="md">
              <Skeleton width={52} height={52} corner={shape === 'cards' ? 'md' : 'round'} />
              <Column fill gap="sm">
                <Skeleton width={index % 2 ? '45%' : '60%'} height={16} />
                <Skeleton width="35%" />
                <Skeleton width={index % 2 ? '80%' : '70%'} height={16} />
              </Column>
            </Row>
          </Frame>
        ))}
      </Column>
    </SkeletonGroup>
  );
};
