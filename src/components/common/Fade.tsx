import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors, type ColorName } from '../../constants/theme';

interface Props {
  /** The edge of the parent at which the colour is opaque. */
  edge: 'top' | 'bottom';
  height: number;
  color?: ColorName;
}

export function Fade({ edge, height, color = 'background' }: Props) {
  const gradientId = useId();
  return (
    <View style={[styles.fade, styles[edge], { height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors[color]} stopOpacity={edge === 'top' ? 1 : 0} />
            <Stop offset="1" stopColor={colors[color]} stopOpacity={edge === 'top' ? 0 : 1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: -1 },
  bottom: { bottom: -1 },
});
