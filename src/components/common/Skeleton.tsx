import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { colors, radii, spacing } from '../../constants/theme';

const PULSE_PERIOD_MS = 1200;

/** Pulses the `SkeletonBlock`s in it together, and announces them once as loading. */
export function Skeleton({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_PERIOD_MS / 2 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({ width = '100%', height }: { width?: DimensionValue; height: number }) {
  return <View style={[styles.block, { width, height }]} />;
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
  block: { borderRadius: radii.thumbnail, backgroundColor: colors.controlBackground },
});
