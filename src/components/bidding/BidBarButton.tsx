import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { Button } from '../common/Button';

/** A button that shares its row with the price, and so gives its label as much width as it can. */
export function BidBarButton({ icon, ...props }: ComponentProps<typeof Button>) {
  const isNarrow = useIsNarrowWindow();
  return <Button icon={isNarrow ? undefined : icon} style={styles.button} {...props} />;
}

const styles = StyleSheet.create({ button: { paddingHorizontal: spacing.md } });
