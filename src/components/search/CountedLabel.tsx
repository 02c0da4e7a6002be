import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { Column } from '../common/layout';

interface Props {
  label: string;
  count?: number;
  isSelected?: boolean;
}

/** Fills a row with a name, and its number of vehicles at the trailing edge. */
export function CountedLabel({ label, count, isSelected }: Props) {
  const { formatNumber } = useFormatters();
  return (
    <>
      <Column fill>
        <AppText variant="input" color={isSelected ? 'accent' : 'textPrimary'}>
          {label}
        </AppText>
      </Column>
      {count !== undefined && (
        <AppText variant="numberCaption" color="textSecondary">
          {formatNumber(count)}
        </AppText>
      )}
    </>
  );
}
