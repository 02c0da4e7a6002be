import range from 'lodash-es/range';
import { Card, cardStyles } from '../common/Card';
import { Column, Row } from '../common/layout';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { AUCTION_PHOTO_SIZE } from './AuctionListItem';

export function AuctionListSkeleton({ rowCount = 5 }: { rowCount?: number }) {
  return (
    <Skeleton>
      {range(rowCount).map(index => (
        <Card key={index} style={cardStyles.photoPadding}>
          <Row gap="lg">
            <SkeletonBlock {...AUCTION_PHOTO_SIZE} />
            <Column fill gap="md">
              <SkeletonBlock width="80%" height={14} />
              <SkeletonBlock width="65%" height={10} />
              <SkeletonBlock width={72} height={26} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}
