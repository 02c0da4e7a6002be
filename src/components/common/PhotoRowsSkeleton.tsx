import range from 'lodash-es/range';
import type { DimensionValue } from 'react-native';
import { Card, cardStyles } from './Card';
import { Column, Row } from './layout';
import { Skeleton, SkeletonBlock } from './Skeleton';

interface Props {
  photoSize: { width: DimensionValue; height: number };
  rowCount?: number;
}

/** For a list of cards with a photo, two lines and a badge. */
export function PhotoRowsSkeleton({ photoSize, rowCount = 6 }: Props) {
  return (
    <Skeleton>
      {range(rowCount).map(index => (
        <Card key={index} style={cardStyles.photoPadding}>
          <Row gap="lg">
            <SkeletonBlock {...photoSize} />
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
