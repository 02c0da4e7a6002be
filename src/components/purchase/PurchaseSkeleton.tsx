import range from 'lodash-es/range';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Card, cardStyles } from '../common/Card';
import { Column, Row } from '../common/layout';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

const STEP_COUNT = 4;
const DETAIL_CARD_COUNT = 2;

export function PurchaseSkeleton() {
  return (
    <Skeleton>
      <Card style={cardStyles.photoPadding}>
        <Row gap="lg">
          <SkeletonBlock width="44%" height={112} />
          <Column fill gap="lg">
            <SkeletonBlock width="40%" height={10} />
            <SkeletonBlock width="90%" height={14} />
            <SkeletonBlock width="70%" height={10} />
          </Column>
        </Row>
        <Row style={styles.steps}>
          {range(STEP_COUNT).map(index => (
            <Column key={index} fill gap="md" style={styles.step}>
              <SkeletonBlock width={24} height={24} />
              <SkeletonBlock width={52} height={10} />
            </Column>
          ))}
        </Row>
      </Card>
      {range(DETAIL_CARD_COUNT).map(index => (
        <Card key={index} gap="xl">
          <SkeletonBlock width="35%" height={10} />
          <SkeletonBlock width="45%" height={26} />
          <SkeletonBlock height={12} />
          <SkeletonBlock height={12} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  steps: { paddingVertical: spacing.xxl },
  step: { alignItems: 'center' },
});
