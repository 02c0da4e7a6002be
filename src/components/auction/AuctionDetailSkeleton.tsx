import range from 'lodash-es/range';
import { Card } from '../common/Card';
import { Row } from '../common/layout';
import { ScreenContent } from '../common/Screen';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { VehicleListSkeleton } from '../vehicle/VehicleListSkeleton';

export function AuctionDetailSkeleton() {
  return (
    <ScreenContent>
      <Skeleton>
        <SkeletonBlock width="45%" height={14} />
        <SkeletonBlock width="80%" height={36} />
        <Card gap="xxl">
          {range(2).map(index => (
            <Row key={index} spread>
              <SkeletonBlock width="45%" height={32} />
              <SkeletonBlock width="45%" height={32} />
            </Row>
          ))}
          <SkeletonBlock height={12} />
        </Card>
        <SkeletonBlock width="40%" height={32} />
      </Skeleton>
      <VehicleListSkeleton />
    </ScreenContent>
  );
}
