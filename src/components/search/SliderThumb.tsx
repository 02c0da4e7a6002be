import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { colors, radii, sizes } from '../../constants/theme';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface Props {
  testID: string;
  label: string;
  valueText: string;
  /** In steps from the parent's left edge. */
  position: number;
  stepWidth: number;
  onChange: (position: number) => void;
}

export function SliderThumb({ testID, label, valueText, position, stepWidth, onChange }: Props) {
  const dragStart = useRef({ position, x: 0 });
  // The thumb moves under the finger, so the distance is measured in window coordinates.
  const pan = Gesture.Pan()
    .withTestId(testID)
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onBegin(({ absoluteX }) => {
      dragStart.current = { position, x: absoluteX };
    })
    .onUpdate(({ absoluteX }) =>
      onChange(dragStart.current.position + Math.round((absoluteX - dragStart.current.x) / stepWidth)),
    );
  return (
    <GestureDetector gesture={pan}>
      <View
        testID={testID}
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={event =>
          onChange(position + (event.nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={[styles.target, { left: position * stepWidth }]}
      >
        <View style={styles.thumb} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    bottom: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: {
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.surface,
    backgroundColor: colors.textPrimary,
  },
});
