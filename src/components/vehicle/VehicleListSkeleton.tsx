import range from 'lodash-es/range';
import { Card, cardStyles } from '../common/Card';
import { Column, Row } from '../common/layout';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

const ROW_COUNT = 4;

export function VehicleListSkeleton() {
  return (
    <Skeleton>
      {range(ROW_COUNT).map(index => (
        <Card key={index} gap="md" style={cardStyles.photoPadding}>
          <Row gap="lg">
            <SkeletonBlock width="40%" height={96} />
            <Column fill gap="lg">
              <SkeletonBlock width="40%" height={10} />
              <SkeletonBlock width="85%" height={14} />
              <SkeletonBlock width="70%" height={10} />
              <SkeletonBlock width="50%" height={10} />
            </Column>
          </Row>
          <Row spread>
            <SkeletonBlock width={84} height={20} />
            <SkeletonBlock width={76} height={26} />
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
