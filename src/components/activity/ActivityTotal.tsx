import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Column, Row } from '../common/layout';

interface Props {
  label: string;
  /** Without it, a dash keeps the height. */
  amountEur?: number;
  countText?: string;
  /** Shown below `countText`. */
  children?: ReactNode;
}

/** The sum above the list of bids or of purchases. */
export function ActivityTotal({ label, amountEur, countText, children }: Props) {
  const { formatEur } = useFormatters();
  return (
    <Row spread gap="lg" style={styles.row}>
      <Column accessible style={styles.total}>
        <AppText variant="overline" color="textTertiary">
          {label}
        </AppText>
        <AppText variant="numberLarge">{amountEur === undefined ? '–' : formatEur(amountEur)}</AppText>
      </Column>
      <Column fill gap="xxs" style={styles.explanation}>
        <AppText variant="label" align="right">
          {countText}
        </AppText>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs, paddingHorizontal: spacing.xxs },
  total: { maxWidth: '60%' },
  explanation: { alignItems: 'flex-end' },
});
