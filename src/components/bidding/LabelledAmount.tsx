import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Row } from '../common/layout';

export function LabelledAmount({ label, amountEur }: { label: string; amountEur: number }) {
  const { formatEur } = useFormatters();
  return (
    <Row accessible wrap gap="xs">
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      <AppText variant="numberCaptionStrong">{formatEur(amountEur)}</AppText>
    </Row>
  );
}
