import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { colors, radii, spacing } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const THUMB_WIDTH = 72;
const TRACK_INSET = 5;
const CONFIRMATION_RATIO = 0.85;

interface Props {
  label: string;
  /** Names the action for switch and voice control, which cannot slide. */
  actionLabel: string;
  onConfirm: () => void;
}

export function ConfirmationSlider({ label, actionLabel, onConfirm }: Props) {
  const [maxOffset, setMaxOffset] = useState(0);
  const offset = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const pan = Gesture.Pan()
    .withTestId('confirmation-slider')
    .activeOffsetX(4)
    .onUpdate(event => offset.set(clamp(event.translationX, 0, maxOffset)))
    .onEnd((event, isCompleted) => {
      if (isCompleted && maxOffset > 0 && event.translationX >= CONFIRMATION_RATIO * maxOffset) {
        scheduleOnRN(onConfirm);
      }
    })
    .onFinalize(() => offset.set(withTiming(0)));

  return (
    <View
      testID="confirmation-track"
      accessible
      role="button"
      aria-label={actionLabel}
      accessibilityActions={[{ name: 'activate', label: actionLabel }]}
      onAccessibilityAction={onConfirm}
      onAccessibilityTap={onConfirm}
      style={styles.track}
      onLayout={event => setMaxOffset(event.nativeEvent.layout.width - THUMB_WIDTH - 2 * TRACK_INSET)}
    >
      <AppText variant="titleSmall" align="center" style={styles.label}>
        {label}
      </AppText>
      <Icon icon={ChevronsRight} size={20} color="accent" />
      <GestureDetector gesture={pan}>
        <Animated.View style={[styles.thumb, thumbStyle]}>
          <Icon icon={ArrowRight} size={24} color="textOnFill" />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: 68,
    gap: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: THUMB_WIDTH + spacing.lg,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  label: { flex: 1 },
  thumb: {
    position: 'absolute',
    left: TRACK_INSET,
    top: TRACK_INSET,
    bottom: TRACK_INSET,
    width: THUMB_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
