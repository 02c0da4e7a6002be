import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../constants/theme';

/** Lays its children out as squares, four to a row. */
export function PhotoGrid({ children }: { children: ReactNode }) {
  return (
    <View style={styles.grid}>
      {Children.map(children, child => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

export const tileStyles = StyleSheet.create({ tile: { flex: 1, borderRadius: radii.input } });

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', aspectRatio: 1, padding: spacing.xs },
});
