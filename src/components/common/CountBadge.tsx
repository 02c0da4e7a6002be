import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from './AppText';

const MAX_COUNT = 99;

/** A count on the corner of an icon. `style` positions it. */
export function CountBadge({ count, style }: { count: number; style: StyleProp<ViewStyle> }) {
  if (count === 0) {
    return null;
  }
  return (
    <View style={[styles.badge, style]}>
      <AppText variant="captionSmall" color="textOnFill" numberOfLines={1}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
});
