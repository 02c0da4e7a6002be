import { Card, cardStyles } from '../common/Card';
import { Row } from '../common/layout';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

export function RecommendationSkeleton() {
  return (
    <Skeleton>
      <Card gap="xl" style={cardStyles.photoPadding}>
        <SkeletonBlock height={190} />
        <SkeletonBlock width="75%" height={20} />
        <SkeletonBlock width="55%" height={12} />
        <Row spread>
          <SkeletonBlock width={110} height={28} />
          <SkeletonBlock width={88} height={44} />
        </Row>
      </Card>
    </Skeleton>
  );
}
