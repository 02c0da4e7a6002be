import range from 'lodash-es/range';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Card } from '../common/Card';
import { Column, Divider, Row } from '../common/layout';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { ALERT_ICON_SIZE } from './AlertTypeIcon';

const ROW_COUNT = 7;

export function AlertListSkeleton() {
  return (
    <Skeleton>
      <View style={styles.groupLabel}>
        <SkeletonBlock width={64} height={14} />
      </View>
      <Card isFlush>
        {range(ROW_COUNT).map(index => (
          <View key={index}>
            {index > 0 && <Divider />}
            <Row gap="lg" style={styles.row}>
              <SkeletonBlock width={ALERT_ICON_SIZE} height={ALERT_ICON_SIZE} />
              <Column gap="md" fill>
                <SkeletonBlock width="55%" height={13} />
                <SkeletonBlock width="85%" height={11} />
              </Column>
            </Row>
          </View>
        ))}
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  groupLabel: { paddingTop: spacing.xl },
  row: { padding: spacing.lg },
});
