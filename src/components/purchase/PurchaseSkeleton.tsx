import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';

export function PurchaseSkeleton() {
  return (
    <View style={styles.container}>
      <Skeleton>
        <SkeletonBlock height={236} />
        <SkeletonBlock height={160} />
        <SkeletonBlock height={132} />
      </Skeleton>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: spacing.xl } });
