import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, spacing } from '../../constants/theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

interface RowProps extends StackProps {
  /** Moves the first and last child to the edges. */
  spread?: boolean;
  wrap?: boolean;
}

export function Column({ gap, fill, style, ...props }: StackProps) {
  return <View style={[gap && { gap: spacing[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 'md', spread, wrap, style, ...props }: RowProps) {
  return (
    <Column gap={gap} style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]} {...props} />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  divider: { height: 1, backgroundColor: colors.border },
});
