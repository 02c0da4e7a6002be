import type { TextVariant } from '../../constants/theme';
import { AppText } from './AppText';
import { Row } from './layout';

interface Props {
  label: string;
  value: string;
  valueVariant?: TextVariant;
  isTotal?: boolean;
}

export function ValueRow({
  label,
  value,
  isTotal,
  valueVariant = isTotal ? 'numberMedium' : 'numberSmall',
}: Props) {
  return (
    <Row spread gap="lg">
      <AppText variant={isTotal ? 'bodyStrong' : 'body'} color={isTotal ? 'textPrimary' : 'textSecondary'}>
        {label}
      </AppText>
      <AppText variant={valueVariant} align="right" style={valueStyle}>
        {value}
      </AppText>
    </Row>
  );
}

const valueStyle = { flexShrink: 0, maxWidth: '65%' } as const;
