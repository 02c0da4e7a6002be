import range from 'lodash-es/range';
import { Card } from '../common/Card';
import { Row } from '../common/layout';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

const SERVICE_COUNT = 2;
const BREAKDOWN_ROW_COUNT = 5;

/** The layout of `ServiceOptions` above `PriceBreakdownCard`. */
export function OfferSkeleton() {
  return (
    <Skeleton>
      <Row>
        {range(SERVICE_COUNT).map(index => (
          <Card key={index} fill gap="lg">
            <SkeletonBlock width="60%" height={14} />
            <SkeletonBlock width="50%" height={26} />
            <SkeletonBlock width="75%" height={12} />
          </Card>
        ))}
      </Row>
      <Card gap="xl">
        {range(BREAKDOWN_ROW_COUNT).map(index => (
          <Row key={index} spread>
            <SkeletonBlock width="50%" height={12} />
            <SkeletonBlock width={64} height={12} />
          </Row>
        ))}
      </Card>
    </Skeleton>
  );
}
